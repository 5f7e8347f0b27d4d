import { type ReactElement, useEffect, useMemo, useState } from "react";
import { View } from "react-native";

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
import { listSpokenParagraphs } from "./listening/list-spoken-paragraphs";
import { ListenButton } from "./listening/listen-button";
import { ListeningBar } from "./listening/listening-bar";
import { useListening } from "./listening/use-listening";
import { PendingBody } from "./pending-body";
import { createReadingPosition } from "./reading-position";
import { ReadingScrollView } from "./reading-scroll-view";
import { ReadingTopBar } from "./reading-top-bar";
import { RelatedArticles } from "./related-articles";
import type { useArticle } from "./use-article";

interface ArticleReaderProps {
  summary: ArticleSummary;
  state: ReturnType<typeof useArticle>;
}

/** The page of an article whose headline is known, with the bars over it. */
export function ArticleReader({
  summary,
  state,
}: ArticleReaderProps): ReactElement {
  const { data: article, fetchedAt, failure } = state;
  const { baseUrl } = useRuntime().news;
  const [position] = useState(createReadingPosition);
  const { listening, start, update, stop } = useListening();

  const bodyHtml = article?.bodyHtml;
  const { canonicalUrl, imageUrl } = summary;
  const body = useMemo(
    () =>
      bodyHtml === undefined
        ? undefined
        : readBody({ bodyHtml, canonicalUrl, imageUrl }, baseUrl),
    [baseUrl, bodyHtml, canonicalUrl, imageUrl],
  );

  const isMotionReduced = useIsMotionReduced();
  const spokenIndex = listening?.paragraphs[listening.index]?.segmentIndex;
  useEffect(() => {
    if (spokenIndex === undefined) position.release();
    else position.follow(spokenIndex, !isMotionReduced);
  }, [isMotionReduced, position, spokenIndex]);

  const caption = article?.imageCaption ?? body?.leadCaption;
  const header = useMemo(
    () => (
      <>
        <LeadImage url={summary.imageUrl} caption={caption} />
        <ArticleHeading summary={summary} wordCount={body?.wordCount ?? 0} />
        <ArticleByline summary={summary}>
          {body && body.wordCount > 0 && (
            <ListenButton
              onPress={(voice) =>
                start(voice, listSpokenParagraphs(summary.title, body.segments))
              }
            />
          )}
        </ArticleByline>
      </>
    ),
    [body, caption, start, summary],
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
        excerpt={summary.excerpt}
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
        <ArticleActionBar
          summary={summary}
          article={article}
          fetchedAt={fetchedAt}
          position={position}
        />
      )}
    </View>
  );
}
