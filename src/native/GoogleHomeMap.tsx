import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import MapView, {
  Circle,
  Marker,
  PROVIDER_GOOGLE,
  type LatLng,
  type MapStyleElement,
  type Region,
} from 'react-native-maps';

import {
  METERS_PER_LATITUDE_DEGREE,
  RADIUS_FILL_COLOR,
  RADIUS_STROKE_WIDTH,
  type HomeMapProps,
} from '@/services/HomeMap';
import { colors } from '@/styles/colors';

import { getBuildConfig } from './buildConfig';

const VISIBLE_RADIUS_COUNT = 2.6;
const CAMERA_ANIMATION_MS = 250;
const CENTER_DOT_RADIUS_RATIO = 0.08;

const NIGHT_MAP_STYLE: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: colors.sheet }] },
  { elementType: 'labels.text.fill', stylers: [{ color: colors.textMuted }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: colors.background }] },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { featureType: 'poi', stylers: [{ visibility: 'off' }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.border }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: '#233EA8' }] },
];

/** The map is wider than it is tall, so the latitude span alone decides the zoom. */
function getRegion(center: LatLng, radiusM: number): Region {
  const delta = (radiusM * VISIBLE_RADIUS_COUNT) / METERS_PER_LATITUDE_DEGREE;
  return { ...center, latitudeDelta: delta, longitudeDelta: delta };
}

export function GoogleHomeMap({ label, pin, radiusM, onMovePin, style }: HomeMapProps) {
  const mapRef = useRef<MapView>(null);
  const latitude = pin?.lat;
  const longitude = pin?.lng;

  useEffect(() => {
    if (latitude === undefined || longitude === undefined) return;
    mapRef.current?.animateToRegion(
      getRegion({ latitude, longitude }, radiusM),
      CAMERA_ANIMATION_MS,
    );
  }, [latitude, longitude, radiusM]);

  // Without a key, the map crashes on Android and stays blank on iOS.
  if (!getBuildConfig().hasGoogleMapsKey[Platform.OS]) return null;

  const center = pin ? { latitude: pin.lat, longitude: pin.lng } : undefined;
  const movePin = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }) =>
    onMovePin?.({ lat: coordinate.latitude, lng: coordinate.longitude });

  return (
    <MapView
      ref={mapRef}
      aria-label={label}
      style={style}
      provider={PROVIDER_GOOGLE}
      customMapStyle={NIGHT_MAP_STYLE}
      initialRegion={center && getRegion(center, radiusM)}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onPress={movePin}
    >
      {center && (
        <>
          <Circle
            center={center}
            radius={radiusM}
            fillColor={RADIUS_FILL_COLOR}
            strokeColor={colors.accentOnDark}
            strokeWidth={RADIUS_STROKE_WIDTH}
          />
          {/* On iOS a marker with children draws nothing, and even a plain one may not
              (react-native-maps#5964, #5973). The dot then shows the home, and a tap moves it. */}
          <Circle
            center={center}
            radius={radiusM * CENTER_DOT_RADIUS_RATIO}
            fillColor={colors.selectedFill}
            strokeColor={colors.accent}
            strokeWidth={RADIUS_STROKE_WIDTH}
          />
          <Marker
            coordinate={center}
            pinColor={colors.accent}
            draggable={onMovePin !== undefined}
            onDragEnd={movePin}
          />
        </>
      )}
    </MapView>
  );
}
