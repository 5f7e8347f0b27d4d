const { projects, ...options } = require("../../jest.config");

// These tests need WordPress and MariaDB, so `npm test` does not match *.spec files.
module.exports = {
  ...options,
  ...projects[0],
  rootDir: "../..",
  testMatch: ["<rootDir>/tests/wordpress/*.spec.{ts,tsx}"],
};
