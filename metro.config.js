const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines FIXFOLIO_API_URL, and Metro's cache key ignores the environment.
  cacheVersion: process.env.FIXFOLIO_API_URL ?? 'default',
  resolver: { blockList: [/\/server\/\.venv\//, /\/\.data\//] },
});
