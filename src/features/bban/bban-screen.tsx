import type { ReactElement } from "react";

import { bankFormatsResource } from "@/api/resources/bank-formats";
import { MessageView } from "@/components/layout/message-view";
import { QueryStateView } from "@/components/layout/query-state-view";
import { FormScreen } from "@/components/layout/form-scroll-view";
import { ScreenHeader } from "@/components/layout/screen-header";
import { Skeleton } from "@/components/ui/skeleton";
import { useResource } from "@/hooks/use-resource";
import { translate } from "@/i18n/translate";

import { BbanForm } from "./bban-form";

// The result moves money, so each opening checks for a corrected format.
const CHECKED_FORMATS_RESOURCE = { ...bankFormatsResource, staleTimeMs: 0 };

export function BbanScreen(): ReactElement {
  const state = useResource(CHECKED_FORMATS_RESOURCE);

  return (
    <FormScreen>
      <ScreenHeader title={translate("services.bban.title")} />
      <QueryStateView
        state={state}
        skeleton={
          <>
            <Skeleton className="h-52 rounded-card" />
            <Skeleton className="h-12 rounded-card" />
          </>
        }
      >
        {({ items }) =>
          items.length > 0 ? (
            <BbanForm bankFormats={items} />
          ) : (
            <MessageView
              icon="landmark"
              accent="teal"
              title={translate("services.bban.emptyTitle")}
              message={translate("services.bban.emptyMessage")}
              action={{
                label: translate("services.refresh"),
                onPress: state.retry,
              }}
            />
          )
        }
      </QueryStateView>
    </FormScreen>
  );
}
