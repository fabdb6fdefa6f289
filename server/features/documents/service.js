import { found, Problem } from '../../../domain/errors/index.js';
import { loadSharp } from '../../adapters/sharp.js';
import { Download } from '../../http/download.js';
import { task } from '../../workers/pools.js';
import { readCompanyDetails } from '../company/service.js';
import * as queries from './queries.js';

export { unprintable } from './fonts.js';
export { printedDay } from './wording.js';

const DRAW = task(import.meta.url, './draw.js', 'drawDocument');

function withLetterhead(ctx, body) {
  const { complete, legalName, taxId, bankAccount, address, logoKey } = readCompanyDetails(ctx);
  if (!complete) throw new Problem('company_details_missing');
  const company = { legalName, taxId, bankAccount, address, logoKey };
  return { ...body, company, currency: ctx.actor.org.currency, issuedAt: ctx.now.toISOString() };
}

// A JPEG goes into a PDF as it is, where a PNG would be unpacked for every document.
async function loadLogo({ media }, key) {
  const sharp = await loadSharp();
  const { data, info } = await sharp(media.pathOf(key))
    .resize(540, 240, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 92, chromaSubsampling: '4:4:4' })
    .toBuffer({ resolveWithObject: true });
  return { bytes: data, ratio: info.width / info.height };
}

// Documents are opened in runs, and the file behind a key never changes.
let lastLogo = {};

async function logoFor(ctx, key) {
  const logo = lastLogo.key === key ? lastLogo : { key, ...(await loadLogo(ctx, key)) };
  lastLogo = logo;
  return logo;
}

async function draw(ctx, contents) {
  const { logoKey } = contents.company;
  return ctx.workers.draw(ctx, DRAW, { contents, logo: logoKey && (await logoFor(ctx, logoKey)) });
}

// Of two requests that draw at once, both answer with the file that was named first.
async function drawAndKeep(ctx, key, contents) {
  const { db, media } = ctx;
  const fileKey = await media.save(key.orgId, await draw(ctx, contents));
  const keptKey = await db.write(() => queries.keepFirstFile(db, { ...key, fileKey }));
  if (keptKey !== fileKey) await media.remove(fileKey);
  return keptKey;
}

const keyOf = ({ actor }, { kind, id }) => ({ orgId: actor.orgId, kind, id });
const fileName = ({ title, number }) => `${title} ${number}.pdf`;

/**
 * Fixes for good all that the document of an order or purchase says: the company's details as they are now, and a
 * `body` of `{title, number, party: {label, name, details}, facts: [[label, text]], lines}`.
 */
export function issueDocument(ctx, subject, body) {
  queries.insertDocument(ctx.db, { ...keyOf(ctx, subject), contents: JSON.stringify(withLetterhead(ctx, body)) });
}

/** An issued document's PDF, which is drawn when it is first wanted and kept from then on. */
export async function downloadDocument(ctx, subject) {
  const key = keyOf(ctx, subject);
  const stored = found(queries.findDocument(ctx.db, key));
  const contents = JSON.parse(stored.contents);
  const fileKey = stored.fileKey ?? (await drawAndKeep(ctx, key, contents));
  return new Download({ name: fileName(contents), path: ctx.media.pathOf(fileKey) });
}

/** The PDF that `body` would make today. Nothing is kept. */
export async function previewDocument(ctx, body) {
  return new Download({ name: fileName(body), body: await draw(ctx, withLetterhead(ctx, body)) });
}
