import Trophy from "lucide-react-native/icons/trophy";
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
import { formatRelativeDay } from "@/i18n/format-calendar";
import { translate } from "@/i18n/translate";

import {
  getLocalDate,
  groupMatchesByDay,
  type MatchTab,
} from "./group-matches";
import { LiveMatches } from "./live-matches";
import { MatchGroup } from "./match-group";

const TABS: MatchTab[] = ["upcoming", "finished"];

interface MatchListProps {
  matches: Match[];
  onRefresh: () => Promise<unknown>;
}

function MatchList({ matches, onRefresh }: MatchListProps): ReactElement {
  const today = getLocalDate(useCurrentTime());
  const [selectedTab, setSelectedTab] = useState<MatchTab>("upcoming");
  const liveMatches = matches.filter((match) => match.status === "live");
  const days = groupMatchesByDay(matches, selectedTab);

  return (
    <ScreenScrollView onRefresh={onRefresh}>
      {liveMatches.length > 0 && <LiveMatches matches={liveMatches} />}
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
      {days.length > 0 ? (
        <Footnote>{translate("services.matches.footnote")}</Footnote>
      ) : (
        <Message
          icon={Trophy}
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
        {({ items }) => <MatchList matches={items} onRefresh={state.refresh} />}
      </QueryStateView>
    </Screen>
  );
}
