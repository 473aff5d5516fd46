module.exports = {
  presets: ['babel-preset-expo'],
  // Metro implements require.context itself; Jest needs the transform.
  env: { test: { plugins: ['require-context-hook'] } },
};
