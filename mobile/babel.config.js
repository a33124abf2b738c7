module.exports = {
  presets: ['babel-preset-expo'],
  // Jest cannot run import(), which the app uses to load languages and heavy parts lazily.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
