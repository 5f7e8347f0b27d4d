const isLibrary = (filename = "") => filename.includes("node_modules");

module.exports = (api) => {
  api.cache(true);
  return {
    overrides: [
      // NativeWind wraps each View and Text that it compiles in a component that
      // resolves className. No library uses className, so they are left alone.
      { test: isLibrary, presets: ["babel-preset-expo"] },
      {
        exclude: isLibrary,
        presets: [
          ["babel-preset-expo", { jsxImportSource: "nativewind" }],
          "nativewind/babel",
        ],
      },
      // @native-html/render imports two functions from ramda's root, which would
      // otherwise bundle all of ramda.
      {
        test: (filename) => /@native-html/.test(filename ?? ""),
        plugins: ["ramda"],
      },
    ],
  };
};
