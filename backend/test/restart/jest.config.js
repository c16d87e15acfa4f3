const { transform } = require('../../jest.config');

// Apart from `npm test`, because it needs PostgreSQL's own programs and takes minutes.
module.exports = { testMatch: ['<rootDir>/*.e2e-spec.ts'], transform, testTimeout: 300_000 };
