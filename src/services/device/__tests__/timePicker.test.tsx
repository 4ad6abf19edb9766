import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';

import { deviceTimePicker } from '../timePicker';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PICKED_INSTANT = new Date(2027, 0, 11, 6, 5);

describe('deviceTimePicker.uses24HourClock', () => {
  it.each([
    [false, false],
    [true, true],
    [null, true],
  ])('maps the setting %s to %s', (uses24hourClock, expectedValue) => {
    getCalendars.mockReturnValue([{ uses24hourClock }]);

    expect(deviceTimePicker.uses24HourClock()).toBe(expectedValue);
  });
});

if (Platform.OS === 'android') {
  describe('deviceTimePicker.open', () => {
    function openDialog() {
      const result = deviceTimePicker.open({
        time: '13:30',
        is24Hour: true,
        confirmLabel: 'Save',
        cancelLabel: 'Cancel',
      });
      return { result, props: DateTimePickerAndroid.open.mock.lastCall[0] };
    }

    it('starts at the current value', () => {
      const { value } = openDialog().props;

      expect([value.getHours(), value.getMinutes()]).toEqual([13, 30]);
    });

    it('resolves to the picked time', async () => {
      const { result, props } = openDialog();

      props.onValueChange({}, PICKED_INSTANT);

      expect(await result).toBe('06:05');
    });

    it('resolves to undefined when dismissed', async () => {
      const { result, props } = openDialog();

      props.onDismiss();

      expect(await result).toBeUndefined();
    });

    it('rejects when the dialog cannot open', async () => {
      const { result, props } = openDialog();

      props.onError(new Error('no activity'));

      await expect(result).rejects.toThrow('no activity');
    });
  });
} else {
  describe('deviceTimePicker.Input', () => {
    async function renderInput(props) {
      await render(<deviceTimePicker.Input time="13:30" is24Hour language="en" isDark={false} {...props} />);
      return DateTimePicker.mock.lastCall[0];
    }

    it.each([
      [{ language: 'he' }, { locale: 'he' }],
      [{ is24Hour: true }, { locale: 'en_GB' }],
      [{ is24Hour: false }, { locale: 'en_US' }],
      [{ isDark: true }, { themeVariant: 'dark' }],
    ])('maps %j to %j', async (props, expectedProps) => {
      expect(await renderInput(props)).toMatchObject(expectedProps);
    });

    it('reports the picked time', async () => {
      const onChange = jest.fn();

      (await renderInput({ onChange })).onValueChange({}, PICKED_INSTANT);

      expect(onChange).toHaveBeenCalledWith('06:05');
    });
  });
}
