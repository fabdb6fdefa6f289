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
  await analyst.post(`/reports/${id}/publish`, { addUnknownProducts: true, ...choices });
  const report = await settled(analyst, id);
  assert.equal(report.state, 'published', report.message);
  return report;
}
