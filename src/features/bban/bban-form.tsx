import { type ReactElement, useState } from "react";

import type { BankFormat } from "@/api/resources/bank-formats";
import { FormScrollView } from "@/components/layout/form-scroll-view";
import { Card } from "@/components/ui/card";
import { Footnote } from "@/components/ui/footnote";
import { SelectField } from "@/components/ui/select-field";
import { Text } from "@/components/ui/text";
import { translate } from "@/i18n/translate";

import { BbanResult, MissingResultNotice } from "./bban-result";
import { buildBban, requiresBranchInput } from "./build-bban";
import { DigitsField } from "./digits-field";

// The form card's padding and the result card with both codes.
const KEYBOARD_CLEARANCE = 190;

// A bank may publish one format for each type of account under the same code.
function getFormatKey({ bankCode, nameAr }: BankFormat): string {
  return `${bankCode} ${nameAr}`;
}

export function BbanForm({
  bankFormats,
}: {
  bankFormats: BankFormat[];
}): ReactElement {
  const [formatKey, setFormatKey] = useState<string>();
  const [branchCode, setBranchCode] = useState("");
  const [accountNumber, setAccountNumber] = useState("");

  const bankFormat = bankFormats.find(
    (format) => getFormatKey(format) === formatKey,
  );
  const result =
    bankFormat && buildBban({ bankFormat, accountNumber, branchCode });

  return (
    <FormScrollView keyboardClearance={KEYBOARD_CLEARANCE}>
      <Text color="subtle" className="px-1">
        {translate("services.bban.purpose")}
      </Text>
      <Card className="gap-3 p-3.5">
        <SelectField
          label={translate("services.bban.bank")}
          prompt={translate("services.bban.chooseBank")}
          searchLabel={translate("services.bban.searchBanks")}
          options={bankFormats.map((format) => ({
            value: getFormatKey(format),
            label: format.nameAr,
          }))}
          selectedValue={formatKey}
          onSelect={setFormatKey}
        />
        {bankFormat && requiresBranchInput(bankFormat) && (
          <DigitsField
            name="branch"
            value={branchCode}
            expectedLength={bankFormat.branchLength}
            onChangeText={setBranchCode}
          />
        )}
        <DigitsField
          name="account"
          value={accountNumber}
          expectedLength={bankFormat?.accountLength}
          onChangeText={setAccountNumber}
        />
      </Card>
      {result && "bban" in result ? (
        <BbanResult bban={result.bban} />
      ) : (
        <MissingResultNotice error={result?.error} />
      )}
      <Footnote>{translate("services.bban.privacy")}</Footnote>
    </FormScrollView>
  );
}
