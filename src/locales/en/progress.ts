export const progress = {
  title: 'Progress',
  celebration: {
    single: 'Achievement unlocked',
    several: 'Achievements unlocked',
  },
  achievement: {
    'first-goal': {
      label: 'First goal',
      title: 'The first step',
      message: 'Your first goal is written down. Every path begins here.',
    },
    'streak-3': {
      label: '3 days',
      title: 'Taking root',
      message: 'Three days in a row. What is done three times begins to hold.',
    },
    'streak-7': {
      label: '7 days',
      title: 'A full week',
      message: 'Seven days in a row. Small steps, taken daily, become a path.',
    },
    'streak-30': {
      label: '30 days',
      title: 'A whole month',
      message: 'Thirty days in a row. Habit is becoming second nature.',
    },
    'points-1000': {
      label: '1,000 points',
      title: 'Coin by coin',
      message: 'A thousand points. Every small coin adds up to a great sum.',
    },
    'first-focus': {
      label: 'Full focus',
      title: 'A month of focus',
      message: 'Twenty days given to one area. This is how character is shaped.',
    },
    'streak-100': {
      label: '100 days',
      title: 'A steady flame',
      message: 'A hundred days in a row. A fire tended daily does not go out.',
    },
    'points-10000': {
      label: '10,000 points',
      title: 'A treasure',
      message: 'Ten thousand points, gathered one deed at a time.',
    },
  },
};
