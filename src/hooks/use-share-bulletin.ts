import type { ArticleSummary } from "@/api/resources/articles";
import { listLiveItems } from "@/api/resources/breaking";
import { ratesResource } from "@/api/resources/rates";
import { translate } from "@/i18n/translate";
import { extractFirstParagraph } from "@/lib/extract-plain-text";
import { listKnownSummaries } from "@/stores/articles/known-summaries";
import { composeBulletin, selectBulletinArticles } from "@/stores/bulletin";
import type { Runtime } from "@/stores/runtime/runtime";

import { useRuntime } from "./use-runtime";
import { useShare } from "./use-share";
import { useShowToast } from "./use-show-toast";

/** A list may send no excerpt. The stored article then supplies one. */
async function addExcerpt(
  runtime: Runtime,
  summary: ArticleSummary,
): Promise<ArticleSummary> {
  if (summary.excerpt) return summary;
  const stored = await runtime.articles.readArticle(summary.id);
  if (!stored) return summary;
  const { excerpt, bodyHtml } = stored.value;
  return { ...summary, excerpt: excerpt ?? extractFirstParagraph(bodyHtml) };
}

/** Requests nothing. Resolves to undefined when the phone holds no news. */
async function readBulletin(runtime: Runtime): Promise<string | undefined> {
  const { clock, follows, news, availableFeatures, resourceLoader } = runtime;
  const [known, breaking, rates] = await Promise.all([
    listKnownSummaries(runtime),
    resourceLoader.readCachedResource(news.breakingResource),
    availableFeatures.rates
      ? resourceLoader.readCachedResource(ratesResource)
      : null,
  ]);
  const now = clock.getCurrentTime();
  const [breakingItem] = listLiveItems(breaking?.value.items ?? [], now);
  const articles = selectBulletinArticles(
    known
      .map(({ summary }) => summary)
      .filter(({ id }) => id !== breakingItem?.articleId),
    follows.getState().follows,
  );
  if (articles.length === 0) return undefined;

  return composeBulletin({
    articles: await Promise.all(
      articles.map((summary) => addExcerpt(runtime, summary)),
    ),
    breakingItem,
    dollarRate: rates?.value.items.find(({ code }) => code === "USD"),
    now,
  });
}

/** Shares «نشرة اليوم», one plain-text message made from what the phone holds. */
export function useShareBulletin(): () => void {
  const runtime = useRuntime();
  const share = useShare();
  const showToast = useShowToast();

  return async () => {
    const bulletin = await readBulletin(runtime);
    if (bulletin) share(bulletin);
    else showToast(translate("bulletin.empty"));
  };
}
