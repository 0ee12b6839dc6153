/** Exports the production bundles and checks that they contain no development code. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { before, test } from 'node:test';

const OUTPUT_DIRECTORY = 'build/bundles';
const DEVELOPMENT_SOURCE = /^\/?(dev|e2e|src\/testing)\//;
const EXAMPLE_SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_TERMS_URL: 'https://example.com/terms',
  EXPO_PUBLIC_PRIVACY_URL: 'https://example.com/privacy',
  EXPO_PUBLIC_AI_PROVIDER_NAME: 'Example AI',
};

function listBundleSources(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => {
      const sourceMap: { sources: string[] } = JSON.parse(
        readFileSync(path.join(directory, name), 'utf8'),
      );
      return sourceMap.sources.map((source) => source.replace(process.cwd(), ''));
    });
}

before(() => {
  const options = ['-p', 'ios', '-p', 'android', '--source-maps'];
  execFileSync('expo', ['export', ...options, '--output-dir', OUTPUT_DIRECTORY], {
    env: { ...process.env, ...EXAMPLE_SETTINGS },
  });
});

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle contains the app`, () => {
    assert.ok(
      listBundleSources(platform).some((source) => /^\/?src\/App\.tsx$/.test(source)),
    );
  });

  test(`the ${platform} bundle contains no development code`, () => {
    const actual = listBundleSources(platform).filter((source) =>
      DEVELOPMENT_SOURCE.test(source),
    );
    assert.deepEqual(actual, []);
  });
}
