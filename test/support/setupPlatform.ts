import { configure } from '@testing-library/react-native';
import failOnConsole from 'jest-fail-on-console';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// With this native module mocked, the real react-native-maps components render.
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

// Jest has no layout engine: FlashList gets a 400x900 window and 60 pt rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureWindow = () => ({ x: 0, y: 0, width: 400, height: 900 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureWindow,
    measureFirstChildLayout: measureWindow,
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 60 }),
  };
});

const LIBRARY_WARNINGS = [
  // react-native-modal reads this React Native export.
  'InteractionManager has been deprecated',
  // @gorhom/bottom-sheet looks for a native view tag, which Jest's renderer does not assign.
  "Couldn't find the scrollable node handle id!",
];

setUpTests();
failOnConsole({
  silenceMessage: (message) => LIBRARY_WARNINGS.some((text) => message.includes(text)),
});
configure({ asyncUtilTimeout: 5000 });

// With fake timers, animations and debounces advance only inside Testing Library's `act`.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());
