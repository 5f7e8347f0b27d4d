import type { ReactElement } from "react";
import { View } from "react-native";

import type { Match } from "@/api/resources/matches";
import { Badge } from "@/components/ui/badge";
import { Text } from "@/components/ui/text";
import { useCurrentTime } from "@/hooks/use-current-time";
import { formatClockTime } from "@/i18n/format-time";
import { translate } from "@/i18n/translate";
import type { Accent } from "@/theme/accents";

const STATUS_ACCENTS: Record<Match["status"], Accent> = {
  scheduled: "blue",
  live: "green",
  finished: "slate",
  postponed: "amber",
};

function describeStatus({ status, kickoff }: Match, now: number): string {
  // A cached list can still say "scheduled" after the kickoff.
  return status === "scheduled" && Date.parse(kickoff) < now
    ? translate("services.matches.awaitingUpdate")
    : translate(`services.matches.statuses.${status}`);
}

function hasScore({ status, homeScore, awayScore }: Match): boolean {
  return (
    (status === "live" || status === "finished") &&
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
      className={`flex-row items-center gap-2 rounded-control px-3.5 py-1 ${isLive ? "bg-green-container" : "bg-background"}`}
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

export function MatchRow({ match }: { match: Match }): ReactElement {
  const { home, away, competition, status } = match;
  const statusLabel = describeStatus(match, useCurrentTime());
  const kickoffTime = formatClockTime(match.kickoff);
  const teamsLabel = hasScore(match)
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
          {hasScore(match) ? `${competition} · ${kickoffTime}` : competition}
        </Text>
        <Badge label={statusLabel} accent={STATUS_ACCENTS[status]} />
      </View>
      <View className="flex-row items-center gap-2">
        <Text variant="label" align="center" className="flex-1">
          {home}
        </Text>
        {hasScore(match) ? (
          <Score match={match} />
        ) : (
          <View className="rounded-control bg-background px-3 py-2">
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
