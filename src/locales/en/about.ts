export const about = {
  title: 'About Pinkas',
  subtitle: 'Spiritual Goals Diary',
  version: 'Version {{version}}',
  nameOrigin:
    'A pinkas is a ledger. Rabbi Akiva pictures one that always lies open, where every deed counts. This one is for your own accounting.',
  privacy: 'Privacy',
  credits: 'Credits',
  topics: {
    storage: {
      title: 'Your diary stays on this phone',
      message: 'There is no account, server, advertising or analytics. Nothing about you is collected.',
    },
    network: {
      title: 'Only the Library goes online',
      message:
        'It asks Sefaria for the texts you open. Like any website, Sefaria sees that request and your IP address, and never your diary.',
    },
    sharing: {
      title: 'You decide what leaves',
      message: 'A card or a backup leaves the phone only when you share it. Backup files are not encrypted.',
    },
    lock: {
      title: 'The lock is a screen lock',
      message: 'It keeps others out of the app, but does not encrypt the diary. Keep a passcode on your phone too.',
    },
    library: {
      title: 'Library texts',
      message: 'They come from Sefaria (sefaria.org), which is not affiliated with Pinkas.',
    },
    quotes: {
      title: 'Quotes',
      message: 'The Hebrew is in the public domain, taken through Sefaria. The translations were made for Pinkas.',
    },
    calendar: {
      title: 'Hebrew calendar',
      message: 'Dates and festivals are calculated on this phone by Hebcal, under the GPL-2.0 license.',
    },
    fonts: {
      title: 'Fonts and icons',
      message:
        'The fonts are Figtree, Frank Ruhl Libre, Fraunces, Lora, Noto Serif Hebrew and Rubik. The icons are Ionicons.',
    },
  },
  licenses: {
    title: 'Licenses',
    message: 'Pinkas is built on open-source work, with thanks to its authors. Tap a name to read its license.',
    libraries: 'Libraries',
  },
};
