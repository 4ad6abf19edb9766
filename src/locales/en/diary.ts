export const diary = {
  history: 'History',
};
