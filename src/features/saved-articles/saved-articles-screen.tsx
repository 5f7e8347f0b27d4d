import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import {
  type ReactElement,
  useCallback,
  useMemo,
  useRef,
  useState,
} from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { ArticleSummary } from "@/api/resources/articles";
import { ArticleListSkeleton } from "@/components/article/article-list-skeleton";
import { LoadingView } from "@/components/layout/loading-view";
import { Message } from "@/components/layout/message-view";
import { Screen } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { useBottomPadding } from "@/components/layout/use-bottom-padding";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useRuntime } from "@/hooks/use-runtime";
import { useSavedArticleActions } from "@/hooks/use-saved-articles";
import { useLoadArticleIndexes } from "@/hooks/use-stored-articles";
import { translate } from "@/i18n/translate";
import { compareNewestFirst } from "@/stores/articles/merge-list";
import type {
  ArticleIndex,
  KeepReason,
} from "@/stores/articles/stored-article";
import { useIsLargeText } from "@/theme/theme-provider";

import { StatusCard } from "./status-card";
import { StoredArticleRow } from "./stored-article-row";

const SEGMENTS = ["saved", "downloaded", "opened"] as const;
const EMPTY_ICONS = {
  saved: "bookmark",
  downloaded: "download",
  opened: "book-open",
} as const;
const DOUBLE_TAP_MS = 500;

/** The download by publication, the others by when the reader added them. */
function listSummaries(
  segment: KeepReason,
  index: ArticleIndex | null,
): ArticleSummary[] {
  return [...(index?.values() ?? [])]
    .reverse()
    .sort((first, second) =>
      segment === "downloaded"
        ? compareNewestFirst(first.summary, second.summary)
        : second.addedAt - first.addedAt,
    )
    .map(({ summary }) => summary);
}

/** A removal moves the next row under the finger, so a second tap is ignored. */
function useSetSaved(): (articleId: string, shouldSave: boolean) => void {
  const { articles } = useRuntime();
  const { removeArticle, saveArticle } = useSavedArticleActions();
  const removedAtRef = useRef(0);

  return useCallback(
    async (articleId, shouldSave) => {
      if (Math.abs(Date.now() - removedAtRef.current) < DOUBLE_TAP_MS) return;
      if (shouldSave) {
        const copy = await articles.readArticle(articleId);
        if (copy) await saveArticle(copy);
      } else {
        removedAtRef.current = Date.now();
        await removeArticle(articleId);
      }
    },
    [articles, removeArticle, saveArticle],
  );
}

function EmptySegment({ segment }: { segment: KeepReason }): ReactElement {
  const navigation = useNavigation();
  const browseAction = {
    label: translate("saved.browse"),
    onPress: () =>
      navigation.navigate("Tabs", { screen: "Home" }, { pop: true }),
  };
  return (
    <Message
      icon={EMPTY_ICONS[segment]}
      title={translate(`saved.empty.${segment}.title`)}
      message={translate(`saved.empty.${segment}.message`)}
      action={segment === "downloaded" ? undefined : browseAction}
    />
  );
}

export function SavedArticlesScreen(): ReactElement {
  useLoadArticleIndexes("all");
  const indexes = useStore(
    useRuntime().articles.state,
    useShallow(({ opened, downloaded, saved }) => ({
      opened,
      downloaded,
      saved,
    })),
  );
  const paddingBottom = useBottomPadding();
  const isLargeText = useIsLargeText();
  const setSaved = useSetSaved();
  const isLoaded = indexes.saved !== null;

  // Once a segment has shown articles, it stays, also after its last removal.
  const [selectedSegment, setSelectedSegment] = useState<KeepReason>();
  const firstFilledSegment = SEGMENTS.find((name) => indexes[name]?.size);
  if (isLoaded && !selectedSegment && firstFilledSegment)
    setSelectedSegment(firstFilledSegment);
  const segment = selectedSegment ?? "saved";

  const index = indexes[segment];
  const summaries = useMemo(
    () => listSummaries(segment, index),
    [index, segment],
  );

  return (
    <Screen>
      <ScreenHeader title={translate("saved.title")} />
      <FlashList
        testID="saved-list"
        data={summaries}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index: rowIndex }) => (
          <StoredArticleRow
            article={item}
            isFirst={rowIndex === 0}
            isLast={rowIndex === summaries.length - 1}
            isReadMarkShown={segment === "downloaded"}
            onSetSaved={setSaved}
          />
        )}
        drawDistance={100}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom }}
        ListHeaderComponent={
          <View className="gap-3 px-4 pb-2.5">
            <StatusCard />
            {isLoaded && (
              <SegmentedControl
                options={SEGMENTS.map((name) => ({
                  value: name,
                  label: translate(`saved.segments.${name}`),
                  count: isLargeText ? undefined : indexes[name]?.size,
                }))}
                selectedValue={segment}
                onSelect={setSelectedSegment}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          isLoaded ? (
            <EmptySegment segment={segment} />
          ) : (
            <LoadingView>
              <ArticleListSkeleton />
            </LoadingView>
          )
        }
      />
    </Screen>
  );
}
