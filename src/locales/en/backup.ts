export const backup = {
  title: 'Backup',
  erase: {
    title: 'Delete all data',
  },
};
