// Exports the browser app to dist/, or with "phones" the iOS and Android JavaScript bundles, which CI checks.
import { execFileSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { brotliCompress } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { cutIconFont } from './iconFont.js';

const EXPO = createRequire(import.meta.url).resolve('expo/bin/cli');

function expoExport(...options) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync(process.execPath, [EXPO, 'export', ...options], { env, stdio: 'inherit' });
}

// Brotli at its best is a fifth smaller than what the server has time for on a request.
const packAhead = async (file) => writeFile(`${file}.br`, await promisify(brotliCompress)(await readFile(file)));

if (process.argv[2] === 'phones') {
  expoExport(
    '--platform',
    'ios',
    '--platform',
    'android',
    '--no-bytecode',
    '--no-minify',
    '--output-dir',
    '.expo/phones',
  );
} else {
  expoExport('--platform', 'web', '--output-dir', 'dist');
  await writeFile('dist/icons.woff2', await cutIconFont());
  const { warnings } = await generateSW({
    globDirectory: 'dist',
    globPatterns: ['**/*.{html,js,css,woff2,png,ico,wasm}'],
    // Expo files a package's assets under a folder named node_modules, which would be left out by default.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 10_000_000,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//, /^\/sign-in/],
    swDest: 'dist/service-worker.js',
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: true,
    clientsClaim: true,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  const bulky = (await readdir('dist', { recursive: true })).filter((file) =>
    /^(_expo|assets).*\.(js|wasm)$/.test(file),
  );
  await Promise.all(bulky.map((file) => packAhead(`dist/${file}`)));
}
