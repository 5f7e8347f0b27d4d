import { type ReactElement, useEffect, useMemo, useState } from "react";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";

import type { ArticleSummary } from "@/api/resources/articles";
import { useIsMotionReduced } from "@/hooks/use-is-motion-reduced";
import { useRuntime } from "@/hooks/use-runtime";

import { ArticleActionBar } from "./article-action-bar";
import { ArticleByline } from "./article-byline";
import { ArticleFooter } from "./article-footer";
import { ArticleHeading } from "./article-heading";
import { EmptyBody } from "./body/empty-body";
import { readBody } from "./body/read-body";
import { LeadImage } from "./images/lead-image";
import { ListenButton } from "./listening/listen-button";
import { ListeningBar } from "./listening/listening-bar";
import { useListening } from "./listening/use-listening";
import { PendingBody } from "./pending-body";
import { createReadingPosition } from "./reading-position";
import { ReadingScrollView } from "./reading-scroll-view";
import { ReadingTopBar } from "./reading-top-bar";
import { RelatedArticles } from "./related-articles";
import { LoadedArticleContext } from "./save-button";
import type { useArticle } from "./use-article";

function selectHeaderFields(summary: ArticleSummary): ArticleSummary {
  return {
    id: summary.id,
    title: summary.title,
    section: summary.section,
    publishedAt: summary.publishedAt,
    updatedAt: summary.updatedAt,
    canonicalUrl: summary.canonicalUrl,
    imageUrl: summary.imageUrl,
    authorName: summary.authorName,
    writerId: summary.writerId,
    stateCode: summary.stateCode,
    countryCode: summary.countryCode,
  };
}

interface ArticleReaderProps {
  summary: ArticleSummary;
  state: ReturnType<typeof useArticle>;
}

/** The page of an article whose headline is known, with the bars over it. */
export function ArticleReader({
  summary: latestSummary,
  state,
}: ArticleReaderProps): ReactElement {
  const { data: article, fetchedAt, failure } = state;
  // The same object while the article agrees with the list's summary, so that
  // the body's arrival renders neither the header nor the bars again.
  const summary = useShallow(selectHeaderFields)(latestSummary);
  const { baseUrl } = useRuntime().news;
  const [position] = useState(createReadingPosition);

  const bodyHtml = article?.bodyHtml;
  const { canonicalUrl, imageUrl } = summary;
  const body = useMemo(
    () =>
      bodyHtml === undefined
        ? undefined
        : readBody({ bodyHtml, canonicalUrl, imageUrl }, baseUrl),
    [baseUrl, bodyHtml, canonicalUrl, imageUrl],
  );

  const { listening, start, update, stop } = useListening(summary.title, body);
  const isMotionReduced = useIsMotionReduced();
  const spokenIndex = listening?.paragraphs[listening.index]?.segmentIndex;
  useEffect(() => {
    if (spokenIndex === undefined) position.release();
    else position.follow(spokenIndex, !isMotionReduced);
  }, [isMotionReduced, position, spokenIndex]);

  const wordCount = body?.wordCount ?? 0;
  const header = (
    <>
      <LeadImage
        url={imageUrl}
        caption={article?.imageCaption ?? body?.leadCaption}
      />
      <ArticleHeading summary={summary} wordCount={wordCount} />
      <ArticleByline summary={summary}>
        {wordCount > 0 && <ListenButton onPress={start} />}
      </ArticleByline>
    </>
  );

  const footer =
    article && body ? (
      <>
        {body.segments.length === 0 && (
          <EmptyBody
            exceededLimit={body.exceededLimit}
            canonicalUrl={canonicalUrl}
          />
        )}
        <ArticleFooter article={article} body={body} />
        <RelatedArticles
          article={article}
          isOffline={failure === "connection"}
        />
      </>
    ) : (
      <PendingBody
        excerpt={latestSummary.excerpt}
        failure={failure}
        onRetry={state.retry}
      />
    );

  return (
    <View className="flex-1">
      <ReadingTopBar
        title={summary.title}
        progress={position.progress}
        listening={listening}
      />
      <ReadingScrollView
        position={position}
        header={header}
        body={body}
        highlightedIndex={spokenIndex}
        footer={footer}
      />
      {listening ? (
        <ListeningBar
          listening={listening}
          onChange={(changes) => {
            // Choosing a paragraph resumes following after the reader scrolled.
            if (changes.index !== undefined) position.release();
            update(changes);
          }}
          onClose={stop}
        />
      ) : (
        <LoadedArticleContext
          value={
            article && fetchedAt !== undefined
              ? { value: article, fetchedAt }
              : undefined
          }
        >
          <ArticleActionBar summary={summary} position={position} />
        </LoadedArticleContext>
      )}
    </View>
  );
}
