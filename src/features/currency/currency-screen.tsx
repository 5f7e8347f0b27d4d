import Banknote from "lucide-react-native/icons/banknote";
import type { ReactElement } from "react";

import { ratesResource } from "@/api/resources/rates";
import { MessageView } from "@/components/layout/message-view";
import { QueryStateView } from "@/components/layout/query-state-view";
import { Screen } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { Skeleton } from "@/components/ui/skeleton";
import { useResource } from "@/hooks/use-resource";
import { translate } from "@/i18n/translate";

import { CurrencyContent } from "./currency-content";
import { listForeignRates } from "./currency-pair";

export function CurrencyScreen(): ReactElement {
  const state = useResource(ratesResource);

  return (
    <Screen>
      <ScreenHeader title={translate("services.currency.title")} />
      <QueryStateView
        state={state}
        skeleton={
          <>
            <Skeleton className="h-64 rounded-card" />
            <Skeleton className="my-1 h-4 w-48 rounded-full" />
            <Skeleton className="h-96 rounded-card" />
          </>
        }
      >
        {({ items, marketLabelAr }) => {
          const rates = listForeignRates(items);
          return rates.length > 0 ? (
            <CurrencyContent
              rates={rates}
              marketLabel={marketLabelAr}
              onRefresh={state.refresh}
            />
          ) : (
            <MessageView
              icon={Banknote}
              accent="green"
              title={translate("services.currency.emptyTitle")}
              message={translate("services.currency.emptyMessage")}
              action={{
                label: translate("services.refresh"),
                onPress: state.retry,
              }}
            />
          );
        }}
      </QueryStateView>
    </Screen>
  );
}
