import { readdirSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

import type { Express } from "express";
import type sharpModule from "sharp";

import { HttpError } from "../http-error";
import { applyFault } from "../middleware/apply-fault";
import type { ServerState } from "../server-state";

const FIXTURES_DIRECTORY = path.join(__dirname, "../../fixtures");
const IMMUTABLE_CACHE_CONTROL = "public, max-age=31536000, immutable";
const WEBP_QUALITY = 65;

interface ImageVariant {
  directory: string;
  width: number;
  height?: number;
}

const IMAGE_VARIANTS = new Map<string, ImageVariant>([
  ["images", { directory: "illustrations", width: 780 }],
  ["thumbnails", { directory: "illustrations", width: 240, height: 240 }],
  ["avatars", { directory: "avatars", width: 144 }],
]);

const webpByPath = new Map<string, Promise<Buffer>>();

function resolveFixtureFile(directory: string, fileName: string): string {
  const directoryPath = path.join(FIXTURES_DIRECTORY, directory);
  if (!readdirSync(directoryPath).includes(fileName)) {
    throw new HttpError(404, `fixtures/${directory} has no ${fileName}`);
  }
  return path.join(directoryPath, fileName);
}

function renderWebp(name: string, variant: ImageVariant): Promise<Buffer> {
  // Loaded on first use: most tests request no image, and sharp loads slowly.
  const sharp: typeof sharpModule = createRequire(__filename)("sharp");
  return sharp(resolveFixtureFile(variant.directory, `${name}.svg`))
    .resize(variant.width, variant.height)
    .webp({ quality: WEBP_QUALITY })
    .toBuffer();
}

export function addMediaRoutes(app: Express, state: ServerState): void {
  for (const [variantName, variant] of IMAGE_VARIANTS) {
    app.get(
      `/media/${variantName}/:name.webp`,
      applyFault(state.faults, "images"),
      async (request, response) => {
        const pendingWebp =
          webpByPath.get(request.path) ??
          renderWebp(String(request.params.name), variant);
        webpByPath.set(request.path, pendingWebp);
        const webp = await pendingWebp;
        response.set("Cache-Control", IMMUTABLE_CACHE_CONTROL);
        response.type("webp").send(webp);
      },
    );
  }

  app.get(
    "/media/videos/:fileName",
    applyFault(state.faults, "video-streams"),
    (request, response) => {
      const fileName = String(request.params.fileName);
      response.sendFile(resolveFixtureFile("videos", fileName), {
        // The checkout may be under a directory whose name starts with a dot.
        dotfiles: "allow",
        headers: { "Cache-Control": "no-cache" },
      });
    },
  );
}
