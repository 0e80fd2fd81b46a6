module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod is published with `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    [
      'module-resolver',
      { alias: { '@ui': './src/ui', '@data': './src/data', '@domain': './src/domain' } },
    ],
  ],
};
