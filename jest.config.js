function buildProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        // The preset's own options, and React Compiler as in app.config.js.
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    testMatch: ['<rootDir>/test/phone/*.jest.js'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/phone/nativeModules.js'],
    // Animations then advance only inside `waitFor`, whatever the machine's speed.
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
    // These ship ES modules or JSX, which Metro transforms for the phone.
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|uuid|@exodus))',
    ],
  };
}

export default {
  projects: ['ios', 'android'].map(buildProject),
  testTimeout: 300_000,
  verbose: true,
};
