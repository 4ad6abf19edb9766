import { fireEvent, screen } from '@testing-library/react-native';
import { Header } from '../Header';
import { renderInApp } from './renderInApp';

describe('Header', () => {
  it.each([
    ['one line', 38, 30],
    ['one line of large text', 61, 30],
    ['two lines', 76, 24],
  ])('sizes a title that measures %s', async (_name, height, expectedFontSize) => {
    await renderInApp(<Header title="Good afternoon" />);

    await fireEvent(screen.getByRole('heading'), 'layout', { nativeEvent: { layout: { height } } });

    expect(screen.getByRole('heading')).toHaveStyle({ fontSize: expectedFontSize });
  });
});
