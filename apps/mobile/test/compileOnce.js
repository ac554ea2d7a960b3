const babelJest = require('babel-jest').default;

const results = new Map();

/**
 * babel-jest, which compiles a file once for both presets, where jest would do so for each.
 * Under test, Expo's Babel preset uses the platform only to fill in EXPO_OS.
 */
exports.createTransformer = (options) => {
  const babel = babelJest.createTransformer(options);
  return {
    ...babel,
    process(source, path, context) {
      const key = [source.includes('EXPO_OS') && options.caller.platform, path, source].join();
      if (!results.has(key)) results.set(key, babel.process(source, path, context));
      return results.get(key);
    },
  };
};
