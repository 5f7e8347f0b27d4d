import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { translate } from "@/i18n/translate";

import { type DisplayStatus, STATUS_STYLES } from "./request-status";

// More than three lines hold, and short enough for a screen reader's label.
const PREVIEW_LENGTH = 240;

interface StatusCardProps {
  status: DisplayStatus;
  claimText: string;
  /** Shown opposite the status. */
  time?: string;
  /** Spans the top of the card. */
  banner?: ReactNode;
  isCollapsed?: boolean;
  onPress: () => void;
  children?: ReactNode;
}

/** The frame of one row of "My requests". */
export function StatusCard({
  status,
  claimText,
  time,
  banner,
  isCollapsed = false,
  onPress,
  children,
}: StatusCardProps): ReactElement {
  const preview = [...claimText.replace(/\s+/g, " ")]
    .slice(0, PREVIEW_LENGTH)
    .join("");

  return (
    <Card>
      {banner}
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 px-3.5 pt-3">
        <Badge
          {...STATUS_STYLES[status]}
          label={translate(`verify.statuses.${status}.label`)}
        />
        <Text variant="caption" color="muted">
          {time}
        </Text>
      </View>
      <Touchable
        label={preview}
        aria-expanded={isCollapsed ? false : undefined}
        onPress={onPress}
        className="flex-row items-center gap-2 px-3.5 py-2"
      >
        <Text variant="cardTitle" numberOfLines={3} className="flex-1">
          {preview}
        </Text>
        {isCollapsed && <Icon icon="chevron-down" color="muted" />}
      </Touchable>
      {!isCollapsed && <View className="gap-2.5 px-3.5 pb-3">{children}</View>}
    </Card>
  );
}

interface CardActionsProps {
  deleteLabel: string;
  onDelete: () => void;
  children: ReactNode;
}

/** The last line of a StatusCard, which ends with its delete button. */
export function CardActions({
  deleteLabel,
  onDelete,
  children,
}: CardActionsProps): ReactElement {
  return (
    <View className="flex-row items-end gap-1">
      <View className="min-h-11 flex-1 flex-row flex-wrap content-center items-center gap-2.5">
        {children}
      </View>
      <IconButton
        icon="trash-2"
        color="muted"
        label={deleteLabel}
        onPress={onDelete}
        className="-me-2"
      />
    </View>
  );
}
