import { screen } from '@testing-library/react-native';

import { buildId } from '../../../../dev/inMemoryApi/fixtures';
import { buildActivityEntry } from '../../../../dev/inMemoryApi/historyRoutes';
import { pressAndSettle, renderHistory } from '../../../../dev/testing/renderHistory';

const TWO_PAGES = Array.from({ length: 21 }, (_, index) =>
  buildActivityEntry({ id: buildId(100 + index) }),
);

test.each([
  ['applied', 'Took effect'],
  ['pending', 'Waiting for the thermostat'],
  ['failed', 'Failed: the thermostat did not confirm it'],
  ['overridden', 'No effect: another setting had priority'],
] as const)('the outcome %s is told in words', async (outcome, expected) => {
  await renderHistory({ entries: [buildActivityEntry({ outcome })] });

  expect(screen.getByLabelText(`Program saved, You · 12:00, ${expected}`)).toBeOnTheScreen();
});

test('a period with no entry says what would appear', async () => {
  await renderHistory();

  expect(screen.getByText('No changes in this period')).toBeOnTheScreen();
});

test('the last page is appended and removes the button', async () => {
  await renderHistory({ entries: TWO_PAGES });

  await pressAndSettle('button', 'Show earlier changes');

  expect(screen.getAllByText('Program saved')).toHaveLength(21);
  expect(screen.queryByRole('button', { name: 'Show earlier changes' })).toBeNull();
});

test('a page that fails is reported, and the loaded entries stay', async () => {
  const { api } = await renderHistory({ entries: TWO_PAGES });
  api.isReachable = false;

  await pressAndSettle('button', 'Show earlier changes');

  expect(screen.getByText('No connection. Check your network and try again.')).toBeOnTheScreen();
  expect(screen.getAllByText('Program saved')).toHaveLength(20);
});
