jest.mock("node:child_process");
jest.mock("../fake-api/start-fake-api");

/** Runs start.ts, and resolves to the environment that it gives Expo. */
function getExpoEnvironment(environment) {
  jest.resetModules();
  jest.replaceProperty(process, "env", environment);
  jest.spyOn(process, "on").mockReturnThis();
  jest.spyOn(console, "log").mockReturnValue();
  return new Promise((resolve) => {
    jest
      .requireMock("node:child_process")
      .spawn.mockImplementation((_, __, { env }) => {
        resolve(env);
        return { on() {} };
      });
    jest.requireActual("../start");
  });
}

afterEach(() => jest.restoreAllMocks());

it("runs Expo offline by default", async () => {
  expect(await getExpoEnvironment({})).toMatchObject({ EXPO_OFFLINE: "1" });
});

it("lets the environment override EXPO_OFFLINE", async () => {
  expect(await getExpoEnvironment({ EXPO_OFFLINE: "0" })).toMatchObject({
    EXPO_OFFLINE: "0",
  });
});
