import type { ReactElement } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Skeleton } from "@/components/ui/skeleton";

export function ArticleListSkeleton({
  hasFeaturedCard = false,
}: {
  hasFeaturedCard?: boolean;
}): ReactElement {
  return (
    <>
      {hasFeaturedCard && <Skeleton className="h-56 rounded-card" />}
      {Array.from({ length: hasFeaturedCard ? 3 : 5 }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3 p-3">
          <View className="flex-1 gap-3">
            <Skeleton className="h-4 rounded-full" />
            <Skeleton className="h-4 w-2/3 rounded-full" />
            <Skeleton className="h-3 w-1/3 rounded-full" />
          </View>
          <Skeleton className="h-[84px] w-[84px] rounded-thumbnail" />
        </Card>
      ))}
    </>
  );
}
