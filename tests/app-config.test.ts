import createProductionConfig from "../app.config";

// Jest transpiles the imports of app.config.ts itself.
jest.mock("tsx/cjs", () => ({}));

function createConfig(environment) {
  jest.replaceProperty(process, "env", environment);
  return createProductionConfig();
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ["EXPO_PUBLIC_CONTENT_API_URL", "http://api.example"],
  ["EXPO_PUBLIC_CONTENT_API_URL", "https://"],
  ["EXPO_PUBLIC_WORDPRESS_URL", "http://site.example"],
])("refuses %s=%s for production", (name, url) => {
  expect(() => createConfig({ [name]: url })).toThrow(
    `${name} must be an HTTPS URL`,
  );
});

it("refuses a production build without a source", () => {
  expect(() => createConfig({})).toThrow("must be set");
});

it("accepts a WordPress site alone for production", () => {
  expect(
    createConfig({ EXPO_PUBLIC_WORDPRESS_URL: "https://site.example/ar/" }),
  ).toMatchObject({ slug: "mogran" });
});
