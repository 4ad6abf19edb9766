export const goalLibrary = {
  title: 'Goal library',
};
