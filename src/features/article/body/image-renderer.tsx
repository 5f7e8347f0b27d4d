import type { TNode } from "@native-html/render";
import ImageDown from "lucide-react-native/icons/image-down";
import ImageOff from "lucide-react-native/icons/image-off";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { RemoteImage } from "@/components/ui/remote-image";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useImageSource } from "@/hooks/use-image-source";
import { useSetting } from "@/hooks/use-settings";
import { translate } from "@/i18n/translate";

const DEFAULT_ASPECT_RATIO = 16 / 10;

interface BodyImageProps {
  attributes: TNode["attributes"];
  isRequested: boolean;
  onRequest: () => void;
}

function BodyImage({
  attributes,
  isRequested,
  onRequest,
}: BodyImageProps): ReactElement {
  const source = useImageSource(attributes.src, isRequested);
  const isDataSaverEnabled = useSetting("isDataSaverEnabled");
  // The declared size reserves the space, so that text does not move on load.
  const [{ width, height }, setSize] = useState({
    width: Number(attributes.width),
    height: Number(attributes.height),
  });

  if (source) {
    return (
      <View
        testID="body-image"
        className="w-full self-center"
        style={{
          aspectRatio: width / height || DEFAULT_ASPECT_RATIO,
          maxWidth: Number(attributes.width) || undefined,
        }}
      >
        <RemoteImage
          source={source}
          alt={attributes.alt}
          className="flex-1 rounded-control"
          onLoad={(event) => setSize(event.source)}
        />
      </View>
    );
  }

  const hasFailed = isRequested || !isDataSaverEnabled;
  const label = translate(
    hasFailed ? "articleBody.imageFailed" : "article.loadImage",
  );
  return (
    <Touchable
      label={attributes.alt ? `${label}، ${attributes.alt}` : label}
      onPress={onRequest}
      className="items-center gap-1 rounded-control bg-surface-muted p-4"
    >
      <Icon icon={hasFailed ? ImageOff : ImageDown} color="primary" size={24} />
      <Text
        variant="bodyBold"
        color="primary"
        align="center"
        className="self-stretch"
      >
        {label}
      </Text>
      {attributes.alt ? (
        <Text
          variant="caption"
          color="muted"
          align="center"
          className="self-stretch"
        >
          {attributes.alt}
        </Text>
      ) : null}
    </Touchable>
  );
}

export function ImageRenderer({ tnode }: { tnode: TNode }): ReactElement {
  const [requestCount, setRequestCount] = useState(0);
  return (
    // A new key discards the state of a failed load, which retries it.
    <BodyImage
      key={requestCount}
      attributes={tnode.attributes}
      isRequested={requestCount > 0}
      onRequest={() => setRequestCount(requestCount + 1)}
    />
  );
}
