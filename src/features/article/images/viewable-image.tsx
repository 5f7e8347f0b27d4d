import type { ImageProps } from "expo-image";
import { type ReactElement, useState } from "react";

import { RemoteImage } from "@/components/ui/remote-image";
import { Touchable } from "@/components/ui/touchable";
import type { ImageSource } from "@/hooks/use-image-source";
import { translate } from "@/i18n/translate";

import { ImageViewer } from "./image-viewer";

interface ViewableImageProps {
  source: ImageSource;
  description: string | undefined;
  aspectRatio: number;
  isRounded?: boolean;
  onLoad?: ImageProps["onLoad"];
}

/** An image that fills its parent's width and opens full screen on a tap. */
export function ViewableImage({
  source,
  description,
  aspectRatio,
  isRounded = false,
  onLoad,
}: ViewableImageProps): ReactElement {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const action = translate("article.viewImage");

  return (
    <>
      <Touchable
        label={description ? `${action}، ${description}` : action}
        onPress={() => setIsViewerOpen(true)}
        className="w-full"
        style={{ aspectRatio }}
      >
        <RemoteImage
          source={source}
          className={isRounded ? "flex-1 rounded-control" : "flex-1"}
          onLoad={onLoad}
        />
      </Touchable>
      {isViewerOpen && (
        <ImageViewer
          uri={source.uri}
          description={description}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}
