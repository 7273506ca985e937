import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import type { PanGesture } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { TiledStreetMap } from '@/components/viewport/TiledStreetMap';
import { toWorldPoint } from '@/services/tiles/viewportCamera';
import { renderStreetMap, TEST_CAMERA } from '../support/renderStreetMap';
import { getTileViewport, performGesture, waitForCamera, zoomMapTo } from '../support/streetMap';

const FOCUS = { x: 100, y: 200 };

/** Leaves out the coarse levels that surround the view. */
function listDrawnLevels() {
  const levels = screen
    .UNSAFE_getAllByType(Image)
    .map(({ props }) => Number(props.source.uri.split('/').at(-3)));
  return [...new Set(levels)].filter((level) => level >= 14);
}

/** Each frame has its own `act`, so that React cannot batch the updates of several frames. */
async function dragFrameByFrame(frameCount: number) {
  const { onChange, onEnd } = (getByGestureTestId('street-pan') as PanGesture).handlers;
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    await act(async () => {
      onChange!({ changeX: 4, changeY: 0 } as never);
      await jest.advanceTimersByTimeAsync(16);
    });
  }
  await act(async () => onEnd!({ velocityX: 0, velocityY: 0 } as never, true));
  await waitForCamera();
}

describe('gestures', () => {
  it.each([
    {
      name: 'pinch',
      events: [1, 1.5, 2].map((scale) => ({ scale, focalX: FOCUS.x, focalY: FOCUS.y })),
    },
    { name: 'double-tap', events: [FOCUS] },
  ] as const)('zooms in about the point of a $name', async ({ name, events }) => {
    const map = await renderStreetMap(TiledStreetMap);
    const { x, y } = toWorldPoint(getTileViewport('street'), FOCUS);
    await performGesture(`street-${name}`, [...events]);
    expect(map.getSettledCamera().zoom).toBeCloseTo(14);
    expect(toWorldPoint(getTileViewport('street'), FOCUS)).toEqual({
      x: expect.closeTo(x, 10),
      y: expect.closeTo(y, 10),
    });
  });

  it('settles once when a pinch and its pan end together', async () => {
    const map = await renderStreetMap(TiledStreetMap);
    await zoomMapTo(14);
    await dragFrameByFrame(0);
    expect(map.onCameraSettle).toHaveBeenCalledTimes(1);
  });

  it('continues a fast drag past the point of release', async () => {
    const map = await renderStreetMap(TiledStreetMap);
    await performGesture(
      'street-pan',
      [0, 256].map((translationX) => ({ translationX, velocityX: 2000 })),
    );
    const draggedTileCount =
      ((TEST_CAMERA.center.lon - map.getSettledCamera().center.lon) / 360) * 2 ** 13;
    expect(draggedTileCount).toBeGreaterThan(2);
  });

  it('does not render for each frame of a drag', async () => {
    const map = await renderStreetMap(TiledStreetMap);
    const frameCount = 60;
    await dragFrameByFrame(frameCount);
    expect(map.onCameraSettle).toHaveBeenCalledTimes(1);
    expect(map.onRender.mock.calls.length).toBeLessThan(frameCount / 5);
  });
});

describe('tiles above zoom 14', () => {
  it('draws downloaded tiles over the bundled ones', async () => {
    await renderStreetMap(TiledStreetMap);
    await zoomMapTo(16);
    expect(listDrawnLevels()).toEqual([14, 16]);
  });

  it('keeps a downloaded level under the next one when that fails', async () => {
    const map = await renderStreetMap(TiledStreetMap);
    await zoomMapTo(15);
    map.downloadTile.mockRejectedValue(new Error('HTTP 500'));
    await zoomMapTo(16);
    expect(listDrawnLevels()).toContain(15);
  });

  it.each([
    { name: 'failed', downloadTile: () => Promise.reject(new Error('HTTP 500')) },
    { name: 'slow', downloadTile: () => new Promise<Uint8Array>(() => {}) },
  ])('leaves the lower zoom in place of a $name tile', async ({ downloadTile }) => {
    await renderStreetMap(TiledStreetMap, { downloadTile });
    await zoomMapTo(16);
    expect(listDrawnLevels()).toEqual([14]);
  });
});
