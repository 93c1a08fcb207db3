/** Exports the production iOS and Android bundles into dist/, and checks what they hold. */
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { before, describe, it } from 'node:test';

import { fontFamilies } from '@/styles/textStyles';

import { runExpo } from './runExpo';

const OUTPUT_DIRECTORY = 'dist/native';
const MAX_IOS_BUNDLE_BYTES = 7_500_000;
const PLATFORMS = ['ios', 'android'] as const;

type Platform = (typeof PLATFORMS)[number];

function readOutputJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path), 'utf8'));
}

function getBundlePath(platform: Platform): string {
  type Metadata = { fileMetadata: Record<Platform, { bundle: string }> };
  return readOutputJson<Metadata>('metadata.json').fileMetadata[platform].bundle;
}

describe('the production export', () => {
  before(() => {
    runExpo(['export', '--source-maps', '--dump-assetmap', '--output-dir', OUTPUT_DIRECTORY], {
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
      EXPO_PUBLIC_PRIVACY_POLICY_URL: 'https://example.com/privacy',
    });
  });

  for (const platform of PLATFORMS) {
    it(`holds only the entry and src/ of this repository on ${platform}`, () => {
      const { sources } = readOutputJson<{ sources: string[] }>(`${getBundlePath(platform)}.map`);
      const ownSources = sources.filter((path) => /^\/(?!node_modules\/)/.test(path));
      assert.deepEqual(
        ownSources.filter((path) => !path.startsWith('/src/') || path.includes('.test.')),
        ['/index.ts'],
      );
    });
  }

  it('holds only the DM Sans weights in use', () => {
    const assets = Object.values(readOutputJson<Record<string, { name: string }>>('assetmap.json'));
    const fontNames = assets.map(({ name }) => name).filter((name) => name.startsWith('DMSans'));
    assert.deepEqual(new Set(fontNames), new Set(Object.values(fontFamilies)));
  });

  it(`has an iOS Hermes bundle under ${MAX_IOS_BUNDLE_BYTES} bytes`, (context) => {
    const { size } = statSync(join(OUTPUT_DIRECTORY, getBundlePath('ios')));
    context.diagnostic(`The iOS bundle has ${size} bytes.`);
    assert.match(getBundlePath('ios'), /\.hbc$/);
    assert.ok(size < MAX_IOS_BUNDLE_BYTES);
  });
});
