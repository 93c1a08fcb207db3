import {
  emailSchema,
  nameSchema,
  pairingCodeSchema,
  setpointSchema,
  signInCodeSchema,
} from './inputSchemas';

test.each([' You@Example.COM ', '\u202Ayou@example.com\u202C', 'you＠example．com'])(
  'e-mail %j is normalized',
  (text) => {
    expect(emailSchema.parse(text)).toBe('you@example.com');
  },
);

test.each([
  '',
  'you',
  'you@example',
  'you@example,com',
  'you @example.com',
  `${'a'.repeat(250)}@b.it`,
])('e-mail %j is rejected with an example', (text) => {
  expect(emailSchema.safeParse(text).error.issues[0].message).toMatch(/name@example\.com/);
});

test.each(['123456', '123 456', '123-456', '１２３４５６', '١٢٣٤٥٦', '۱۲۳۴۵۶'])(
  'sign-in code %j is normalized',
  (text) => {
    expect(signInCodeSchema.parse(text)).toBe('123456');
  },
);

test.each(['12345', '1234567', '12345a'])('sign-in code %j is rejected', (text) => {
  expect(signInCodeSchema.safeParse(text).error.issues[0].message).toMatch(/6 digits/);
});

test.each([
  ['7kq2-m9xd-41tb', '7KQ2M9XD41TB'],
  [' 7KQ2 M9XD 41TB\n', '7KQ2M9XD41TB'],
  ['7KQ2–M9XD—41TB', '7KQ2M9XD41TB'],
  ['oOiI-lLXD-41TB', '001111XD41TB'],
])('pairing code %j reads as %s', (text, expected) => {
  expect(pairingCodeSchema.parse(text)).toBe(expected);
});

test.each([
  ['7KQ2-M9XD-41T', /12 letters/],
  ['7KQ2-M9XD-41TBB', /12 letters/],
  ['7KQ2-M9XD-41TU', /never a U/],
  ['7KQ2-M9XD-41T?', /only letters and digits/],
])('pairing code %j is rejected with its cause', (text, expected) => {
  expect(pairingCodeSchema.safeParse(text).error.issues[0].message).toMatch(expected);
});

test.each(["Camera dell'ospite 🔥", '<b>Den</b>', 'غرفة', '🔥'.repeat(24)])(
  'name %j is kept as typed, after trimming',
  (name) => {
    expect(nameSchema.parse(` ${name} `)).toBe(name);
  },
);

test.each([
  ['   ', /Enter a name/],
  ['\u200F ', /Enter a name/],
  ['a'.repeat(25), /24 characters/],
  ['Den\tTwo', /control characters/],
])('name %j is rejected with its cause', (text, expected) => {
  expect(nameSchema.safeParse(text).error.issues[0].message).toMatch(expected);
});

test.each([5, 20.5, 35])('setpoint %p is accepted', (setpointC) => {
  expect(setpointSchema.parse(setpointC)).toBe(setpointC);
});
