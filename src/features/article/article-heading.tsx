import { memo, type ReactElement } from "react";
import { View } from "react-native";

import type { ArticleSummary } from "@/api/resources/articles";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { translate } from "@/i18n/translate";
import { ACCENT_BACKGROUND_CLASSES, SECTION_ACCENTS } from "@/theme/accents";
import { useIsLargeText } from "@/theme/theme-provider";

import { listTopics, type Topic, useOpenTopic } from "./article-topics";

const WORDS_PER_MINUTE = 140;
const TITLE_STYLE = { paddingHorizontal: 20, paddingBottom: 12 };

function formatReadingTime(wordCount: number): string {
  const count = Math.ceil(wordCount / WORDS_PER_MINUTE);
  return translate("article.readingTime", {
    duration: translate("time.minutes", { count }),
  });
}

function TopicPill({ topic }: { topic: Topic }): ReactElement {
  if (topic.kind === "section") {
    const accent = SECTION_ACCENTS[topic.section];
    return (
      <Text
        variant="captionBold"
        color={`on-${accent}`}
        align="center"
        className={`overflow-hidden rounded-full px-3 py-1.5 ${ACCENT_BACKGROUND_CLASSES[accent]}`}
      >
        {topic.name}
      </Text>
    );
  }
  return (
    <View className="flex-row items-center gap-1.5 rounded-full bg-surface py-1.5 pe-2 ps-2.5">
      <Icon icon="map-pin" color="primary" size={14} />
      <Text variant="captionBold" color="primary" className="shrink">
        {topic.name}
      </Text>
      <Icon icon="chevron-left" color="primary" size={14} />
    </View>
  );
}

const TopicLinks = memo(function TopicLinks({
  summary,
}: {
  summary: ArticleSummary;
}): ReactElement[] {
  const openTopic = useOpenTopic();
  return listTopics(summary).map((topic) => (
    <Touchable
      key={topic.kind}
      role="link"
      label={topic.name}
      onPress={() => openTopic(topic)}
      className="max-w-full justify-center"
    >
      <TopicPill topic={topic} />
    </Touchable>
  ));
});

interface ArticleHeadingProps {
  summary: ArticleSummary;
  /** 0 until the body has loaded, and for a body without text. */
  wordCount: number;
}

export const ArticleHeading = memo(function ArticleHeading({
  summary,
  wordCount,
}: ArticleHeadingProps): ReactElement {
  // Large text moves the reading time to a line of its own.
  const align = useIsLargeText() ? "start" : "end";
  return (
    <>
      <View className="min-h-11 flex-row flex-wrap items-center gap-x-2 px-5 pt-1">
        <TopicLinks summary={summary} />
        {wordCount > 0 && (
          <Text
            variant="caption"
            color="muted"
            align={align}
            style={{ flexGrow: 1 }}
          >
            {formatReadingTime(wordCount)}
          </Text>
        )}
      </View>
      <Text
        selectable
        role="heading"
        variant="articleTitle"
        style={TITLE_STYLE}
      >
        {summary.title}
      </Text>
    </>
  );
});
