import type { ReactElement } from "react";

import { ratesResource } from "@/api/resources/rates";
import { MessageView } from "@/components/layout/message-view";
import { QueryStateView } from "@/components/layout/query-state-view";
import { FormScreen } from "@/components/layout/form-scroll-view";
import { ScreenHeader } from "@/components/layout/screen-header";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Skeleton } from "@/components/ui/skeleton";
import { useResource } from "@/hooks/use-resource";
import { useShare } from "@/hooks/use-share";
import { translate } from "@/i18n/translate";
import { useIsLargeText } from "@/theme/theme-provider";

import { CurrencyContent } from "./currency-content";
import { listForeignRates } from "./currency-pair";
import { buildRatesMessage } from "./describe-rates";

function ShareButton({ onPress }: { onPress: () => void }): ReactElement {
  const props = {
    icon: "share-2",
    label: translate("common.share"),
    onPress,
  } as const;
  return useIsLargeText() ? (
    <IconButton variant="tonal" {...props} />
  ) : (
    <Button variant="tonal" size="compact" {...props} />
  );
}

export function CurrencyScreen(): ReactElement {
  const state = useResource(ratesResource);
  const share = useShare();
  const rates = listForeignRates(state.data?.items ?? []);

  return (
    <FormScreen>
      <ScreenHeader title={translate("services.currency.title")}>
        {rates.length > 0 && (
          <ShareButton
            onPress={() =>
              share(...buildRatesMessage(rates, state.data?.marketLabelAr))
            }
          />
        )}
      </ScreenHeader>
      <QueryStateView
        state={state}
        skeleton={
          <>
            <Skeleton className="h-56 rounded-card" />
            <Skeleton className="my-1 h-4 w-48 rounded-full" />
            <Skeleton className="h-96 rounded-card" />
          </>
        }
      >
        {(table) =>
          rates.length > 0 ? (
            <CurrencyContent
              rates={rates}
              table={table}
              onRefresh={state.refresh}
            />
          ) : (
            <MessageView
              icon="banknote"
              accent="green"
              title={translate("services.currency.emptyTitle")}
              message={translate("services.currency.emptyMessage")}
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
