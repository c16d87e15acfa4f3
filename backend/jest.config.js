const fs = require('node:fs');
const path = require('node:path');

const swcrc = JSON.parse(fs.readFileSync(path.join(__dirname, '../.swcrc'), 'utf8'));

module.exports = {
  displayName: 'backend',
  testMatch: ['<rootDir>/src/**/*.spec.ts', '<rootDir>/test/*.e2e-spec.ts'],
  transform: { '\\.ts$': ['@swc/jest', swcrc] },
  globalSetup: '<rootDir>/test/support/create-template.ts',
  globalTeardown: '<rootDir>/test/support/drop-template.ts',
  setupFilesAfterEnv: ['<rootDir>/test/support/patience.ts'],
};
