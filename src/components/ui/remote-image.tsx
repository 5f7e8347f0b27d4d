import { Image, type ImageProps } from "expo-image";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ImageSource } from "@/hooks/use-image-source";

interface RemoteImageProps {
  /** From useImageSource, which applies data saver and the HTTPS rule. */
  source: ImageSource;
  /** Sets the size and radius of the frame that the image covers. */
  className: string;
  alt?: string;
  onLoad?: ImageProps["onLoad"];
  /** Drawn over the image. */
  children?: ReactNode;
}

export function RemoteImage({
  source,
  className,
  alt = "",
  onLoad,
  children,
}: RemoteImageProps): ReactElement {
  return (
    <View className={`overflow-hidden bg-surface-muted ${className}`}>
      <Image
        source={source.uri}
        recyclingKey={source.uri}
        onError={source.onError}
        onLoad={onLoad}
        accessibilityLabel={alt}
        contentFit="cover"
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
