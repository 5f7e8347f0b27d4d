import { PUBLISHER } from "../../publisher.config";
import { checkWordPress } from "../../scripts/check-api/check-wordpress";
import { setUpSite } from "./set-up-site";

const site = setUpSite({ isSeeded: true });

async function listProblems() {
  const { calls } = await checkWordPress(site.proxy.url, PUBLISHER.categories);
  return calls.flatMap(({ problems }) => problems);
}

it("finds no problem on a stock site whose host gzips", async () => {
  expect(await listProblems()).toEqual([]);
});

it("reports a blocked API", async () => {
  await site.setPlugins(["block-api"]);

  expect(await listProblems()).toEqual(["response has status 401"]);
});
