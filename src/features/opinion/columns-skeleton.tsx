import type { ReactElement } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Skeleton } from "@/components/ui/skeleton";

export function ColumnsSkeleton(): ReactElement[] {
  return Array.from({ length: 3 }, (_, index) => (
    <Card key={index} className="gap-4 p-4 pb-8">
      <View className="flex-row items-center gap-3">
        <Skeleton className="h-11 w-11 rounded-full" />
        <Skeleton className="h-3.5 w-1/3 rounded-full" />
      </View>
      <Skeleton className="h-4 w-5/6 rounded-full" />
      <Skeleton className="h-3 rounded-full" />
    </Card>
  ));
}
