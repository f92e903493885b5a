module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod uses `export * as`, which the preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  env: {
    // Jest runs CommonJS, where `import()` is unavailable.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
