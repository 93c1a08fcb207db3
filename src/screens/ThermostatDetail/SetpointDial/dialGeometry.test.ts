import {
  convertAngleToSetpoint,
  convertTemperatureToAngle,
  getArcPoint,
  getDragAngle,
  MAX_ANGLE,
  MIN_ANGLE,
} from './dialGeometry';

const FULL_RANGE = { minC: 5, maxC: 35, stepC: 0.5 };
const RADIUS = 100;

describe('convertTemperatureToAngle', () => {
  it.each([
    [5, MIN_ANGLE],
    [20, 0],
    [35, MAX_ANGLE],
    [-3, MIN_ANGLE],
    [41, MAX_ANGLE],
  ])('maps %d °C to %d degrees', (temperatureC, expectedAngle) => {
    expect(convertTemperatureToAngle(temperatureC, FULL_RANGE)).toBe(expectedAngle);
  });
});

describe('convertAngleToSetpoint', () => {
  it.each([
    [MIN_ANGLE, 5],
    [1.9, 20],
    [2.1, 20.5],
    [MAX_ANGLE, 35],
  ])('rounds %d degrees to %d °C', (angle, expectedC) => {
    expect(convertAngleToSetpoint(angle, FULL_RANGE)).toBe(expectedC);
  });

  it.each([
    [MIN_ANGLE, 7],
    [2, 19],
    [MAX_ANGLE, 30],
  ])('follows the range and step of the device at %d degrees', (angle, expectedC) => {
    expect(convertAngleToSetpoint(angle, { minC: 7, maxC: 30, stepC: 1 })).toBe(expectedC);
  });
});

describe('getDragAngle', () => {
  it('follows a pointer that is outside the track', () => {
    expect(getDragAngle(0, getArcPoint(30, 2 * RADIUS), RADIUS)).toBeCloseTo(30);
  });

  it('stops at the end of the track', () => {
    expect(getDragAngle(110, getArcPoint(160, RADIUS), RADIUS)).toBe(MAX_ANGLE);
  });

  it('does not wrap from the maximum to the minimum across the gap', () => {
    expect(getDragAngle(MAX_ANGLE, getArcPoint(-170, RADIUS), RADIUS)).toBe(MAX_ANGLE);
  });

  it('ignores a pointer near the centre', () => {
    expect(getDragAngle(0, { x: 10, y: -5 }, RADIUS)).toBe(0);
  });

  it('ignores a pointer that has crossed to the opposite side', () => {
    expect(getDragAngle(-80, getArcPoint(100, RADIUS), RADIUS)).toBe(-80);
  });
});
