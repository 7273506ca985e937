import { act, screen } from '@testing-library/react-native';
import { createRef, Profiler, type ComponentType } from 'react';
import type { Camera, MapMarker, MapPolyline, StreetMapHandle, StreetMapProps } from '@/models/map';
import type { TileAddress } from '@/services/tiles/tileArchive';
import type { TileServices } from '@/services/tiles/TileServices';
import { createFakeTileServices } from '../fakes/fakeTileServices';
import { renderWithServices } from './renderWithServices';
import { loadStreetMap, waitForCamera } from './streetMap';
import { createTestServices } from './testServices';

export const TEST_CAMERA: Camera = { center: { lat: 48.8566, lon: 2.3522 }, zoom: 13 };

export const TEST_MARKER: MapMarker = {
  key: 'hotel-de-ville',
  coordinate: TEST_CAMERA.center,
  frame: { left: -10, top: -10, width: 100, height: 40 },
  zIndex: 1,
  symbol: { type: 'interchange' },
  symbolFrame: { left: -5, top: -5, width: 10, height: 10 },
  label: null,
  scheme: 'light',
  place: null,
};

export function createPolyline(key: string, overrides: Partial<MapPolyline> = {}): MapPolyline {
  const coordinates = [TEST_CAMERA.center, { lat: 48.857, lon: 2.353 }];
  return { key, coordinates, color: '#FFBE00', width: 4, isDotted: false, zIndex: 1, ...overrides };
}

/** Mounts a street map view with mock callbacks. A native view is not ready yet. */
export function mountStreetMap(
  StreetMap: ComponentType<StreetMapProps>,
  tileOverrides: Partial<TileServices> = {},
) {
  const callbacks = {
    onCameraSettle: jest.fn<void, [Camera]>(),
    onZoomLimit: jest.fn(),
    onPress: jest.fn(),
  };
  const onRender = jest.fn();
  const ref = createRef<StreetMapHandle>();
  const emptyScene = { polylines: [], markers: [] };
  const createElement = (props: Partial<StreetMapProps>, key?: string) => (
    <Profiler key={key} id="street-map" onRender={onRender}>
      <StreetMap
        ref={ref}
        initialCamera={TEST_CAMERA}
        scene={emptyScene}
        maxZoom={18}
        {...callbacks}
        {...props}
      />
    </Profiler>
  );
  const downloadTile = jest.fn(async (_: TileAddress) => new Uint8Array(10));
  const tiles = createFakeTileServices({ downloadTile, ...tileOverrides });
  const stores = renderWithServices(createElement({}), { ...createTestServices(), tiles });

  return {
    ...callbacks,
    onRender,
    downloadTile,
    stores,
    getSettledCamera: () => callbacks.onCameraSettle.mock.lastCall![0],
    async animateCamera(camera: Camera) {
      act(() => ref.current!.animateCamera(camera));
      await waitForCamera();
    },
    /** A new `key` mounts the view again. */
    async setProps(props: Partial<StreetMapProps>, key?: string) {
      screen.rerender(createElement(props, key));
      await waitForCamera();
    },
  };
}

/** Mounts a street map view and waits until it is ready and at rest. */
export async function renderStreetMap(...parameters: Parameters<typeof mountStreetMap>) {
  const map = mountStreetMap(...parameters);
  await loadStreetMap();
  map.onCameraSettle.mockClear();
  map.onRender.mockClear();
  return map;
}
