import {
  buildHome,
  buildId,
  buildThermostat,
  HOME_ID,
  NOW,
  THERMOSTAT_ID,
} from '../../dev/inMemoryApi/fixtures';
import {
  applyHomeList,
  applyThermostat,
  getServerTime,
  removeHome,
  removeThermostat,
  useSnapshotStore,
} from './useSnapshotStore';

function getInstant(seconds) {
  return new Date(Date.parse(NOW) + seconds * 1000).toISOString();
}

function buildList(seconds, thermostatFields = [{}]) {
  const asOf = getInstant(seconds);
  const thermostats = thermostatFields.map((fields) => buildThermostat({ asOf, ...fields }));
  return { asOf, homes: [buildHome({ asOf })], thermostats };
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  useSnapshotStore.setState(useSnapshotStore.getInitialState());
  applyHomeList(buildList(0));
});

test('a slow poll with an older asOf does not overwrite a live event', () => {
  applyThermostat(buildThermostat({ asOf: getInstant(2), setpointC: 22 }));
  applyHomeList(buildList(1, [{ setpointC: 20 }]));
  expect(useSnapshotStore.getState().thermostats).toMatchObject([{ setpointC: 22 }]);
});

test('a late live event does not overwrite a newer poll', () => {
  applyHomeList(buildList(2, [{ setpointC: 22 }]));
  applyThermostat(buildThermostat({ asOf: getInstant(1), setpointC: 20 }));
  expect(useSnapshotStore.getState().thermostats).toMatchObject([{ setpointC: 22 }]);
});

test('a stale poll does not restore a removed thermostat', () => {
  removeThermostat(THERMOSTAT_ID);
  applyHomeList(buildList(1));
  expect(useSnapshotStore.getState().thermostats).toEqual([]);
});

test('a late live event does not restore a thermostat that a newer poll omits', () => {
  applyHomeList(buildList(2, []));
  applyThermostat(buildThermostat({ asOf: getInstant(1) }));
  expect(useSnapshotStore.getState().thermostats).toEqual([]);
});

test('a stale poll does not remove a newly paired thermostat', () => {
  applyThermostat(buildThermostat({ id: buildId(10), asOf: getInstant(2) }));
  applyHomeList(buildList(1));
  expect(useSnapshotStore.getState().thermostats).toHaveLength(2);
});

test('a stale poll restores neither a removed home nor its thermostats', () => {
  removeHome(HOME_ID, getInstant(2));
  applyHomeList(buildList(1));
  expect(useSnapshotStore.getState()).toMatchObject({ homes: [], thermostats: [] });
});

test('a home that is joined again returns with its thermostats', () => {
  removeHome(HOME_ID, getInstant(1));
  applyHomeList(buildList(2));
  expect(useSnapshotStore.getState()).toMatchObject({
    homes: [{ id: HOME_ID }],
    thermostats: [{ id: THERMOSTAT_ID }],
  });
});

test('server time advances from the latest asOf, whatever the phone clock says', () => {
  jest.setSystemTime(new Date('2020-06-01T00:00:00Z'));
  applyHomeList(buildList(1));
  jest.advanceTimersByTime(5000);
  expect(getServerTime()).toBe(Date.parse(getInstant(6)));
});
