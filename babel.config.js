module.exports = function configureBabel(api) {
  // React Compiler skips a function that it cannot compile; under Jest that is an error.
  const panicThreshold = api.env('test') ? 'all_errors' : 'none';
  return {
    presets: [
      [
        'babel-preset-expo',
        { jsxImportSource: 'nativewind', 'react-compiler': { panicThreshold } },
      ],
      'nativewind/babel',
    ],
  };
};
