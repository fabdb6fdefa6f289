export const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  csvMegabytes: 200,
  tableRows: 2_000_000,
  importRows: 100_000,
  tableColumns: 200,
  xlsxMegabytes: 30,
  xlsxUnpackedMegabytes: 300,
  imageMegabytes: 5,
  imageMegapixels: 40,
  bodyMegabytes: 5,
  syncRecords: 500,
  periodMonths: 120,
  routeStops: 200,
  requestsPerMinute: 1200,
  signInRequestsPerHour: 300,
};
