import { cx } from "class-variance-authority";
import { memo, type ReactElement, useCallback, useState } from "react";
import { View } from "react-native";

import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Icon } from "@/components/ui/icon";
import { RowGroup } from "@/components/ui/row-group";
import { SearchField } from "@/components/ui/search-field";
import { Span } from "@/components/ui/span";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useCurrentTime } from "@/hooks/use-current-time";
import { usePrayerLocation } from "@/hooks/use-prayer-location";
import { useSetting, useUpdateSettings } from "@/hooks/use-settings";
import { formatTimeOfDay } from "@/i18n/format-calendar";
import { translate } from "@/i18n/translate";
import { getZonedDateTime } from "@/lib/time-zones";
import {
  describePrayerLocation,
  type NamedPrayerLocation,
} from "@/regions/prayer-locations";

import {
  listGroup,
  type LocationGroup,
  searchGroup,
  suggestLocations,
} from "./list-locations";

const GROUPS: LocationGroup[] = ["sudan", "abroad"];
const GROUP_ICONS = { sudan: "map-pin", abroad: "globe" } as const;

interface LocationRowProps {
  location: NamedPrayerLocation;
  isSelected: boolean;
  onSelect: (locationId: string) => void;
}

const LocationRow = memo(function LocationRow({
  location,
  isSelected,
  onSelect,
}: LocationRowProps): ReactElement {
  const now = useCurrentTime();
  const description = describePrayerLocation(location);
  const detailColor = isSelected ? "on-blue" : "muted";

  return (
    <Touchable
      label={`${location.nameAr}، ${description}`}
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(location.id)}
      className={cx(
        "flex-row items-center gap-2.5 px-4 py-2.5",
        isSelected ? "bg-blue-container" : "bg-surface",
      )}
    >
      <Text
        variant="label"
        color={isSelected ? "on-blue" : "foreground"}
        className="flex-1"
      >
        {`${location.nameAr}  `}
        <Span variant="caption" color={detailColor}>
          {description}
        </Span>
      </Text>
      {isSelected && <Icon icon="check" color="on-blue" />}
      {location.kind === "city" && (
        <Text variant="caption" color={detailColor}>
          {translate("services.prayers.picker.localTime", {
            time: formatTimeOfDay(
              getZonedDateTime(location.timezone, now).timeOfDay,
            ),
          })}
        </Text>
      )}
    </Touchable>
  );
});

interface GroupHeadingProps {
  group: LocationGroup;
  onShowAll?: () => void;
}

function GroupHeading({ group, onShowAll }: GroupHeadingProps): ReactElement {
  const title = translate(`services.prayers.picker.groups.${group}`);
  const showAllLabel = translate("services.prayers.picker.showAll");

  return (
    <View className="min-h-11 flex-row items-center gap-2 px-1">
      <Icon icon={GROUP_ICONS[group]} color="subtle" size={16} />
      <Text role="heading" variant="chipBold" className="flex-1">
        {title}
      </Text>
      {onShowAll && (
        <Touchable
          label={`${showAllLabel}: ${title}`}
          onPress={onShowAll}
          className="flex-row items-center gap-1"
        >
          <Text variant="captionBold" color="primary">
            {showAllLabel}
          </Text>
          <Icon icon="chevron-left" color="primary" size={16} />
        </Touchable>
      )}
    </View>
  );
}

export function LocationSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const selectedLocation = usePrayerLocation();
  const stateCode = useSetting("stateCode");
  const updateSettings = useUpdateSettings();
  const [query, setQuery] = useState("");
  const [hasFocusedSearch, setHasFocusedSearch] = useState(false);
  const [openGroup, setOpenGroup] = useState<LocationGroup>();
  const isSearching = query.trim() !== "";

  const selectLocation = useCallback(
    (prayerLocationId: string) => {
      onClose();
      updateSettings({ prayerLocationId });
    },
    [onClose, updateSettings],
  );

  function listLocations(group: LocationGroup): NamedPrayerLocation[] {
    if (isSearching) return searchGroup(group, query);
    if (group === openGroup) return listGroup(group);
    return suggestLocations(group, selectedLocation, stateCode);
  }

  const sections = GROUPS.map((group) => ({
    group,
    locations: listLocations(group),
  })).filter(({ locations }) => locations.length > 0);

  return (
    <BottomSheet
      title={translate("services.prayers.picker.title")}
      isExpanded={hasFocusedSearch || openGroup !== undefined}
      onClose={onClose}
      header={
        <SearchField
          label={translate("services.prayers.picker.search")}
          value={query}
          onChangeText={setQuery}
          onFocus={() => setHasFocusedSearch(true)}
        />
      }
    >
      {sections.map(({ group, locations }) => (
        <View key={group} className="-mt-2">
          <GroupHeading
            group={group}
            onShowAll={
              isSearching || group === openGroup
                ? undefined
                : () => setOpenGroup(group)
            }
          />
          <RowGroup>
            {locations.map((location) => (
              <LocationRow
                key={location.id}
                location={location}
                isSelected={location === selectedLocation}
                onSelect={selectLocation}
              />
            ))}
          </RowGroup>
        </View>
      ))}
      {sections.length === 0 && (
        <Text color="muted" align="center" className="px-4 py-8">
          {translate("services.prayers.picker.noMatches")}
        </Text>
      )}
    </BottomSheet>
  );
}
