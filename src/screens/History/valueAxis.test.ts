import { getFormatters } from '@/hooks/useFormatters';
import { usePreferenceStore } from '@/localization/usePreferenceStore';

import { buildDurationAxis, buildTemperatureAxis } from './valueAxis';

afterEach(() => usePreferenceStore.setState(usePreferenceStore.getInitialState()));

test.each([
  [[16.4, null, 21], '22° 20° 18° 16°'],
  [[20], '21° 20° 19°'],
  [[-2.5, 7], '9° 6° 3° 0° −3°'],
  [[null], ''],
])('the temperatures %j get the labels "%s"', (valuesC, expected) => {
  expect(buildTemperatureAxis(valuesC, 4, getFormatters()).labels.join(' ')).toBe(expected);
});

test('a Fahrenheit axis has whole degrees', () => {
  usePreferenceStore.setState({ temperatureScale: 'fahrenheit' });

  expect(buildTemperatureAxis([16.4, 21], 4, getFormatters()).labels).toEqual([
    '72°',
    '69°',
    '66°',
    '63°',
    '60°',
  ]);
});

test.each([
  [0, '5 min, 0'],
  [255, '6 h, 4 h, 2 h, 0'],
  [25 * 60, '30 h, 20 h, 10 h, 0'],
  [745 * 60, '750 h, 500 h, 250 h, 0'],
])('%i minutes get the labels "%s"', (minutes, expected) => {
  expect(buildDurationAxis(minutes, getFormatters()).labels.join(', ')).toBe(expected);
});
