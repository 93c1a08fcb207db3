import { buildThermostat } from '../../dev/inMemoryApi/fixtures';
import setups from '../../dev/testing/overlayCases.json';
import { createOverlay } from './overlay';

const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT/;
/** An overlay leaves these null where only the server can compute them. */
const DEFERRED_FIELDS = [
  'nextChange',
  'manualFrom',
  'manualUntil',
  'manualSetpointC',
  'activeAction',
];

const cases = setups.flatMap(({ name, state, cases: setupCases }) =>
  setupCases.map(({ input, changed }) => ({
    title: `${input.kind} ${JSON.stringify(input.payload)} during ${name}`,
    input,
    before: buildThermostat(state),
    after: buildThermostat({ ...state, ...changed }),
  })),
);

function normalizeInstants(value) {
  return JSON.parse(JSON.stringify(value), (_key, item) =>
    typeof item === 'string' && INSTANT_PATTERN.test(item) ? Date.parse(item) : item,
  );
}

test.each(cases)('the overlay of $title agrees with the server', ({ input, before, after }) => {
  const claims = Object.entries(createOverlay(before, input)).filter(
    ([field, value]) => value !== null || !DEFERRED_FIELDS.includes(field),
  );
  // An action that the command creates arrives with its result.
  const actions = after.actions.filter(({ id }) =>
    before.actions.some((action) => action.id === id),
  );

  expect(normalizeInstants({ ...after, actions })).toMatchObject(
    normalizeInstants(Object.fromEntries(claims)),
  );
});

test.each(cases.filter(({ input }) => ['setpoint', 'mode', 'frostOnly'].includes(input.kind)))(
  '$title shows its mode and setpoint at once',
  ({ input, before, after }) => {
    const { mode, setpointC } = { ...before, ...createOverlay(before, input) };

    expect({ mode, setpointC }).toEqual({ mode: after.mode, setpointC: after.setpointC });
  },
);
