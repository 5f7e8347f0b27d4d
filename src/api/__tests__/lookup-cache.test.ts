import { createLookupCache } from "../lookup-cache";

const RESOURCE = { key: "/categories", staleTimeMs: 1000 };
const NOW = 5000;

function setUpCache(stored = null) {
  const fetchResource = jest.fn(async () => ({ value: "new", fetchedAt: NOW }));
  const cache = createLookupCache({
    fetchResource,
    readCachedResource: async () => stored,
    getCurrentTime: () => NOW,
  });
  return { cache, fetchResource };
}

it("sends one request for concurrent loads", async () => {
  const { cache, fetchResource } = setUpCache();

  await Promise.all([cache.load(RESOURCE), cache.load(RESOURCE)]);

  expect(fetchResource).toHaveBeenCalledTimes(1);
});

it("requests nothing while the stored value is fresh", async () => {
  const { cache, fetchResource } = setUpCache({ value: "old", fetchedAt: NOW });

  await cache.load(RESOURCE);

  expect(fetchResource).not.toHaveBeenCalled();
});

it("returns a stale value at once, and its replacement afterwards", async () => {
  const { cache } = setUpCache({ value: "old", fetchedAt: 0 });

  const firstValue = await cache.load(RESOURCE);
  await new Promise(setImmediate);

  expect([firstValue, await cache.load(RESOURCE)]).toEqual(["old", "new"]);
});

it("repeats a request that failed", async () => {
  const { cache, fetchResource } = setUpCache();
  fetchResource.mockRejectedValueOnce(new Error("no response arrived"));

  await expect(cache.load(RESOURCE)).rejects.toThrow("no response arrived");

  expect(await cache.load(RESOURCE)).toBe("new");
});
