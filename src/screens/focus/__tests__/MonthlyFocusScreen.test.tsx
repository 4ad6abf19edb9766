import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../test/renderApp';

const NOTE_LABEL = 'Note (optional)';

async function openInvitation() {
  const app = await renderApp();
  await app.press(/^Choose a focus for Shevat/);
  return app;
}

async function openSampleFocus() {
  const app = await renderApp({ scenario: 'sample' });
  await app.press(/^Shevat focus: Speech/);
  return app;
}

describe('MonthlyFocusScreen', () => {
  it('saves an area with its note', async () => {
    const { press, fill } = await openInvitation();
    await press('Prayer', 'radio');
    await fill(NOTE_LABEL, 'One word at a time');
    await press('Save focus');
    expect(screen.getByText('“One word at a time”')).toBeOnTheScreen();
  });

  it('asks for an area when none is chosen', async () => {
    const { press } = await openInvitation();
    await press('Save focus');
    expect(screen.getByText('Choose one area')).toBeOnTheScreen();
  });

  it('keeps a note that is too long, with an error', async () => {
    const { press, fill } = await openInvitation();
    await press('Prayer', 'radio');
    await fill(NOTE_LABEL, 'a'.repeat(201));
    await press('Save focus');
    expect(screen.getByText('Use at most 200 characters')).toBeOnTheScreen();
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('a'.repeat(201));
  });

  it('asks before leaving with an unsaved note', async () => {
    const { press, fill } = await openInvitation();
    await fill(NOTE_LABEL, 'Unsaved');
    await press('Back');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('offers to add a goal in an area that has none', async () => {
    const { press } = await openInvitation();
    await press('Speech', 'radio');
    await press('Save focus');
    await press('Add goal');
    expect(screen.getByRole('radio', { name: 'Speech' })).toBeChecked();
  });

  it('changes the area during the month', async () => {
    const { press } = await openSampleFocus();
    await press('Change');
    await press('Prayer', 'radio');
    await press('Save focus');
    expect(screen.getByRole('heading', { name: 'Prayer' })).toBeOnTheScreen();
  });

  it('shows a past month with its review and without a way to change it', async () => {
    const { press } = await openSampleFocus();
    await press(/^Torah study/);
    expect(screen.getByText('Tevet in review · all goals')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Change' })).toBeNull();
  });

  it('invites another area when the category is deleted', async () => {
    const { press } = await renderApp({
      scenario: 'sample',
      prepare: (stores) => {
        const [prayer, , speech] = stores.journal.getState().journal.categories;
        return stores.categories.deleteCategory(speech.id, prayer.id);
      },
    });
    await press(/^Choose a focus for Shevat/);
    expect(screen.getByText(/^“Speech” was deleted/)).toBeOnTheScreen();
  });
});
