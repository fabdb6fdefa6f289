import { execFileSync } from 'node:child_process';
import { recordOrder } from '../../dev/sample/fieldWork.js';
import { act, addFieldTeam, addProductAs, linesOf } from './fieldTrade.js';

export const COMPANY = {
  legalName: 'Łąka Қазына Արև',
  taxId: 'PL 525-000-11-22',
  bankAccount: 'PL61 1090 1014 0000 0712',
  address: 'Office five, 12 Długa Street',
};

/** A PDF's text as Poppler reads it, a string for each page. */
export const pagesOf = (pdf) =>
  execFileSync('pdftotext', ['-layout', '-', '-'], { input: pdf, encoding: 'utf8' }).split('\f').slice(0, -1);

export const textOf = (pdf) => pagesOf(pdf).join('\n');

/** A field team that sells its own COLA (1.15, in cases of 12) and TEA (19.99). `submit` gives the new order's id. */
export async function addSellingTeam(server, details) {
  const team = await addFieldTeam(server, details);
  const products = {
    COLA: await addProductAs(team.admin, { sku: 'COLA', name: 'Cola 500 ml', price: 115, unitsPerCase: 12 }),
    TEA: await addProductAs(team.admin, { sku: 'TEA', name: 'Iced tea', price: 1999 }),
  };
  function submit(quantities = { COLA: 3, TEA: 1 }, more = {}) {
    const order = { outletId: team.outletId, state: 'submitted', lines: linesOf({ products }, quantities), ...more };
    return act(team.agent, (ctx) => recordOrder(ctx, team.supervisor.ctx, order));
  }
  return { ...team, products, submit };
}
