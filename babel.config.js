module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod re-exports namespaces, which the preset leaves as they are. The worklets plugin goes last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
};
