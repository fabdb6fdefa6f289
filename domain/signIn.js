export const SIGN_IN = {
  codeDigits: 8,
  codeMinutes: 10,
  triesPerCode: 5,
  codesPerHour: 5,
  grantMinutes: 1,
  tokenDays: 30,
  pagePath: '/sign-in',
  browserRedirectPath: '/signed-in',
  phoneRedirectUri: 'shelfward://signed-in',
};
