module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', {cwd: 'packagejson', alias: {'^~(.+)': './src/\\1'}}],
    // The worklets plugin must be the last entry.
    'react-native-worklets/plugin',
  ],
};
