import type { CommandRequest } from '@/api/generated';
import { setpointSchema } from '@/api/inputSchemas';
import { programSchema } from '@/api/programSchema';

type WithoutId<Request> = Request extends unknown ? Omit<Request, 'id'> : never;

export type CommandInput = WithoutId<CommandRequest>;

/** Checks the setpoints and the program in `input`. The server checks every other rule. */
export function isValidCommand({ kind, payload }: CommandInput): boolean {
  if (kind === 'program') return programSchema.safeParse(payload).success;
  if (kind === 'setpoint') return setpointSchema.safeParse(payload.setpointC).success;
  if (kind === 'mode') return setpointSchema.optional().safeParse(payload.setpointC).success;
  return true;
}
