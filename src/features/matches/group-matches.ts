import type { Match } from "@/api/resources/matches";
import { formatInstant } from "@/i18n/format-time";
import { HOUR_MS } from "@/lib/durations";

// Extra time and penalties end within this.
const MAX_MATCH_DURATION_MS = 3 * HOUR_MS;

export type MatchTab = "upcoming" | "finished";

/**
 * A match's status, corrected by the clock, since a stored list can be days
 * old. "due": scheduled, and its kickoff has passed. "unreported": over by now,
 * without a final score. "undated": postponed from an earlier day.
 */
export type MatchPhase = Match["status"] | "due" | "unreported" | "undated";

interface MatchDay {
  isoDate: string;
  matches: Match[];
}

const TAB_PHASES: Record<MatchTab, MatchPhase[]> = {
  upcoming: ["scheduled", "due", "postponed"],
  finished: ["finished", "unreported"],
};

/** The yyyy-MM-dd date of instant in the phone's time zone. */
export function getLocalDate(instant: string | number): string {
  return formatInstant(instant, "yyyy-MM-dd");
}

export function getMatchPhase(
  { status, kickoff }: Match,
  now: number,
): MatchPhase {
  const elapsedMs = now - Date.parse(kickoff);
  if (status === "finished" || elapsedMs < 0) return status;
  if (status === "postponed") {
    return getLocalDate(kickoff) < getLocalDate(now) ? "undated" : status;
  }
  if (elapsedMs > MAX_MATCH_DURATION_MS) return "unreported";
  return status === "scheduled" ? "due" : status;
}

/** The tab's matches by day: upcoming soonest first, finished latest first. */
export function groupMatchesByDay(
  matches: Match[],
  tab: MatchTab,
  now: number,
): MatchDay[] {
  const sortedMatches = matches
    .filter((match) => TAB_PHASES[tab].includes(getMatchPhase(match, now)))
    .sort(
      (first, second) => Date.parse(first.kickoff) - Date.parse(second.kickoff),
    );
  if (tab === "finished") sortedMatches.reverse();

  const days: MatchDay[] = [];
  for (const match of sortedMatches) {
    const isoDate = getLocalDate(match.kickoff);
    const lastDay = days[days.length - 1];
    if (lastDay?.isoDate === isoDate) lastDay.matches.push(match);
    else days.push({ isoDate, matches: [match] });
  }
  return days;
}
