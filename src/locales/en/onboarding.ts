export const onboarding = {
  tagline: 'A quiet accounting of each day.',
  privacy: 'No account. Your diary stays on this phone.',
  begin: 'Begin',
  disclaimerTitle: 'Before you begin',
  acknowledge: 'I understand',
  firstGoalTitle: 'Start with one small thing',
  firstGoalMessage: 'Add a ready-made set, or write your own goal. You can change everything later.',
  ownGoal: 'Your own goal',
  skip: 'Skip for now',
};
