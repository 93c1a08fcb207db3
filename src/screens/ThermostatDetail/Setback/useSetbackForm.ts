import { useState } from 'react';

import type { ManualReason, Thermostat } from '@/api/generated';
import { useHomeThermostats } from '@/hooks/useHomeThermostats';

import type { RoomCommand } from '../detailCommands';
import {
  getInitialAdjustments,
  hasOtherManualSetting,
  planSetback,
  type Setback,
  type SetbackAdjustments,
} from './setbackPlan';

export interface RoomPlan {
  thermostat: Thermostat;
  /** Null if the room cannot take the setback. */
  setback: Setback | null;
  isSelected: boolean;
}

interface SetbackForm {
  adjustments: SetbackAdjustments;
  roomPlans: RoomPlan[];
  commands: RoomCommand[];
  adjustSetback: (changes: SetbackAdjustments) => void;
  selectRoom: (thermostatId: string, isSelected: boolean) => void;
}

function buildCommands(roomPlans: RoomPlan[]): RoomCommand[] {
  return roomPlans.flatMap(({ thermostat, setback, isSelected }) =>
    setback && isSelected
      ? { thermostat, input: { kind: 'mode', payload: { mode: 'tempManual', ...setback } } }
      : [],
  );
}

/** Selects `currentRoom` and every other room that is in Auto, until the user chooses otherwise. */
export function useSetbackForm(currentRoom: Thermostat, reason: ManualReason): SetbackForm {
  const otherRooms = useHomeThermostats(currentRoom.homeId).filter(
    ({ id }) => id !== currentRoom.id,
  );
  const [adjustments, setAdjustments] = useState(() => getInitialAdjustments(currentRoom, reason));
  const [selectionById, setSelectionById] = useState({ [currentRoom.id]: true });

  const roomPlans = [currentRoom, ...otherRooms].map((thermostat) => {
    const setback = planSetback(thermostat, reason, adjustments);
    const isSelected = selectionById[thermostat.id] ?? !hasOtherManualSetting(thermostat, reason);
    return { thermostat, setback, isSelected: setback !== null && isSelected };
  });

  return {
    adjustments,
    roomPlans,
    commands: buildCommands(roomPlans),
    adjustSetback: (changes) => setAdjustments({ ...adjustments, ...changes }),
    selectRoom: (thermostatId, isSelected) =>
      setSelectionById({ ...selectionById, [thermostatId]: isSelected }),
  };
}
