import { newOrganisation, organisationChange, profile } from '../../../domain/schemas/accounts.js';
import { nothing } from '../../../domain/schemas/common.js';
import {
  changeOrganisation,
  createOrganisation,
  describeActor,
  listOrganisations,
  listRegions,
  updateProfile,
} from './service.js';

export const endpoints = [
  { route: 'GET /me', permission: 'signedIn', schema: nothing, handle: describeActor },
  { route: 'PUT /me', permission: 'signedIn', schema: profile, handle: updateProfile },
  { route: 'GET /orgs', permission: 'signedIn', schema: nothing, handle: listOrganisations },
  { route: 'POST /orgs', permission: 'signedIn', schema: newOrganisation, handle: createOrganisation },
  { route: 'PUT /organisation', permission: 'administer', schema: organisationChange, handle: changeOrganisation },
  { route: 'GET /regions', permission: 'signedIn', schema: nothing, handle: listRegions },
];
