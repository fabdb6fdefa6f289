import escapeHtml from 'escape-html';
import express from 'express';
import { found } from '../../domain/errors/index.js';
import { groupBy } from '../../domain/lists.js';
import { drawShelfPhoto } from '../sample/shelfPhoto.js';
import { FAULT_NAMES } from './faultSwitch.js';
import { signInWithoutCode } from './signInStandIn.js';

const STYLE = `
  body { padding-top: 32px }
  main { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(320px, 100%), 1fr)); gap: 32px; max-width: 1040px; margin: auto }
  h2 { margin: 0 0 4px; font-size: 18px } h3 { margin: 20px 0 8px; font-size: 14px } main p { margin: 0 0 12px; text-align: left }
  small { color: var(--secondary); font-size: 14px; font-weight: 400 }
  a { color: var(--accent) }
  .item { display: block; margin-bottom: 8px; padding: 12px 16px; border: 1px solid var(--hairline); border-radius: 12px;
    background: var(--card); color: inherit; text-decoration: none; overflow-wrap: anywhere }
  a.item { display: flex; justify-content: space-between; text-transform: capitalize } a.item:hover { border-color: var(--accent) }
  .faults { display: grid; grid-template-columns: repeat(4, 1fr); gap: 8px; margin: 0 0 28px; padding: 0; border: 0; background: none; box-shadow: none }
  .faults button { margin: 0; padding: 0; font-size: 14px; text-transform: capitalize }
  .faults [aria-pressed=true] { background: var(--accent); color: var(--card) }
  .faults [aria-pressed=false] { border: 1px solid var(--hairline); background: var(--card); color: inherit }
  pre { margin: 8px 0 0; font: inherit; font-size: 14px; line-height: 18px; white-space: pre-wrap }`;

// An account's name in addresses is its role and the first part of its e-mail address, such as "analyst-marta".
const listAccounts = (db) =>
  db
    .all(
      `SELECT p.email, p.name, m.role, o.id AS org_id, o.name AS org_name, o.kind
       FROM memberships m JOIN people p ON p.id = m.person_id JOIN organisations o ON o.id = m.org_id
       WHERE m.active ORDER BY o.rowid, m.role DESC, p.name`,
    )
    .map((account) => ({ ...account, key: `${account.role}-${account.email.split(/\W/)[0]}` }));

const accountLink = ({ key, name, role }) =>
  `<a class="item" href="/?sample=${key}">${escapeHtml(name)} <small>${role}</small></a>`;

const organisation = (accounts) =>
  `<h3>${escapeHtml(accounts[0].orgName)} <small>${accounts[0].kind}</small></h3>${accounts.map(accountLink).join('')}`;

const letter = ({ to, subject, text, sentAt }, index) =>
  `<article class="item"><a href="/dev/mail/${index}">${escapeHtml(subject)}</a><br>
   <small>To ${escapeHtml(to)} at ${sentAt.toLocaleTimeString()}</small><pre>${escapeHtml(text)}</pre></article>`;

const faultButton = (name, current) =>
  `<button name="fault" value="${name ?? ''}" aria-pressed="${name === current}">${name ?? 'none'}</button>`;

const faultChoice = (faults) => `<h2>Faults</h2><p>Every API call fails this way until you choose None.</p>
  <form class="faults" method="post" action="/dev/fault">
    ${[null, ...FAULT_NAMES].map((name) => faultButton(name, faults.current())).join('')}</form>`;

const page = ({ db, mail }, faults) => `<!doctype html>
<html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>Shelfward in development</title><link rel="icon" href="/sign-in/mark.svg">
<link rel="stylesheet" href="/sign-in/palette.css"><link rel="stylesheet" href="/sign-in/page.css"><style>${STYLE}</style>
<h1 class="brand"><img src="/sign-in/mark.svg" alt="" width="32">Shelfward in development</h1>
<main>
  <section><h2>Sample accounts</h2><p>Open one with no code, or <a href="/">use the app as it is</a>.</p>
    ${[...groupBy(listAccounts(db), ({ orgId }) => orgId).values()].map(organisation).join('')}</section>
  <section>${faults ? faultChoice(faults) : ''}
    <h2>Mail</h2><p>Mail stays on this machine and shows here, newest first. <a href="/dev">Refresh</a></p>
    ${mail.messages.map(letter).reverse().slice(0, 30).join('')}</section>
</main></html>`;

export function devPage(services, faults) {
  return express
    .Router()
    .get('/', (request, response) => response.send(page(services, faults)))
    .post('/fault', express.urlencoded(), (request, response) => {
      found(faults).set(request.body?.fault);
      response.redirect(303, '/dev');
    })
    .get('/mail', (request, response) => response.json(services.mail.messages))
    .get('/mail/:index', (request, response) => response.send(found(services.mail.messages[request.params.index]).html))
    .get('/shelf/:seed', async ({ params }, response) =>
      response.type('jpeg').send(await drawShelfPhoto({ seed: Number(params.seed) || 1 })),
    )
    .post('/sign-in/:key', async (request, response) => {
      const account = found(listAccounts(services.db).find(({ key }) => key === request.params.key));
      response.json(await signInWithoutCode(services, account));
    });
}
