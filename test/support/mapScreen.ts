import { act, screen, within } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import type { StreetMapProps } from '@/models/map';

import { advanceTime, launchApp } from './launchApp';
import { loadStreetMap } from './streetMap';
import { createTestServices } from './testServices';

/** Launches the app and waits until its street map has settled. */
export async function launchMap(services = createTestServices()) {
  await launchApp(services);
  await loadStreetMap();
  return services;
}

/** What the Map screen passes to the street map view; undefined in diagram mode. */
export function getStreetMapProps() {
  const [view] = screen.UNSAFE_root.findAll(({ props }) => 'scene' in props && 'maxZoom' in props);
  return view?.props as StreetMapProps | undefined;
}

/** The screen passes the last settled camera as `initialCamera`. */
export function getSettledCamera() {
  return getStreetMapProps().initialCamera;
}

export function countMarkers(symbolType: string) {
  return screen.queryAllByTestId(`marker-${symbolType}`, { includeHiddenElements: true }).length;
}

export function getPlaceSheet() {
  return within(screen.getByTestId('place-sheet'));
}

export async function changeAppState(state: AppStateStatus) {
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
  await act(async () => subscriptions.forEach(([, listener]) => listener(state)));
  await advanceTime(0);
}
