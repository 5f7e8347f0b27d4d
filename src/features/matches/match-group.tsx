import type { ReactElement } from "react";
import { View } from "react-native";

import type { Match } from "@/api/resources/matches";
import { RowGroup } from "@/components/ui/row-group";
import { Text } from "@/components/ui/text";

import { MatchRow } from "./match-row";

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
