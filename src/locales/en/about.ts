export const about = {
  title: 'About Pinkas',
};
