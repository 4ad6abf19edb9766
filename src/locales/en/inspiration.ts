export const inspiration = {
  title: 'Daily inspiration',
  share: 'Share this quote',
  openHint: 'Opens the quote',
  earlierDays: 'Earlier days',
};
