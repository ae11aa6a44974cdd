const commonOptions = {
  moduleNameMapper: { '^~/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/artifacts/', '<rootDir>/dist/', '<rootDir>/dev/dist/'],
};

const nodeProject = {
  ...commonOptions,
  displayName: 'node',
  testMatch: ['**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/native/'],
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: [
          '@babel/plugin-transform-modules-commonjs',
          ['inline-import', { extensions: ['.sql'] }],
        ],
      },
    ],
  },
};

function createPhoneProject(platform) {
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/emptyModule.js',
      ...commonOptions.moduleNameMapper,
    },
    testMatch: ['**/*.test.tsx', '<rootDir>/native/**/*.test.ts'],
    setupFiles: ['<rootDir>/test/setupPhone.js'],
  };
}

module.exports = {
  projects: [nodeProject, createPhoneProject('ios'), createPhoneProject('android')],
  testTimeout: 120_000,
};
