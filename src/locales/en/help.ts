export const help = {
  title: 'Help',
  greeting: 'Ask me how anything in Pinkas works. I answer from this phone, without internet.',
  fallback: "I didn't find that — try: backup, lock, points…",
  placeholder: 'Type a question',
  send: 'Send',
  open: 'Open {{screen}}',
  examplesHeading: 'For example',
  examples: {
    overview: 'Where do I start?',
    restDayStreak: 'Does Shabbat break my streak?',
    privacy: 'Who can see my diary?',
  },
  topics: {
    backup: 'Backup',
    lock: 'Lock',
    points: 'Points',
    reminders: 'Reminders',
  },
};
