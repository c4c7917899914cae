import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { before, test } from 'node:test';
import { addressOf, PASSWORD } from '../../dev/logins.js';
import { BUILT_APP, filesIn } from '../../scripts/project.js';
import { expo, scratchFolder } from './support.js';

const SERVER_URL = 'https://clubs.example.org';
// The Hermes compiler has no build for Linux on Arm.
const BYTECODE = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

const exported = scratchFolder();

function exportFor(platforms, env) {
  const chosen = platforms.flatMap((platform) => ['--platform', platform]);
  const folder = join(exported, platforms.join('-'));
  return expo(['export', ...chosen, '--source-maps', ...BYTECODE, '--output-dir', folder], { env });
}

before(async () => {
  // The web app calls its own origin. Without an address, Metro reuses what it compiled for app/dist.
  await exportFor(['web']);
  await exportFor(['ios', 'android'], { EXPO_PUBLIC_SERVER_URL: SERVER_URL });
});

function bundleFor(platform) {
  const folder = join('_expo/static/js', platform);
  const map = filesIn(exported).find((file) => file.includes(folder) && file.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(map));
  return {
    code: readFileSync(map.replace(/\.map$/, '')),
    ownSources: sources.filter((source) => !source.includes('node_modules')),
  };
}

for (const platform of ['ios', 'android']) {
  test(`expo export makes the ${platform} bundle, with the server's address and no web twin`, () => {
    const { code, ownSources } = bundleFor(platform);
    assert.ok(code.includes(SERVER_URL));
    assert.deepEqual(
      ownSources.filter((source) => source.includes('.web.')),
      [],
    );
  });
}

for (const platform of ['ios', 'android', 'web']) {
  test(`the ${platform} bundle is made of the app and the rules, and nothing of dev/ or test/`, () => {
    const { ownSources } = bundleFor(platform);
    assert.ok(ownSources.some((source) => source.endsWith('/services/accountService.js')));
    assert.ok(ownSources.some((source) => source.endsWith('/rules/dates.js')));
    assert.deepEqual(
      ownSources.filter((source) => /(^|\/)(dev|test|server)\//.test(source)),
      [],
    );
  });
}

test('no file of any release holds a test login', () => {
  const holdsOne = (file) => [PASSWORD, addressOf('')].some((text) => readFileSync(file).includes(text));
  assert.deepEqual([...filesIn(exported), ...filesIn(BUILT_APP)].filter(holdsOne), []);
});

for (const platform of ['android', 'web']) {
  test(`a release build for ${platform} refuses APP_STANDINS`, async () => {
    const args = ['export', '--platform', platform, '--output-dir', scratchFolder()];
    await assert.rejects(
      expo(args, { env: { APP_STANDINS: 'account' } }),
      /release build cannot hold stand-ins/,
    );
  });
}
