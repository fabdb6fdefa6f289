import { LIMITS } from '../../../domain/limits.js';
import { nothing } from '../../../domain/schemas/common.js';
import { companyChange } from '../../../domain/schemas/company.js';
import { hideChecklist, readOverview } from './overview.js';
import { changeCompany, describeCompany } from './printing.js';
import { downloadLogo, removeLogo, uploadLogo } from './service.js';

export const endpoints = [
  { route: 'GET /company', schema: nothing, handle: describeCompany },
  { route: 'PUT /company', schema: companyChange, handle: changeCompany },
  { route: 'GET /company/logo', schema: nothing, handle: downloadLogo },
  {
    route: 'POST /company/logo',
    schema: nothing,
    handle: uploadLogo,
    transaction: false,
    uploadMegabytes: LIMITS.imageMegabytes,
  },
  { route: 'DELETE /company/logo', schema: nothing, handle: removeLogo, transaction: false },
  { route: 'GET /organisation', permission: 'administer', schema: nothing, handle: readOverview },
  { route: 'POST /organisation/hide-checklist', permission: 'administer', schema: nothing, handle: hideChecklist },
].map((endpoint) => ({ permission: 'editCompany', ...endpoint }));
