import { existsSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

function findChromium() {
  const onPath = process.env.PATH.split(path.delimiter).flatMap((folder) =>
    NAMES.map((name) => path.join(folder, name)),
  );
  const file = process.env.CHROMIUM_PATH ?? onPath.find((candidate) => existsSync(candidate));
  if (!file) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return file;
}

export const launchOptions = { executablePath: findChromium(), args: ['--disable-quic'] };
