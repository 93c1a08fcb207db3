import { geofenceSchema } from './geofenceSchema';

describe('geofenceSchema', () => {
  it.each([
    ['lat', '45,4642', 45.4642],
    ['lat', ' 45.4642 ', 45.4642],
    ['lat', '−33.86', -33.86],
    ['lat', '33.86° S', -33.86],
    ['lat', '45,4642°n', 45.4642],
    ['lat', '٤٥٫٥', 45.5],
    ['lat', '-90', -90],
    ['lng', '0.1276° W', -0.1276],
    ['lng', '180', 180],
    ['radiusM', '200', 200],
    ['radiusM', '5.000', 5000],
    ['radiusM', '1,500 m', 1500],
  ] as const)('reads the %s %j as %d', (field, text, expected) => {
    expect(geofenceSchema.shape[field].parse(text)).toBe(expected);
  });

  it.each([
    ['lat', '', /latitude/],
    ['lat', '90.01', /latitude/],
    ['lat', '45.4, 9.1', /latitude/],
    ['lat', '45 27', /latitude/],
    ['lat', '9.19° E', /latitude/],
    ['lng', '-180.5', /longitude/],
    ['lng', '0x10', /longitude/],
    ['radiusM', '199', /radius/],
    ['radiusM', '5001', /radius/],
    ['radiusM', '250.5', /radius/],
  ] as const)('refuses the %s %j, naming the field', (field, text, expectedMessage) => {
    expect(geofenceSchema.shape[field].safeParse(text).error?.issues[0]?.message).toMatch(
      expectedMessage,
    );
  });
});
