export const disclaimer = {
  title: 'Disclaimer',
  personal: {
    title: 'A personal tool',
    message: 'Points and streaks are there to encourage you. They do not measure a mitzvah or a person.',
  },
  advice: {
    title: 'Not a source of advice',
    message:
      'Pinkas does not give halachic, rabbinic, medical or therapeutic advice. For those, turn to a rabbi or a qualified professional.',
  },
  privacy: {
    title: 'Yours alone',
    message: 'Your diary is kept only on this phone. Export a backup now and then, because nobody else has a copy.',
  },
};
