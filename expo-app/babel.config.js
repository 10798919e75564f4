module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // Jest runs CommonJS modules, in which it does not support import().
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
