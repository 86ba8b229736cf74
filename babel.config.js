const config = {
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

module.exports = api => {
  const apiUrl = api.cache.using(() => process.env.FIXFOLIO_API_URL);
  // Every request carries the session token, so a release build must use TLS.
  if (api.env('production') && !apiUrl?.startsWith('https://')) {
    throw new Error(
      `FIXFOLIO_API_URL must use https in a release build, got ${apiUrl}`,
    );
  }
  return config;
};
