import { Agent } from "node:http";
import { connect } from "node:net";

import axios from "axios";

/** In-memory AsyncStorage. Set isFull to make writes fail. */
export function createMemoryStorage(initialRecords = {}) {
  const storage = {
    values: new Map(
      Object.entries(initialRecords).map(([key, data]) => [
        key,
        JSON.stringify({ version: 1, data }),
      ]),
    ),
    isFull: false,
    getItem: async (key) => storage.values.get(key) ?? null,
    async setItem(key, value) {
      if (storage.isFull) throw new Error("database or disk is full");
      storage.values.set(key, value);
    },
    removeItem: async (key) => void storage.values.delete(key),
    getAllKeys: async () => [...storage.values.keys()],
    /** Every key and value as one string, to search for what was stored. */
    dump: () => [...storage.values].flat().join("\n"),
  };
  return storage;
}

export function createFakeNetworkMonitor(isInitiallyOnline = true) {
  let isOnline = isInitiallyOnline;
  const listeners = new Set();

  return {
    getIsOnline: async () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setIsOnline(value) {
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

/** The phone's data link. While isUp is false, no new request reaches a server. */
export function createFakeLink(isUp = true) {
  const link = { isUp, pendingRequestCount: 0 };
  axios.defaults.httpAgent = Object.assign(new Agent(), {
    createConnection: (options, onError) =>
      link.isUp
        ? connect(options)
        : onError(new Error("network is unreachable")),
  });
  const sendRequest = axios.getAdapter("http");
  axios.defaults.adapter = (config) => {
    link.pendingRequestCount++;
    return sendRequest(config).finally(() => link.pendingRequestCount--);
  };
  return link;
}
