// SYNC_HISTORIES=5000 plays more than the quick number, and SYNC_SEED plays other ones.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { PULLED_KINDS } from '../../domain/sync.js';
import { addSellingTeam, COMPANY } from '../support/documents.js';
import { faultyServerFor, syncedPhone } from '../support/phone.js';
import { histories, MARK_OF, play, WORK } from '../support/sync/history.js';

const RUNS = { numRuns: Number(process.env.SYNC_HISTORIES ?? 40), seed: Number(process.env.SYNC_SEED ?? 7) };

// The database itself notes each write of a marked record, and what it overwrote.
const AUDIT = `
  CREATE TEMP TABLE audit (org_id TEXT, mark INTEGER, overwrote INTEGER);
  CREATE TEMP TRIGGER a AFTER INSERT ON outlets BEGIN INSERT INTO audit VALUES (new.org_id, new.name + 0, NULL); END;
  CREATE TEMP TRIGGER b AFTER UPDATE ON outlets BEGIN INSERT INTO audit VALUES (new.org_id, new.name, old.name + 0); END;
  CREATE TEMP TRIGGER c AFTER INSERT ON visits BEGIN INSERT INTO audit VALUES (new.org_id, new.notes, NULL); END;
  CREATE TEMP TRIGGER d AFTER UPDATE ON visits BEGIN INSERT INTO audit VALUES (new.org_id, new.notes, old.notes); END;
  CREATE TEMP TRIGGER e AFTER INSERT ON order_lines BEGIN INSERT INTO audit VALUES (new.org_id, new.price, NULL); END;
  CREATE TEMP TABLE deletions (id TEXT);
  CREATE TEMP TRIGGER f AFTER DELETE ON orders BEGIN INSERT INTO deletions VALUES (old.id); END;`;

async function endTheDay(world) {
  for (const phone of [...world.phones, ...world.phones, world.phones[0]]) {
    while (await WORK.checkOut(world, phone));
    assert.equal(await phone.sync(), null);
  }
}

function assertNothingStuck({ phones }, { records }) {
  const byId = (list) =>
    Object.fromEntries(list.map(({ syncState, syncError, localUri, ...record }) => [record.id, record]));
  for (const phone of phones) {
    assert.deepEqual(phone.memory.outbox(), []);
    for (const kind of PULLED_KINDS) assert.deepEqual(byId(phone.all(kind)), byId(records[kind]));
  }
}

function assertNothingLost({ edits, photos, approved }, { records }, writes, deletions) {
  const find = (kind, id) => records[kind].find((record) => record.id === id);
  const descendsFrom = (mark, ancestor) =>
    mark === ancestor || (mark > 0 && descendsFrom(edits[mark - 1].basedOn, ancestor));

  for (const { mark, phone, kind, id, deleted, superseded } of edits.filter((edit) => edit.phone)) {
    const rivals = edits.filter((other) => other.id === id && other.phone !== phone);
    const losses = phone.all('loss').filter(({ record }) => record.id === id);
    const write = writes.find((one) => one.mark === mark);
    if (rivals.length === 0) assert.deepEqual(losses, [], 'a conflict with nobody');
    if (write && write.overwrote !== null)
      assert.ok(descendsFrom(mark, write.overwrote), `edit ${mark} overwrote an unseen one`);
    if (superseded) continue;
    // The other phone's edit brings a deleted draft back.
    const isWritten = (edit) => writes.some((one) => one.mark === edit.mark);
    const arrived = deleted ? !find(kind, id) || (deletions.includes(id) && rivals.some(isWritten)) : write;
    const shown = losses.some((loss) => (deleted ? loss.deleted : MARK_OF[kind](loss.record) === mark));
    assert.ok(arrived || shown, `edit ${mark} neither arrived nor is shown as lost`);
  }
  for (const { id, price } of approved) {
    assert.deepEqual([find('order', id).state, MARK_OF.order(find('order', id))], ['approved', price]);
  }
  assert.deepEqual(new Set(records.photo.map(({ id }) => id)), photos);
}

test('through any faults, restarts and wrong clocks, nothing is lost, doubled or stuck', async (t) => {
  const server = await faultyServerFor(t, { now: '2025-03-10T08:00:00Z' });
  server.db.exec(AUDIT);
  const seen = { edits: 0, approvals: 0, losses: 0, photos: 0 };

  async function check(history) {
    const startedAt = server.services.clock().toISOString();
    const team = await addSellingTeam(server);
    await team.supervisor.put('/company', COMPANY);
    const phones = [await syncedPhone(server, team.agent), await syncedPhone(server, team.agent)];
    const world = { server, team, phones, date: '2025-03-10', edits: [], approved: [], photos: new Set() };
    server.db.exec('DELETE FROM audit; DELETE FROM deletions');
    await play(world, history);
    await endTheDay(world);
    await phones[0].restart();

    const everything = await team.agent.post('/sync');
    const writes = server.db.all('SELECT mark, overwrote FROM audit WHERE org_id = :id', { id: team.id });
    assertNothingStuck(world, everything);
    assertNothingLost(world, everything, writes, server.db.rows('SELECT id FROM deletions').flat());
    assert.equal(new Set(writes.map(({ mark }) => mark)).size, writes.length, 'an edit was written twice');
    const { visit, order, photo } = everything.records;
    const times = [...visit, ...order, ...photo].flatMap((one) => [
      one.checkInAt,
      one.checkOutAt,
      one.submittedAt,
      one.takenAt,
    ]);
    for (const time of times.filter(Boolean)) assert.ok(time >= startedAt && time <= everything.now, time);

    seen.edits += world.edits.length;
    seen.approvals += world.approved.length;
    seen.photos += world.photos.size;
    seen.losses += phones.flatMap((phone) => phone.all('loss')).length;
  }

  await fc.assert(fc.asyncProperty(histories, check), RUNS);
  t.diagnostic(JSON.stringify(seen));
  for (const [what, count] of Object.entries(seen)) assert.ok(count > 0, `no history had ${what}`);
});
