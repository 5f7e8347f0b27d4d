import fc from "fast-check";

import { createMemoryStorage } from "../../../tests/support/fake-device";
import { createEntryStore } from "../entry-store";
import { createRecordStorage } from "../record-storage";

// The size of two of the entries that write stores by default.
const TWO_ENTRY_BYTES = 60;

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
    ...options,
  });
  let fetchedAt = 0;
  return {
    store,
    keyValueStorage,
    controller,
    write: (key, value = key) =>
      store.write(key, { value, fetchedAt: ++fetchedAt }),
    readValue: async (key) => (await store.read(key, (value) => value))?.value,
    listKeys: async () => [...(await store.loadIndex()).keys()].sort(),
  };
}

it("evicts the oldest entry when the size exceeds maxBytes", async () => {
  const { write, listKeys } = createStore({ maxBytes: TWO_ENTRY_BYTES });

  for (const key of ["a", "b", "a", "c"]) await write(key);

  expect(await listKeys()).toEqual(["a", "c"]);
});

it("counts UTF-8 bytes, not characters", async () => {
  const { write } = createStore({ maxBytes: 150 });

  expect(await write("a", "س".repeat(100))).toBe(false);
});

it("evicts no pinned entry", async () => {
  const { store, write, listKeys } = createStore({ maxBytes: TWO_ENTRY_BYTES });
  store.pin(["a"]);

  for (const key of ["a", "b", "c"]) await write(key);

  expect(await listKeys()).toEqual(["a", "c"]);
});

it("clears every entry that is not pinned", async () => {
  const { store, write, listKeys } = createStore();
  store.pin(["a"]);
  for (const key of ["a", "b"]) await write(key);

  await store.clear();

  expect(await listKeys()).toEqual(["a"]);
});

it("refuses an entry that Android could not read back", async () => {
  const { write } = createStore({ maxBytes: 25_000_000 });

  expect(await write("a", "x".repeat(2_000_000))).toBe(false);
});

it("evicts nothing when the disk is full", async () => {
  const { write, readValue, keyValueStorage } = createStore({
    maxBytes: TWO_ENTRY_BYTES / 2,
  });
  await write("a");
  keyValueStorage.isFull = true;

  await write("b");

  expect(await readValue("a")).toBe("a");
});

it("rebuilds a corrupt index from the entries", async () => {
  const { write, keyValueStorage } = createStore();
  await write("a");
  await write("b");
  keyValueStorage.values.set("test-index", "{");

  expect(await createStore({}, keyValueStorage).listKeys()).toEqual(["a", "b"]);
});

it("writes nothing once its signal is aborted", async () => {
  const { write, controller, keyValueStorage } = createStore();

  const pendingWrite = write("a");
  controller.abort();
  await pendingWrite;

  expect(keyValueStorage.values.size).toBe(0);
});

it("stays within its limit and keeps the newest entry, for any concurrent writes", async () => {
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
      });
      await Promise.all(writes.map(([key, value]) => write(key, value)));

      const index = await store.loadIndex();
      const [lastKey, lastValue] = writes.at(-1);
      expect(await store.countClearableBytes()).toBeLessThanOrEqual(600);
      expect(keyValueStorage.values.size).toBe(index.size + 1);
      expect(await readValue(lastKey)).toBe(lastValue);
    }),
    { seed: 2027 },
  );
});
