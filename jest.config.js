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
  // These ship only as ES modules.
  transformIgnorePatterns: [
    'node_modules/(?!(uuid|@noble/ciphers|htmlparser2|entities|dom(elementtype|handler|utils|-serializer))/)',
  ],
};
