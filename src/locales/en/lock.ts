export const lock = {
  title: 'App lock',
};
