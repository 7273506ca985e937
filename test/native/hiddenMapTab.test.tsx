import { screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';

import { openTab } from '../support/launchApp';
import { launchMap } from '../support/mapScreen';

function isUnderDisplayNone(element: typeof screen.root | null): boolean {
  if (element === null) return false;
  const style = StyleSheet.flatten(element.props.style);
  return style?.display === 'none' || isUnderDisplayNone(element.parent);
}

// iOS deletes the native views under `display: none`, and the map returns without its children.
// Android keeps those views, and reloads a map whose screen is detached instead.
test('another tab hides the map with display: none on Android only', async () => {
  await launchMap();
  await openTab('Favorites');
  const map = screen.getByTestId('street-viewport', { includeHiddenElements: true });
  expect(isUnderDisplayNone(map)).toBe(Platform.OS === 'android');
});
