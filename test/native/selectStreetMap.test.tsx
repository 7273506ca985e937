import { fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { selectStreetMap } from '@/native/streetMap/selectStreetMap';
import { FakeConnectivitySource } from '../fakes/fakeConnectivitySource';
import { FakeTileStorage } from '../fakes/fakeTileStorage';
import { renderStreetMap } from '../support/renderStreetMap';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {},
}));

let storage: FakeTileStorage;
let connectivitySource: FakeConnectivitySource;

async function renderSelectedMap({
  hasGoogleMapsKey = true,
  isOnline = true,
  executionEnvironment = 'bare',
}) {
  Object.assign(Constants, { expoConfig: { extra: { hasGoogleMapsKey } }, executionEnvironment });
  connectivitySource.setOnline(isOnline);
  const StreetMap = selectStreetMap(storage, connectivitySource);
  await renderStreetMap(StreetMap);
  return StreetMap;
}

function getViewName() {
  expect(screen.getByTestId('street-viewport')).toBeOnTheScreen();
  return screen.queryByTestId('native-map') ? 'native' : 'tiled';
}

beforeEach(() => {
  storage = new FakeTileStorage();
  connectivitySource = new FakeConnectivitySource();
});

it.each([
  { name: 'with a key, online', options: {}, androidView: 'native' },
  { name: 'with a key, offline', options: { isOnline: false }, androidView: 'tiled' },
  { name: 'without a key', options: { hasGoogleMapsKey: false }, androidView: 'tiled' },
  { name: 'in Expo Go', options: { executionEnvironment: 'storeClient' }, androidView: 'tiled' },
])(
  'a first launch $name is native on iOS and $androidView on Android',
  async ({ options, androidView }) => {
    await renderSelectedMap(options);
    expect(getViewName()).toBe(Platform.OS === 'ios' ? 'native' : androidView);
  },
);

it('uses the native view offline once it has loaded on the device', async () => {
  await renderSelectedMap({});
  fireEvent(screen.getByTestId('native-map'), 'mapLoaded');
  screen.unmount();
  await renderSelectedMap({ isOnline: false });
  expect(getViewName()).toBe('native');
});

it('keeps its choice when the connection changes later', async () => {
  const StreetMap = await renderSelectedMap({});
  connectivitySource.setOnline(false);
  screen.unmount();
  await renderStreetMap(StreetMap);
  expect(getViewName()).toBe('native');
});
