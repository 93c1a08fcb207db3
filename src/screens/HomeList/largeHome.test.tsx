import { act, screen } from '@testing-library/react-native';

import * as roomEffects from '@/components/ActionSheets/useRoomEffects';
import * as listRow from '@/components/ListRow/ListRow';
import * as pillButton from '@/components/PillButton/PillButton';

import {
  buildAction,
  buildId,
  buildRooms,
  NOW,
  THERMOSTAT_ID,
} from '../../../dev/inMemoryApi/fixtures';
import { renderApp } from '../../../dev/testing/renderApp';
import { advanceTime } from '../../../dev/testing/testEnvironment';
import { pressControl } from '../../../dev/testing/userActions';
import * as shortcutButton from './HomeSummary/ShortcutButton';

const ROOM_COUNT = 12;

function renderRooms(getFields?) {
  return renderApp('/', { thermostats: buildRooms(ROOM_COUNT, getFields) });
}

/** Returns the distinct room names that a spied component has rendered in its `propName`. */
function listRenderedRooms(renderSpy, propName: string) {
  const texts = renderSpy.mock.calls.map(([props]) => props[propName]);
  return [...new Set(texts.filter((text) => /^Room \d+$/.test(text)))];
}

describe('renders', () => {
  const rowSpy = jest.spyOn(listRow, 'ListRow');
  const pillSpy = jest.spyOn(pillButton, 'PillButton');
  const shortcutSpy = jest.spyOn(shortcutButton, 'ShortcutButton');
  const roomEffectsSpy = jest.spyOn(roomEffects, 'useRoomEffects');

  test('toggling a room renders no other room’s row', async () => {
    await renderRooms();
    await pressControl('button', 'Out');
    await pressControl('button', /Shows these rooms one by one/);
    rowSpy.mockClear();
    await pressControl('checkbox', /^Room 2,/);
    expect(listRenderedRooms(rowSpy, 'title')).toEqual(['Room 2']);
  });

  test('choosing a room to boost renders no other room’s pill', async () => {
    await renderRooms();
    await pressControl('button', 'Boost');
    pillSpy.mockClear();
    await pressControl('checkbox', 'Room 2');
    expect(listRenderedRooms(pillSpy, 'label')).toEqual(['Room 2']);
  });

  test('moving a room to the top renders only the two rows whose buttons change', async () => {
    await renderRooms();
    await pressControl('button', /^Options for/);
    await pressControl('button', 'Reorder rooms');
    rowSpy.mockClear();
    await pressControl('button', 'Move Room 2 up');
    expect(listRenderedRooms(rowSpy, 'title')).toEqual(['Room 2', 'Room 1']);
  });

  test('a live update renders no shortcut', async () => {
    const api = await renderRooms();
    shortcutSpy.mockClear();
    act(() => void api.updateThermostat(THERMOSTAT_ID, { measuredC: 21.3 }));
    await advanceTime(0);
    expect(shortcutSpy).not.toHaveBeenCalled();
  });

  test('a live update does not render a sheet that was closed', async () => {
    const api = await renderRooms();
    await pressControl('button', 'Out');
    await pressControl('button', 'Close');
    roomEffectsSpy.mockClear();
    act(() => void api.updateThermostat(THERMOSTAT_ID, { measuredC: 21.3 }));
    await advanceTime(0);
    expect(roomEffectsSpy).not.toHaveBeenCalled();
  });
});

describe('long lists', () => {
  function buildAlerts(index: number) {
    return {
      alerts: [{ kind: index === ROOM_COUNT - 1 ? 'frostRisk' : 'backOnline', since: NOW }],
    };
  }

  function buildPlans(index: number) {
    return { actions: [buildAction({ id: buildId(200 + index), status: 'upcoming' })] };
  }

  test('a row of many rooms names three and counts the rest', async () => {
    await renderRooms();
    await pressControl('button', 'Out');
    expect(screen.getByText('Room 1, Room 2, Room 3 and 9 more')).toBeOnTheScreen();
  });

  test('of many banners three are shown, with a frost risk first', async () => {
    await renderRooms(buildAlerts);
    expect(
      screen.getAllByText(/^Frost risk in|is back online$/).map(({ props }) => props.children),
    ).toEqual(['Frost risk in Room 12', 'Room 1 is back online', 'Room 2 is back online']);
  });

  test('the other banners are shown on request', async () => {
    await renderRooms(buildAlerts);
    await pressControl('button', 'Show 9 more');
    expect(screen.getByText('Room 11 is back online')).toBeOnTheScreen();
  });

  test('of many planned actions three are shown', async () => {
    await renderRooms(buildPlans);
    expect(screen.getAllByRole('button', { name: /^Out, / })).toHaveLength(3);
  });
});
