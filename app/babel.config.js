const path = require('node:path');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', {root: [path.join(__dirname, 'src')], extensions: ['.ts', '.tsx']}],
    // zod ships this syntax, and React Native's preset leaves it alone.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
