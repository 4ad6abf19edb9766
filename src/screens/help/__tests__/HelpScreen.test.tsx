import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { advanceTime, renderApp } from '../../../../test/renderApp';

const FALLBACK = "I didn't find that — try: backup, lock, points…";

async function openHelp() {
  const app = await renderApp();
  await app.press('Settings', 'tab');
  await app.press('Help');

  async function askQuestion(question: string) {
    await app.fill('Type a question', question);
    await app.press('Send');
  }

  return { ...app, askQuestion };
}

describe('HelpScreen', () => {
  it('answers with the current interface labels', async () => {
    const { askQuestion } = await openHelp();
    await askQuestion('how do I back up?');
    expect(screen.getByText('Export backup')).toBeOnTheScreen();
  });

  it('asks a suggested topic on press', async () => {
    const { press } = await openHelp();
    await press('Lock');
    expect(screen.getByRole('button', { name: 'Open App lock' })).toBeOnTheScreen();
  });

  it('clears the field after a question', async () => {
    const { askQuestion } = await openHelp();
    await askQuestion('points');
    expect(screen.getByLabelText('Type a question')).toHaveDisplayValue('');
  });

  it('does not send a blank question', async () => {
    const { fill } = await openHelp();
    await fill('Type a question', '   ');
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('shows the fallback for an off-topic question', async () => {
    const { askQuestion } = await openHelp();
    await askQuestion('who won the world cup');
    expect(screen.getByText(FALLBACK)).toBeOnTheScreen();
  });

  it('shows markup in a question as typed', async () => {
    const { askQuestion } = await openHelp();
    await askQuestion('**bold** $t(help.title) {{count}}');
    expect(screen.getByText('**bold** $t(help.title) {{count}}')).toBeOnTheScreen();
  });

  it('announces an answer without its markup', async () => {
    const { askQuestion } = await openHelp();
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    await askQuestion('fix yesterday');
    expect(announce).toHaveBeenLastCalledWith(expect.stringMatching(/^You can correct the last 3 days\./));
  });

  it('leads from a crisis to SOS', async () => {
    const { askQuestion, press } = await openHelp();
    await askQuestion('I want to hurt myself');
    await press('Open SOS');
    expect(screen.getByRole('heading', { name: 'A hard moment' })).toBeOnTheScreen();
  });

  it('stores nothing of the chat', async () => {
    const { askQuestion, device } = await openHelp();
    const setItem = jest.spyOn(device.services.storage, 'setItem');
    await askQuestion('I feel lonely');
    await advanceTime();
    expect(setItem).not.toHaveBeenCalled();
  });

  it('starts a new chat when it opens again', async () => {
    const { askQuestion, press } = await openHelp();
    await askQuestion('who won the world cup');
    await press('Back');
    await press('Help');
    expect(screen.queryByText(FALLBACK)).toBeNull();
  });
});
