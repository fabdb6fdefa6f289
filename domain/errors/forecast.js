export const forecastErrors = {
  not_enough_history: [409, 'Not enough history. A forecast needs {{months}} complete months of sales.'],
  month_not_forecast: [409, 'That month is not one of the {{months}} that are forecast now.'],
};
