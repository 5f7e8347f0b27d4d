import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { type Match, matchesResource } from "@/api/resources/matches";
import { Message } from "@/components/layout/message-view";
import { QueryStateView } from "@/components/layout/query-state-view";
import { Screen } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { ScreenScrollView } from "@/components/layout/screen-scroll-view";
import { Footnote } from "@/components/ui/footnote";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Skeleton } from "@/components/ui/skeleton";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useResource } from "@/hooks/use-resource";
import { useSetting } from "@/hooks/use-settings";
import { formatRelativeDay } from "@/i18n/format-calendar";
import { formatElapsedTime } from "@/i18n/format-time";
import { translate } from "@/i18n/translate";
import { MINUTE_MS } from "@/lib/durations";

import {
  getLocalDate,
  getMatchPhase,
  groupMatchesByDay,
  type MatchPhase,
  type MatchTab,
} from "./group-matches";
import { MatchGroup } from "./match-group";

const TABS: MatchTab[] = ["upcoming", "finished"];

/** Requests the list each minute while mounted, unless data saver is on. */
function MatchPoller(): null {
  const isDataSaverEnabled = useSetting("isDataSaverEnabled");
  useResource(matchesResource, {
    isEnabled: useIsFocused() && !isDataSaverEnabled,
    pollIntervalMs: MINUTE_MS,
  });
  return null;
}

interface MatchListProps {
  matches: Match[];
  fetchedAt: number | undefined;
  onRefresh: () => Promise<unknown>;
}

function MatchList({
  matches,
  fetchedAt,
  onRefresh,
}: MatchListProps): ReactElement {
  const now = useCurrentTime();
  const today = getLocalDate(now);
  const [selectedTab, setSelectedTab] = useState<MatchTab>("upcoming");
  const listMatches = (phase: MatchPhase): Match[] =>
    matches.filter((match) => getMatchPhase(match, now) === phase);
  const liveMatches = listMatches("live");
  const undatedMatches =
    selectedTab === "upcoming" ? listMatches("undated") : [];
  const days = groupMatchesByDay(matches, selectedTab, now);

  return (
    <ScreenScrollView onRefresh={onRefresh}>
      {liveMatches.length + listMatches("due").length > 0 && <MatchPoller />}
      {liveMatches.length > 0 && (
        <MatchGroup
          title={translate("services.matches.liveTitle")}
          annotation={translate("services.matches.liveUpdated", {
            time: formatElapsedTime(fetchedAt ?? now, now),
          })}
          matches={liveMatches}
        />
      )}
      <SegmentedControl
        options={TABS.map((tab) => ({
          value: tab,
          label: translate(`services.matches.tabs.${tab}`),
        }))}
        selectedValue={selectedTab}
        onSelect={setSelectedTab}
      />
      {days.map((day) => (
        <MatchGroup
          key={day.isoDate}
          title={formatRelativeDay(day.isoDate, today, "EEEE d MMMM")}
          matches={day.matches}
        />
      ))}
      {undatedMatches.length > 0 && (
        <MatchGroup
          title={translate("services.matches.undatedTitle")}
          matches={undatedMatches}
        />
      )}
      {days.length + undatedMatches.length > 0 ? (
        <Footnote>{translate("services.matches.footnote")}</Footnote>
      ) : (
        <Message
          icon="trophy"
          accent="orange"
          title={translate(`services.matches.emptyTitles.${selectedTab}`)}
          message={translate(`services.matches.emptyMessages.${selectedTab}`)}
          action={{
            label: translate("services.refresh"),
            onPress: () => void onRefresh(),
          }}
        />
      )}
    </ScreenScrollView>
  );
}

export function MatchesScreen(): ReactElement {
  const state = useResource(matchesResource);

  return (
    <Screen>
      <ScreenHeader title={translate("services.matches.title")} />
      <QueryStateView
        state={state}
        skeleton={
          <>
            <Skeleton className="h-11 rounded-full" />
            <Skeleton className="my-1 h-5 w-24 rounded-full" />
            <Skeleton className="h-52 rounded-card" />
            <Skeleton className="my-1 h-5 w-24 rounded-full" />
            <Skeleton className="h-52 rounded-card" />
          </>
        }
      >
        {({ items }) => (
          <MatchList
            matches={items}
            fetchedAt={state.fetchedAt}
            onRefresh={state.refresh}
          />
        )}
      </QueryStateView>
    </Screen>
  );
}
