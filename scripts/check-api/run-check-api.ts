import axios from "axios";

import { SECOND_MS } from "@/lib/durations";

import { PUBLISHER } from "../../publisher.config";
import { checkContentApi } from "./check-content-api";
import { checkWordPress } from "./check-wordpress";
import { getField } from "./inspect-body";
import { countFailedCalls, formatReport } from "./report";

const WITHOUT_NEWS_FLAG = "--without-news";
const USAGE = `Usage: npm run check:api -- <url> [serverRef] [${WITHOUT_NEWS_FLAG}]
  url             a content API's base URL or a WordPress site's home address,
                  starting with https:// or http://
  serverRef       an existing verify request, to check GET /verify/{serverRef}
  ${WITHOUT_NEWS_FLAG}  for a content API beside a WordPress site, which has the news`;

function fetchBody(url: string): Promise<unknown> {
  return axios
    .get(url, {
      validateStatus: null,
      signal: AbortSignal.timeout(10 * SECOND_MS),
    })
    .then(({ data }) => data)
    .catch(() => undefined);
}

/** A content API may be a WordPress plugin, so an answer to /articles wins. */
async function isWordPressSite(url: string): Promise<boolean> {
  const baseUrl = url.replace(/\/+$/, "");
  if (typeof (await fetchBody(`${baseUrl}/articles`)) === "object")
    return false;
  // WordPress's error codes start with "rest_", also when its API is blocked.
  // After a PHP notice, the body is not parsed.
  const error = await fetchBody(`${baseUrl}/?rest_route=/unknown`);
  return typeof error === "string"
    ? error.includes('{"code":"rest_')
    : String(getField(error, "code")).startsWith("rest_");
}

/** Resolves to the exit code. */
export async function runCheck(commandArguments: string[]): Promise<number> {
  const hasNews = !commandArguments.includes(WITHOUT_NEWS_FLAG);
  const [url = "", serverRef] = commandArguments.filter(
    (argument) => argument !== WITHOUT_NEWS_FLAG,
  );
  if (!/^https?:\/\//i.test(url) || !URL.canParse(url)) {
    console.error(USAGE);
    return 2;
  }
  const isWordPress = hasNews && (await isWordPressSite(url));
  console.log(
    isWordPress ? "Checking a WordPress site." : "Checking a content API.",
  );
  const report = await (isWordPress
    ? checkWordPress(url, PUBLISHER.categories)
    : checkContentApi(url, { serverRef, hasNews }));
  console.log(formatReport(report));
  return countFailedCalls(report) > 0 ? 1 : 0;
}

if (require.main === module) {
  void runCheck(process.argv.slice(2)).then((exitCode) => {
    process.exitCode = exitCode;
  });
}
