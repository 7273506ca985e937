import { memo, useState, type ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';
import type { MapPolyline } from '@/models/map';
import { DOT_SPACING } from '@/services/tiles/polylineCells';
import { toLatLng } from './region';

interface MountState {
  polylines: MapPolyline[];
  /** The React key of each polyline, by its scene key. */
  reactKeys: Map<string, string>;
  updateCount: number;
}

/**
 * iOS ignores `zIndex` and draws a new overlay above all others. Every polyline that belongs above
 * a new one therefore gets a new React key, which mounts it again.
 */
function assignReactKeys(polylines: MapPolyline[], previous?: MountState): MountState {
  const updateCount = (previous?.updateCount ?? 0) + 1;
  const lowestNewZIndex =
    polylines.find(({ key }) => !previous?.reactKeys.has(key))?.zIndex ?? Infinity;
  const reactKeys = new Map<string, string>();
  for (const { key, zIndex } of polylines) {
    const staysMounted = Platform.OS !== 'ios' || zIndex <= lowestNewZIndex;
    const previousKey = staysMounted ? previous?.reactKeys.get(key) : undefined;
    reactKeys.set(key, previousKey ?? `${key}@${updateCount}`);
  }
  return { polylines, reactKeys, updateCount };
}

/** Android draws a dot and a gap in pixels. iOS draws a round-capped dash and a gap in points. */
function createDotPattern(width: number): number[] {
  return Platform.OS === 'android'
    ? [1, (DOT_SPACING - 1) * width * PixelRatio.get()]
    : [0.1, DOT_SPACING * width];
}

const NativePolyline = memo(function NativePolyline({
  coordinates,
  color,
  width,
  isDotted,
  zIndex,
}: Omit<MapPolyline, 'key'>): ReactElement {
  return (
    <Polyline
      coordinates={coordinates.map(toLatLng)}
      strokeColor={color}
      strokeWidth={width}
      lineDashPattern={isDotted ? createDotPattern(width) : undefined}
      zIndex={zIndex}
    />
  );
});

export function NativePolylines({ polylines }: { polylines: MapPolyline[] }): ReactElement[] {
  const [mountState, setMountState] = useState(() => assignReactKeys(polylines));
  if (mountState.polylines !== polylines) setMountState(assignReactKeys(polylines, mountState));
  return mountState.polylines.map(({ key, ...polyline }) => (
    <NativePolyline key={mountState.reactKeys.get(key)} {...polyline} />
  ));
}
