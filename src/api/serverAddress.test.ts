import { serverAddressSchema } from './serverAddress';

test.each([
  ['heat.example.com', 'https://heat.example.com'],
  [' HTTPS://Heat.Example.COM/ ', 'https://heat.example.com'],
  ['heat.example.com.', 'https://heat.example.com'],
  ['heat.example.com:443', 'https://heat.example.com'],
  ['heat.example.com:8443/', 'https://heat.example.com:8443'],
  ['heat.example.com.:8443', 'https://heat.example.com:8443'],
  ['https//heat.example.com', 'https://heat.example.com'],
  ['Https:/heat.example.com', 'https://heat.example.com'],
  ['https://example.com:8443/tepore.', 'https://example.com:8443/tepore'],
  ['<https://heat.example.com/join>', 'https://heat.example.com'],
  ['Heizung.Müller.example', 'https://heizung.xn--mller-kva.example'],
  ['h\u0435at.example.com', 'https://xn--hat-rdd.example.com'],
  ['example.com/Tepore/?a=1#b', 'https://example.com/Tepore'],
  ['https://heat.example.com/join', 'https://heat.example.com'],
  ['\u200fｈeat。example。com', 'https://heat.example.com'],
])('%j is read as %s', (text, expectedUrl) => {
  expect(serverAddressSchema.parse(text)).toBe(expectedUrl);
});

test.each([
  '',
  'heat example.com',
  'heat,example.com',
  'heat..example.com',
  'you@example.com',
  'heat.example.com:99999',
  `${'a'.repeat(300)}.example.com`,
])('%j is refused with an example', (text) => {
  expect(serverAddressSchema.safeParse(text).error?.issues[0]?.message).toMatch(/address like/);
});

test('an http:// address is refused as insecure', () => {
  const { error } = serverAddressSchema.safeParse('http://heat.example.com');

  expect(error?.issues[0]?.message).toMatch(/must start with https/);
});
