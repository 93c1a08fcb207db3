import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { setPreferences } from '@/localization/usePreferenceStore';

import { buildHome, buildThermostat } from '../../../../dev/inMemoryApi/fixtures';
import { TodayBands } from './TodayBands';

test.each([
  ['en', 500],
  ['ar', -500],
])('in %s the last band is revealed by scrolling to x = %d', (language, expectedX) => {
  setPreferences({ language });
  const thermostat = buildThermostat({ currentBand: buildThermostat().todayBands.at(-1) });
  render(<TodayBands thermostat={thermostat} home={buildHome()} />);
  const strip = screen.UNSAFE_getByType(ScrollView);

  fireEvent(strip, 'contentSizeChange', 500, 120);

  expect(strip.instance.scrollTo).toHaveBeenLastCalledWith({ x: expectedX, animated: false });
});
