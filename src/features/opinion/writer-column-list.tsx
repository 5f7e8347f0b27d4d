import type { ReactElement } from "react";

import type { ArticleSummary } from "@/api/resources/articles";
import {
  Message,
  type MessageProps,
  MessageView,
} from "@/components/layout/message-view";
import { PagedList } from "@/components/layout/paged-list";
import { PagedListFooter } from "@/components/layout/paged-list-footer";
import { Button } from "@/components/ui/button";
import { translate } from "@/i18n/translate";

import { ColumnsSkeleton } from "./columns-skeleton";
import type { ColumnList } from "./use-writer-columns";

interface WriterColumnListProps {
  columns: ColumnList;
  writerName: string;
  header: ReactElement;
  renderCard: (column: ArticleSummary) => ReactElement;
  emptyAction: MessageProps["action"];
}

/** Older columns load on a tap, because finding a few can cost three pages. */
export function WriterColumnList({
  columns,
  writerName: name,
  header,
  renderCard,
  emptyAction,
}: WriterColumnListProps): ReactElement {
  const { data, nextPageStatus, loadNextPage } = columns;

  const footer = (
    <>
      {data?.length === 0 && (
        <Message
          icon="feather"
          accent="violet"
          title={translate("opinion.noRecentTitle")}
          message={translate("opinion.noRecentMessage", { name })}
        />
      )}
      {nextPageStatus === "available" ? (
        <Button
          variant="tonal"
          label={translate("opinion.showOlder")}
          onPress={loadNextPage}
          className="mx-4"
        />
      ) : (
        <PagedListFooter status={nextPageStatus} onRetry={loadNextPage} />
      )}
    </>
  );

  return (
    <PagedList
      state={columns}
      header={header}
      footer={footer}
      renderCard={renderCard}
      skeleton={<ColumnsSkeleton />}
      emptyView={
        <MessageView
          icon="feather"
          accent="violet"
          title={translate("opinion.emptyTitle")}
          message={translate("opinion.writerEmptyMessage", { name })}
          action={emptyAction}
        />
      }
    />
  );
}
