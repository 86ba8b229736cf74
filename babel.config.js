module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module-resolver',
      { alias: { '@app': './app', '@dev': './dev', '@test': './test' } },
    ],
    [
      'transform-inline-environment-variables',
      { include: ['FIXFOLIO_API_URL'] },
    ],
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must run last.
    'react-native-worklets/plugin',
  ],
};
