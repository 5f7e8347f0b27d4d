import type { Match } from "@/api/resources/matches";
import { formatInstant } from "@/i18n/format-time";

export type MatchTab = "upcoming" | "finished";

interface MatchDay {
  isoDate: string;
  matches: Match[];
}

const TAB_STATUSES: Record<MatchTab, Match["status"][]> = {
  upcoming: ["scheduled", "postponed"],
  finished: ["finished"],
};

/** The yyyy-MM-dd date of instant in the phone's time zone. */
export function getLocalDate(instant: string | number): string {
  return formatInstant(instant, "yyyy-MM-dd");
}

/** The tab's matches by day: upcoming soonest first, finished latest first. */
export function groupMatchesByDay(matches: Match[], tab: MatchTab): MatchDay[] {
  const sortedMatches = matches
    .filter((match) => TAB_STATUSES[tab].includes(match.status))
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
