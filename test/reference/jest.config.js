const { projects } = require('../../jest.config');

const logicProject = projects.find((project) => project.displayName === 'logic');

module.exports = {
  ...logicProject,
  displayName: 'reference',
  rootDir: '../..',
  testTimeout: 120_000,
  testMatch: ['<rootDir>/test/reference/**/*.test.ts'],
};
