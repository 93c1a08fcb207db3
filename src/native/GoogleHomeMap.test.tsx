import { fireEvent, render, screen } from '@testing-library/react-native';
import { Circle, Marker } from 'react-native-maps';

import type { HomeMapProps } from '@/services/HomeMap';

import { GoogleHomeMap } from './GoogleHomeMap';

const mockAnimateToRegion = jest.fn();
let mockHasKey = true;

jest.mock('expo-constants', () => ({
  get expoConfig() {
    return { extra: { hasGoogleMapsKey: { ios: mockHasKey, android: mockHasKey } } };
  },
}));

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function MapView({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View {...props} />;
  }
  return {
    __esModule: true,
    default: MapView,
    Circle: () => null,
    Marker: () => null,
    PROVIDER_GOOGLE: 'google',
  };
});

const PROPS: HomeMapProps = { label: 'Map', pin: { lat: 45, lng: 9 }, radiusM: 500, style: null };
const MAP_EVENT = { nativeEvent: { coordinate: { latitude: 46, longitude: 10 } } };

beforeEach(() => {
  mockHasKey = true;
});

describe('GoogleHomeMap', () => {
  it('draws the radius around the pin on a Google map', () => {
    render(<GoogleHomeMap {...PROPS} />);

    expect(screen.getByLabelText('Map')).toHaveProp('provider', 'google');
    expect(screen.UNSAFE_getAllByType(Circle)[0]?.props).toMatchObject({
      center: { latitude: 45, longitude: 9 },
      radius: 500,
    });
  });

  it('marks the home with a plain marker, and with a dot in case no marker is drawn', () => {
    render(<GoogleHomeMap {...PROPS} />);

    expect(screen.UNSAFE_getByType(Marker).props.children).toBeUndefined();
    expect(screen.UNSAFE_getAllByType(Circle)[1]?.props).toMatchObject({
      center: { latitude: 45, longitude: 9 },
      radius: 40,
    });
  });

  it('reports where the pin is dropped', () => {
    const onMovePin = jest.fn();
    render(<GoogleHomeMap {...PROPS} onMovePin={onMovePin} />);

    fireEvent(screen.UNSAFE_getByType(Marker), 'dragEnd', MAP_EVENT);

    expect(onMovePin).toHaveBeenCalledWith({ lat: 46, lng: 10 });
  });

  it.each([null, PROPS.pin])('moves the pin from %j to where the map is tapped', (pin) => {
    const onMovePin = jest.fn();
    render(<GoogleHomeMap {...PROPS} pin={pin} onMovePin={onMovePin} />);

    fireEvent.press(screen.getByLabelText('Map'), MAP_EVENT);

    expect(onMovePin).toHaveBeenCalledWith({ lat: 46, lng: 10 });
  });

  it('has a fixed pin without onMovePin', () => {
    render(<GoogleHomeMap {...PROPS} />);

    expect(screen.UNSAFE_getByType(Marker).props.draggable).toBe(false);
  });

  it('moves the camera to a new pin', () => {
    render(<GoogleHomeMap {...PROPS} />);

    screen.rerender(<GoogleHomeMap {...PROPS} pin={{ lat: 50, lng: 8 }} />);

    expect(mockAnimateToRegion.mock.lastCall[0]).toMatchObject({ latitude: 50, longitude: 8 });
  });

  it('is not mounted in a build without a Google key', () => {
    mockHasKey = false;

    render(<GoogleHomeMap {...PROPS} />);

    expect(screen.toJSON()).toBeNull();
  });
});
