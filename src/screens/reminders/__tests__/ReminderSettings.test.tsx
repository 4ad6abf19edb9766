import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../test/renderApp';
import { Button } from '../../../components/Button';

/** `configure(services)` replaces parts of the fakes before Settings renders. */
async function openSettings(configure = (_services) => {}) {
  const app = await renderApp();
  configure(app.device.services);
  await app.press('Settings', 'tab');
  return { ...app, notifier: app.device.services.notifier, schedules: app.device.fakes.notifier.schedules };
}

function TimeInput({ onChange }) {
  return <Button label="Pick 06:45" onPress={() => onChange('06:45')} />;
}

function installInlinePicker({ timePicker }) {
  Object.assign(timePicker, { presentation: 'inline', Input: TimeInput });
}

describe('ReminderSettings', () => {
  it('schedules the time picked in a dialog', async () => {
    const { press, schedules } = await openSettings(({ timePicker }) =>
      jest.spyOn(timePicker, 'open').mockResolvedValue('06:45'),
    );

    await press('Shacharit', 'switch');
    await press('7:00');

    expect(schedules.get('shacharit').time).toBe('06:45');
  });

  it('reports a dialog that fails to open', async () => {
    const { press } = await openSettings(({ timePicker }) =>
      jest.spyOn(timePicker, 'open').mockRejectedValue(new Error('no activity')),
    );

    await press('Shacharit', 'switch');
    await press('7:00');

    expect(screen.getByText('Couldn’t open the time picker. Try again.')).toBeOnTheScreen();
  });

  it.each([
    ['Save', '6:45'],
    ['Close', '7:00'],
  ])('after %s in the time sheet shows %s', async (buttonName, expectedTime) => {
    const { press } = await openSettings(installInlinePicker);

    await press('Shacharit', 'switch');
    await press('7:00');
    await press('Pick 06:45');
    await press(buttonName);

    expect(screen.getByRole('button', { name: expectedTime })).toBeOnTheScreen();
  });

  it('follows a 12-hour clock setting', async () => {
    const { press } = await openSettings(({ timePicker }) =>
      jest.spyOn(timePicker, 'uses24HourClock').mockReturnValue(false),
    );

    await press('Mincha', 'switch');

    expect(screen.getByRole('button', { name: '1:30 PM' })).toBeOnTheScreen();
  });

  it('offers the system settings after a denial', async () => {
    const { press, device, notifier } = await openSettings();
    const openSystemSettings = jest.spyOn(notifier, 'openSettings');
    device.controls.setState({ isNotificationPermissionDenied: true });

    await press('Shacharit', 'switch');
    await press('Open settings');

    expect(openSystemSettings).toHaveBeenCalled();
  });

  it('offers a retry after a scheduling failure', async () => {
    const { press, notifier, schedules } = await openSettings();
    jest.spyOn(notifier, 'schedule').mockRejectedValueOnce(new Error('schedule failed'));

    await press('Shacharit', 'switch');
    await press('Try again');

    expect(schedules.size).toBe(1);
    expect(screen.queryByText('Couldn’t update your reminders')).toBeNull();
  });

  it('offers exact alarms when Android withholds them', async () => {
    const { press, notifier } = await openSettings();
    jest.spyOn(notifier, 'hasExactAlarmPermission').mockResolvedValue(false);
    const requestPermission = jest.spyOn(notifier, 'requestExactAlarmPermission');

    await press('Shacharit', 'switch');
    await press('Allow exact times');

    expect(requestPermission).toHaveBeenCalled();
  });

  it('schedules Shabbat when the silence is turned off', async () => {
    const { press, schedules } = await openSettings();

    await press('Shacharit', 'switch');
    await press('Silent on Shabbat and festivals', 'switch');

    expect(schedules.get('shacharit').triggers).toContainEqual({ type: 'weekly', weekday: 6 });
  });
});
