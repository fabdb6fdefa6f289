export const accountErrors = {
  redirect_not_allowed: [400, 'This sign-in link does not lead back to Shelfward. Start again from the app.'],
  code_wrong: [400, 'That code is not right. Check the mail and try again.'],
  code_expired: [400, 'That code no longer works. Ask for a new one.'],
  unauthenticated: [401, 'Sign-in failed, try again'],
  too_many_codes: [429, 'The limit is {{limit}} codes an hour for one address. Try again later.'],
  too_many_sign_ins: [429, 'The limit is {{limit}} sign-in requests an hour from one network. Try again later.'],
};
