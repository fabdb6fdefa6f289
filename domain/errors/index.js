import { accountErrors } from './accounts.js';
import { catalogueErrors } from './catalogue.js';
import { generalErrors } from './general.js';
import { documentErrors } from './documents.js';
import { routeErrors } from './routes.js';
import { syncErrors } from './sync.js';
import { userErrors } from './users.js';
import { planErrors } from './plans.js';
import { forecastErrors } from './forecast.js';
import { stockErrors } from './stock.js';
import { fieldWorkErrors } from './fieldWork.js';
import { linkErrors } from './links.js';
import { distributorErrors } from './distributors.js';
import { reportErrors } from './reports.js';
import { tableErrors } from './tables.js';

/** Every error that Shelfward gives, as `code: [HTTP status, message]`. The app shows these same texts. */
export const ERRORS = {
  ...generalErrors,
  ...accountErrors,
  ...catalogueErrors,
  ...documentErrors,
  ...routeErrors,
  ...syncErrors,
  ...userErrors,
  ...planErrors,
  ...forecastErrors,
  ...stockErrors,
  ...fieldWorkErrors,
  ...linkErrors,
  ...distributorErrors,
  ...reportErrors,
  ...tableErrors,
};

export function fillText(text, details) {
  return text.replace(/\{\{(\w+)\}\}/g, (_, name) => details[name].toLocaleString('en'));
}

export class Problem extends Error {
  constructor(code, details = {}, options = undefined) {
    const [status, text] = ERRORS[code];
    super(fillText(text, details), options);
    this.code = code;
    this.status = status;
    this.details = details;
  }

  toJSON() {
    return { code: this.code, message: this.message, details: this.details };
  }
}

/** Passes on what a lookup found, and answers 404 if it found nothing. */
export function found(record) {
  if (!record) throw new Problem('not_found');
  return record;
}
