import type {
  CustomMixedRenderer,
  CustomTextualRenderer,
} from "@native-html/render";
import { useContext } from "react";

import { useOpenUrl } from "@/hooks/use-open-url";
import { useThemeColors } from "@/theme/theme-provider";

import { BodyTextStyleContext, getNodeText } from "./block-content";
import { getBoldFontFamily } from "./body-text";

// Native text cannot shift its baseline, so digits use Unicode's own forms.
const SUBSCRIPT_DIGITS = "₀₁₂₃₄₅₆₇₈₉";
const SUPERSCRIPT_DIGITS = "⁰¹²³⁴⁵⁶⁷⁸⁹";

export const BoldRenderer: CustomTextualRenderer = ({
  TDefaultRenderer,
  ...props
}) => {
  const fontFamily = getBoldFontFamily(
    useContext(BodyTextStyleContext).variant,
  );
  return <TDefaultRenderer {...props} style={{ fontFamily }} />;
};

export const LinkRenderer: CustomMixedRenderer = ({
  TDefaultRenderer,
  ...props
}) => {
  const { primary } = useThemeColors();
  const openUrl = useOpenUrl();
  const { href = "" } = props.tnode.attributes;
  return (
    <TDefaultRenderer
      {...props}
      style={{ color: primary, textDecorationLine: "underline" }}
      onPress={() => openUrl(href)}
    />
  );
};

export const ScriptRenderer: CustomTextualRenderer = ({
  TDefaultRenderer,
  ...props
}) => {
  const digits =
    props.tnode.tagName === "sub" ? SUBSCRIPT_DIGITS : SUPERSCRIPT_DIGITS;
  return (
    <TDefaultRenderer {...props} style={undefined}>
      {getNodeText(props.tnode).replace(/\d/g, (digit) =>
        digits.charAt(Number(digit)),
      )}
    </TDefaultRenderer>
  );
};
