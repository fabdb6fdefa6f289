import { accountErrors } from './accounts.js';
import { catalogueErrors } from './catalogue.js';
import { generalErrors } from './general.js';

/** Every error that Shelfward gives, as `code: [HTTP status, message]`. The app shows these same texts. */
export const ERRORS = {
  ...generalErrors,
  ...accountErrors,
  ...catalogueErrors,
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
