module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod and htmlparser2 use `export * as`. The worklets plugin must be last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
  // Metro implements `import()` itself, and Jest runs only CommonJS.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
