import { setUpFakeApi } from "./set-up-fake-api";

test("starts with one item that expires in 2 hours", async () => {
  const { fetchItems } = await setUpFakeApi();
  expect(await fetchItems("/breaking")).toMatchObject([
    {
      title: "عودة الكهرباء إلى أحياء أم درمان",
      expiresAt: "2027-01-10T14:08:00.000Z",
    },
  ]);
});

test("expires a published item after 6 hours by default", async () => {
  const { api } = await setUpFakeApi();
  const { expiresAt } = api.publishBreakingItem({ articleId: "a-1001" });
  expect(expiresAt).toBe("2027-01-10T18:08:00.000Z");
});

test("withdraws an item with its article", async () => {
  const { api, fetchItems } = await setUpFakeApi();
  api.withdrawArticle("a-1005");
  expect(await fetchItems("/breaking")).toEqual([]);
});

test("pushes an article once to a registered token", async () => {
  const { api, client } = await setUpFakeApi();
  const listener = jest.fn();
  api.onPush(listener);
  await client.post("/push-tokens", { token: "t-1", platform: "android" });
  api.publishBreakingItem({ articleId: "a-1001", title: "الأول" });
  api.publishBreakingItem({ articleId: "a-1001", title: "الثاني" });
  expect(listener.mock.calls).toEqual([
    [{ type: "breaking", articleId: "a-1001", title: "الأول" }],
  ]);
});

test("pushes nothing after the token is deleted", async () => {
  const { api, client } = await setUpFakeApi();
  const listener = jest.fn();
  api.onPush(listener);
  await client.post("/push-tokens", { token: "a/b:c", platform: "ios" });
  await client.delete("/push-tokens/a%2Fb%3Ac");
  api.publishBreakingItem({ articleId: "a-1001" });
  expect(listener).not.toHaveBeenCalled();
});
