import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Marker, Polyline } from 'react-native-maps';
import { NativeStreetMap } from '@/native/streetMap/NativeStreetMap';
import { bundledArchives } from '@/services/tiles/bundledArchives';
import { createFirstLaunchTileServices } from '../fakes/fakeTileServices';
import {
  createPolyline,
  mountStreetMap,
  renderStreetMap,
  TEST_MARKER,
} from '../support/renderStreetMap';
import { loadStreetMap, waitForCamera, zoomMapTo } from '../support/streetMap';

const getProps = (testId: string) => screen.getByTestId(testId).props;
const listPolylineInstances = () =>
  screen.UNSAFE_getAllByType(Polyline).map(({ instance }) => instance);

describe('tile layers', () => {
  it.each(['light', 'dark'] as const)(
    'reads the %s tiles from a decoded path, offline',
    async (theme) => {
      const map = mountStreetMap(NativeStreetMap);
      act(() => map.stores.settings.setState({ theme }));
      await loadStreetMap();
      const { contentHash } = bundledArchives[`street-${theme}`].manifest;
      expect(getProps('bundled-tiles')).toMatchObject({
        tileCachePath: `/cache/@app/tiles/street-${theme}/${contentHash}`,
        offlineMode: true,
        shouldReplaceMapContent: true,
        tileSize: 512,
        maximumNativeZ: 14,
      });
    },
  );

  it('reloads the downloaded layer once after a batch', async () => {
    await renderStreetMap(NativeStreetMap);
    await zoomMapTo(16);
    expect(getProps('downloaded-tiles')).toMatchObject({
      urlTemplate: expect.stringMatching(/revision=1$/),
      offlineMode: true,
      opacity: 1,
    });
  });

  it('hides the downloaded layer at a bundled zoom', async () => {
    await renderStreetMap(NativeStreetMap);
    await zoomMapTo(14);
    expect(getProps('downloaded-tiles').opacity).toBe(0);
  });

  it('never changes the props of the bundled layer', async () => {
    await renderStreetMap(NativeStreetMap);
    const initialProps = getProps('bundled-tiles');
    await zoomMapTo(16);
    expect(getProps('bundled-tiles')).toEqual(initialProps);
  });

  it('mounts the bundled layer again once tiles have been extracted', async () => {
    const tiles = createFirstLaunchTileServices();
    tiles.storage.capacityByteCount = 0;
    const map = await renderStreetMap(NativeStreetMap, tiles);
    const emptyLayer = screen.getByTestId('bundled-tiles');
    tiles.storage.capacityByteCount = Infinity;
    await act(() => map.stores.tile.getState().resumeExtraction('street-light'));
    expect(screen.getByTestId('bundled-tiles') === emptyLayer).toBe(false);
  });
});

describe('polylines', () => {
  const line = createPolyline('line', { zIndex: 2 });

  it.each([
    { position: 'above', zIndex: 3, staysMounted: true },
    { position: 'below', zIndex: 1, staysMounted: Platform.OS === 'android' },
  ])(
    'adds one $position a line, which stays mounted: $staysMounted',
    async ({ zIndex, staysMounted }) => {
      const map = await renderStreetMap(NativeStreetMap);
      await map.setProps({ scene: { polylines: [line], markers: [] } });
      const [lineInstance] = listPolylineInstances();
      const polylines = [line, createPolyline('added', { zIndex })].sort(
        (first, second) => first.zIndex - second.zIndex,
      );
      await map.setProps({ scene: { polylines, markers: [] } });
      expect(listPolylineInstances().includes(lineInstance)).toBe(staysMounted);
    },
  );
});

describe('markers', () => {
  async function renderMarker() {
    const map = await renderStreetMap(NativeStreetMap);
    await map.setProps({ scene: { polylines: [], markers: [TEST_MARKER] } });
    return map;
  }

  it('anchors the frame at the coordinate on both platforms', async () => {
    await renderMarker();
    expect(screen.UNSAFE_getByType(Marker).props).toMatchObject({
      anchor: { x: 0.1, y: 0.25 },
      centerOffset: { x: 40, y: 10 },
    });
  });

  it('stops tracking view changes after the first layout', async () => {
    await renderMarker();
    expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(false);
  });

  it('reports a tap on a marker once, although two events arrive', async () => {
    const map = await renderMarker();
    const nativeEvent = {
      action: 'marker-press',
      coordinate: { latitude: 48.86, longitude: 2.35 },
    };
    fireEvent(screen.getByTestId('native-map'), 'press', { nativeEvent });
    fireEvent(screen.getByTestId('native-map'), 'markerPress', { nativeEvent });
    expect(map.onPress.mock.calls).toEqual([[{ lat: 48.86, lon: 2.35 }]]);
  });
});

it('ignores the region that the SDK reports before it is ready', async () => {
  const map = mountStreetMap(NativeStreetMap);
  const region = { latitude: 0, longitude: 0, latitudeDelta: 90, longitudeDelta: 90 };
  fireEvent(screen.getByTestId('native-map'), 'regionChangeComplete', { nativeEvent: { region } });
  await waitForCamera();
  await loadStreetMap();
  expect(map.getSettledCamera().zoom).toBe(13);
});
