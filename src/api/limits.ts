import { zLimits } from './generated/zod.gen';

/** The server's limits, which its OpenAPI document lists as defaults. */
export const LIMITS = zLimits.parse({});
