import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import type { Writer } from "@/api/resources/writers";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { translate } from "@/i18n/translate";

import { ColumnCard } from "./column-card";
import { useWriterColumns } from "./use-writer-columns";
import { WriterColumnList } from "./writer-column-list";

function WriterPageLink({ writer }: { writer: Writer }): ReactElement {
  const navigation = useNavigation();
  const { id, name } = writer;
  const label = translate("opinion.openWriterPage", { name });
  return (
    <Touchable
      label={label}
      onPress={() => navigation.navigate("Writer", { id, name })}
      className="mx-4 mb-2.5 flex-row items-center gap-2 rounded-control bg-violet-container px-4 py-2"
    >
      <Text variant="bodyBold" color="on-violet" className="flex-1">
        {label}
      </Text>
      <Icon icon="chevron-left" color="on-violet" size={18} />
    </Touchable>
  );
}

/** What Opinion lists while writer's chip is selected. */
export function FilteredColumns({
  writer,
  onRemoveFilter,
}: {
  writer: Writer;
  onRemoveFilter: () => void;
}): ReactElement {
  const columns = useWriterColumns(writer);
  return (
    <WriterColumnList
      columns={columns}
      writerName={writer.name}
      header={<WriterPageLink writer={writer} />}
      renderCard={(column) => (
        <ColumnCard
          column={column}
          writer={writer}
          isOffline={columns.failure === "connection"}
        />
      )}
      emptyAction={{
        label: translate("opinion.showAllWriters"),
        onPress: onRemoveFilter,
      }}
    />
  );
}
