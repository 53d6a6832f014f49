const onNode = (name, folder) => ({
  displayName: name,
  roots: [`<rootDir>/${folder}`],
  testMatch: ['**/*.test.ts'],
  transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/server/src/$1', '^@test/(.*)$': '<rootDir>/server/test/$1' },
});

module.exports = {
  // Only a hung test should meet this: speed is for the benchmarks to judge.
  testTimeout: 180_000,
  maxWorkers: '75%',
  projects: [
    onNode('shared', 'shared'),
    onNode('server', 'server'),
    onNode('browser', 'e2e'),
    ...require('./mobile/jest.projects'),
  ],
};
