import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import Ban from 'lucide-react-native/icons/ban';

import { previewHomeCommand, type RoomPreview, type Thermostat } from '@/api/generated';
import { getErrorMessage } from '@/api/getErrorMessage';
import { RequestError } from '@/api/RequestError';
import { describeUnavailableRoom, type DescribeRoom } from '@/components/RoomPicker/describeRoom';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/localization/useTranslation';
import { listRoomIds } from '@/utils/homeActions';

import type { ActionInput } from './types';

interface RoomEffectOptions {
  homeId: string;
  rooms: Thermostat[];
  input: ActionInput;
  enabled: boolean;
}

/** A room's state carries the preview of an action that starts now at its default setpoint. */
function getDefaultPreview(room: Thermostat, input: ActionInput): RoomPreview | undefined {
  if (input.kind === 'frostOnly') return room.previews?.frostOnly;
  if (input.kind !== 'setback' && input.kind !== 'boost') return undefined;
  const { actionId, startAt, setpointC, reason } = input.payload;
  const isDefault = !actionId && !startAt && !setpointC && reason !== 'keepWarm';
  return isDefault ? room.previews?.[input.kind] : undefined;
}

/** Returns a function that says what `input` would do to a room, from the server's previews. */
export function useRoomEffects({ homeId, rooms, input, enabled }: RoomEffectOptions): DescribeRoom {
  const t = useTranslation();
  const format = useFormatters();
  const roomStates = rooms.map((room) => [room.id, room.online, room.setpointC, room.actions]);
  const { data: previews } = useQuery({
    queryKey: ['commandPreviews', homeId, input, roomStates],
    queryFn: async () => {
      const body = { id: randomUUID(), thermostatIds: listRoomIds(rooms), ...input };
      return (await previewHomeCommand({ path: { homeId }, body })).data.previews;
    },
    enabled: enabled && rooms.some((room) => !getDefaultPreview(room, input)),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  function describeEffect({ effect, setpointC, endsBoost }: RoomPreview): string {
    if (input.kind === 'dayProgram') {
      const weekday = format.formatWeekday(input.payload.weekday);
      return t('actions.effects.runsWeekday', { weekday });
    }
    if (setpointC === null) return t('homeList.card.heatingOff');
    const temperature = format.formatCompactDegrees(setpointC);
    const effectText = t(`actions.effects.${effect}`, { temperature });
    return endsBoost ? t('actions.effects.endsBoost', { effect: effectText }) : effectText;
  }

  return (room) => {
    const unavailableDescription = describeUnavailableRoom(room, t);
    if (unavailableDescription) return unavailableDescription;
    const preview =
      getDefaultPreview(room, input) ??
      previews?.find(({ thermostatId }) => thermostatId === room.id);
    if (!preview) return {};
    return preview.refusal
      ? { text: getErrorMessage(new RequestError(preview.refusal)), unavailableIcon: Ban }
      : { text: describeEffect(preview) };
  };
}
