export const reminders = {
  title: 'Prayer reminders',
  prayers: {
    shacharit: 'Shacharit',
    mincha: 'Mincha',
    maariv: 'Maariv',
  },
  notifications: {
    shacharit: 'A new day. It’s time for the morning prayer.',
    mincha: 'A pause in the day. It’s time for the afternoon prayer.',
    maariv: 'The day is closing. It’s time for the evening prayer.',
  },
  timeTitle: '{{prayer}} reminder',
  silence: 'Silent on Shabbat and festivals',
  silenceHint: 'From {{time}} on the eve',
  pickerFailed: 'Couldn’t open the time picker. Try again.',
  actionFailed: 'That didn’t work. Try again in a moment.',
  problems: {
    permissionDenied: {
      title: 'Allow notifications in system settings',
      message: 'Then come back and turn your reminders on.',
      action: 'Open settings',
    },
    schedulingFailed: {
      title: 'Couldn’t update your reminders',
      message: 'Your choices are saved, but reminders may not follow them yet.',
      action: 'Try again',
    },
    inexactAlarms: {
      title: 'Reminders may arrive late',
      message: 'Allow “Alarms & reminders” to get them on the minute.',
      action: 'Allow exact times',
    },
  },
};
