import { setImmediate } from "node:timers/promises";

import axios from "axios";

import { startFakeApi } from "../start-fake-api";

const startedApis = [];

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse("2027-01-10T12:08:00Z") });
});

afterEach(async () => {
  await Promise.all(startedApis.splice(0).map((api) => api.close()));
  jest.useRealTimers();
});

/** Starts a server for one test, with a client that accepts every status. */
export async function setUpFakeApi(options) {
  const api = await startFakeApi(options);
  startedApis.push(api);
  const client = axios.create({
    baseURL: api.baseUrl,
    proxy: false,
    validateStatus: () => true,
  });
  const fetchItems = async (path, params) =>
    (await client.get(path, { params })).data.items;
  return { api, client, fetchItems };
}

export function getIds(records) {
  return records.map(({ id }) => id);
}

/** Yields to real I/O, without advancing the fake clock, until `isMet()`. */
export async function waitUntil(isMet) {
  while (!isMet()) await setImmediate();
}
