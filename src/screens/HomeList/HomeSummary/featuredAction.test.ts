import {
  buildAction,
  buildHoliday,
  buildId,
  buildThermostat,
} from '../../../../dev/inMemoryApi/fixtures';
import { findFeaturedAction, listEndedActions, listOtherActions } from './featuredAction';

const OUT = buildAction({ id: buildId(20) });
const HOME_LATE = buildAction({
  id: buildId(21),
  reason: 'homeLate',
  endAt: '2027-01-11T23:00:00Z',
});
const BOOST = buildAction({ id: buildId(22), kind: 'boost' });
const HOLIDAY = buildAction({ id: buildId(23), kind: 'holiday' });
const PAUSE = buildAction({ id: buildId(24), kind: 'holidayPause' });
const PLANNED = buildAction({ id: buildId(25), status: 'upcoming' });

function buildRooms(...actionsByRoom) {
  return actionsByRoom.map((actions, index) =>
    buildThermostat({ id: buildId(10 + index), actions }),
  );
}

test.each([
  ['a setback in one room', [[OUT], [], []], OUT],
  ['the setback that ends last', [[OUT], [OUT, HOME_LATE], []], HOME_LATE],
  ['a holiday in most rooms, over a setback', [[HOLIDAY], [HOLIDAY], [OUT]], HOLIDAY],
  ['no holiday of a single room', [[HOLIDAY], [], []], undefined],
  ['no boost of a single room', [[BOOST], [], []], undefined],
  ['no planned action', [[PLANNED], [PLANNED]], undefined],
])('the summary features %s', (_, actionsByRoom, expected) => {
  expect(findFeaturedAction(buildRooms(...actionsByRoom))).toEqual(expected);
});

test('the summary features the pause of a paused holiday', () => {
  const holiday = buildHoliday({ id: HOLIDAY.id, paused: true });
  expect(findFeaturedAction([buildThermostat({ holiday, actions: [HOLIDAY, PAUSE] })])).toEqual(
    PAUSE,
  );
});

test('the button ends every running setback and no planned one', () => {
  const rooms = buildRooms([OUT, PLANNED], [HOME_LATE]);
  expect(listEndedActions(rooms, HOME_LATE)).toEqual([OUT, HOME_LATE]);
});

test("the list omits the featured action and a single room's boost, and has each id once", () => {
  const rooms = buildRooms([OUT, PLANNED], [BOOST, PLANNED], []);
  expect(listOtherActions(rooms)).toEqual([PLANNED]);
});
