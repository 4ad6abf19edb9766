export const reminders = {
  title: 'Prayer reminders',
};
