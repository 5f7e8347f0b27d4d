const { transformIgnorePatterns } = require("jest-expo/jest-preset");

// Workers inherit the environment of the process that reads this file.
process.env.TZ = "Africa/Khartoum";

const ES_MODULE_PACKAGES =
  "@native-html|stringify-entities|character-entities|@shopify/flash-list|bignumber.js|adhan";
const TEST_FILES = "<rootDir>/{src,dev,scripts,tests}/**/*.test";

const SHARED_OPTIONS = {
  moduleNameMapper: {
    "\\.css$": "<rootDir>/tests/support/register-styles.js",
    "^@/(.*)$": "<rootDir>/src/$1",
    // The browser build of axios needs an XMLHttpRequest that Jest lacks.
    "^axios$": "<rootDir>/node_modules/axios/dist/node/axios.cjs",
  },
  modulePathIgnorePatterns: ["/dist/(?=_expo)"],
  setupFiles: ["<rootDir>/tests/support/mock-expo-crypto.js"],
  // Reading a global is slow inside Jest's sandbox.
  sandboxInjectedGlobals: ["Array", "Math", "Object"],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${ES_MODULE_PACKAGES}|`),
  ),
};

function createTransform(platform) {
  const transformer = [
    "babel-jest",
    {
      caller: { name: "metro", bundler: "jest", platform },
      configFile: require.resolve("./tests/support/babel.config.js"),
    },
  ];
  return { "\\.[jt]sx?$": transformer, "\\.mjs$": transformer };
}

function createPhoneProject(platform, testFiles) {
  return {
    ...SHARED_OPTIONS,
    preset: `jest-expo/${platform}`,
    testMatch: [testFiles],
    globalSetup: "<rootDir>/tests/support/compile-styles.js",
    setupFilesAfterEnv: [
      "<rootDir>/tests/support/mock-native-modules.js",
      "<rootDir>/tests/support/set-up-tests.js",
    ],
    transform: createTransform(platform),
  };
}

// workerIdleMemoryLimit stays unset: a worker that it restarts after the last file
// misses the exit message, and Jest warns that it "failed to exit gracefully".
module.exports = {
  testTimeout: 120_000,
  maxWorkers: "100%",
  projects: [
    createPhoneProject("android", `${TEST_FILES}.tsx`),
    createPhoneProject("ios", "<rootDir>/tests/acceptance.test.tsx"),
    {
      ...SHARED_OPTIONS,
      displayName: "Node",
      testMatch: [`${TEST_FILES}.ts`],
      clearMocks: true,
      transform: createTransform("android"),
    },
  ],
};
