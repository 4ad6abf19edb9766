export const focus = {
  title: 'Monthly focus',
};
