import { io, type Socket } from 'socket.io-client';
import type { ZodType } from 'zod';

import type { LiveEvents } from './generated';
import { zLiveEvents } from './generated/zod.gen';
import { parseReply } from './parseReply';
import { getServerUrl } from './useServerStore';

const EVENT_SCHEMAS: { [Name in keyof LiveEvents]: ZodType<LiveEvents[Name]> } = zLiveEvents.shape;

// Subscriptions are kept apart from the socket, which is replaced on each return to the foreground.
const listeners = new Set<(name: keyof LiveEvents, event: unknown) => void>();

/** A newer server can send other events. */
function isKnownEventName(name: string): name is keyof LiveEvents {
  return name in EVENT_SCHEMAS;
}

function parseEvent<Name extends keyof LiveEvents>(
  name: Name,
  payload: unknown,
): LiveEvents[Name] | null {
  try {
    return parseReply(EVENT_SCHEMAS[name], payload);
  } catch (error) {
    console.warn(`Ignored an invalid ${name} event`, error);
    return null;
  }
}

/** Calls `handler` with each valid event of that name. Returns a function that unsubscribes. */
export function subscribeToLiveEvent<Name extends keyof LiveEvents>(
  name: Name,
  handler: (event: LiveEvents[Name]) => void,
): () => void {
  const listener = (receivedName: keyof LiveEvents, event: unknown): void => {
    if (receivedName === name) handler(event as LiveEvents[Name]);
  };
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

export function openLiveSocket(token: string | null): Socket {
  // Socket.IO would read a path prefix in the server's URL as a namespace.
  const { origin, pathname } = new URL(`${getServerUrl()}/live`);
  const socket = io(origin, { path: pathname, transports: ['websocket'], auth: { token } });
  socket.onAny((name: string, payload: unknown) => {
    if (!isKnownEventName(name)) return;
    // Each pending command has a listener, so the event is validated once for all of them.
    const event = parseEvent(name, payload);
    if (event) listeners.forEach((listener) => listener(name, event));
  });
  return socket;
}
