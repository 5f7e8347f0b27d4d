import { Networking } from "react-native";

import { createHttpClient } from "../http-client";

// The build of axios that Metro bundles, on React Native's XMLHttpRequest.
jest.mock("axios", () => {
  globalThis.XMLHttpRequest = jest.requireActual(
    "react-native/Libraries/Network/XMLHttpRequest",
  ).default;
  return jest.requireActual(
    "../../../node_modules/axios/dist/browser/axios.cjs",
  );
});

const INCREMENTAL_UPDATES_INDEX = 6;

it("does not select Android's incremental decoder, which keeps a byte order mark", async () => {
  const controller = new AbortController();
  const nativeArguments = new Promise((resolve) => {
    jest
      .spyOn(Networking, "sendRequest")
      .mockImplementation((...values) => resolve(values));
  });

  const request = createHttpClient({ baseUrl: "https://news.example" })
    .sendRequest({ url: "/articles", signal: controller.signal })
    .catch(() => undefined);

  expect((await nativeArguments)[INCREMENTAL_UPDATES_INDEX]).toBe(false);
  controller.abort();
  await request;
});
