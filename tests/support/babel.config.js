// The release bundle evaluates a module on first use (Metro's inlineRequires).
// Lazy imports do the same under Jest, which loads modules anew for each test file.
const lazyImports = () => true;

module.exports = {
  extends: "../../babel.config.js",
  // Test helpers stay eager: they declare hooks, which must precede the tests.
  overrides: [
    {
      test: /node_modules/,
      presets: [["babel-preset-expo", { lazyImports }]],
    },
    {
      test: ["../../src", "../../dev"],
      exclude: /__tests__/,
      presets: [
        ["babel-preset-expo", { jsxImportSource: "nativewind", lazyImports }],
      ],
    },
  ],
};
