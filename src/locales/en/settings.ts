export const settings = {
  title: 'Settings',
  privacyAndBackup: 'Privacy and backup',
  general: 'General',
  language: 'Language',
  appearance: 'Appearance',
  appearances: {
    system: 'Same as phone',
    light: 'Light',
    dark: 'Dark',
  },
  restDays: 'Shabbat and festivals',
  region: 'Festival calendar',
  regionMessage: 'Sets the festival days and the weekly parashah.',
  regions: {
    israel: 'Israel',
    diaspora: 'Diaspora',
  },
  skipRestDays: "Shabbat and festivals don't break my streak",
  skipRestDaysHint: 'An empty rest day is skipped',
  showDisclaimer: 'Show disclaimer',
};
