import assert from 'node:assert/strict';
import { untilSettled } from '../../dev/sample/loadReport.js';

/** The report once it is no longer being read or published. */
export const settled = (analyst, id) => untilSettled(() => analyst.get(`/reports/${id}`));

/** Uploads text or bytes, and gives the report as reading left it. */
export async function uploadReport(analyst, distributorId, file, { kind, name, format } = {}) {
  const { id } = await analyst.upload('/reports', { distributorId, kind, format: JSON.stringify(format), name, file });
  return settled(analyst, id);
}

/** Uploads and publishes a file, adding its unknown products, and gives the published report. */
export async function publishCsv(analyst, distributorId, text, { kind, name, format, ...choices } = {}) {
  const { id, state, message } = await uploadReport(analyst, distributorId, text, { kind, name, format });
  assert.equal(state, 'ready', message);
  if (choices.range) await analyst.put(`/reports/${id}/range`, choices.range);
  if (choices.codes) await analyst.put(`/reports/${id}/codes`, choices);
  await analyst.post(`/reports/${id}/publish`, { addUnknownProducts: true, ...choices });
  const report = await settled(analyst, id);
  assert.equal(report.state, 'published', report.message);
  return report;
}

/** A new supplier with one file distributor, and the calls above bound to them. */
export async function addReporter(server) {
  const { analyst } = await server.addSupplier();
  const { id: distributorId } = await analyst.post('/distributors', { name: 'Wholesale' });
  return {
    analyst,
    distributorId,
    upload: (file, options) => uploadReport(analyst, distributorId, file, options),
    publish: (file, options) => publishCsv(analyst, distributorId, file, options),
    undo: ({ id }) => analyst.post(`/reports/${id}/undo`),
    attemptToPublish: ({ id }, choices) => analyst.attempt.post(`/reports/${id}/publish`, choices),
    async change({ id }, part, answer) {
      await analyst.put(`/reports/${id}/${part}`, answer);
      return settled(analyst, id);
    },
    async finish({ id }, choices) {
      await analyst.post(`/reports/${id}/publish`, choices);
      return settled(analyst, id);
    },
  };
}
