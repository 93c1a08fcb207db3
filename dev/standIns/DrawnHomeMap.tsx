import { useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import {
  getMetersPerLongitudeDegree,
  METERS_PER_LATITUDE_DEGREE,
  RADIUS_FILL_COLOR,
  RADIUS_STROKE_WIDTH,
  type HomeMapProps,
} from '@/services/HomeMap';
import type { Coordinates } from '@/services/LocationService';
import { colors } from '@/styles/colors';

import { HomePin } from './HomePin';

const RIVER_PATH = 'M-10 162C40 128 100 136 140 168S230 204 360 162';
const STREETS_PATH =
  'M0 24 350 60M0 112 350 102M60 0 92 190M206 0 168 190M290 0 262 190M0 168 350 18M120 0 350 168';

interface Point {
  x: number;
  y: number;
}

const NO_OFFSET: Point = { x: 0, y: 0 };

/** Grows slowly with `radiusM`, as on a map that zooms out to keep the circle in view. */
function getCircleRadius(radiusM: number): number {
  return 28 + 7 * Math.log(radiusM);
}

function getPagePoint({ nativeEvent }: GestureResponderEvent): Point {
  return { x: nativeEvent.pageX, y: nativeEvent.pageY };
}

function offsetCoordinates({ lat, lng }: Coordinates, offset: Point, radiusM: number): Coordinates {
  const metersPerPoint = radiusM / getCircleRadius(radiusM);
  return {
    lat: lat - (offset.y * metersPerPoint) / METERS_PER_LATITUDE_DEGREE,
    lng: lng + (offset.x * metersPerPoint) / getMetersPerLongitudeDegree(lat),
  };
}

/** Stands in for the Google map, with invented streets. It stays centred on the pin. */
export function DrawnHomeMap({ label, pin, radiusM, onMovePin, style }: HomeMapProps) {
  const [dragStart, setDragStart] = useState(NO_OFFSET);
  const [offset, setOffset] = useState(NO_OFFSET);
  const diameter = 2 * getCircleRadius(radiusM);
  const transform = [{ translateX: offset.x }, { translateY: offset.y }];

  const trackDrag = (event: GestureResponderEvent) => {
    const { x, y } = getPagePoint(event);
    setOffset({ x: x - dragStart.x, y: y - dragStart.y });
  };
  const finishDrag = () => {
    if (pin && offset !== NO_OFFSET) onMovePin?.(offsetCoordinates(pin, offset, radiusM));
    setOffset(NO_OFFSET);
  };

  return (
    <View accessible role="img" aria-label={label} style={[styles.map, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 350 190"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Path d={RIVER_PATH} fill="none" stroke="#233EA8" strokeWidth={20} />
        <Path d={STREETS_PATH} stroke={colors.border} strokeWidth={5} />
      </Svg>
      {pin && (
        <View style={[styles.circle, { width: diameter, height: diameter, transform }]}>
          <View
            onStartShouldSetResponder={() => onMovePin !== undefined}
            onResponderTerminationRequest={() => false}
            onResponderGrant={(event) => setDragStart(getPagePoint(event))}
            onResponderMove={trackDrag}
            onResponderRelease={finishDrag}
          >
            <HomePin />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.sheet,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: '50%',
    borderWidth: RADIUS_STROKE_WIDTH,
    borderColor: colors.accentOnDark,
    backgroundColor: RADIUS_FILL_COLOR,
  },
});
