import { codeAnswer, codeRequest, loginGrant, orgChoice, signOut } from '../../../domain/schemas/accounts.js';
import { logIn, logOut, requestCode, selectOrg, verifyCode } from './service.js';

export const endpoints = [
  { route: 'POST /auth/code', permission: 'signingIn', schema: codeRequest, handle: requestCode, transaction: false },
  { route: 'POST /auth/verify', permission: 'signingIn', schema: codeAnswer, handle: verifyCode, transaction: false },
  { route: 'POST /auth/login', permission: 'signingIn', schema: loginGrant, handle: logIn, transaction: false },
  { route: 'POST /auth/select-org', permission: 'signedIn', schema: orgChoice, handle: selectOrg, transaction: false },
  { route: 'POST /auth/logout', permission: 'signedIn', schema: signOut, handle: logOut },
];
