import * as z from 'zod';

import {
  buildAccount,
  buildHome,
  buildMember,
  buildThermostat,
  NOW,
} from '../../dev/inMemoryApi/fixtures';
import { buildActivityEntry } from '../../dev/inMemoryApi/historyRoutes';
import {
  zAccount,
  zActivityPage,
  zHome,
  zHomeList,
  zMember,
  zThermostat,
} from './generated/zod.gen';
import { parseReply } from './parseReply';

const ENTITIES = [
  ['account', zAccount, buildAccount()],
  ['home', zHome, buildHome()],
  ['member', zMember, buildMember()],
  ['thermostat', zThermostat, buildThermostat()],
];

const requiredEnumFields = ENTITIES.flatMap(([name, schema, entity]) =>
  Object.keys(schema.shape)
    .filter((key) => schema.shape[key] instanceof z.ZodEnum)
    .map((key) => [name, key, schema, entity]),
);

// If this fails, add the field's enum to OPEN_ENUMS or to FALLBACK_VALUES.
test.each(requiredEnumFields)('the %s survives a newer value of %s', (_, key, schema, entity) => {
  expect(parseReply(z.array(schema), [{ ...entity, [key]: 'newer' }])).toHaveLength(1);
});

test('a newer mode, fault and alert read as unknown', () => {
  const alerts = [{ kind: 'newer', since: NOW }];
  const thermostats = [buildThermostat({ mode: 'newer', fault: 'newer', alerts })];
  expect(parseReply(zHomeList, { asOf: NOW, homes: [], thermostats }).thermostats).toEqual([
    buildThermostat({
      mode: 'unknown',
      fault: 'unknown',
      alerts: [{ kind: 'unknown', since: NOW }],
    }),
  ]);
});

test('a newer value of a nullable field reads as null', () => {
  expect(
    parseReply(zThermostat, buildThermostat({ manualReason: 'newer' })).manualReason,
  ).toBeNull();
});

test('an activity entry of a newer kind is left out of its page', () => {
  const entries = [buildActivityEntry({ kind: 'newer' }), buildActivityEntry()];
  expect(parseReply(zActivityPage, { entries, nextCursor: null }).entries).toMatchObject([
    { kind: entries[1].kind },
  ]);
});

test('a field that an older server omits takes its default', () => {
  expect(parseReply(zThermostat, buildThermostat({ needsUpdate: undefined })).needsUpdate).toBe(
    false,
  );
});

test.each([{ mode: 7 }, { setpointC: '20' }])('a thermostat with %j is refused', (fields) => {
  expect(() => parseReply(zThermostat, buildThermostat(fields))).toThrow(z.ZodError);
});
