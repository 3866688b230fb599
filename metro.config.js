const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Excludes tests, their output and the Python environment from Metro's file watcher.
  resolver: {
    blockList: [/\/__tests__\//, /\/server\/\.venv\//, /\/test-results\//],
  },
});
