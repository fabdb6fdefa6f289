import { recordVisit } from '../../../dev/sample/fieldWork.js';
import { addFieldTeam, addProductAs } from '../../support/fieldTrade.js';
import { openAs } from './fixtures.js';

/** A field team with a `catalogue` of products by SKU, whose agent is checked in at its outlet. */
export async function addTeamInShop(server, catalogue = {}) {
  const team = await addFieldTeam(server);
  const products = {};
  for (const [sku, fields] of Object.entries(catalogue))
    products[sku] = await addProductAs(team.admin, { sku, ...fields });
  const visit = { outletId: team.outletId, status: 'inProgress', minutes: 0 };
  return { ...team, products, visitId: await server.db.write(() => recordVisit(team.agent.ctx, visit)) };
}

/** Opens that visit, and waits until the app could be reloaded with no network. */
export async function openVisit(page, team) {
  await openAs(page, team.agent, `/visit/${team.outletId}`);
  await page.getByRole('heading', { name: 'Photo report' }).waitFor();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
}

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

export const shown = (scope, text) => scope.getByText(text, { exact: true }).filter({ visible: true });
