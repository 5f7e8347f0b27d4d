import rootConfig from "../tailwind.config";

// The Tailwind CLI reads the config of the directory that Expo runs in.
export default {
  ...rootConfig,
  content: { relative: true, files: ["../src/**/*.{ts,tsx}"] },
};
