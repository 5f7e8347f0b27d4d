const { mkdir, readFile, writeFile } = require("node:fs/promises");
const path = require("node:path");

const ROOT_DIRECTORY = path.join(__dirname, "../..");
const OUTPUT_PATH = path.join(
  ROOT_DIRECTORY,
  "node_modules/.cache/test-styles.json",
);

/** Compiles the Tailwind classes as Metro does, so tests see real styles. */
module.exports = async function compileStyles() {
  process.env.NATIVEWIND_OS = "android";
  const postcss = require("postcss");
  const tailwindcss = require("tailwindcss");
  const {
    cssToReactNativeRuntime,
  } = require("react-native-css-interop/dist/css-to-rn");

  const inputPath = path.join(ROOT_DIRECTORY, "src/theme/global.css");
  const { css } = await postcss([
    tailwindcss(path.join(ROOT_DIRECTORY, "tailwind.config.ts")),
  ]).process(await readFile(inputPath, "utf8"), { from: inputPath });

  await mkdir(path.dirname(OUTPUT_PATH), { recursive: true });
  await writeFile(
    OUTPUT_PATH,
    JSON.stringify(cssToReactNativeRuntime(css, { inlineRem: 16 })),
  );
};
