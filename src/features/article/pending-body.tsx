import type { ReactElement } from "react";
import { View } from "react-native";

import type { FailureKind } from "@/api/api-error";
import { FailureMessage } from "@/components/layout/failure-view";
import { LoadingView } from "@/components/layout/loading-view";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";

const LINE_WIDTH_CLASSES = [
  "w-full",
  "w-full",
  "w-2/3",
  "w-full",
  "w-full",
  "w-1/2",
];

interface PendingBodyProps {
  /** What the list knew of the text. It stands in for a body that failed to load. */
  excerpt?: string;
  failure: FailureKind | null;
  onRetry: () => void;
}

/** Stands under the headline until the body has loaded. */
export function PendingBody({
  excerpt,
  failure,
  onRetry,
}: PendingBodyProps): ReactElement {
  if (failure) {
    return (
      <>
        {excerpt ? (
          <Text selectable variant="articleBody" className="px-5 pt-2">
            {excerpt}
          </Text>
        ) : null}
        <FailureMessage failure={failure} onRetry={onRetry} />
      </>
    );
  }
  return (
    <LoadingView>
      <View className="gap-5 px-1 pt-6">
        {LINE_WIDTH_CLASSES.map((widthClass, index) => (
          <Skeleton key={index} className={`h-4 rounded-full ${widthClass}`} />
        ))}
      </View>
    </LoadingView>
  );
}
