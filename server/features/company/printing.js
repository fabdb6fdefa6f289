import { applyEdit } from '../../../domain/edits.js';
import { COMPANY_FIELDS } from '../../../domain/schemas/company.js';
import { unprintable } from '../documents/service.js';
import { readCompanyDetails, saveCompanyDetails } from './service.js';

// These stand apart from the service, which documents import.

function withUnprintable(details) {
  return { ...details, unprintable: unprintable(COMPANY_FIELDS.map((field) => details[field]).join('\n')) };
}

export const describeCompany = (ctx) => withUnprintable(readCompanyDetails(ctx));

export const changeCompany = (ctx, edit) =>
  withUnprintable(saveCompanyDetails(ctx, applyEdit(readCompanyDetails(ctx), edit)));
