import { screen, userEvent } from '@testing-library/react-native';
import { AppText } from '../AppText';
import { ErrorBoundary } from '../ErrorBoundary';
import { renderInApp } from './renderInApp';

async function renderFailingContent() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const readText = jest.fn(() => {
    throw new Error('simulated render error');
  });
  const Content = () => <AppText>{readText()}</AppText>;
  await renderInApp(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  return readText;
}

describe('ErrorBoundary', () => {
  it('replaces content that fails to render with an explanation', async () => {
    await renderFailingContent();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('renders the content again on a retry', async () => {
    const readText = await renderFailingContent();
    readText.mockReturnValue('Recovered');

    await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});
