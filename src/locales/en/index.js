import { ERRORS } from '../../../domain/errors';
import { INPUT_PROBLEMS } from '../../../domain/errors/inputs';
import { account } from './account';
import { common } from './common';

export const en = {
  ...common,
  account,
  errors: Object.fromEntries(Object.entries(ERRORS).map(([code, [, text]]) => [code, text])),
  inputs: INPUT_PROBLEMS,
};
