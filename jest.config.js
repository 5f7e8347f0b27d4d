const { transform, transformIgnorePatterns } = require("jest-expo/jest-preset");

const ES_MODULE_PACKAGES =
  "@native-html|stringify-entities|character-entities|@shopify/flash-list|bignumber.js|adhan";

function createProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    testMatch,
    globalSetup: "<rootDir>/tests/support/compile-styles.js",
    setupFilesAfterEnv: [
      "<rootDir>/tests/support/mock-native-modules.js",
      "<rootDir>/tests/support/set-up-tests.js",
    ],
    moduleNameMapper: {
      "\\.css$": "<rootDir>/tests/support/register-styles.js",
      "^@/(.*)$": "<rootDir>/src/$1",
      // The browser build of axios needs an XMLHttpRequest that Jest lacks.
      "^axios$": "<rootDir>/node_modules/axios/dist/node/axios.cjs",
    },
    modulePathIgnorePatterns: ["/dist/(?=_expo)"],
    transform: { "\\.mjs$": transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${ES_MODULE_PACKAGES}|`),
    ),
  };
}

module.exports = {
  testTimeout: 120_000,
  maxWorkers: "100%",
  workerIdleMemoryLimit: "1500MB",
  projects: [
    createProject("android", [
      "<rootDir>/{src,dev,scripts,tests}/**/*.test.{ts,tsx}",
    ]),
    createProject("ios", ["<rootDir>/tests/acceptance/*.test.tsx"]),
  ],
};
