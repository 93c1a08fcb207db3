import { AxiosError } from 'axios';

import { API_VERSION, API_VERSION_HEADER } from './apiVersion';
import { getErrorMessage } from './getErrorMessage';

function buildResponseError(status, data, headers = { [API_VERSION_HEADER]: String(API_VERSION) }) {
  return new AxiosError('Request failed', undefined, undefined, undefined, {
    status,
    data,
    headers,
  });
}

test.each([
  ['a network failure', new AxiosError('Network Error'), /^No connection/],
  [
    'a known code',
    buildResponseError(429, { code: 'rate_limited', message: '' }),
    /^Too many attempts/,
  ],
  [
    'a rate limit with Retry-After',
    buildResponseError(429, { code: 'rate_limited', message: '' }, { 'retry-after': '83401' }),
    /Try again in 23\sh\s11\smin/,
  ],
  [
    'an address that only the server refuses',
    buildResponseError(422, {
      code: 'validation_failed',
      message: '',
      details: { email: ['Invalid.'] },
    }),
    /^Enter an e-mail address/,
  ],
  [
    'a code from a newer server',
    buildResponseError(409, { code: 'new_code', message: '' }),
    /^Something went wrong/,
  ],
  [
    'a missing row',
    buildResponseError(404, { code: 'not_found', message: '' }),
    /no longer available/,
  ],
  [
    'a route that an older server lacks',
    buildResponseError(404, { code: 'not_found', message: '' }, {}),
    /server runs an older version/,
  ],
  [
    'an HTML page from a proxy',
    buildResponseError(502, '<h1>Bad Gateway</h1>'),
    /^Something went wrong/,
  ],
  ['an exception in the app', new TypeError('x is undefined'), /^Something went wrong/],
])('%s is translated for the user', (_, error, expected) => {
  expect(getErrorMessage(error)).toMatch(expected);
});
