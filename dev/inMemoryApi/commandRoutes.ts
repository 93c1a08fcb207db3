import type * as Api from '@/api/generated';
import type { CommandInput } from '@/commands/commandInput';
import { applyOverlays, createOverlay } from '@/commands/overlay';

import { buildHoliday, buildRoomPreview } from './fixtures';
import type { InMemoryApi } from './InMemoryApi';
import { defineRoute, RouteError, type Route } from './route';

const ACK_TIMEOUT_MS = 15_000;

/** Stores the payload. A test sets what the server would derive with `api.updateThermostat`. */
function getStoredFields(thermostat: Api.Thermostat, input: CommandInput): Partial<Api.Thermostat> {
  switch (input.kind) {
    case 'program':
      return input.payload;
    case 'holiday':
      return { holiday: buildHoliday({ ...input.payload, status: 'scheduled' }) };
    case 'cancelHoliday':
      return { holiday: null, mode: thermostat.storedMode };
    default:
      return applyOverlays(thermostat, [createOverlay(thermostat, input)]);
  }
}

function findCommand(api: InMemoryApi, thermostatId: string, id: string): Api.Command | undefined {
  return api.commands.find((command) => command.id === id && command.thermostatId === thermostatId);
}

function acceptCommand(
  api: InMemoryApi,
  thermostatId: string,
  id: string,
  input: CommandInput,
): Api.Command {
  const repeatedCommand = findCommand(api, thermostatId, id);
  if (repeatedCommand) return repeatedCommand;
  const { online, powered } = api.getThermostat(thermostatId);
  if (!online) throw new RouteError(409, 'thermostat_offline');
  if (!powered && input.kind !== 'power') throw new RouteError(409, 'powered_off');

  const sentAt = new Date().toISOString();
  const command: Api.Command = {
    ...input,
    id,
    thermostatId,
    userId: api.account.id,
    status: 'pending',
    sentAt,
  };
  api.commands.push(command);

  const status = api.dropAcks ? 'failed' : 'acked';
  const settleCommand = (): void => {
    command.status = status;
    const changes =
      status === 'acked' ? getStoredFields(api.getThermostat(thermostatId), input) : {};
    api.updateThermostat(thermostatId, changes, [{ id, status }]);
  };
  setTimeout(settleCommand, api.dropAcks ? ACK_TIMEOUT_MS : api.ackDelayMs);
  return command;
}

function acceptRoomCommand(
  api: InMemoryApi,
  thermostatId: string,
  id: string,
  input: CommandInput,
): Api.RoomResult {
  try {
    return { thermostatId, command: acceptCommand(api, thermostatId, id, input), error: null };
  } catch (error) {
    if (!(error instanceof RouteError)) throw error;
    return { thermostatId, command: null, error: { code: error.code, message: error.message } };
  }
}

export const commandRoutes: Route[] = [
  defineRoute<Api.SendCommandData, Api.Command>(
    'post',
    '/thermostats/{thermostatId}/commands',
    ({ path, body }, api) => acceptCommand(api, path.thermostatId, body.id, body),
  ),

  // Without `thermostatIds` it chooses every room, where the server would choose by the action.
  defineRoute<Api.SendHomeCommandData, Api.SendHomeCommandResponse>(
    'post',
    '/homes/{homeId}/commands',
    ({ path, body: { id, thermostatIds, ...input } }, api) => {
      const rooms = api.thermostats.filter(({ homeId }) => homeId === path.homeId);
      const roomIds = thermostatIds ?? rooms.map((room) => room.id);
      return { results: roomIds.map((roomId) => acceptRoomCommand(api, roomId, id, input)) };
    },
  ),

  defineRoute<Api.PreviewHomeCommandData, Api.PreviewHomeCommandResponse>(
    'post',
    '/homes/{homeId}/command-previews',
    ({ body: { thermostatIds = [] } }) => ({
      previews: thermostatIds.map((thermostatId) => ({ ...buildRoomPreview(), thermostatId })),
    }),
  ),
  defineRoute<Api.SaveProgramData, Api.Command>(
    'put',
    '/thermostats/{thermostatId}/program',
    ({ path, body: { id, ...payload } }, api) =>
      acceptCommand(api, path.thermostatId, id, { kind: 'program', payload }),
  ),

  defineRoute<Api.GetCommandData, Api.GetCommandResponse>(
    'get',
    '/thermostats/{thermostatId}/commands/{commandId}',
    ({ path }, api) => {
      const command = findCommand(api, path.thermostatId, path.commandId);
      if (!command) throw new RouteError(404, 'not_found');
      return { command, thermostat: api.getThermostat(path.thermostatId) };
    },
  ),
];
