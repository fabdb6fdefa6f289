export const forecastErrors = {
  month_not_forecast: [409, 'That month is not one of the {{months}} that are forecast now.'],
};
