import { type ReactElement, useState } from "react";

import { type ImageSource, useImageSource } from "@/hooks/use-image-source";
import { useSetting } from "@/hooks/use-settings";

export interface ImageState {
  /** null after a failure, and under data saver until request is called. */
  source: ImageSource | null;
  isRequested: boolean;
  hasFailed: boolean;
  request: () => void;
}

interface ImageLoaderProps {
  url: string | undefined;
  children: (state: ImageState) => ReactElement;
}

function LoadAttempt({
  url,
  isRequested,
  request,
  children,
}: ImageLoaderProps &
  Pick<ImageState, "isRequested" | "request">): ReactElement {
  const source = useImageSource(url, isRequested);
  const isDataSaverEnabled = useSetting("isDataSaverEnabled");
  const hasFailed = !source && (isRequested || !isDataSaverEnabled);
  return children({ source, isRequested, hasFailed, request });
}

/** An image that the reader can request under data saver, and retry. */
export function ImageLoader(props: ImageLoaderProps): ReactElement {
  const [requestCount, setRequestCount] = useState(0);
  return (
    // A new key discards the state of a failed load, which retries it.
    <LoadAttempt
      key={requestCount}
      {...props}
      isRequested={requestCount > 0}
      request={() => setRequestCount(requestCount + 1)}
    />
  );
}
