import { Share } from "react-native";

import type { ShareSheet } from "./dependencies";

export const systemShareSheet: ShareSheet = {
  async shareText(message) {
    await Share.share({ message });
  },
};
