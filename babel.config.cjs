module.exports = {
  presets: [
    [
      'babel-preset-expo',
      // By default React Compiler reads a handler's `a.b` while rendering, when `a` may be null.
      { 'react-compiler': { environment: { enableTreatFunctionDepsAsConditional: true } } },
    ],
  ],
};
