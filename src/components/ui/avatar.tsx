import { cx } from "class-variance-authority";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useImageSource } from "@/hooks/use-image-source";
import { type Accent, ACCENT_BACKGROUND_CLASSES } from "@/theme/accents";

import { RemoteImage } from "./remote-image";
import { Text } from "./text";

const AVATAR_ACCENTS: Accent[] = ["violet", "amber", "teal", "green", "blue"];

const SIZES = {
  small: { className: "h-6 w-6", fontSize: 12 },
  regular: { className: "h-11 w-11", fontSize: 15 },
  large: { className: "h-[72px] w-[72px]", fontSize: 26 },
};

function selectAccent(name: string): Accent {
  const codeSum = [...name].reduce(
    (sum, letter) => sum + letter.charCodeAt(0),
    0,
  );
  return AVATAR_ACCENTS[codeSum % AVATAR_ACCENTS.length]!;
}

/** Skips the definite article. An isolated haa would read as the digit five. */
function getInitial(name: string): string {
  const initial =
    name.replace(/^ال(?=\S)/, "").match(/[A-Za-z\u0621-\u064A]/)?.[0] ?? "";
  return initial === "ه" ? "هـ" : initial;
}

export function Avatar({
  name,
  imageUrl,
  size = "regular",
}: {
  name: string;
  imageUrl?: string;
  size?: keyof typeof SIZES;
}): ReactElement {
  const source = useImageSource(imageUrl);
  const { className, fontSize } = SIZES[size];
  if (source)
    return (
      <RemoteImage source={source} className={`${className} rounded-full`} />
    );

  const accent = selectAccent(name);
  return (
    <View
      aria-hidden
      className={cx(
        "items-center justify-center rounded-full",
        className,
        ACCENT_BACKGROUND_CLASSES[accent],
      )}
    >
      <Text
        variant="label"
        color={`on-${accent}`}
        align="center"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.7 }}
      >
        {getInitial(name)}
      </Text>
    </View>
  );
}
