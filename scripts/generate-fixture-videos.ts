// Encodes dev/fixtures/videos/*.mp4 from the illustrations. Needs ffmpeg on PATH.
import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import sharp from "sharp";

import { CLIP_ILLUSTRATIONS } from "../dev/fixtures/create-videos";

const FIXTURES_DIRECTORY = path.join(__dirname, "../dev/fixtures");
const SCENE_SECONDS = 6;
const FRAMES_PER_SECOND = 24;

/** Zooms slowly into each of `sceneCount` inputs, then concatenates them. */
function buildFilterGraph(sceneCount: number): string {
  const zoomFilter = [
    "zoompan=z='1+0.001*on':x='(iw-iw/zoom)/2':y='(ih-ih/zoom)/2'",
    `d=${SCENE_SECONDS * FRAMES_PER_SECOND}:s=640x360:fps=${FRAMES_PER_SECOND}`,
  ].join(":");
  const labels = Array.from({ length: sceneCount }, (_, i) => `[scene${i}]`);
  const sceneFilters = labels.map((label, i) => `[${i}]${zoomFilter}${label}`);
  return [...sceneFilters, `${labels.join("")}concat=n=${sceneCount}`].join(
    ";",
  );
}

async function encodeClip(
  clip: string,
  illustrations: string[],
  temporaryDirectory: string,
): Promise<void> {
  const inputArguments: string[] = [];
  for (const name of illustrations) {
    const imagePath = path.join(temporaryDirectory, `${name}.png`);
    await sharp(path.join(FIXTURES_DIRECTORY, "illustrations", `${name}.svg`))
      .resize(2560, 1440)
      .toFile(imagePath);
    inputArguments.push("-i", imagePath);
  }
  const outputPath = path.join(FIXTURES_DIRECTORY, "videos", `${clip}.mp4`);
  execFileSync("ffmpeg", [
    ...["-y", "-loglevel", "error", ...inputArguments],
    ...["-filter_complex", buildFilterGraph(illustrations.length)],
    ...["-c:v", "libx264", "-profile:v", "main", "-pix_fmt", "yuv420p"],
    ...["-crf", "30", "-movflags", "+faststart", outputPath],
  ]);
  console.log(`${clip}.mp4: ${statSync(outputPath).size} bytes`);
}

async function generateFixtureVideos(): Promise<void> {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), "mogran-clips-"));
  try {
    for (const [clip, illustrations] of Object.entries(CLIP_ILLUSTRATIONS)) {
      await encodeClip(clip, illustrations, temporaryDirectory);
    }
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

void generateFixtureVideos();
