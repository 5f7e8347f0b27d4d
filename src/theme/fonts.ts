import { loadAsync } from "expo-font";

import { FONT_FAMILIES } from "./typography";

export function loadFonts(): Promise<void> {
  return loadAsync({
    [FONT_FAMILIES.serif]: require("../../assets/fonts/NotoNaskhArabic-Regular.ttf"),
    [FONT_FAMILIES.serifBold]: require("../../assets/fonts/NotoNaskhArabic-Bold.ttf"),
    [FONT_FAMILIES.sans]: require("../../assets/fonts/NotoSansArabic-Regular.ttf"),
    [FONT_FAMILIES.sansBold]: require("../../assets/fonts/NotoSansArabic-SemiBold.ttf"),
    [FONT_FAMILIES.icons]: require("../../assets/fonts/Lucide.ttf"),
  });
}
