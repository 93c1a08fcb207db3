import { toASCII } from 'punycode';
import * as z from 'zod';

import { translate } from '@/localization/translate';

import { normalizeText } from './inputSchemas';

const MAX_ADDRESS_LENGTH = 255;
// An address that was copied from a sentence.
const SURROUNDING_PUNCTUATION = /^[<("'“„«]+|[>)"'”“».,;]+$/g;
// Also `https:/host`, `https:host` and `https//host`. In `host:8443`, the host is no scheme.
const HTTP_SCHEME = /^(https?)(:\/*|\/\/)/i;
const SCHEME = /^[a-z][a-z\d+.-]*:\/\//i;
// The phone's URL parser accepts more than DNS does, such as a comma.
const HOST_NAME = /^([a-z\d-]+\.)*[a-z\d-]+$|^\[[\da-f:]+\]$/;
// The link in an invite e-mail is the server's address followed by /join.
const PATH_SUFFIX = /(\/join)?\/*$/i;

function parseUrl(text: string): URL | null {
  if (text.length > MAX_ADDRESS_LENGTH) return null;
  const address = text.replace(SURROUNDING_PUNCTUATION, '').replace(HTTP_SCHEME, '$1://');
  const urlText = SCHEME.test(address) ? address : `https://${address}`;
  if (/\s/.test(address) || !URL.canParse(urlText)) return null;
  const url = new URL(urlText);
  // The phone's parser lacks IDNA, so a link's Cyrillic "е" would be shown like a Latin "e".
  url.hostname = toASCII(url.hostname.replace(/\.$/, ''));
  return HOST_NAME.test(url.hostname) && !url.username && !url.password ? url : null;
}

/** Turns an address as people type it into an HTTPS URL without a trailing slash. */
export const serverAddressSchema = z.string().transform((text, context) => {
  const url = parseUrl(normalizeText(text).replaceAll('。', '.'));
  if (url?.protocol !== 'https:') {
    context.addIssue(translate(url ? 'server.errors.notHttps' : 'server.errors.invalid'));
    return z.NEVER;
  }
  return url.origin + url.pathname.replace(PATH_SUFFIX, '');
});

export function formatServerUrl(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, '');
}
