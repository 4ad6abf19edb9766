export const share = {
  title: 'Share',
  action: 'Share',
  previewNote: 'Only this picture is shared, and you choose where it goes.',
  showTitles: 'Show my goals',
  showTitlesHint: 'What you did, by name and category',
  failedTitle: "Couldn't share the picture",
  failedMessage: 'Tap Share to try again.',
  day: {
    empty: 'A new page',
    partial: 'One step at a time',
    complete: 'A full day',
    points_one: 'point',
    points_other: 'points',
    moreGoals_one: 'and {{count}} more goal',
    moreGoals_other: 'and {{count}} more goals',
  },
};
