module.exports = {
  presets: ['babel-preset-expo'],
  // Metro handles import() itself; jest can't.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
