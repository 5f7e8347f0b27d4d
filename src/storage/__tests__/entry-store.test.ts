import fc from "fast-check";

import { createMemoryStorage } from "../../../tests/support/fake-device";
import { sumEntryBytes } from "../entry-index";
import { createEntryStore } from "../entry-store";
import { createRecordStorage } from "../record-storage";

function createStore(options = {}, keyValueStorage = createMemoryStorage()) {
  const controller = new AbortController();
  const storage = createRecordStorage({
    keyValueStorage,
    logger: { logError: jest.fn() },
    signal: controller.signal,
  });
  const store = createEntryStore({
    storage,
    namespace: "test",
    maxBytes: 10_000,
    onLimit: "evict",
    ...options,
  });
  let usedAt = 0;
  return {
    store,
    keyValueStorage,
    controller,
    write: (key, value = key) =>
      store.write(key, { value, fetchedAt: 0, usedAt: ++usedAt }),
    readValue: async (key) => (await store.read(key, (value) => value))?.value,
    listKeys: async () => [...(await store.loadIndex()).keys()].sort(),
  };
}

it("evicts the least recently used entry when the count exceeds maxCount", async () => {
  const { write, listKeys } = createStore({ maxCount: 2 });

  for (const key of ["a", "b", "a", "c"]) await write(key);

  expect(await listKeys()).toEqual(["a", "c"]);
});

it("counts UTF-8 bytes, not characters", async () => {
  const { write } = createStore({ maxBytes: 150 });

  expect(await write("a", "س".repeat(100))).toBe("over-limit");
});

it("keeps every entry when a refusing store is full", async () => {
  const { write, listKeys } = createStore({ maxCount: 1, onLimit: "refuse" });
  await write("a");

  expect(await write("b")).toBe("over-limit");
  expect(await listKeys()).toEqual(["a"]);
});

it("refuses an entry that Android could not read back", async () => {
  const { write } = createStore({ maxBytes: 25_000_000 });

  expect(await write("a", "x".repeat(2_000_000))).toBe("over-limit");
});

it("evicts nothing when the disk is full", async () => {
  const { write, readValue, keyValueStorage } = createStore({ maxCount: 1 });
  await write("a");
  keyValueStorage.isFull = true;

  expect(await write("b")).toBe("failed");
  expect(await readValue("a")).toBe("a");
});

it("rebuilds a corrupt index from the entries", async () => {
  const { write, keyValueStorage } = createStore();
  await write("a");
  await write("b");
  keyValueStorage.values.set("index/test", "{");

  expect(await createStore({}, keyValueStorage).listKeys()).toEqual(["a", "b"]);
});

it("stops listing an entry that turns out to be corrupt", async () => {
  const { write, readValue, listKeys, keyValueStorage } = createStore();
  await write("a");
  await write("b");
  keyValueStorage.values.set("test/a", "{");

  await readValue("a");

  expect(await listKeys()).toEqual(["b"]);
});

it("writes nothing once its signal is aborted", async () => {
  const { write, controller, keyValueStorage } = createStore();

  const pendingWrite = write("a");
  controller.abort();
  await pendingWrite;

  expect(keyValueStorage.values.size).toBe(0);
});

it("stays within both limits and keeps the newest entry, for any concurrent writes", async () => {
  const writesArbitrary = fc.array(
    fc.tuple(
      fc.constantFrom(..."abcdefgh"),
      fc.fullUnicodeString({ maxLength: 60 }),
    ),
    { minLength: 1, maxLength: 30 },
  );

  await fc.assert(
    fc.asyncProperty(writesArbitrary, async (writes) => {
      const { store, write, readValue, keyValueStorage } = createStore({
        maxBytes: 600,
        maxCount: 4,
      });
      await Promise.all(writes.map(([key, value]) => write(key, value)));

      const index = await store.loadIndex();
      const [lastKey, lastValue] = writes.at(-1);
      expect(index.size).toBeLessThanOrEqual(4);
      expect(sumEntryBytes(index)).toBeLessThanOrEqual(600);
      expect(keyValueStorage.values.size).toBe(index.size + 1);
      expect(await readValue(lastKey)).toBe(lastValue);
    }),
    { seed: 2027 },
  );
});
