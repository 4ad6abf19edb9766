import { screen } from '@testing-library/react-native';
import { saveGoal } from '../../../../test/createTestDevice';
import { renderApp } from '../../../../test/renderApp';

const SATURDAY_NIGHT = '2027-04-24T22:00:00';
const SUNDAY = '2027-04-25T09:00:00';
const MONDAY = '2027-04-26T09:00:00';

/** Opens the app for the first time since the eve of Pesach. */
function renderAfterPesach(now, region = 'diaspora') {
  return renderApp({
    scenario: 'sample',
    now: '2027-04-21T12:00:00',
    prepare: (stores, device) => {
      stores.settings.updateSettings({ region });
      device.setTime(now);
    },
  });
}

describe('RestDayCard', () => {
  it('offers the streak setting when a Shabbat without goals has ended the streak', async () => {
    const { press } = await renderApp({
      now: '2027-01-08T12:00:00',
      prepare: (stores, device) => {
        stores.goals.toggleGoal('2027-01-08', saveGoal(stores, { weekdays: [0, 1, 2, 3, 4, 5] }).id);
        device.setTime('2027-01-10T09:00:00');
      },
    });

    await press('Continue');

    expect(screen.getByRole('button', { name: 'Keep my streak' })).toBeOnTheScreen();
  });

  it.each([
    ['diaspora', SATURDAY_NIGHT, 'Fill in 2 days', 'Thursday can be filled in until the end of tomorrow.'],
    ['diaspora', SUNDAY, 'Fill in 3 days', 'Thursday can be filled in until midnight tonight.'],
    [
      'diaspora',
      MONDAY,
      'Fill in 2 days',
      'Thursday has already closed. Friday can be filled in until midnight tonight.',
    ],
    ['israel', SATURDAY_NIGHT, 'Fill in the day', 'Thursday can be filled in until the end of tomorrow.'],
    ['israel', SUNDAY, 'Fill in 2 days', 'Thursday can be filled in until midnight tonight.'],
    [
      'israel',
      MONDAY,
      'Fill in the day',
      'Thursday has already closed. Shabbat can be filled in until the end of tomorrow.',
    ],
  ])('states the days and the deadline in region %s at %s', async (region, now, expectedButton, expectedMessage) => {
    await renderAfterPesach(now, region);

    expect(screen.getByRole('button', { name: expectedButton })).toBeOnTheScreen();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('stays dismissed after a restart', async () => {
    const { press, restart } = await renderAfterPesach(SUNDAY);
    await press('Not now');

    await restart();

    expect(screen.queryByRole('button', { name: /^Fill in/ })).not.toBeOnTheScreen();
  });
});
