module.exports = (api) => {
  api.cache(true);
  return {
    presets: [
      ["babel-preset-expo", { jsxImportSource: "nativewind" }],
      "nativewind/babel",
    ],
    // @native-html/render imports two functions from ramda's root, which would
    // otherwise bundle all of ramda.
    overrides: [
      {
        test: (filename) => /@native-html/.test(filename ?? ""),
        plugins: ["ramda"],
      },
    ],
  };
};
