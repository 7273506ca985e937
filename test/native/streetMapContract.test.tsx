import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { Polyline } from 'react-native-maps';
import { Path } from 'react-native-svg';
import { TiledStreetMap } from '@/components/viewport/TiledStreetMap';
import { MIN_ZOOM } from '@/constants/mapStyle';
import type { Coordinate } from '@/models/geo';
import { NativeStreetMap } from '@/native/streetMap/NativeStreetMap';
import { projectCoordinate } from '@/services/geo/mercator';
import { bundledArchives } from '@/services/tiles/bundledArchives';
import {
  createPolyline,
  mountStreetMap,
  renderStreetMap,
  TEST_CAMERA,
  TEST_MARKER,
} from '../support/renderStreetMap';
import { dragMapBy, loadStreetMap, pressMapAt, zoomMapTo } from '../support/streetMap';

const BASTILLE = { lat: 48.8531, lon: 2.3691 };

const VIEWS = [
  {
    name: 'NativeStreetMap',
    StreetMap: NativeStreetMap,
    listStrokeColors: () =>
      screen.UNSAFE_queryAllByType(Polyline).map(({ props }) => props.strokeColor),
  },
  {
    name: 'TiledStreetMap',
    StreetMap: TiledStreetMap,
    listStrokeColors: () => screen.UNSAFE_queryAllByType(Path).map(({ props }) => props.stroke),
  },
];

const matchCoordinate = ({ lat, lon }: Coordinate) => ({
  lat: expect.closeTo(lat, 5),
  lon: expect.closeTo(lon, 5),
});

describe.each(VIEWS)('$name', ({ StreetMap, listStrokeColors }) => {
  describe('scene', () => {
    it('draws the polylines in order', async () => {
      const map = await renderStreetMap(StreetMap);
      const colors = ['#FFFFFF', '#FFBE00'];
      const polylines = colors.map((color, zIndex) => createPolyline(color, { color, zIndex }));
      await map.setProps({ scene: { polylines, markers: [] } });
      expect([...new Set(listStrokeColors())]).toEqual(colors);
    });

    it('mounts a marker only while it is in the scene', async () => {
      const map = await renderStreetMap(StreetMap);
      await map.setProps({ scene: { polylines: [], markers: [TEST_MARKER] } });
      expect(screen.UNSAFE_queryAllByProps({ marker: TEST_MARKER })).not.toHaveLength(0);
      await map.setProps({ scene: { polylines: [], markers: [] } });
      expect(screen.UNSAFE_queryAllByProps({ marker: TEST_MARKER })).toHaveLength(0);
    });

    it('reports the coordinate of a tap', async () => {
      const map = await renderStreetMap(StreetMap);
      await pressMapAt(BASTILLE);
      expect(map.onPress.mock.calls).toEqual([[matchCoordinate(BASTILLE)]]);
    });
  });

  describe('camera', () => {
    it('settles once after a drag of one tile', async () => {
      const map = await renderStreetMap(StreetMap);
      await dragMapBy(256);
      const center = { ...TEST_CAMERA.center, lon: TEST_CAMERA.center.lon - 360 / 2 ** 13 };
      expect(map.onCameraSettle.mock.calls).toEqual([
        [{ center: matchCoordinate(center), zoom: 13 }],
      ]);
    });

    it('settles once at the end of an animation', async () => {
      const map = await renderStreetMap(StreetMap);
      await map.animateCamera({ center: BASTILLE, zoom: 14 });
      expect(map.onCameraSettle.mock.calls).toEqual([
        [{ center: matchCoordinate(BASTILLE), zoom: 14 }],
      ]);
    });

    it('settles after an animation to the current camera', async () => {
      const map = await renderStreetMap(StreetMap);
      await map.animateCamera(TEST_CAMERA);
      expect(map.onCameraSettle).toHaveBeenCalledTimes(1);
    });

    it('follows a request made before the view is ready', async () => {
      const map = mountStreetMap(StreetMap);
      await map.animateCamera({ center: BASTILLE, zoom: 12 });
      await loadStreetMap();
      expect(map.getSettledCamera()).toEqual({ center: matchCoordinate(BASTILLE), zoom: 12 });
    });

    it('stops at the edge of the coverage', async () => {
      const map = await renderStreetMap(StreetMap);
      await dragMapBy(50_000);
      const { bounds } = bundledArchives['street-light'].manifest;
      expect(projectCoordinate(map.getSettledCamera().center).x).toBeCloseTo(bounds.minX, 9);
    });

    it('keeps its position when the theme changes', async () => {
      const map = await renderStreetMap(StreetMap);
      await map.animateCamera({ center: BASTILLE, zoom: 12 });
      act(() => map.stores.settings.setState({ theme: 'dark' }));
      await loadStreetMap();
      await dragMapBy(0);
      expect(map.getSettledCamera()).toEqual({ center: matchCoordinate(BASTILLE), zoom: 12 });
    });
  });

  describe('zoom limits', () => {
    it.each([
      { zoom: 5, expectedZoom: MIN_ZOOM, reportCount: 0 },
      { zoom: 14, expectedZoom: 14, reportCount: 0 },
      { zoom: 14.4, expectedZoom: 14, reportCount: 1 },
    ])(
      'ends a pinch to $zoom at $expectedZoom, with $reportCount reports',
      async ({ zoom, expectedZoom, reportCount }) => {
        const map = await renderStreetMap(StreetMap);
        await map.setProps({ maxZoom: 14 });
        await zoomMapTo(zoom);
        expect(map.getSettledCamera().zoom).toBe(expectedZoom);
        expect(map.onZoomLimit).toHaveBeenCalledTimes(reportCount);
      },
    );

    it('caps and reports an animation past maxZoom', async () => {
      const map = await renderStreetMap(StreetMap);
      await map.animateCamera({ center: BASTILLE, zoom: 19 });
      expect(map.getSettledCamera().zoom).toBe(18);
      expect(map.onZoomLimit).toHaveBeenCalledTimes(1);
    });

    it('zooms out and reports when maxZoom falls below the camera', async () => {
      const map = await renderStreetMap(StreetMap);
      await zoomMapTo(16);
      await map.setProps({ maxZoom: 14 });
      expect(map.getSettledCamera().zoom).toBe(14);
      expect(map.onZoomLimit).toHaveBeenCalledTimes(1);
    });
  });

  describe('downloads', () => {
    it('downloads nothing at a bundled zoom', async () => {
      const map = await renderStreetMap(StreetMap);
      await zoomMapTo(14);
      expect(map.downloadTile).not.toHaveBeenCalled();
    });

    it('downloads nothing while offline', async () => {
      const map = await renderStreetMap(StreetMap);
      act(() => map.stores.connectivity.setState({ isOnline: false }));
      await zoomMapTo(16);
      expect(map.downloadTile).not.toHaveBeenCalled();
    });

    it('downloads for an initial camera above the bundled zooms', async () => {
      const map = await renderStreetMap(StreetMap);
      await map.setProps({ initialCamera: { center: BASTILLE, zoom: 16 } }, 'second mount');
      expect(map.downloadTile).toHaveBeenCalled();
    });

    it('downloads the tiles in view and no others', async () => {
      const map = await renderStreetMap(StreetMap);
      await zoomMapTo(16);
      const { width, height } = Dimensions.get('window');
      const center = projectCoordinate(TEST_CAMERA.center);
      expect(map.downloadTile.mock.calls.length).toBeGreaterThan((width * height) / 256 ** 2);
      for (const [{ z, x, y }] of map.downloadTile.mock.calls) {
        expect(z).toBe(16);
        expect(Math.abs(x + 0.5 - center.x * 2 ** z) * 256).toBeLessThan(width / 2 + 128);
        expect(Math.abs(y + 0.5 - center.y * 2 ** z) * 256).toBeLessThan(height / 2 + 128);
      }
    });
  });
});
