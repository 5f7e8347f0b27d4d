import Trash from "lucide-react-native/icons/trash-2";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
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
  deleteLabel: string;
  onOpen: () => void;
  onDelete: () => void;
  children: ReactNode;
}

/** The frame of one row of "My requests". */
export function StatusCard({
  status,
  claimText,
  deleteLabel,
  onOpen,
  onDelete,
  children,
}: StatusCardProps): ReactElement {
  const preview = [...claimText.replace(/\s+/g, " ")]
    .slice(0, PREVIEW_LENGTH)
    .join("");

  return (
    <Card className="pb-3.5 pt-1.5">
      <View className="flex-row items-center justify-between pe-1 ps-4">
        <Badge
          {...STATUS_STYLES[status]}
          label={translate(`verify.statuses.${status}.label`)}
        />
        <IconButton
          icon={Trash}
          color="muted"
          label={deleteLabel}
          onPress={onDelete}
        />
      </View>
      <Touchable
        label={preview}
        onPress={onOpen}
        className="justify-center px-4 pb-1"
      >
        <Text variant="excerpt" numberOfLines={3}>
          {preview}
        </Text>
      </Touchable>
      <View className="gap-2 px-4">{children}</View>
    </Card>
  );
}
