import '@shopify/flash-list/jestSetup';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true, loadAsync: async () => {} }));
// The sortable list needs a UI thread and native view tags, which Jest lacks.
jest.mock('react-native-reanimated', () => {
  const actual = jest.requireActual('react-native-reanimated');
  const frameCallback = { isActive: false, setActive: () => {} };
  return {
    ...actual,
    __esModule: true,
    useReducedMotion: jest.fn(() => false),
    useFrameCallback: () => frameCallback,
    useScrollOffset: () => actual.useSharedValue(0),
    useScrollViewOffset: () => actual.useSharedValue(0),
    // react-native-sortables passes dependency lists for the web. Reanimated ignores them on a phone, with a warning.
    useAnimatedReaction: (prepare, react) => actual.useAnimatedReaction(prepare, react),
    useDerivedValue: (derive) => actual.useDerivedValue(derive),
  };
});

setUpTests();
