import * as FileSystem from "expo-file-system/legacy";
import { Networking, Platform } from "react-native";

import { expoNativeCache } from "../expo-native-cache";

jest.mock("expo-file-system/legacy", () => ({
  cacheDirectory: "file:///cache/",
  deleteAsync: jest.fn(),
  getInfoAsync: jest.fn(),
  readDirectoryAsync: async () => ["http-cache", "50% #1"],
}));
jest.mock("expo-image", () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

afterEach(() => jest.restoreAllMocks());

it.each([
  [{ exists: true, size: 2048 }, 2048],
  [{ exists: false }, 0],
])(
  "measures the cache directory %j asynchronously",
  async (info, expectedByteCount) => {
    FileSystem.getInfoAsync.mockResolvedValue(info);

    expect(await expoNativeCache.getByteCount()).toBe(expectedByteCount);
  },
);

it("deletes each entry of the cache directory asynchronously", async () => {
  await expoNativeCache.clear();

  expect(FileSystem.deleteAsync.mock.calls.map(([uri]) => uri)).toEqual([
    "file:///cache/http-cache",
    "file:///cache/50%25%20%231",
  ]);
});

it.each([
  ["ios", 1],
  ["android", 0],
])("on %s, clears cookies %i times", async (platform, expectedCount) => {
  jest.replaceProperty(Platform, "OS", platform);
  jest
    .spyOn(Networking, "clearCookies")
    .mockImplementation((onDone) => onDone(true));

  await expoNativeCache.clear();

  expect(Networking.clearCookies).toHaveBeenCalledTimes(expectedCount);
});
