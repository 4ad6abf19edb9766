// Import this first in a test that renders a sortable list. Jest has no UI thread and no native view tags.
jest.mock('react-native-reanimated', () => {
  const actual = jest.requireActual('react-native-reanimated');
  const frameCallback = { isActive: false, setActive: () => {} };
  return {
    ...actual,
    __esModule: true,
    useFrameCallback: () => frameCallback,
    useScrollOffset: () => actual.useSharedValue(0),
    useScrollViewOffset: () => actual.useSharedValue(0),
    // react-native-sortables passes dependency lists for the web. Reanimated ignores them on a phone, with a warning.
    useAnimatedReaction: (prepare, react) => actual.useAnimatedReaction(prepare, react),
    useDerivedValue: (derive) => actual.useDerivedValue(derive),
  };
});
