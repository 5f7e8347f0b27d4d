import type { ReactElement } from "react";

import { LoadingView } from "@/components/layout/loading-view";
import { Skeleton } from "@/components/ui/skeleton";

export function VerifySkeleton(): ReactElement {
  return (
    <LoadingView>
      <Skeleton className="h-32 rounded-card" />
      <Skeleton className="h-32 rounded-card" />
      <Skeleton className="h-32 rounded-card" />
    </LoadingView>
  );
}
