import ImageDown from "lucide-react-native/icons/image-down";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { RemoteImage } from "@/components/ui/remote-image";
import { useImageSource } from "@/hooks/use-image-source";
import { useSetting } from "@/hooks/use-settings";
import { translate } from "@/i18n/translate";

interface ArticleImageProps {
  imageUrl: string | undefined;
  caption: string | undefined;
}

/** The lead image. Without one, an empty row clears the back button. */
export function ArticleImage({
  imageUrl,
  caption,
}: ArticleImageProps): ReactElement {
  const isDataSaverEnabled = useSetting("isDataSaverEnabled");
  const [isRequested, setIsRequested] = useState(false);
  const source = useImageSource(imageUrl, isRequested);

  if (!source) {
    return (
      <View className="min-h-14 items-end justify-end px-4">
        {imageUrl && isDataSaverEnabled && !isRequested ? (
          <Button
            variant="tonal"
            size="compact"
            icon={ImageDown}
            label={translate("article.loadImage")}
            onPress={() => setIsRequested(true)}
          />
        ) : null}
      </View>
    );
  }
  return (
    <RemoteImage
      source={source}
      alt={caption}
      className="aspect-video w-full"
    />
  );
}
