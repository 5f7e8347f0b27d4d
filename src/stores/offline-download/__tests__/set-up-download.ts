import { setUpApp } from "../../../../tests/support/render-app";
import { startRuntime } from "../../../../tests/support/start-runtime";
import { startDownload } from "../start-download";

const ARTICLE_PATH = /^\/articles\//;

export async function setUp(options) {
  const app = await setUpApp(options);
  return { app, api: app.api, runtime: await startRuntime(app) };
}

export async function setUpDownloaded(options) {
  const phone = await setUp(options);
  await startDownload(phone.runtime);
  phone.api.requests.length = 0;
  return phone;
}

export function listDownloaded({ articles }) {
  return [...articles.state.getState().downloaded.values()].map(
    ({ summary }) => summary,
  );
}

export function listNewsIds(runtime) {
  return listDownloaded(runtime)
    .filter(({ section }) => section !== "opinion")
    .map(({ id }) => id);
}

export function getStatus({ offlineDownload }) {
  return offlineDownload.run.getState().status;
}

/** The ids of single requests for a body, and "page" for each page of bodies. */
export function listBodyRequests(api) {
  return api.requests
    .filter(({ path, query }) => query.include || ARTICLE_PATH.test(path))
    .map(({ path, query }) => (query.include ? "page" : path.split("/")[2]));
}

export function sumResponseBytes(api) {
  return api.requests.reduce(
    (sum, { responseBytes }) => sum + responseBytes,
    0,
  );
}
