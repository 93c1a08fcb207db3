import * as z from 'zod';

import { translate } from '@/localization/translate';

import { normalizeText } from './inputSchemas';

const MAX_ADDRESS_LENGTH = 255;
const SCHEME = /^[a-z][a-z\d+.-]*:\/\//i;
// The phone's URL parser accepts more than DNS does, such as a comma.
const HOST_NAME = /^([\p{L}\d-]+\.)*[\p{L}\d-]+\.?$|^\[[\da-f:]+\]$/u;
// The link in an invite e-mail is the server's address followed by /join.
const PATH_SUFFIX = /(\/join)?\/*$/i;

function parseUrl(address: string): URL | null {
  const urlText = SCHEME.test(address) ? address : `https://${address}`;
  if (address.length > MAX_ADDRESS_LENGTH || /\s/.test(address) || !URL.canParse(urlText))
    return null;
  const url = new URL(urlText);
  return HOST_NAME.test(url.hostname) && !url.username && !url.password ? url : null;
}

/** Turns an address as people type it into an HTTPS URL without a trailing slash. */
export const serverAddressSchema = z.string().transform((text, context) => {
  const url = parseUrl(normalizeText(text).replaceAll('。', '.'));
  if (url?.protocol !== 'https:') {
    context.addIssue(translate(url ? 'server.errors.notHttps' : 'server.errors.invalid'));
    return z.NEVER;
  }
  return url.origin.replace(/\.$/, '') + url.pathname.replace(PATH_SUFFIX, '');
});

export function formatServerUrl(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, '');
}
