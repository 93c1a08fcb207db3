import { createTranslate } from './createTranslate';

jest.mock('./catalogs', () => {
  const { languages } = jest.requireActual('./languages');
  const category = {
    zero: 'zero',
    one: 'one',
    two: 'two',
    few: 'few',
    many: 'many',
    other: 'other',
  };
  const catalog = {
    category,
    days: { one: 'a day', other: '{{count}} days' },
    pair: '{{name}} at {{time}}',
  };
  return { catalogs: Object.fromEntries(languages.map((language) => [language, catalog])) };
});

test.each([
  ['en', 0, 'other'],
  ['en', 1, 'one'],
  ['de', 2, 'other'],
  ['it', 1, 'one'],
  ['es', 0, 'other'],
  ['fr', 0, 'one'],
  ['zh', 1, 'other'],
  ['he', 2, 'two'],
  ['ar', 0, 'zero'],
  ['ar', 2, 'two'],
  ['ar', 10, 'few'],
  ['ar', 11, 'many'],
  ['ar', 100, 'other'],
])('in %s the count %d takes the plural form "%s"', (language, count, expectedCategory) => {
  expect(createTranslate(language)('category', { count })).toBe(expectedCategory);
});

test('a plural form that a text omits falls back to "other"', () => {
  expect(createTranslate('fr')('days', { count: 1_000_000 })).toBe('1000000 days');
});

test.each(['{{time}}', '$&', '%{time}'])('the value %s stays text', (name) => {
  expect(createTranslate('en')('pair', { name, time: '17:00' })).toBe(`${name} at 17:00`);
});

test('values are isolated in a right-to-left sentence', () => {
  expect(createTranslate('he')('pair', { name: 'Den', time: '17:00' })).toContain(
    '\u2068Den\u2069 at \u206817:00\u2069',
  );
});

test('a right-to-left sentence that starts with a value starts with a direction mark', () => {
  expect(createTranslate('ar')('pair', { name: 'Den', time: '17:00' })).toMatch(/^\u200f/);
});
