const notOn = platform => ({ platforms: { [platform]: null } });

module.exports = {
  dependencies: {
    // Its usage reports cannot be switched off on iOS, which reads with Apple Vision instead.
    '@react-native-ml-kit/text-recognition': notOn('ios'),
    '@react-native-google-signin/google-signin': notOn('ios'),
    'react-native-cloud-storage': notOn('android'),
    'react-native-permissions': notOn('android'),
  },
};
