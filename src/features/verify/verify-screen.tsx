import { type ReactElement, useCallback, useState } from "react";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useStore } from "zustand";

import { FormScreen } from "@/components/layout/form-scroll-view";
import { ScreenHeader } from "@/components/layout/screen-header";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useRuntime } from "@/hooks/use-runtime";
import { useVerifyAlerts } from "@/hooks/use-verify-alerts";
import { translate } from "@/i18n/translate";

import { RequestConfirmation } from "./request-confirmation";
import { RequestList } from "./request-list";
import { useSelectedRequest } from "./use-selected-request";
import { VerifyForm } from "./verify-form";
import { VerifySkeleton } from "./verify-skeleton";

const TABS = ["form", "list"] as const;

type Tab = (typeof TABS)[number];

export function VerifyScreen(): ReactElement {
  const { verify } = useRuntime();
  const isLoaded = useStore(verify.draftState, (state) => state.isLoaded);
  // A small phone needs the height of the tabs for the focused field.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [submittedRequest, setSubmittedId] = useSelectedRequest();
  const { verdictCount, failureCount } = useVerifyAlerts();
  const alertCount = verdictCount + failureCount;
  const [tab, setTab] = useState<Tab>(alertCount > 0 ? "list" : "form");

  const openTab = useCallback(
    (nextTab: Tab) => {
      setSubmittedId(null);
      setTab(nextTab);
    },
    [setSubmittedId],
  );
  const openForm = useCallback(() => openTab("form"), [openTab]);

  function renderContent(): ReactElement {
    if (!isLoaded) return <VerifySkeleton />;
    if (tab === "list") return <RequestList onOpenForm={openForm} />;
    if (!submittedRequest) return <VerifyForm onSubmitted={setSubmittedId} />;
    return (
      <RequestConfirmation
        request={submittedRequest}
        onOpenForm={openForm}
        onOpenList={() => openTab("list")}
      />
    );
  }

  return (
    <FormScreen>
      <ScreenHeader title={translate("verify.title")} />
      {!isKeyboardVisible && (
        <View className="px-4 pb-2.5">
          <SegmentedControl
            options={TABS.map((value) => ({
              value,
              label: translate(`verify.tabs.${value}`),
              badgeCount: value === "list" ? alertCount : undefined,
            }))}
            selectedValue={tab}
            onSelect={openTab}
          />
        </View>
      )}
      {renderContent()}
    </FormScreen>
  );
}
