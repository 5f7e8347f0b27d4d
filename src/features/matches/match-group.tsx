import type { ReactElement } from "react";
import { View } from "react-native";

import type { Match } from "@/api/resources/matches";
import { Badge } from "@/components/ui/badge";
import { RowGroup } from "@/components/ui/row-group";
import { Text } from "@/components/ui/text";
import { useCurrentTime } from "@/hooks/use-current-time";
import { formatClockTime, formatInstant } from "@/i18n/format-time";
import { translate } from "@/i18n/translate";
import type { Accent } from "@/theme/accents";

import { getMatchPhase, type MatchPhase } from "./group-matches";

const PHASE_ACCENTS: Record<MatchPhase, Accent> = {
  scheduled: "blue",
  due: "blue",
  live: "green",
  finished: "slate",
  unreported: "slate",
  postponed: "amber",
  undated: "amber",
};

function hasScore({ homeScore, awayScore }: Match, phase: MatchPhase): boolean {
  // The score of an unreported match would read as its result.
  return (
    (phase === "live" || phase === "finished") &&
    homeScore !== undefined &&
    awayScore !== undefined
  );
}

// Each score is its own view, so the layout and not bidi decides its side.
function Score({ match }: { match: Match }): ReactElement {
  const isLive = match.status === "live";
  const color = isLive ? "on-green" : "foreground";
  return (
    <View
      className={`flex-row items-center gap-2 rounded-control px-3.5 py-1 ${isLive ? "bg-green-container" : "bg-inset"}`}
    >
      <Text variant="value" color={color}>
        {match.homeScore}
      </Text>
      <Text color={color}>–</Text>
      <Text variant="value" color={color}>
        {match.awayScore}
      </Text>
    </View>
  );
}

function MatchRow({ match }: { match: Match }): ReactElement {
  const { home, away, competition, status } = match;
  const phase = getMatchPhase(match, useCurrentTime());
  const isScoreShown = hasScore(match, phase);
  const statusLabel = translate(`services.matches.phases.${phase}`);
  const kickoffTime =
    phase === "undated"
      ? formatInstant(match.kickoff, "d MMMM")
      : formatClockTime(match.kickoff);
  const teamsLabel = isScoreShown
    ? `${home} ${match.homeScore}، ${away} ${match.awayScore}`
    : `${home} ${translate("services.matches.versus")} ${away}`;
  const kickoffLabel = translate("services.matches.kickoff", {
    time: kickoffTime,
  });

  return (
    <View
      accessible
      aria-label={[teamsLabel, statusLabel, competition, kickoffLabel].join(
        "، ",
      )}
      className="gap-2.5 px-3.5 pb-4 pt-3"
    >
      <View className="flex-row items-center gap-2">
        <Text variant="caption" color="muted" className="flex-1">
          {isScoreShown ? `${competition} · ${kickoffTime}` : competition}
        </Text>
        <Badge label={statusLabel} accent={PHASE_ACCENTS[phase]} />
      </View>
      <View className="flex-row items-center gap-2">
        <Text variant="label" align="center" className="flex-1">
          {home}
        </Text>
        {isScoreShown ? (
          <Score match={match} />
        ) : (
          <View className="rounded-control bg-inset px-3 py-2">
            <Text
              variant="label"
              color={status === "postponed" ? "muted" : "foreground"}
              align="center"
              style={{
                textDecorationLine:
                  status === "postponed" ? "line-through" : "none",
              }}
            >
              {kickoffTime}
            </Text>
          </View>
        )}
        <Text variant="label" align="center" className="flex-1">
          {away}
        </Text>
      </View>
    </View>
  );
}

interface MatchGroupProps {
  title: string;
  annotation?: string;
  matches: Match[];
}

export function MatchGroup({
  title,
  annotation,
  matches,
}: MatchGroupProps): ReactElement {
  return (
    <View className="gap-1.5 pb-1">
      <View className="flex-row flex-wrap items-center gap-x-2 px-1">
        <Text role="heading" variant="label" className="grow">
          {title}
        </Text>
        {annotation ? (
          <Text variant="caption" color="muted">
            {annotation}
          </Text>
        ) : null}
      </View>
      <RowGroup>
        {matches.map((match) => (
          <MatchRow key={match.id} match={match} />
        ))}
      </RowGroup>
    </View>
  );
}
