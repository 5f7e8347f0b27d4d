import type { Config } from "tailwindcss";

import { THEME_COLORS } from "./src/theme/colors";

const colors = Object.fromEntries(
  Object.keys(THEME_COLORS.light).map((token) => [
    token,
    `var(--color-${token})`,
  ]),
);

export default {
  content: { relative: true, files: ["./src/**/*.{ts,tsx}"] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset has no ES module typings.
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors: { transparent: "transparent", ...colors },
    extend: {
      borderRadius: { card: "16px", control: "12px", thumbnail: "10px" },
    },
  },
} satisfies Config;
