import type { ReactElement } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useCopyText } from "@/hooks/use-copy-text";
import { translate } from "@/i18n/translate";
import { isolateLeftToRight } from "@/lib/bidi";

import { type BbanError, buildIban } from "./build-bban";

function formatInGroups(code: string): string {
  return isolateLeftToRight(code.replace(/(.{4})(?=.)/g, "$1 "));
}

interface CodeRowProps {
  kind: "bban" | "iban";
  code: string;
}

function CodeRow({ kind, code }: CodeRowProps): ReactElement {
  const copyText = useCopyText();
  return (
    <View className="flex-row items-center gap-2">
      <View accessible className="flex-1">
        <Text variant="caption" color="on-teal">
          {translate(`services.bban.labels.${kind}`)}
        </Text>
        <Text variant={kind === "bban" ? "value" : "label"} color="on-teal">
          {formatInGroups(code)}
        </Text>
      </View>
      <IconButton
        icon="copy"
        variant="surface"
        color="on-teal"
        label={translate(`services.bban.copy.${kind}`)}
        onPress={() => void copyText(code)}
      />
    </View>
  );
}

export function BbanResult({ bban }: { bban: string }): ReactElement {
  const iban = buildIban(bban);
  return (
    <>
      <View className="gap-3 rounded-card bg-teal-container p-3.5">
        <CodeRow kind="bban" code={bban} />
        {iban && (
          <>
            <View className="h-px bg-on-teal opacity-20" />
            <CodeRow kind="iban" code={iban} />
          </>
        )}
      </View>
      <Notice
        icon="user-check"
        accent="amber"
        message={translate("services.bban.confirmRecipient")}
      />
    </>
  );
}

/** Says why there is no result. error is undefined until a bank is chosen. */
export function MissingResultNotice({
  error,
}: {
  error?: BbanError;
}): ReactElement {
  if (error?.kind === "wrongBbanLength") {
    return (
      <Notice
        icon="circle-alert"
        accent="red"
        title={translate("services.bban.wrongLengthTitle")}
        message={translate("services.bban.wrongLength", {
          length: translate("services.bban.digits", {
            count: error.expectedLength,
          }),
        })}
      />
    );
  }
  const isIncomplete = !error || error.kind === "empty";
  return (
    <Notice
      icon="landmark"
      accent="slate"
      message={translate(
        isIncomplete ? "services.bban.incomplete" : "services.bban.invalid",
      )}
    />
  );
}
