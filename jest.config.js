module.exports = {
  testEnvironment: 'node',
  roots: ['src', 'data', 'tools', 'test'],
  testMatch: ['**/*.test.ts'],
  testTimeout: 60_000,
  transform: {
    '\\.[mc]?[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  // uuid ships only as ES modules.
  transformIgnorePatterns: ['node_modules/(?!uuid/)'],
};
