import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { translate } from "@/i18n/translate";

import { ImageLoader, type ImageState } from "./image-loader";
import { ViewableImage } from "./viewable-image";

const ASPECT_RATIO = 16 / 9;

function Caption({ text }: { text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5 px-5 pt-1.5">
      <Icon icon="camera" color="muted" size={14} />
      <Text selectable variant="caption" color="muted" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

/** Stands beside the back button. */
function RequestRow({ hasFailed, request }: ImageState): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center justify-end gap-2 pe-4 ps-[72px] pt-2">
      {hasFailed && (
        <Text
          aria-live="polite"
          variant="caption"
          color="muted"
          className="flex-1"
        >
          {translate("article.imageFailed")}
        </Text>
      )}
      <Button
        variant="tonal"
        size="compact"
        icon={hasFailed ? undefined : "image-down"}
        label={translate(hasFailed ? "common.retry" : "article.loadImage")}
        onPress={request}
      />
    </View>
  );
}

interface LeadImageProps {
  url: string | undefined;
  caption: string | undefined;
}

export const LeadImage = memo(function LeadImage({
  url,
  caption,
}: LeadImageProps): ReactElement {
  function renderState(state: ImageState): ReactElement {
    // Offline, the article is text-only. The empty row clears the back button.
    if (!url || (state.hasFailed && !state.isRequested)) {
      return <View className="h-14" />;
    }
    return (
      <>
        {state.source ? (
          <ViewableImage
            source={state.source}
            description={caption}
            aspectRatio={ASPECT_RATIO}
          />
        ) : (
          <RequestRow {...state} />
        )}
        {caption ? <Caption text={caption} /> : null}
      </>
    );
  }

  return <ImageLoader url={url}>{renderState}</ImageLoader>;
});
