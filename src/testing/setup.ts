import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';
import { Dimensions } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () =>
    jest.requireActual<{ default: object }>(
      'react-native-safe-area-context/jest/mock',
    ).default,
);

// The preset's window has a font scale of 2, which selects the large-text layouts.
const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: WINDOW, screen: WINDOW });
