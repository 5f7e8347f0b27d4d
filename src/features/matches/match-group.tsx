import { cx } from "class-variance-authority";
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
import { useIsLargeText } from "@/theme/theme-provider";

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
      className={cx(
        "flex-row items-center gap-2 rounded-control px-3.5 py-1",
        isLive ? "bg-green-container" : "bg-inset",
      )}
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

function Kickoff({
  time,
  status,
}: {
  time: string;
  status: Match["status"];
}): ReactElement {
  const isPostponed = status === "postponed";
  return (
    <View className="rounded-control bg-inset px-3 py-2">
      <Text
        variant="label"
        color={isPostponed ? "muted" : "foreground"}
        align="center"
        style={{ textDecorationLine: isPostponed ? "line-through" : "none" }}
      >
        {time}
      </Text>
    </View>
  );
}

/** With large text, a name beside the score would break inside a word. */
function TeamLine({
  name,
  score,
}: {
  name: string;
  score: number | undefined;
}): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Text variant="label" className="flex-1">
        {name}
      </Text>
      {score !== undefined && <Text variant="value">{score}</Text>}
    </View>
  );
}

function MatchRow({ match }: { match: Match }): ReactElement {
  const { home, away, competition, status } = match;
  const phase = getMatchPhase(match, useCurrentTime());
  const isLargeText = useIsLargeText();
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
      {isLargeText ? (
        <>
          <TeamLine
            name={home}
            score={isScoreShown ? match.homeScore : undefined}
          />
          <TeamLine
            name={away}
            score={isScoreShown ? match.awayScore : undefined}
          />
          {!isScoreShown && <Kickoff time={kickoffTime} status={status} />}
        </>
      ) : (
        <View className="flex-row items-center gap-2">
          <Text variant="label" align="center" className="flex-1">
            {home}
          </Text>
          {isScoreShown ? (
            <Score match={match} />
          ) : (
            <Kickoff time={kickoffTime} status={status} />
          )}
          <Text variant="label" align="center" className="flex-1">
            {away}
          </Text>
        </View>
      )}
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
