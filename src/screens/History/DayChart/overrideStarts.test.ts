import { NOW } from '../../../../dev/inMemoryApi/fixtures';
import { listOverrideStarts } from './overrideStarts';

const BOOST = {
  kind: 'boost',
  outcome: 'applied',
  occurredAt: NOW,
  details: { actionKind: 'boost', startAt: NOW },
};

test.each([
  ['a boost that starts at once', {}, 1],
  ['the start of a planned boost', { kind: 'overrideStarted' }, 1],
  ['a plan', { details: { actionKind: 'boost', startAt: '2027-02-01T00:00:00Z' } }, 0],
  ['a failed boost', { outcome: 'failed' }, 0],
  ['the end of a boost', { kind: 'endAction' }, 0],
  ['a step', { kind: 'setpoint', details: { setpointC: 21 } }, 0],
])('counts the starts in %s', (_name, fields, expectedCount) => {
  expect(listOverrideStarts([{ ...BOOST, ...fields }])).toHaveLength(expectedCount);
});
