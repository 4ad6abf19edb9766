import { renderHook } from '@testing-library/react-native';
import { useErrorScroll } from '../useErrorScroll';

describe('useErrorScroll', () => {
  it.each([
    [{ title: 'empty', weekdays: 'empty' }, 0],
    [{ weekdays: 'empty', points: 'outOfRange' }, 300],
    [{ weekdays: 'empty' }, 500],
  ])('scrolls to the topmost field of %j', async (errors, expectedOffset) => {
    const scrollTo = jest.fn();
    const { result } = await renderHook(() => useErrorScroll({ current: { scrollTo } }));
    result.current.trackField('points')({ nativeEvent: { layout: { y: 300 } } });
    result.current.trackField('weekdays')({ nativeEvent: { layout: { y: 500 } } });

    result.current.scrollToFirstError(errors);

    expect(scrollTo).toHaveBeenCalledWith({ y: expectedOffset });
  });
});
