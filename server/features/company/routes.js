import { LIMITS } from '../../../domain/limits.js';
import { nothing } from '../../../domain/schemas/common.js';
import { companyDetails } from '../../../domain/schemas/company.js';
import { downloadLogo, readCompanyDetails, removeLogo, saveCompanyDetails, uploadLogo } from './service.js';

export const endpoints = [
  { route: 'GET /company', schema: nothing, handle: readCompanyDetails },
  { route: 'PUT /company', schema: companyDetails, handle: saveCompanyDetails },
  { route: 'GET /company/logo', schema: nothing, handle: downloadLogo },
  {
    route: 'POST /company/logo',
    schema: nothing,
    handle: uploadLogo,
    transaction: false,
    uploadMegabytes: LIMITS.imageMegabytes,
  },
  { route: 'DELETE /company/logo', schema: nothing, handle: removeLogo, transaction: false },
].map((endpoint) => ({ ...endpoint, permission: 'editCompany' }));
