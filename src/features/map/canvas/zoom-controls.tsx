import { cx } from "class-variance-authority";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { translate } from "@/i18n/translate";

import { isSameCamera, zoomCamera } from "./camera";
import type { MapArea, MapCamera } from "./use-map-camera";

const ZOOM_STEP = 2;

// Reset appears on the inner side, so the zoom buttons never move under a thumb.
const EDGE_CLASSES = { top: "top-2", bottom: "bottom-2 flex-col-reverse" };

interface ZoomControlsProps {
  mapCamera: MapCamera;
  edge: MapArea["controlsEdge"];
}

export const ZoomControls = memo(function ZoomControls({
  mapCamera,
  edge,
}: ZoomControlsProps): ReactElement {
  const { camera, initialCamera, limits, animateCamera } = mapCamera;
  const zoomedIn = zoomCamera(camera, ZOOM_STEP, camera, limits);
  const zoomedOut = zoomCamera(camera, 1 / ZOOM_STEP, camera, limits);

  return (
    <View
      className={cx(
        "absolute end-2 rounded-full border border-border bg-surface",
        EDGE_CLASSES[edge],
      )}
    >
      <View>
        <IconButton
          icon="plus"
          label={translate("map.zoomIn")}
          isDisabled={isSameCamera(camera, zoomedIn)}
          onPress={() => animateCamera(zoomedIn)}
        />
        <IconButton
          icon="minus"
          label={translate("map.zoomOut")}
          isDisabled={isSameCamera(camera, zoomedOut)}
          onPress={() => animateCamera(zoomedOut)}
        />
      </View>
      {!isSameCamera(camera, initialCamera) && (
        <IconButton
          icon="rotate-ccw"
          color="primary"
          label={translate("map.resetView")}
          onPress={() => animateCamera(initialCamera)}
        />
      )}
    </View>
  );
});
