import { zApiVersion } from './generated/zod.gen';

/** The app sends its API version in this header, and the server answers with its own. */
export const API_VERSION_HEADER = 'tepore-api-version';

export const API_VERSION = zApiVersion.value;
