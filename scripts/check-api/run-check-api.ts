import { checkContentApi } from "./check-content-api";
import { countFailedCalls, formatReport } from "./report";

const USAGE = `Usage: npm run check:api -- <url> [serverRef]
  url        the base URL of the content API, starting with https:// or http://
  serverRef  an existing verify request, to check GET /verify/{serverRef}`;

/** Resolves to the exit code. */
async function runCheck(baseUrl = "", serverRef?: string): Promise<number> {
  if (!/^https?:\/\//i.test(baseUrl) || !URL.canParse(baseUrl)) {
    console.error(USAGE);
    return 2;
  }
  const report = await checkContentApi(baseUrl, serverRef);
  console.log(formatReport(report));
  return countFailedCalls(report) > 0 ? 1 : 0;
}

void runCheck(process.argv[2], process.argv[3]).then((exitCode) => {
  process.exitCode = exitCode;
});
