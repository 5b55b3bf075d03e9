// Checks the production entry's iOS and Android exports and its native configuration.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const { mkdtempSync, readFileSync, rmSync, statSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { after, before, test } = require('node:test');

const MAX_BYTECODE_BYTES = 7_000_000;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'lapel-export-'));
const readJson = (filePath) => JSON.parse(readFileSync(filePath, 'utf8'));
let config;

function runExpo(...parameters) {
  const env = { ...process.env, API_URL: 'https://api.example.com' };
  return execFileSync('npx', ['expo', ...parameters], {
    env,
    encoding: 'utf8',
    maxBuffer: 2 ** 26,
  });
}

function getBundlePath(platform) {
  const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'));
  return path.join(outputDirectory, fileMetadata[platform].bundle);
}

function getAndroidManifest() {
  return config._internal.modResults.android.manifest.manifest;
}

before(() => {
  runExpo(
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  );
  config = JSON.parse(runExpo('config', '--type', 'introspect', '--json'));
});

after(() => rmSync(outputDirectory, { recursive: true }));

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle holds nothing from dev/`, () => {
    const { sources } = readJson(`${getBundlePath(platform)}.map`);
    const ownSources = sources.filter((source) => !source.includes('node_modules'));
    assert.ok(ownSources.some((source) => source.endsWith('src/App.tsx')));
    assert.deepEqual(
      ownSources.filter((source) => /(^|\/)dev\//.test(source)),
      [],
    );
  });

  test(`the ${platform} Hermes bytecode is under 7 MB`, (context) => {
    const { size } = statSync(getBundlePath(platform));
    context.diagnostic(`${size} bytes`);
    assert.match(getBundlePath(platform), /\.hbc$/);
    assert.ok(size < MAX_BYTECODE_BYTES, `bytecode is ${size} bytes`);
  });
}

test('the Android manifest asks for coarse location only', () => {
  const locationPermissions = getAndroidManifest()
    ['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'])
    .filter((name) => name.includes('LOCATION'));
  assert.deepEqual(locationPermissions, ['android.permission.ACCESS_COARSE_LOCATION']);
});

test('Android does not back up the app’s data', () => {
  assert.equal(getAndroidManifest().application[0].$['android:allowBackup'], 'false');
});

test('iOS asks for location only while the app is in use', () => {
  const keys = Object.keys(config._internal.modResults.ios.infoPlist);
  assert.deepEqual(
    keys.filter((key) => /^NSLocation.*UsageDescription$/.test(key)),
    ['NSLocationWhenInUseUsageDescription'],
  );
});
