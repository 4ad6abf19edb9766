export const sos = {
  title: 'A hard moment',
};
