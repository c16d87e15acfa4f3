module.exports = {
  // Long enough for a busy machine. Speed is the benchmarks' concern.
  testTimeout: 120_000,
  projects: [
    {
      // Rules, storage and stores need no React Native, so they run as plain Node code.
      displayName: 'logic',
      roots: ['contract', 'sheets', 'catalog', 'mobile/src', 'dev', 'test'].map(
        folder => `<rootDir>/${folder}`,
      ),
      testMatch: ['**/*.spec.ts'],
      transform: { '\\.[jt]s$': '@swc/jest' },
      transformIgnorePatterns: ['/node_modules/(?!(uuid|supercluster|kdbush|d3-[a-z]+)/)'],
    },
    '<rootDir>/{mobile,backend,test/phone}/jest.config.js',
  ],
};
