import { createResourceLoader } from "../resource-loader";
import { createWordPressNews } from "../wordpress/wordpress-news";
import { PUBLISHER } from "../../../publisher.config";

const NOTICE =
  "<br />\n<b>Warning</b>: options[] is empty on line <b>3</b><br />\n";
const POST = {
  id: 7,
  date_gmt: "2027-01-10T04:00:00",
  link: "https://paper.example/?p=7",
  title: { rendered: "قمح" },
  excerpt: { protected: false },
  tags: [3],
};
const list = createWordPressNews(
  "https://paper.example",
  PUBLISHER.categories,
).createArticleListResource({});

/** A loader whose site answers each route with the text that bodies holds. */
function setUpLoader(bodies) {
  const urls = [];
  let time = 0;
  const loader = createResourceLoader({
    httpClient: {
      async sendRequest({ url, extractJson }) {
        urls.push(url);
        await new Promise(setImmediate);
        const route = new URL(url).searchParams.get("rest_route");
        return JSON.parse(extractJson(bodies[route.split("/").pop()] ?? "[]"));
      },
    },
    responses: { read: async () => null, write: async () => true },
    logger: { logError: jest.fn() },
    getCurrentTime: () => ++time,
  });
  return { loader, urls };
}

async function listTitles(postsBody) {
  const { loader } = setUpLoader({ posts: postsBody });
  const { value } = await loader.fetchResource(list);
  return value.items.map(({ title }) => title);
}

it.each([
  [[POST], ["قمح"]],
  [[], []],
])("reads the JSON after a PHP notice: %#", async (posts, expectedTitles) => {
  expect(await listTitles(NOTICE + JSON.stringify(posts))).toEqual(
    expectedTitles,
  );
});

it("leaves out a post without a title", async () => {
  const posts = [{ ...POST, title: { rendered: "" } }];

  expect(await listTitles(JSON.stringify(posts))).toEqual([]);
});

it("never repeats a URL, which the phone's HTTP cache could answer", async () => {
  const { loader, urls } = setUpLoader({});
  await loader.fetchResource(list);

  await loader.fetchResource(list);

  expect(new Set(urls).size).toBe(urls.length);
});

it("adds the regions of a first list once the site's tags arrive", async () => {
  const { loader } = setUpLoader({
    posts: JSON.stringify([POST]),
    tags: JSON.stringify([{ id: 3, name: "ولاية الجزيرة" }]),
  });

  const update = await new Promise((onUpdate) => {
    void loader.fetchResource(list, { onUpdate });
  });

  expect(update.value.items[0].stateCode).toBe("GZ");
});
