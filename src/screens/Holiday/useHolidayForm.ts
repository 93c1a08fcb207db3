import { useState } from 'react';
import { shallow } from 'zustand/shallow';

import type { Thermostat } from '@/api/generated';
import type { LoadedThermostat } from '@/components/ThermostatLoader/ThermostatLoader';
import { useHomeThermostats } from '@/hooks/useHomeThermostats';
import { useServerTime } from '@/hooks/useServerTime';
import { getOpenHoliday } from '@/utils/getOpenHoliday';
import { hasSameHoliday } from '@/utils/hasSameHoliday';

import { createDraft, findPeriodError, type HolidayDraft } from './holidayDraft';
import { useHolidayCommands } from './useHolidayCommands';

export type HolidayForm = ReturnType<typeof useHolidayForm>;

/** Ignores the thermostats that are powered off, which refuse a holiday. */
function isHolidayHomeWide(thermostat: Thermostat, otherThermostats: Thermostat[]): boolean {
  const poweredThermostats = otherThermostats.filter(({ powered }) => powered);
  return (
    poweredThermostats.length > 0 &&
    poweredThermostats.every((other) => hasSameHoliday(thermostat, other))
  );
}

/** The draft follows the saved holiday until it is edited, and again once a save is acknowledged. */
export function useHolidayForm({ thermostat, home }: LoadedThermostat) {
  const now = useServerTime();
  const homeThermostats = useHomeThermostats(home.id);
  const [editedDraft, setDraft] = useState<HolidayDraft | null>(null);
  const otherThermostats = homeThermostats.filter(({ id }) => id !== thermostat.id);
  // Computed once, since the rooms' holidays differ while their acks arrive.
  const [everyRoomDefault] = useState(() => isHolidayHomeWide(thermostat, otherThermostats));
  const [everyRoomChoice, setAppliesToEveryRoom] = useState<boolean>();
  const appliesToEveryRoom = everyRoomChoice ?? everyRoomDefault;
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
    thermostat,
    now,
    savedHoliday,
    draft,
    setDraft,
    hasChanges: editedDraft !== null,
    periodError: findPeriodError(draft, now),
    otherThermostats,
    targetThermostats: appliesToEveryRoom ? homeThermostats : [thermostat],
    appliesToEveryRoom,
    everyRoomChoice,
    setAppliesToEveryRoom,
  };
}
