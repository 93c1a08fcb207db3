import type { Home } from '@/api/generated';

import type { ServerStack } from './ServerStack';

/** Moves every `presenceAt` of `home` back by the 10 minutes that geo-away waits. */
export async function backdateDepartures(stack: ServerStack, home: Home) {
  await stack.runSql(
    `UPDATE memberships SET presence_at = presence_at - interval '10 minutes' WHERE home_id = $1`,
    [home.id],
  );
}
