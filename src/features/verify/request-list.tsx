import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { CardList } from "@/components/layout/card-list";
import { MessageView } from "@/components/layout/message-view";
import { OfflineBanner } from "@/components/layout/offline-banner";
import { useRuntime } from "@/hooks/use-runtime";
import { translate } from "@/i18n/translate";
import { hasDraftText } from "@/stores/verify/draft-store";
import {
  hasUnseenVerdict,
  type VerifyRequest,
} from "@/stores/verify/verify-request";

import { DeleteRequestSheet } from "./confirmation-sheets";
import { DraftCard } from "./draft-card";
import { RequestCard } from "./request-card";
import { RequestDetailsSheet } from "./request-details-sheet";
import { useSelectedRequest } from "./use-selected-request";
import { useStatusRefresh } from "./use-status-refresh";
import { VerifySkeleton } from "./verify-skeleton";

/** The ids whose verdict has been unseen since mount, even if now seen. */
function useNewVerdictIds(requests: VerifyRequest[]): string[] {
  const [ids, setIds] = useState<string[]>([]);
  const addedIds = requests
    .filter(
      (request) => hasUnseenVerdict(request) && !ids.includes(request.localId),
    )
    .map(({ localId }) => localId);
  if (addedIds.length > 0) setIds([...ids, ...addedIds]);
  return ids;
}

export function RequestList({
  onOpenForm,
}: {
  onOpenForm: () => void;
}): ReactElement {
  const { verify } = useRuntime();
  const { requests, hasLoadedAccepted } = useStore(verify.requestState);
  const hasDraft = useStore(verify.draftState, ({ draft }) =>
    hasDraftText(draft.fields),
  );
  const refreshState = useStatusRefresh();
  const [openedRequest, setOpenedId] = useSelectedRequest();
  const [requestToDelete, setIdToDelete] = useSelectedRequest();
  const newIds = useNewVerdictIds(requests);
  const isNew = ({ localId }: VerifyRequest): boolean =>
    newIds.includes(localId);

  if (!hasLoadedAccepted) return <VerifySkeleton />;
  if (requests.length === 0 && !hasDraft) {
    return (
      <MessageView
        icon="shield-check"
        title={translate("verify.list.emptyTitle")}
        message={translate("verify.list.emptyMessage")}
        action={{
          label: translate("verify.list.emptyAction"),
          onPress: onOpenForm,
        }}
      />
    );
  }

  return (
    <>
      <OfflineBanner state={refreshState} />
      <CardList
        data={[
          ...requests.filter(isNew),
          ...requests.filter((request) => !isNew(request)),
        ]}
        revision={newIds.join()}
        keyExtractor={(request) => request.localId}
        onRefresh={refreshState.refresh}
        ListHeaderComponent={
          hasDraft ? (
            <View className="px-4 pb-2.5">
              <DraftCard onOpen={onOpenForm} />
            </View>
          ) : null
        }
        renderCard={(request) => (
          <RequestCard
            request={request}
            isNew={isNew(request)}
            onOpen={setOpenedId}
            onDelete={setIdToDelete}
            onOpenForm={onOpenForm}
          />
        )}
      />
      {openedRequest && (
        <RequestDetailsSheet
          request={openedRequest}
          onClose={() => setOpenedId(null)}
        />
      )}
      {requestToDelete && (
        <DeleteRequestSheet
          request={requestToDelete}
          onClose={() => setIdToDelete(null)}
        />
      )}
    </>
  );
}
