import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import type { Action, Home, Thermostat } from '@/api/generated';
import { getActionName, type ActionName } from '@/utils/actionAppearance';

import { BoostSheet } from './BoostSheet';
import { DayProgramSheet } from './DayProgramSheet';
import { EndActionSheet } from './EndActionSheet';
import { FrostOnlySheet } from './FrostOnlySheet';
import { HolidayPauseSheet } from './HolidayPauseSheet';
import { KeepWarmSheet } from './KeepWarmSheet';
import { ManageActionSheet } from './ManageActionSheet';
import { SetbackSheet } from './SetbackSheet';

export type FormName = Exclude<ActionName, 'dial'>;
type SheetName = FormName | 'manage' | 'end';

export interface OpenActionSheet {
  (name: FormName): void;
  (name: 'edit' | 'end' | 'manage', action: Action): void;
}

interface SheetRequest {
  /** Increases with each opening. As the React key, it discards the previous input. */
  key: number;
  name: SheetName;
  action?: Action;
}

function getEditFormName(action: Action): FormName {
  if (action.kind === 'boost') return 'keepWarm';
  const name = getActionName(action);
  return name === 'dial' ? 'out' : name;
}

/**
 * Returns the sheets that start, edit and end actions. A new action preselects `currentRoom`, or
 * without it every room. Render `sheets` outside any other sheet.
 */
export function useActionSheets(
  home: Home,
  currentRoom?: Thermostat,
): { openSheet: OpenActionSheet; sheets: ReactNode } {
  // The previous sheet stays mounted, since it may still be closing.
  const [requests, setRequests] = useState<SheetRequest[]>([]);
  const [visibleKey, setVisibleKey] = useState<number | null>(null);

  function showSheet(name: SheetName, action?: Action): void {
    if (name === 'holiday') {
      setVisibleKey(null);
      if (currentRoom) router.navigate(`/thermostats/${currentRoom.id}/holiday`);
      else router.navigate(`/homes/${home.id}/holiday${action ? `?actionId=${action.id}` : ''}`);
      return;
    }
    const key = (requests.at(-1)?.key ?? 0) + 1;
    setRequests([...requests.slice(-1), { key, name, action }]);
    setVisibleKey(key);
  }

  function openSheet(name: SheetName | 'edit', action?: Action): void {
    // Leaving early and Home late reopen the room's stored one.
    if (name !== 'edit') {
      const isReopened = name === 'leavingEarly' || name === 'homeLate';
      const stored = currentRoom?.actions.find(({ reason }) => isReopened && reason === name);
      showSheet(name, action ?? stored);
    } else if (action) showSheet(getEditFormName(action), action);
  }

  function renderSheet({ key, name, action }: SheetRequest): ReactNode {
    const onClose = (): void => setVisibleKey(null);
    // A closed sheet would still describe every room on each live update.
    const onClosed = (): void => setRequests((all) => all.filter((other) => other.key !== key));
    const props = { home, currentRoom, action, visible: key === visibleKey, onClose, onClosed };
    switch (name) {
      case 'out':
        return <SetbackSheet key={key} {...props} />;
      case 'leavingEarly':
      case 'homeLate':
        return <SetbackSheet key={key} {...props} reason={name} />;
      case 'boost':
        return <BoostSheet key={key} {...props} />;
      case 'keepWarm':
        return <KeepWarmSheet key={key} {...props} />;
      case 'holidayPause':
        return <HolidayPauseSheet key={key} {...props} />;
      case 'dayProgram':
        return <DayProgramSheet key={key} {...props} />;
      case 'frostOnly':
        return <FrostOnlySheet key={key} {...props} />;
      case 'end':
        return action && <EndActionSheet key={key} {...props} action={action} />;
      case 'manage':
        return (
          action && (
            <ManageActionSheet
              key={key}
              {...props}
              action={action}
              onSelect={(choice) => openSheet(choice, action)}
            />
          )
        );
    }
  }

  return { openSheet, sheets: requests.map(renderSheet) };
}
