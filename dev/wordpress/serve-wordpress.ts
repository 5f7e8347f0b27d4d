import { seedWordPress } from "./seed-wordpress";
import { startWordPress } from "./start-wordpress";

const PORT = 8082;

/** Serves a WordPress site with the fictional articles until it is interrupted. */
async function serveWordPress(): Promise<void> {
  for (const signal of ["SIGINT", "SIGTERM"] as const) {
    process.on(signal, () => process.exit(0));
  }
  const site = await startWordPress(PORT);
  await seedWordPress(site);
  console.log(`EXPO_PUBLIC_WORDPRESS_URL=${site.url} npm run dev`);
}

void serveWordPress();
