import type { StyleProp, ViewStyle } from 'react-native';

import type { Coordinates } from './LocationService';

export interface HomeMapProps {
  label: string;
  pin: Coordinates | null;
  radiusM: number;
  /** Called when the pin is dragged or the map is tapped. Without it the pin is fixed. */
  onMovePin?: (pin: Coordinates) => void;
  style: StyleProp<ViewStyle>;
}

export const RADIUS_FILL_COLOR = 'rgba(101, 82, 245, 0.28)';
export const RADIUS_STROKE_WIDTH = 2;
export const METERS_PER_LATITUDE_DEGREE = 111_195;

export function getMetersPerLongitudeDegree(lat: number): number {
  return METERS_PER_LATITUDE_DEGREE * Math.cos((lat * Math.PI) / 180);
}
