import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Marker, Polyline } from 'react-native-maps';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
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

  it("anchors Android's bitmap at the coordinate", async () => {
    await renderMarker();
    expect(screen.UNSAFE_getByType(Marker).props.anchor).toEqual({ x: 0.1, y: 0.25 });
  });

  it('positions the content around a marker of no size on iOS only', async () => {
    await renderMarker();
    const iosStyle = { position: 'absolute', left: -10, top: -10, width: 100, height: 40 };
    expect(getProps('native-marker-content').style).toEqual(Platform.select({ ios: iosStyle }));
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

describe('padding', () => {
  async function renderPadding(viewHeight: number) {
    await renderStreetMap((props) => (
      <SafeAreaInsetsContext value={{ top: 59, right: 0, bottom: 34, left: 0 }}>
        <NativeStreetMap {...props} />
      </SafeAreaInsetsContext>
    ));
    fireEvent(screen.getByTestId('street-viewport'), 'layout', {
      nativeEvent: { layout: { width: 390, height: viewHeight } },
    });
    await waitForCamera();
    return getProps('native-map').mapPadding;
  }

  it("lifts the SDK's logo above the bottom controls", async () => {
    expect((await renderPadding(750)).bottom).toBe(196);
  });

  it('keeps the camera at the center of the view, counting the safe area on iOS', async () => {
    const { top, bottom } = await renderPadding(750);
    expect(bottom - top).toBe(Platform.OS === 'ios' ? 59 : 0);
  });

  it('leaves a third of a short view to the camera', async () => {
    expect((await renderPadding(300)).bottom).toBe(100);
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
