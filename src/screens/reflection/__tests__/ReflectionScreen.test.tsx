import { act, screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from '../../../../test/renderApp';

const CARD = /^Tonight's reflection/;
const INPUT = 'Reflection';
const LONG_TEXT = 'a'.repeat(2005);

async function openEditor(options = {}) {
  const app = await renderApp(options);
  await app.press(CARD);
  return app;
}

describe('ReflectionScreen', () => {
  it('keeps typed text when the app is killed with the editor open', async () => {
    const { fill, restart } = await openEditor();
    await fill(INPUT, 'A calm day.');

    await restart();

    expect(screen.getByText('A calm day.')).toBeOnTheScreen();
  });

  it('leaves a trailing space in the input', async () => {
    const { user } = await openEditor();

    await user.type(screen.getByLabelText(INPUT), 'So ');

    expect(screen.getByLabelText(INPUT)).toHaveDisplayValue(/^So $/, { normalizer: (text) => text });
  });

  it('keeps writing to the same day after midnight', async () => {
    const { device, fill, press, restart } = await openEditor({ now: '2027-01-11T23:59:00' });
    await act(() => device.setTime('2027-01-12T00:01:00'));
    await fill(INPUT, 'After midnight');
    await restart();
    expect(screen.queryByText('After midnight')).not.toBeOnTheScreen();

    await press('Mon, 3 Shevat', 'radio');

    expect(screen.getByText('After midnight')).toBeOnTheScreen();
  });

  it('shows the text read-only when its day leaves the edit window', async () => {
    const { device, fill } = await openEditor();
    await fill(INPUT, 'A calm day.');

    await act(() => device.setTime('2027-01-15T00:01:00'));

    expect(screen.getByText('A calm day.')).toBeOnTheScreen();
    expect(screen.queryByLabelText(INPUT)).not.toBeOnTheScreen();
  });

  it('keeps text over the limit in the input, and says how much to remove', async () => {
    const { fill } = await openEditor();

    await fill(INPUT, LONG_TEXT);

    expect(screen.getByLabelText(INPUT)).toHaveDisplayValue(LONG_TEXT);
    expect(screen.getByText('Too long to save. Remove 5 characters.')).toBeOnTheScreen();
  });

  it('asks before leaving text over the limit', async () => {
    const { fill, press } = await openEditor();
    await fill(INPUT, LONG_TEXT);

    await press('Done');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('keeps the last saved version when text over the limit is discarded', async () => {
    const { fill, press } = await openEditor();
    await fill(INPUT, 'A calm day.');
    await fill(INPUT, LONG_TEXT);

    await press('Done');
    await press('Discard');

    expect(screen.getByText('A calm day.')).toBeOnTheScreen();
  });

  it('reports a failed write', async () => {
    const { device, fill } = await openEditor();
    await act(() => device.controls.setState({ failsStorageWrites: true }));

    await fill(INPUT, 'A calm day.');
    await advanceTime();

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });
});
