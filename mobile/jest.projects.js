const { join } = require('node:path');

/** Every test of the phone app runs twice, under jest-expo's presets for iOS and for Android. */
module.exports = ['ios', 'android'].map((platform) => {
  const { transform, setupFiles, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const SOURCE = '\\.[jt]sx?$';
  const [transformer, options] = transform[SOURCE];
  // Watch plugins are not a project's to set.
  delete preset.watchPlugins;
  return {
    ...preset,
    displayName: platform,
    rootDir: __dirname,
    testMatch: ['**/*.test.ts?(x)'],
    // Babel would look for its config in the folder that Jest was started from.
    transform: {
      ...transform,
      [SOURCE]: [transformer, { ...options, configFile: join(__dirname, 'babel.config.js') }],
    },
    setupFiles: [...setupFiles, '<rootDir>/test/deviceLibraries.tsx'],
  };
});
