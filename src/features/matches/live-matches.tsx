import type { ReactElement } from "react";

import { type Match, matchesResource } from "@/api/resources/matches";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useResource } from "@/hooks/use-resource";
import { useSetting } from "@/hooks/use-settings";
import { formatElapsedTime } from "@/i18n/format-time";
import { translate } from "@/i18n/translate";
import { MINUTE_MS } from "@/lib/durations";

import { MatchGroup } from "./match-group";

/** Polls while mounted, so the list is polled only while a match is live. */
export function LiveMatches({ matches }: { matches: Match[] }): ReactElement {
  const now = useCurrentTime();
  const isDataSaverEnabled = useSetting("isDataSaverEnabled");
  const { fetchedAt = now } = useResource(matchesResource, {
    isEnabled: !isDataSaverEnabled,
    pollIntervalMs: MINUTE_MS,
  });

  return (
    <MatchGroup
      title={translate("services.matches.liveTitle")}
      annotation={translate("services.matches.liveUpdated", {
        time: formatElapsedTime(fetchedAt, now),
      })}
      matches={matches}
    />
  );
}
