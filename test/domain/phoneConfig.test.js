import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { SIGN_IN } from '../../domain/signIn.js';

const require = createRequire(import.meta.url);
const { getConfig } = require('expo/config');
const { compileModsAsync } = require('expo/config-plugins');

// Expo's config plugins work out Info.plist and the Android manifest in memory, and write nothing.
const projectRoot = fileURLToPath(new URL('../..', import.meta.url));
Object.assign(process.env, { API_URL: 'https://shelfward.example/api', ANDROID_MAPS_KEY: 'key-of-the-build' });
const { exp } = getConfig(projectRoot, { isModdedConfig: true });
const config = await compileModsAsync(exp, { projectRoot, introspect: true, assertMissingModProviders: false });
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

test('iOS is told why each permission is needed, and of none for the background or the microphone', () => {
  const reasons = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  assert.deepEqual(reasons.map(([key]) => key).sort(), [
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const [, text] of reasons) assert.match(text, /^Shelfward /);
  assert.equal(infoPlist.UIBackgroundModes, undefined);
});

test('Android is asked for the camera and the foreground position only', () => {
  const short = (names) => names.map((name) => name.split('.').pop()).sort();
  assert.deepEqual(short(config.android.permissions), ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'CAMERA']);
  assert.ok(short(config.android.blockedPermissions).includes('ACCESS_BACKGROUND_LOCATION'));
  const microphone = manifest['uses-permission'].find(({ $ }) => $['android:name'].endsWith('RECORD_AUDIO'));
  assert.equal(microphone.$['tools:node'], 'remove');
});

test('a build takes its API address and map key from its settings', () => {
  const mapKey = manifest.application[0]['meta-data'].find(({ $ }) => $['android:name'].endsWith('geo.API_KEY'));
  assert.equal(mapKey.$['android:value'], 'key-of-the-build');
  assert.equal(config.extra.apiUrl, 'https://shelfward.example/api');
});

test('the scheme is the one that sign-in returns to, and the icons exist', () => {
  assert.ok(SIGN_IN.phoneRedirectUri.startsWith(`${config.scheme}://`));
  for (const icon of [config.icon, config.android.adaptiveIcon.foregroundImage, config.web.favicon])
    assert.ok(existsSync(path.join(projectRoot, icon)), icon);
});
