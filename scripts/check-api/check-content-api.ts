import { decodeFields } from "@/api/content-api/decode-response";
import type { EndpointResource } from "@/api/content-api/endpoint";
import {
  breakingEndpoint,
  createArticleListEndpoint,
  regionCountsEndpoint,
  writersEndpoint,
} from "@/api/content-api/news-endpoints";
import { datetimeSchema } from "@/api/field-schemas";
import { bankFormatsResource } from "@/api/resources/bank-formats";
import { controlLayerResource } from "@/api/resources/control-layer";
import { matchesResource } from "@/api/resources/matches";
import { ratesResource } from "@/api/resources/rates";
import { createReviewResource } from "@/api/resources/verify";
import { videosResource } from "@/api/resources/videos";
import { weatherResource } from "@/api/resources/weather";

import { ApiChecker, createNextPageEndpoint } from "./api-checker";
import { checkArticles } from "./check-articles";
import { findCacheProblems, findHeaderProblems } from "./check-headers";
import { describeRecord, getField, getItems, isAbsent } from "./inspect-body";
import { formatList, type Report } from "./report";

/** The parsed value hides an invalid expiresAt behind the default. */
function findExpiryProblems(body: unknown): string[] {
  return getItems(body).flatMap((record, index) => {
    const expiresAt = getField(record, "expiresAt");
    const datetime = decodeFields(expiresAt, "", "expiresAt");
    return isAbsent(expiresAt) || datetimeSchema.safeParse(datetime).success
      ? []
      : `${describeRecord(record, index)}: optional expiresAt is invalid, received ${JSON.stringify(expiresAt)}; the app uses the default`;
  });
}

async function checkNews(checker: ApiChecker): Promise<void> {
  await checkArticles(checker);
  await checker.checkCall(breakingEndpoint, (_, body) =>
    findExpiryProblems(body),
  );
  await checker.checkCall(writersEndpoint);
  const counts = await checker.checkCall(regionCountsEndpoint);
  checker.recordFeature("/region-counts", Boolean(counts));
}

async function checkHeaders(
  checker: ApiChecker,
  resource: EndpointResource<unknown>,
): Promise<void> {
  const response = await checker.fetchRawResponse(resource);
  checker.addProblems(resource.key, [
    ...findHeaderProblems(response),
    ...findCacheProblems(response),
  ]);
  const headers = response?.headers;
  checker.recordFeature("ETag header", Boolean(headers?.etag));
  checker.recordFeature("Date header", Boolean(headers?.date));
}

async function checkVideos(checker: ApiChecker): Promise<void> {
  const page = await checker.checkCall(videosResource);
  if (!page?.nextCursor) return;
  await checker.checkCall(
    createNextPageEndpoint(videosResource, page.nextCursor),
  );
}

async function checkControlLayer(checker: ApiChecker): Promise<void> {
  const layer = await checker.checkCall(controlLayerResource);
  checker.recordFeature("/control-layer", Boolean(layer));
  checker.recordFields("ControlLayer", [layer], ["sourceAr"]);
  checker.recordFields("ControlLayer.parties", layer?.parties, ["isContested"]);
}

async function checkServices(checker: ApiChecker): Promise<void> {
  const rates = await checker.checkCall(ratesResource);
  checker.recordFields("Rates", [rates], ["marketLabelAr"]);
  await checker.checkCall(weatherResource);
  await checker.checkCall(matchesResource);

  const banks = await checker.checkCall(bankFormatsResource);
  checker.recordFields("BankFormat", banks?.items, [
    "branchCode",
    "accountSuffix",
  ]);
}

async function checkReview(
  checker: ApiChecker,
  serverRef: string,
): Promise<void> {
  await checker.checkCall(
    { ...createReviewResource(serverRef), isEmptyResult: undefined },
    (_, body) =>
      isAbsent(getField(body, "status")) ? ["status is missing"] : [],
  );
}

interface CheckOptions {
  /** An existing verify request. */
  serverRef?: string;
  /** False when a WordPress site supplies the news. */
  hasNews?: boolean;
}

/** Checks the content API at baseUrl with GET requests, one at a time. */
export async function checkContentApi(
  baseUrl: string,
  { serverRef, hasNews = true }: CheckOptions = {},
): Promise<Report> {
  const checker = new ApiChecker(baseUrl);
  await checkHeaders(
    checker,
    hasNews ? createArticleListEndpoint({}) : weatherResource,
  );
  if (hasNews) await checkNews(checker);
  await checkVideos(checker);
  await checkControlLayer(checker);
  await checkServices(checker);
  if (serverRef) await checkReview(checker, serverRef);

  const { features, report } = checker;
  const listFeatures = (isFound: boolean): string[] =>
    Object.keys(features).filter((name) => features[name] === isFound);
  report.notes.push(
    ...formatList("Optional features found", listFeatures(true)),
    ...formatList("Optional features not found", listFeatures(false)),
    "Not checked, because they write: POST /verify and /push-tokens.",
  );
  return report;
}
