const inNode = {
  testEnvironment: 'node',
  // Global lookups are slow in Jest's sandbox, and the astronomy makes millions of them.
  sandboxInjectedGlobals: ['Math'],
  transform: { '\\.ts$': ['babel-jest', { caller: { name: 'metro', isServer: true } }] },
  modulePathIgnorePatterns: ['<rootDir>/build/'],
};

function onPhone(platform) {
  // Watch plugins are global, and Jest warns of them inside a project.
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/{src,test/phone}/**/*.test.{ts,tsx}'],
    // `name.android.test.ts` and `name.ios.test.ts` run only under their own platform.
    testPathIgnorePatterns: ['/node_modules/', `\\.(?!${platform})(ios|android)\\.test\\.`],
    modulePathIgnorePatterns: inNode.modulePathIgnorePatterns,
    transform: { ...preset.transform, '\\.txt$': '<rootDir>/test/support/text-asset-transform.js' },
    // The React Native build of nanoid, which `ics` imports, is an ES module.
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(nanoid|'),
    ),
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/phone-setup.ts'],
  };
}

module.exports = {
  testTimeout: 300_000,
  projects: [
    {
      ...inNode,
      displayName: 'core',
      testMatch: ['<rootDir>/{core,functions,scripts,dev}/**/*.test.ts'],
    },
    onPhone('ios'),
    onPhone('android'),
    {
      ...inNode,
      displayName: 'server',
      testMatch: ['<rootDir>/test/{rules,functions}/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/support/ports.ts'],
    },
  ],
};
