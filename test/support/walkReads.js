import assert from 'node:assert/strict';
import { Open } from 'unzipper-esm';
import { z } from 'zod';
import { can, isPermission } from '../../domain/permissions.js';
import { endpoints } from '../../server/features/index.js';
import { pagesOf } from './documents.js';

export const READS = endpoints.filter(({ route }) => route.startsWith('GET '));

async function workbookXml(bytes) {
  const parts = (await Open.buffer(bytes)).files.filter(({ path }) => /^xl\/(work|shared)/.test(path));
  return (await Promise.all(parts.map((part) => part.buffer()))).join('\n');
}

/** A reply as text, with a file's name and contents. */
export async function textOf({ headers, body }) {
  if (!Buffer.isBuffer(body)) return JSON.stringify(body);
  if (headers.get('Content-Type').includes('pdf')) return pagesOf(body).join('\n');
  const isWorkbook = headers.get('Content-Type').includes('spreadsheetml');
  return `${headers.get('Content-Disposition')}\n${isWorkbook ? await workbookXml(body) : body}`;
}

/** Every combination of a read's required inputs, and each value of its optional ones alone. */
function inputsOf({ route, schema }, valuesByName) {
  const { properties = {}, required = [] } = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  const choices = (name) => (properties[name].enum ?? valuesByName[name] ?? []).map((value) => ({ [name]: value }));
  let bases = [{}];
  for (const name of required) {
    assert.ok(choices(name).length > 0, `Give the walk some values for "${name}" of ${route}`);
    bases = bases.flatMap((base) => choices(name).map((choice) => ({ ...base, ...choice })));
  }
  return {
    bases,
    extras: Object.keys(properties)
      .filter((name) => !required.includes(name))
      .flatMap(choices),
  };
}

async function ask(person, route, input) {
  const path = route.split(' ')[1].replace(/:(\w+)/g, (_, name) => encodeURIComponent(input[name]));
  const reply = await person.attempt.get(path, input);
  const request = `${route} ${JSON.stringify(input)} as ${person.user.role}`;
  assert.ok(reply.status < 429, `${request} answered ${reply.status}`);
  return { route, request, status: reply.status, text: await textOf(reply) };
}

/**
 * Asks every registered GET endpoint as each of `people`, taking inputs from `valuesByName` and from the schemas' own
 * choices. Gives `{route, request, status, text}` for each reply, with refusals and the contents of files as text too.
 */
export async function walkReads(people, valuesByName) {
  const replies = [];
  for (const endpoint of READS) {
    const { bases, extras } = inputsOf(endpoint, valuesByName);
    // A role is refused before its input is looked at.
    const isRefused = ({ user }) => isPermission(endpoint.permission) && !can(user.role, endpoint.permission);
    const askingsOf = (each) => (isRefused(each) ? bases.slice(0, 1) : bases).map((input) => [each, input]);
    for (const [person, base] of people.flatMap(askingsOf)) {
      const first = await ask(person, endpoint.route, base);
      const more = first.status === 200 ? extras : [];
      replies.push(
        first,
        ...(await Promise.all(more.map((extra) => ask(person, endpoint.route, { ...base, ...extra })))),
      );
    }
  }
  return replies;
}
