import type { ReactElement } from "react";

import { OptionSheet } from "@/components/ui/option-sheet";
import { useFollowActions, useFollows } from "@/hooks/use-follows";
import { useResource } from "@/hooks/use-resource";
import { useRuntime } from "@/hooks/use-runtime";
import { translate } from "@/i18n/translate";
import { COUNTRY_NAMES, SUDAN_STATES } from "@/regions/regions";
import { findFollowIndex, type Follow } from "@/stores/follow-store";

const STATES = SUDAN_STATES.map(({ code, nameAr }): Follow => ({
  kind: "state",
  code,
  name: nameAr,
}));
const COUNTRIES = Object.entries(COUNTRY_NAMES)
  .filter(([code]) => code !== "SD")
  .map(([code, name]): Follow => ({ kind: "country", code, name }));

/** Unlike an index, it keeps a row mounted when the writers load above it. */
function getOptionValue(follow: Follow): string {
  const id =
    follow.kind === "writer" ? (follow.id ?? follow.name) : follow.code;
  return `${follow.kind}/${id}`;
}

/** Lists the states and writers that are not followed yet. A search adds countries. */
export function FollowPickerSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const follows = useFollows();
  const { startFollowing } = useFollowActions();
  const writers = useResource(useRuntime().news.writersResource).data?.items;
  const candidates = [
    ...STATES,
    ...(writers ?? []).map(({ id, name, avatarUrl }): Follow => ({
      kind: "writer",
      id,
      name,
      avatarUrl,
    })),
    ...COUNTRIES,
  ].filter((follow) => findFollowIndex(follows, follow) < 0);

  return (
    <OptionSheet
      title={translate("following.add")}
      searchLabel={translate("following.searchLabel")}
      options={candidates.map((follow) => ({
        value: getOptionValue(follow),
        label: follow.name,
        detail: translate(`following.kinds.${follow.kind}`),
        isSearchOnly: follow.kind === "country",
      }))}
      onSelect={(value) =>
        startFollowing(
          candidates.find((follow) => getOptionValue(follow) === value)!,
        )
      }
      onClose={onClose}
    />
  );
}
