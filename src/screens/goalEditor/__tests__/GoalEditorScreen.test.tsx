import { act, screen } from '@testing-library/react-native';
import { saveGoal, TODAY } from '../../../../test/createTestDevice';
import { itOnAndroid, pressAndroidBack } from '../../../../test/pressAndroidBack';
import { advanceTime } from '../../../../test/renderApp';
import { MAX_GOAL_COUNT } from '../../../domain/journal/limits';
import { EXISTING_TITLE, renderExistingGoalEditor, renderNewGoalEditor } from './renderEditor';

describe('a new goal', () => {
  it('is saved with 10 points, every day and active by default', async () => {
    const { fill, press, readStoredJournal } = await renderNewGoalEditor();
    await fill('Title', 'Call home');

    await press('Save goal');

    expect((await readStoredJournal()).goals[1]).toMatchObject({ points: 10, weekdays: [], active: true });
  });

  it('is saved with the value of every field', async () => {
    const { fill, press, readStoredJournal } = await renderNewGoalEditor();
    await fill('Title', 'Call home');
    await press('Speech', 'radio');
    await press('25', 'radio');
    await press('One point more');
    await press('Shabbat', 'radio');
    await press('Tuesday', 'checkbox');
    await press('Active', 'switch');

    await press('Save goal');

    const { goals, categories } = await readStoredJournal();
    const categoryId = categories[2].id;
    expect(goals[1]).toMatchObject({ title: 'Call home', categoryId, points: 26, weekdays: [2, 6], active: false });
  });

  it('replaces a line break pasted into the title with a space', async () => {
    const { fill } = await renderNewGoalEditor();

    await fill('Title', 'Call\r\nhome');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Call home');
  });

  it('can be given a new category', async () => {
    const { fill, press } = await renderNewGoalEditor();
    await fill('Title', 'Call home');
    await press('New category', 'radio');
    await fill('Category name', 'Parents');

    await press('Save goal');

    expect(screen.getByRole('heading', { name: 'Parents' })).toBeOnTheScreen();
  });

  it('says why it is absent from Today when it falls on other days', async () => {
    const { fill, press } = await renderNewGoalEditor();
    await fill('Title', 'Call home');
    await press('Shabbat', 'radio');

    await press('Save goal');

    expect(screen.getByText('Saved. It will appear on its days.')).toBeOnTheScreen();
  });

  it('is saved once after a double tap', async () => {
    const { fill, readStoredJournal } = await renderNewGoalEditor();
    await fill('Title', 'Call home');
    const { onClick } = screen.getByRole('button', { name: 'Save goal' }).props;

    await act(() => [onClick({}), onClick({})]);
    await advanceTime();

    expect((await readStoredJournal()).goals).toHaveLength(2);
  });

  it('is refused at the goal limit, and keeps what was typed', async () => {
    const { fill, press } = await renderNewGoalEditor((stores) => {
      for (let count = 1; count < MAX_GOAL_COUNT; count++) saveGoal(stores, { active: false });
    });
    await fill('Title', 'Call home');

    await press('Save goal');

    expect(screen.getByText(/holds up to 300 goals/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Call home');
  });
});

describe('validation', () => {
  it('shows the error of each invalid field on save', async () => {
    const { fill, press } = await renderNewGoalEditor();
    await press('New category', 'radio');
    await fill('Points', '101');
    await press('Shabbat', 'radio');
    await press('Shabbat', 'checkbox');

    await press('Save goal');

    expect(screen.getByText('Give the goal a title')).toBeOnTheScreen();
    expect(screen.getByText('Give the category a name')).toBeOnTheScreen();
    expect(screen.getByText('Enter a whole number from 1 to 100')).toBeOnTheScreen();
    expect(screen.getByText('Choose at least one day')).toBeOnTheScreen();
  });

  it('removes an error once the field is corrected', async () => {
    const { fill, press } = await renderNewGoalEditor();
    await press('Save goal');

    await fill('Title', 'Call home');

    expect(screen.queryByText('Give the goal a title')).toBeNull();
  });

  it('stops the stepper at the lowest number of points', async () => {
    const { fill, press } = await renderNewGoalEditor();
    await fill('Points', '1');

    await press('One point less');

    expect(screen.getByLabelText('Points')).toHaveDisplayValue('1');
  });
});

describe('leaving', () => {
  it('does not ask after an edit was reverted', async () => {
    const { fill, press } = await renderExistingGoalEditor();
    await fill('Title', 'Changed');
    await fill('Title', EXISTING_TITLE);

    await press('Back');

    expect(screen.queryByLabelText('Title')).toBeNull();
  });

  it('keeps the edits when the user chooses to keep editing', async () => {
    const { fill, press } = await renderExistingGoalEditor();
    await fill('Title', 'Changed');
    await press('Back');

    await press('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Changed');
  });

  it('leaves no draft when the user discards the edits', async () => {
    const { fill, press } = await renderExistingGoalEditor();
    await fill('Title', 'Changed');
    await press('Back');

    await press('Discard');

    expect(screen.getByRole('checkbox', { name: EXISTING_TITLE })).toBeOnTheScreen();
    expect(screen.queryByText('A goal is waiting to be saved')).toBeNull();
  });

  itOnAndroid('asks on Android Back', async () => {
    const { fill } = await renderExistingGoalEditor();
    await fill('Title', 'Changed');

    await pressAndroidBack();

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('an existing goal', () => {
  it('shows its saved changes on Today, with no draft', async () => {
    const { fill, press } = await renderExistingGoalEditor();
    await fill('Title', 'Changed');

    await press('Save goal');

    expect(screen.getByRole('checkbox', { name: 'Changed' })).toBeOnTheScreen();
    expect(screen.queryByText('A goal is waiting to be saved')).toBeNull();
  });

  it('is kept when its deletion is cancelled', async () => {
    const { press, readStoredJournal } = await renderExistingGoalEditor();
    await press('Delete goal');

    await press('Cancel');

    expect((await readStoredJournal()).goals[0].deletedAt).toBeNull();
  });

  it('shows as removed on a day when it was done, even after unsaved edits', async () => {
    const { fill, press } = await renderExistingGoalEditor((stores, goal) => stores.goals.toggleGoal(TODAY, goal.id));
    await fill('Title', 'Changed');
    await press('Delete goal');

    await press('Delete');

    expect(screen.getByRole('checkbox', { name: `${EXISTING_TITLE} (removed)` })).toBeDisabled();
  });
});
