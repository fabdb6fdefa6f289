import { rmSync } from 'node:fs';
import path from 'node:path';
import { toBuffer } from 'bwip-js/node';
import sharp from 'sharp';
import { launchOptions } from '../../support/chromium.js';
import { temporaryFolder } from '../../support/server.js';
import { test as base } from './fixtures.js';

export const CODE_IN_VIEW = '5901234123457';

/** Writes a film of one frame, larger than a photo may be, in which an EAN-13 hangs a little askew. */
async function filmBarcode(file) {
  const label = await toBuffer({
    bcid: 'ean13',
    text: CODE_IN_VIEW,
    scale: 5,
    includetext: true,
    padding: 12,
    backgroundcolor: 'FFFFFF',
  });
  const background = '#8D8A82';
  await sharp({ create: { width: 1920, height: 1440, channels: 3, background } })
    .composite([{ input: await sharp(label).rotate(4, { background }).toBuffer() }])
    .jpeg()
    .toFile(file);
}

/** Tests in a Chromium whose camera plays that film. */
export const test = base.extend({
  browser: [
    async ({ playwright }, provide) => {
      const folder = temporaryFolder();
      const film = path.join(folder, 'barcode.mjpeg');
      await filmBarcode(film);
      const camera = ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${film}`];
      const browser = await playwright.chromium.launch({ ...launchOptions, args: [...launchOptions.args, ...camera] });
      await provide(browser);
      await browser.close();
      rmSync(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
});
