import { useNavigation } from "@react-navigation/native";

import type { Article, ArticleSummary } from "@/api/resources/articles";
import { translate } from "@/i18n/translate";
import { normalizeArabic } from "@/lib/normalize-arabic";
import { type Section, SECTIONS } from "@/lib/sections";
import { getRegionName, type RegionKind } from "@/regions/regions";

/** What a tag names, which decides the list that it opens. */
export type Topic = { name: string } & (
  | { kind: "section"; section: Section }
  | { kind: RegionKind; code: string }
  | { kind: "keyword" }
);

function createSectionTopic(section: Section): Topic {
  return { kind: "section", section, name: translate(`sections.${section}`) };
}

/** The article's section, then its state and its country abroad, where known. */
export function listTopics({
  section,
  stateCode,
  countryCode,
}: ArticleSummary): Topic[] {
  const codes = [
    ["state", stateCode],
    ["country", countryCode === "SD" ? undefined : countryCode],
  ] as const;
  const regions = codes.flatMap(([kind, code]) => {
    const name = code && getRegionName(kind, code);
    return name ? { kind, code, name } : [];
  });
  return section ? [createSectionTopic(section), ...regions] : regions;
}

/** The publisher's tags, or else the article's section and regions. */
export function listTags(article: Article): Topic[] {
  const topics = listTopics(article);
  if (!article.tags?.length) return topics;

  const topicsByName = new Map(
    [...SECTIONS.map(createSectionTopic), ...topics].map((topic) => [
      normalizeArabic(topic.name),
      topic,
    ]),
  );
  return [...new Set(article.tags)].map((name) => ({
    ...(topicsByName.get(normalizeArabic(name)) ?? { kind: "keyword" }),
    name,
  }));
}

export function useOpenTopic(): (topic: Topic) => void {
  const navigation = useNavigation();
  return (topic) => {
    if (topic.kind === "keyword") {
      navigation.navigate("Search", { query: topic.name });
    } else if (topic.kind === "section") {
      navigation.navigate("SectionArticles", { section: topic.section });
    } else {
      const { kind, code } = topic;
      navigation.navigate("RegionArticles", { kind, code });
    }
  };
}
