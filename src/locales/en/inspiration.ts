export const inspiration = {
  title: 'Daily inspiration',
};
