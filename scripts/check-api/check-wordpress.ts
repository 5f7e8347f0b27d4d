import { ZodError } from "zod/v3";

import { createHttpClient } from "@/api/http-client";
import type { LoadContext, Resource } from "@/api/resource";
import {
  type CategoryIndex,
  type CategoryMapping,
  type MappedCategory,
} from "@/api/wordpress/categories";
import { createSite } from "@/api/wordpress/site";
import { isBreakingName } from "@/api/wordpress/term-names";
import { createWordPressNews } from "@/api/wordpress/wordpress-news";
import { SECTIONS } from "@/lib/sections";

import { fetchRawResponse, findHeaderProblems } from "./check-headers";
import { addProblems, formatList, type Report } from "./report";

function describeError(error: unknown): string {
  const isEnvelopeError =
    error instanceof ZodError && error.issues[0]?.path.length === 0;
  return isEnvelopeError
    ? "expected a bare array of records; the app rejects the response"
    : (error as Error).message;
}

/** Loads the app's own resources without a cache, and collects the report. */
class SiteChecker {
  readonly report: Report = { calls: [], notes: [] };
  /** The URL of each call's first request. */
  readonly firstUrls = new Map<string, string>();
  private readonly lookups = new Map<string, Promise<unknown>>();
  private readonly httpClient = createHttpClient({ baseUrl: "" });

  async checkCall<Value>(
    call: string,
    load: (context: LoadContext) => Promise<Value>,
  ): Promise<Value | undefined> {
    addProblems(this.report, call, []);
    return load(this.createContext(call)).catch((error) => {
      addProblems(this.report, call, [describeError(error)]);
      return undefined;
    });
  }

  private createContext(call: string): LoadContext {
    const loadLookup = <Value>(lookup: Resource<Value>): Promise<Value> => {
      const value = this.lookups.get(lookup.key) ?? lookup.load(context);
      this.lookups.set(lookup.key, value);
      return value as Promise<Value>;
    };
    const context: LoadContext = {
      contentApiUrl: undefined,
      fetchJson: (url, options) => {
        if (!this.firstUrls.has(call)) this.firstUrls.set(call, url);
        return this.httpClient.sendRequest({ url, ...options });
      },
      loadLookup,
      readLookup: (lookup) => loadLookup(lookup).catch(() => undefined),
      getCurrentTime: Date.now,
      onInvalidRecord: ({ index, fields }) =>
        addProblems(this.report, call, [
          `record ${index}: ${fields.join(", ")} is invalid; the app drops the record`,
        ]),
    };
    return context;
  }
}

function describeCategories(index: CategoryIndex): string[] {
  function listNames(
    predicate: (category: MappedCategory) => boolean,
  ): string[] {
    return [...index.values()]
      .filter(predicate)
      .map(({ name, slug }) => `${name} (${slug})`);
  }

  return [
    ...formatList(
      "Categories of each section",
      SECTIONS.map((section) => {
        const names = listNames((category) => category.section === section);
        return `${section}: ${names.join(", ") || "none, so the section is empty"}`;
      }),
    ),
    ...formatList(
      "Categories that mark breaking news or a region",
      listNames(({ name, region }) => isBreakingName(name) || !!region),
    ),
    ...formatList(
      "Categories that fit no section (map them in publisher.config.ts)",
      listNames(
        ({ name, region, section }) =>
          !section && !region && !isBreakingName(name),
      ),
    ),
  ];
}

/** Checks the WordPress site at homeUrl with the app's own read requests. */
export async function checkWordPress(
  homeUrl: string,
  mapping: CategoryMapping,
): Promise<Report> {
  const checker = new SiteChecker();
  const { report } = checker;
  const news = createWordPressNews(homeUrl, mapping);

  const categories = await checker.checkCall(
    "categories",
    createSite(homeUrl, mapping).loadCategories,
  );
  if (!categories) return report;
  report.notes.push(...describeCategories(categories));

  const latestList = news.createArticleListResource({});
  const firstPage = await checker.checkCall("latest posts", latestList.load);
  const response = await fetchRawResponse(
    checker.firstUrls.get("latest posts") ?? homeUrl,
  );
  addProblems(report, "latest posts", findHeaderProblems(response));
  if (firstPage?.nextCursor) {
    await checker.checkCall("latest posts, page 2", (context) =>
      latestList.load(context, firstPage.nextCursor),
    );
  }

  const [sample] = firstPage?.items ?? [];
  if (sample) {
    await checker.checkCall(
      `post ${sample.id}`,
      news.createArticleResource(sample.id).load,
    );
  }
  await checker.checkCall(
    "search",
    news.createSearchResource({ query: "السودان" }).load,
  );
  await checker.checkCall("breaking posts", news.breakingResource.load);
  await checker.checkCall("writers", news.writersResource.load);
  await checker.checkCall("region counts", news.regionCountsResource.load);
  return report;
}
