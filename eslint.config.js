const { readdirSync } = require("node:fs");
const path = require("node:path");
const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

// A layer imports only from the layers after it.
const LAYERS = [
  "app.tsx",
  "navigation",
  "features",
  "components",
  "hooks",
  "stores",
  "api",
  "storage",
  "platform",
  "regions",
  "theme",
  "i18n",
  "lib",
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  message: `src/${layer} may import only from the layers below it.`,
}));

const featureZones = readdirSync(path.join(__dirname, "src/features")).map(
  (feature) => ({
    target: `./src/features/${feature}`,
    from: "./src/features",
    except: [`./${feature}`],
    message: "Move code that two features need to a lower layer.",
  }),
);

const devZone = {
  target: ["./src", "./index.ts"],
  from: ["./dev", "./tests", "./scripts"],
  message: "The release must build with dev/, tests/ and scripts/ deleted.",
};

const HERMES_INTL_MESSAGE =
  "Hermes implements Intl only in part. Use the formatters in src/i18n.";

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "**/generated", "android", "ios"]),
  expoConfig,
  {
    settings: {
      "import/resolver": { typescript: { project: "tsconfig.json" } },
    },
    // TypeScript checks these, and the rules parse every imported package.
    rules: {
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: globals.node } },
  { files: ["tests/**/*.js"], languageOptions: { globals: globals.jest } },
  {
    files: ["**/__tests__/**", "tests/**"],
    ignores: ["tests/support/render-strictly.tsx"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          name: "@testing-library/react-native",
          importNames: ["render"],
          message: "Use renderStrictly, which fails on text outside <Text>.",
        },
      ],
    },
  },
  {
    files: ["src/**", "dev/**/*.{ts,tsx}", "scripts/**/*.ts", "index.ts"],
    ignores: ["**/__tests__/**"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ["src/**", "index.ts"],
    ignores: ["**/__tests__/**"],
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        { zones: [...layerZones, ...featureZones, devZone] },
      ],
      "no-console": "error",
      "no-restricted-globals": [
        "error",
        { name: "Intl", message: HERMES_INTL_MESSAGE },
        { name: "__DEV__", message: "Inject fakes from dev/index.ts." },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: "MemberExpression[property.name=/^toLocale/]",
          message: HERMES_INTL_MESSAGE,
        },
      ],
      "no-restricted-imports": [
        "error",
        {
          paths: [
            {
              name: "date-fns",
              message: "The root import adds 450 KB. Import date-fns/<name>.",
            },
            {
              name: "zod",
              message: "The root import adds 490 KB. Import zod/v3.",
            },
            {
              name: "react-native",
              importNames: ["Text", "Pressable", "Alert"],
              message:
                "Use Text, Touchable and ConfirmationSheet from components/ui, which own direction, labels and theme.",
            },
          ],
        },
      ],
    },
  },
]);
