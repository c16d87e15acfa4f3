module.exports = {
  displayName: 'phone',
  testMatch: ['<rootDir>/*.test.ts'],
  transform: { '\\.ts$': '@swc/jest' },
};
