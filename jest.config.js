/** Packages that ship only as ES modules. */
const esmPackages = [
  '@noble',
  'uuid',
  'htmlparser2',
  'entities',
  'dom(handler|utils|elementtype|-serializer)',
];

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
  transformIgnorePatterns: [`node_modules/(?!(.*/node_modules/)?(${esmPackages.join('|')})/)`],
};
