import { useState } from 'react';
import { shallow } from 'zustand/shallow';

import type { LoadedThermostat } from '@/components/ThermostatLoader/ThermostatLoader';
import { useHomeThermostats } from '@/hooks/useHomeThermostats';
import { useServerTime } from '@/hooks/useServerTime';
import { getOpenHoliday } from '@/utils/getOpenHoliday';

import { createDraft, findPeriodError, type HolidayDraft } from './holidayDraft';
import { useHolidayCommands } from './useHolidayCommands';

export type HolidayForm = ReturnType<typeof useHolidayForm>;

/** The draft follows the saved holiday until it is edited, and again once a save is acknowledged. */
export function useHolidayForm({ thermostat, home }: LoadedThermostat) {
  const now = useServerTime();
  const homeThermostats = useHomeThermostats(home.id);
  const [editedDraft, setDraft] = useState<HolidayDraft | null>(null);
  const [appliesToEveryRoom, setAppliesToEveryRoom] = useState(false);
  const commands = useHolidayCommands((thermostatId) => {
    if (thermostatId === thermostat.id) setDraft(null);
  });

  const savedHoliday = getOpenHoliday(thermostat);
  const initialDraft = createDraft(savedHoliday, now, home.timeZone);
  const draft = editedDraft ?? initialDraft;
  // An undone edit would otherwise hide live updates.
  if (shallow(editedDraft, initialDraft)) setDraft(null);

  return {
    ...commands,
    now,
    savedHoliday,
    draft,
    setDraft,
    hasChanges: editedDraft !== null,
    periodError: findPeriodError(draft, now),
    otherThermostats: homeThermostats.filter(({ id }) => id !== thermostat.id),
    targetThermostats: appliesToEveryRoom ? homeThermostats : [thermostat],
    appliesToEveryRoom,
    setAppliesToEveryRoom,
  };
}
