import { ERRORS } from '../../../domain/errors';
import { INPUT_PROBLEMS } from '../../../domain/errors/inputs';
import { account } from './account';
import { common } from './common';
import { settings } from './settings';
import { supply } from './supply';
import { photos } from './photos';
import { names } from './names';
import { links } from './links';
import { reports } from './reports';
import { portal } from './portal';
import { plans } from './plans';
import { forecast } from './forecast';
import { dashboard } from './dashboard';

export const en = {
  ...common,
  account,
  settings,
  supply,
  photos,
  names,
  links,
  reports,
  portal,
  plans,
  forecast,
  dashboard,
  errors: Object.fromEntries(Object.entries(ERRORS).map(([code, [, text]]) => [code, text])),
  inputs: INPUT_PROBLEMS,
};
