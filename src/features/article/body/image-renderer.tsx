import type { TNode } from "@native-html/render";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { translate } from "@/i18n/translate";

import { ImageLoader, type ImageState } from "../images/image-loader";
import { ViewableImage } from "../images/viewable-image";

const DEFAULT_ASPECT_RATIO = 16 / 10;

function ImagePlaceholder({
  alt,
  state: { hasFailed, request },
}: {
  alt: string | undefined;
  state: ImageState;
}): ReactElement {
  const label = translate(
    hasFailed ? "articleBody.imageFailed" : "article.loadImage",
  );
  return (
    <Touchable
      label={alt ? `${label}، ${alt}` : label}
      onPress={request}
      className="items-center gap-1 rounded-control bg-surface-muted p-4"
    >
      <Icon
        icon={hasFailed ? "image-off" : "image-down"}
        color="primary"
        size={24}
      />
      <Text
        variant="bodyBold"
        color="primary"
        align="center"
        className="self-stretch"
      >
        {label}
      </Text>
      {alt ? (
        <Text
          variant="caption"
          color="muted"
          align="center"
          className="self-stretch"
        >
          {alt}
        </Text>
      ) : null}
    </Touchable>
  );
}

export function ImageRenderer({ tnode }: { tnode: TNode }): ReactElement {
  const { src, alt } = tnode.attributes;
  const declaredWidth = Number(tnode.attributes.width);
  // The declared size reserves the space, so that text does not move on load.
  const [{ width, height }, setSize] = useState({
    width: declaredWidth,
    height: Number(tnode.attributes.height),
  });

  return (
    <ImageLoader url={src}>
      {(state) =>
        state.source ? (
          // Yoga applies aspectRatio before maxWidth, so each has its own view.
          <View
            testID="body-image-frame"
            className="w-full self-center"
            style={{ maxWidth: declaredWidth || undefined }}
          >
            <ViewableImage
              source={state.source}
              description={alt}
              aspectRatio={width / height || DEFAULT_ASPECT_RATIO}
              isRounded
              onLoad={(event) => setSize(event.source)}
            />
          </View>
        ) : (
          <ImagePlaceholder alt={alt} state={state} />
        )
      }
    </ImageLoader>
  );
}
