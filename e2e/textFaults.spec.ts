import { expect, test } from '@playwright/test';

import { findTextFaults } from './support/findTextFaults';

const CLIPPED = ['"Wochenprogramm speichern" is clipped'];

for (const [description, style, expectedFaults] of [
  ['cut off at the side', 'overflow: hidden; white-space: nowrap', CLIPPED],
  [
    'shortened by an ellipsis',
    'overflow: hidden; white-space: nowrap; text-overflow: ellipsis',
    CLIPPED,
  ],
  ['cut off after its first line', 'overflow: hidden; height: 20px', CLIPPED],
  ['wider than its background', 'background: red; white-space: nowrap', CLIPPED],
  ['taller than its row', 'height: 20px', ['"Wochenprogramm speichern" overlaps "Abbrechen"']],
  ['wrapped', 'overflow: hidden', []],
  ['reachable by scrolling', 'overflow: auto; height: 20px', []],
] as const) {
  test(`text that is ${description} ${expectedFaults.length ? 'is' : 'is not'} reported`, async ({
    page,
  }) => {
    await page.setContent(`
      <body style="font: 16px/20px monospace">
        <div style="width: 160px; ${style}">Wochenprogramm speichern</div>
        <div>Abbrechen</div>
      </body>`);

    expect(await findTextFaults(page)).toEqual(expectedFaults);
  });
}
