import { act, screen, userEvent } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { itOnAndroid, pressAndroidBack } from '../../../test/pressAndroidBack';
import { advanceTime } from '../../../test/renderApp';
import { useOverlays } from '../../hooks/useOverlays';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { OverlayHost } from '../overlays/OverlayHost';
import { Sheet } from '../overlays/Sheet';
import { renderInApp } from './renderInApp';

async function renderHost() {
  let overlays;
  function Content() {
    const value = useOverlays();
    useEffect(() => {
      overlays = value;
    }, [value]);
    return <AppText>Content</AppText>;
  }
  await renderInApp(
    <OverlayHost>
      <Content />
    </OverlayHost>,
  );
  return overlays;
}

/** Queues one sheet per title. `results` receives the result of each as it closes. */
async function renderSheets(...titles) {
  const { openOverlay } = await renderHost();
  const results = [];
  const renderSheet = (title, close) => (
    <Sheet title={title}>
      <Button label="Accept" onPress={() => close('accepted')} />
    </Sheet>
  );
  await act(() => {
    for (const title of titles)
      openOverlay((close) => renderSheet(title, close)).then((result) => results.push(result));
  });
  await advanceTime();
  return results;
}

async function pressButton(name) {
  await userEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

describe('OverlayHost', () => {
  it('shows one overlay at a time, in order', async () => {
    await renderSheets('First', 'Second');
    expect(screen.queryByText('Second')).toBeNull();

    await pressButton('Close');

    expect(screen.queryByText('First', { includeHiddenElements: true })).toBeNull();
    expect(screen.getByText('Second')).toBeOnTheScreen();
  });

  it('resolves each overlay with its own result', async () => {
    const results = await renderSheets('First', 'Second');

    await pressButton('Close');
    await pressButton('Accept');

    expect(results).toEqual([undefined, 'accepted']);
  });

  it('hides the content from screen readers only while an overlay is open', async () => {
    await renderSheets('First');
    expect(screen.queryByText('Content')).toBeNull();

    await pressButton('Close');

    expect(screen.getByText('Content')).toBeOnTheScreen();
  });

  itOnAndroid('closes only the open overlay on Android Back', async () => {
    const results = await renderSheets('First', 'Second');

    await pressAndroidBack();

    expect(results).toEqual([undefined]);
    expect(screen.getByText('Second')).toBeOnTheScreen();
  });

  it('removes a snackbar after five seconds', async () => {
    const { showSnackbar } = await renderHost();
    await act(() => showSnackbar({ text: 'Saved' }));
    expect(screen.getByText('Saved')).toBeOnTheScreen();

    await advanceTime(5000);

    expect(screen.queryByText('Saved')).toBeNull();
  });

  it('closes the keyboard that would cover a snackbar', async () => {
    const { showSnackbar } = await renderHost();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await act(() => showSnackbar({ text: 'Saved' }));

    expect(dismissKeyboard).toHaveBeenCalled();
  });
});
