import type { ReactElement } from "react";

import { FloatingBar, FloatingBarItem } from "@/components/layout/floating-bar";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { translate } from "@/i18n/translate";
import { isolateLeftToRight } from "@/lib/bidi";

import type { Listening, Playback } from "./use-listening";

const RATES = [0.75, 1, 1.25, 1.5] as const;

function RateButton({
  rate,
  onChange,
}: {
  rate: number;
  onChange: (rate: number) => void;
}): ReactElement {
  const label = translate("listening.rate");
  return (
    <Touchable
      label={label}
      aria-valuetext={String(rate)}
      onPress={() => onChange(RATES.find((next) => next > rate) ?? RATES[0])}
      className="flex-1 justify-center"
    >
      <Text
        variant="chipBold"
        align="center"
        allowFontScaling={false}
        style={{ lineHeight: 23 }}
      >
        {isolateLeftToRight(`${rate}×`)}
      </Text>
      <Text
        variant="tab"
        color="subtle"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface ListeningBarProps {
  listening: Listening;
  onChange: (changes: Partial<Playback>) => void;
  onClose: () => void;
}

export function ListeningBar({
  listening: { index, paragraphs, rate, isPaused },
  onChange,
  onClose,
}: ListeningBarProps): ReactElement {
  return (
    <FloatingBar role="toolbar">
      <RateButton
        rate={rate}
        onChange={(nextRate) => onChange({ rate: nextRate })}
      />
      <FloatingBarItem
        icon="chevron-up"
        label={translate("listening.previous")}
        isDisabled={index === 0}
        onPress={() => onChange({ index: index - 1 })}
      />
      <Touchable
        label={translate(isPaused ? "listening.resume" : "listening.pause")}
        onPress={() => onChange({ isPaused: !isPaused })}
        className="w-[22%] items-center justify-center rounded-full bg-primary"
      >
        <Icon
          icon={isPaused ? "play-filled" : "pause-filled"}
          color="on-primary"
          size={24}
        />
      </Touchable>
      <FloatingBarItem
        icon="chevron-down"
        label={translate("listening.next")}
        isDisabled={index === paragraphs.length - 1}
        onPress={() => onChange({ index: index + 1 })}
      />
      <FloatingBarItem
        icon="x"
        label={translate("common.close")}
        onPress={onClose}
      />
    </FloatingBar>
  );
}
