/** Drives whichever street map view is mounted, through the events that a device would send. */
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import MapView, { type Region } from 'react-native-maps';
import type { Coordinate } from '@/models/geo';
import { getWorldSize, projectCoordinate } from '@/services/geo/mercator';
import type { TileSet } from '@/services/tiles/TileServices';
import type { Viewport } from '@/services/tiles/viewportCamera';

/** Longer than inertia followed by a correction of the camera. */
const SETTLE_DURATION_MS = 1200;

/** The region that the simulated native SDK shows. */
let nativeRegion: Region;

const queryNativeMap = () => screen.queryByTestId('native-map', { includeHiddenElements: true });

function showNativeRegion(region: Region) {
  nativeRegion = region;
  const map = queryNativeMap();
  if (map) fireEvent(map, 'regionChangeComplete', { nativeEvent: { region } });
}

export async function waitForCamera() {
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS));
}

/** Starts a native view, which then draws its children and follows camera commands. */
export async function loadStreetMap() {
  const map = queryNativeMap();
  if (map) {
    jest.spyOn(MapView.prototype, 'animateToRegion').mockImplementation((region, durationMs) => {
      setTimeout(() => showNativeRegion(region), durationMs);
    });
    fireEvent(map, 'mapReady');
  }
  await waitForCamera();
}

export function getTileViewport(tileSet: TileSet): Viewport {
  const [tileLayer] = screen.UNSAFE_root.findAll(
    ({ props }) => props.tileSet === tileSet && 'viewport' in props,
  );
  return tileLayer.props.viewport;
}

/** Sends one whole gesture to a TileViewport: it activates at the first event and ends at the last. */
export async function performGesture(
  testId: `${TileSet}-${'pan' | 'pinch' | 'tap' | 'double-tap'}`,
  events: object[],
) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      { ...events[0], state: State.BEGAN },
      ...events.map((event) => ({ ...event, state: State.ACTIVE })),
      { ...events.at(-1), state: State.END },
    ]),
  );
  await waitForCamera();
}

/** Pinches about the center of the view. */
export async function zoomMapTo(zoom: number) {
  if (queryNativeMap()) {
    const longitudeDelta = (360 * Dimensions.get('window').width) / getWorldSize(zoom);
    showNativeRegion({ ...nativeRegion, longitudeDelta });
    return waitForCamera();
  }
  const { camera, size } = getTileViewport('street');
  const focus = { focalX: size.width / 2, focalY: size.height / 2 };
  return performGesture('street-pinch', [
    { ...focus, scale: 1 },
    { ...focus, scale: 2 ** (zoom - camera.zoom) },
  ]);
}

/** Drags horizontally, without inertia. A positive `translationX` uncovers the west. */
export async function dragMapBy(translationX: number) {
  if (queryNativeMap()) {
    const degreesPerPoint = nativeRegion.longitudeDelta / Dimensions.get('window').width;
    showNativeRegion({
      ...nativeRegion,
      longitude: nativeRegion.longitude - translationX * degreesPerPoint,
    });
    return waitForCamera();
  }
  const event = { translationY: 0, velocityX: 0, velocityY: 0 };
  return performGesture('street-pan', [
    { ...event, translationX: 0 },
    { ...event, translationX },
  ]);
}

export async function pressMapAt(coordinate: Coordinate) {
  const map = queryNativeMap();
  if (map) {
    fireEvent(map, 'press', {
      nativeEvent: { coordinate: { latitude: coordinate.lat, longitude: coordinate.lon } },
    });
    return waitForCamera();
  }
  const { camera, size } = getTileViewport('street');
  const point = projectCoordinate(coordinate);
  const x = size.width / 2 + (point.x - camera.x) * getWorldSize(camera.zoom);
  const y = size.height / 2 + (point.y - camera.y) * getWorldSize(camera.zoom);
  return performGesture('street-tap', [{ x, y }]);
}
