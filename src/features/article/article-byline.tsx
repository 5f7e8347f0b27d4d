import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import type { ArticleSummary } from "@/api/resources/articles";
import { Avatar } from "@/components/ui/avatar";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useResource } from "@/hooks/use-resource";
import { useRuntime } from "@/hooks/use-runtime";
import {
  formatClockTime,
  formatDate,
  formatUpdateTime,
} from "@/i18n/format-time";
import { translate } from "@/i18n/translate";
import { MINUTE_MS } from "@/lib/durations";
import { findWriter, getWriterIdentity } from "@/lib/writer-identity";

/** Wraps the listen button to its own line when the text is large. */
const AUTHOR_CLASSES = "max-w-full grow flex-row items-center gap-3";

function formatPublicationTime(publishedAt: string): string {
  return `${formatDate(publishedAt)} · ${formatClockTime(publishedAt)}`;
}

/** Publishing itself sets updatedAt, seconds after publishedAt. */
function getEditTime({
  publishedAt,
  updatedAt = publishedAt,
}: ArticleSummary): string | undefined {
  const isEdited = Date.parse(updatedAt) - Date.parse(publishedAt) >= MINUTE_MS;
  return isEdited ? updatedAt : undefined;
}

function formatEditTime(editTime: string, now: number): string {
  return translate("article.updatedAt", {
    time: formatUpdateTime(editTime, now),
  });
}

function EditTime({ editTime }: { editTime: string }): ReactElement {
  const now = useCurrentTime();
  return (
    <View className="flex-row items-center gap-1">
      <Icon icon="refresh-cw" size={12} />
      <Text variant="captionBold" className="shrink">
        {formatEditTime(editTime, now)}
      </Text>
    </View>
  );
}

function Timestamps({ summary }: { summary: ArticleSummary }): ReactElement {
  const editTime = getEditTime(summary);
  return (
    <>
      <Text variant="caption" color="muted">
        {formatPublicationTime(summary.publishedAt)}
      </Text>
      {editTime && <EditTime editTime={editTime} />}
    </>
  );
}

const Reporter = memo(function Reporter({
  summary,
}: {
  summary: ArticleSummary;
}): ReactElement {
  const name = summary.authorName ?? translate("article.newsroom");
  return (
    <View className={AUTHOR_CLASSES}>
      <Avatar name={name} />
      <View className="shrink">
        <Text variant="bodyBold">{name}</Text>
        <Timestamps summary={summary} />
      </View>
    </View>
  );
});

const Columnist = memo(function Columnist({
  summary,
}: {
  summary: ArticleSummary;
}): ReactElement {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const writers = useResource(useRuntime().news.writersResource).data?.items;
  const identity = getWriterIdentity(summary, writers);
  if (!identity) return <Reporter summary={summary} />;

  const { avatarUrl, columnTitle } = findWriter(summary, writers) ?? {};
  const editTime = getEditTime(summary);
  return (
    <Touchable
      role="link"
      label={identity.name}
      aria-valuetext={[
        columnTitle,
        formatPublicationTime(summary.publishedAt),
        editTime && formatEditTime(editTime, now),
      ]
        .filter(Boolean)
        .join("، ")}
      onPress={() => navigation.navigate("Writer", identity)}
      className={AUTHOR_CLASSES}
    >
      <Avatar name={identity.name} imageUrl={avatarUrl} />
      <View className="shrink">
        <View className="flex-row items-center gap-1">
          <Text variant="bodyBold" color="primary" className="shrink">
            {identity.name}
          </Text>
          <Icon icon="chevron-left" color="primary" size={14} />
        </View>
        {columnTitle ? (
          <Text variant="caption" color="subtle">
            {columnTitle}
          </Text>
        ) : null}
        <Timestamps summary={summary} />
      </View>
    </Touchable>
  );
});

interface ArticleBylineProps {
  summary: ArticleSummary;
  /** An action at the end of the row. */
  children: ReactNode;
}

export function ArticleByline({
  summary,
  children,
}: ArticleBylineProps): ReactElement {
  const Author = summary.section === "opinion" ? Columnist : Reporter;
  return (
    <View className="mx-5 flex-row flex-wrap items-center gap-2 border-y border-border py-2.5">
      <Author summary={summary} />
      {children}
    </View>
  );
}
