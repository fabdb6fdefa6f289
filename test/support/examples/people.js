import { HOUR_MS } from '../../../domain/calendar.js';
import { recordInvitation } from '../../../server/features/links/service.js';
import { recordJoinInvitation } from '../../../server/features/users/service.js';
import { codeIn, newProofKey } from '../client.js';
import { act } from '../fieldTrade.js';
import { newEmail, unique } from './scene.js';

const { codeVerifier, codeChallenge } = newProofKey();
const codeRequest = ({ url }) => ({ email: newEmail(), codeChallenge, redirectUri: `${url}/signed-in`, state: 's' });

async function mailedCode(server) {
  const request = codeRequest(server);
  const { requestId } = await server.anonymous.post('/auth/code', request);
  return { requestId, code: codeIn(server.mail.lastTo(request.email)) };
}

async function grant(server) {
  const { redirectTo } = await server.anonymous.post('/auth/verify', await mailedCode(server));
  return { code: new URL(redirectTo).searchParams.get('code'), codeVerifier };
}

// An invitation cannot be sent again at once, and one admin can send only so many.
const sentEarlier = async (org, send, invitation) =>
  act(await org.addMember('admin'), (ctx) => send({ ...ctx, now: new Date(ctx.now - HOUR_MS) }, invitation));

const toJoin = async ({ distributor }, email = newEmail()) =>
  (await sentEarlier(distributor, recordJoinInvitation, { email, roles: ['agent'] })).invitation.id;

const toLink = async ({ supplier, productId }, email = newEmail()) =>
  (await sentEarlier(supplier, recordInvitation, { email, productIds: [productId] })).id;

const asInvitee = (invite) => async (s) => {
  const { admin } = await s.server.addDistributor();
  return [admin, { id: await invite(s, admin.user.email) }];
};

async function acceptance(s) {
  const [admin, invitation] = await asInvitee(toLink)(s);
  const own = await admin.post('/products', { sku: s.sku, name: 'Own' });
  const [category] = (await admin.get('/photo-categories')).categories;
  const matches = [{ productId: s.productId, ownProductId: own.id, merge: true }];
  return [admin, { ...invitation, categoryIds: [category.id], matches }];
}

async function newLink(s) {
  const [admin, { id, matches }] = await acceptance(s);
  await admin.post(`/link-invitations/${id}/accept`);
  return [admin, { id, matches }];
}

const supplierTerms = async (s) => ({
  productIds: [s.productId],
  continuesDistributorId: (await s.analyst.post('/distributors', { name: s.named(unique()) })).id,
  endMonth: s.month(-1),
});

const newUser = async ({ distributor }) => ({ id: (await distributor.addMember('agent')).user.id });

export const PEOPLE = {
  'GET /health': ({ server }) => [server.anonymous],
  'POST /auth/code': ({ server }) => [server.anonymous, codeRequest(server)],
  'POST /auth/verify': async ({ server }) => [server.anonymous, await mailedCode(server)],
  'POST /auth/login': async ({ server }) => [server.anonymous, await grant(server)],
  'POST /auth/select-org': (s) => [s.admin, { orgId: s.distributor.id, role: 'admin' }],
  'POST /auth/logout': async (s) => [await s.distributor.addMember('agent', s.colleague.user.email)],
  'GET /me': (s) => [s.agent],
  'PUT /me': (s) => [s.agent, { name: s.named('agent') }],
  'GET /orgs': (s) => [s.admin],
  'POST /orgs': (s) => [s.colleague, { name: s.named('new'), kind: 'supplier', timeZone: 'UTC', currency: 'USD' }],
  'GET /regions': (s) => [s.admin],

  'GET /users': (s) => [s.admin],
  'PUT /users/:id/roles': async (s) => [s.admin, { ...(await newUser(s)), roles: ['supervisor'] }],
  'POST /users/:id/deactivate': async (s) => [s.admin, await newUser(s)],
  'POST /users/:id/reactivate': async (s) => [s.admin, await newUser(s)],
  'POST /invitations': async (s) => [
    await s.distributor.addMember('admin'),
    { emails: [newEmail()], roles: ['agent'] },
  ],
  'PUT /invitations/:id/roles': async (s) => [s.admin, { id: await toJoin(s), roles: ['supervisor'] }],
  'POST /invitations/:id/resend': async (s) => [s.admin, { id: await toJoin(s) }],
  'POST /invitations/:id/withdraw': async (s) => [s.admin, { id: await toJoin(s) }],
  'GET /join-invitations': (s) => [s.admin],
  'GET /join-invitations/:id': asInvitee(toJoin),
  'POST /join-invitations/:id/accept': asInvitee(toJoin),
  'POST /join-invitations/:id/decline': asInvitee(toJoin),

  'GET /links': (s) => [s.supplier.admin],
  'POST /links': [
    async (s) => [await s.supplier.addMember('admin'), { email: newEmail(), ...(await supplierTerms(s)) }],
    async (s) => [await s.distributor.addMember('admin'), { email: newEmail(), ...s.sharing }],
  ],
  'GET /links/:id': (s) => [s.supplier.admin, { id: s.linkId }],
  'POST /links/:id/resend': async (s) => [s.supplier.admin, { id: await toLink(s) }],
  'POST /links/:id/withdraw': async (s) => [s.supplier.admin, { id: await toLink(s) }],
  'POST /links/:id/end': async (s) => [s.supplier.admin, { id: (await newLink(s))[1].id }],
  'PUT /links/:id/skus': (s) => [s.supplier.admin, { id: s.linkId, productIds: s.productIds }],
  'PUT /links/:id/handover': async (s) => {
    const { productIds, ...handover } = await supplierTerms(s);
    return [s.supplier.admin, { id: await toLink(s), ...handover }];
  },
  'PUT /links/:id/sharing': (s) => [s.admin, { id: s.linkId, ...s.sharing }],
  'PUT /links/:id/matches': newLink,
  'GET /link-terms': (s) => [s.supplier.admin, { id: s.linkId }],
  'GET /link-invitations': (s) => [s.admin],
  'GET /link-invitations/:id': asInvitee(toLink),
  'POST /link-invitations/:id/accept': [
    acceptance,
    async (s) => {
      const { admin } = await s.server.addDistributor({ currency: s.analyst.user.org.currency });
      const invitation = await admin.post('/links', { email: s.supplier.admin.user.email });
      return [s.supplier.admin, { ...invitation, ...(await supplierTerms(s)) }];
    },
  ],
  'POST /link-invitations/:id/decline': asInvitee(toLink),
};
