import { ERRORS } from '../../../domain/errors';
import { INPUT_PROBLEMS } from '../../../domain/errors/inputs';
import { account } from './account';
import { cells } from './cells';
import { common } from './common';
import { importing } from './importing';
import { procurement } from './procurement';
import { approvals } from './approvals';
import { team } from './team';
import { camera } from './camera';
import { orders } from './orders';
import { outlets } from './outlets';
import { visit } from './visit';
import { today } from './today';
import { sync } from './sync';
import { catalogue } from './catalogue';
import { company } from './company';
import { users } from './users';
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

// The server shares these texts, so they cannot say for themselves which of their details are numbers.
const withFigures = (text) => text.replace(/\{\{(limit|maximum|minimum|distance)\}\}/g, '{{$1, figure}}');

export const en = {
  ...common,
  account,
  cells,
  importing,
  procurement,
  approvals,
  team,
  camera,
  orders,
  outlets,
  visit,
  today,
  sync,
  catalogue,
  company,
  users,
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
  errors: Object.fromEntries(Object.entries(ERRORS).map(([code, [, text]]) => [code, withFigures(text)])),
  inputs: Object.fromEntries(Object.entries(INPUT_PROBLEMS).map(([code, text]) => [code, withFigures(text)])),
};
