import Feather from "lucide-react-native/icons/feather";
import type { ReactElement } from "react";

import { ArticleList } from "@/components/article/article-list";
import { MessageView } from "@/components/layout/message-view";
import { Screen } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { useResource } from "@/hooks/use-resource";
import { useRuntime } from "@/hooks/use-runtime";
import { translate } from "@/i18n/translate";
import type { ScreenProps } from "@/lib/routes";
import { isSameWriter } from "@/lib/writer-identity";

import { useColumns } from "./use-columns";

export function WriterScreen({ route }: ScreenProps<"Writer">): ReactElement {
  const { id = "", name } = route.params;
  const { news } = useRuntime();
  const writer = useResource(news.writersResource).data?.items.find(
    (candidate) => isSameWriter(candidate, route.params),
  );
  const columns = useColumns(writer ?? { id, name, columnTitle: "" });
  return (
    <Screen>
      <ScreenHeader title={name} />
      <ArticleList
        state={columns}
        emptyView={
          <MessageView
            icon={Feather}
            accent="violet"
            title={translate("opinion.emptyTitle")}
            message={translate("opinion.writerEmptyMessage", { name })}
          />
        }
      />
    </Screen>
  );
}
