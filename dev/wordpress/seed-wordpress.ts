import { createRequire } from "node:module";
import path from "node:path";

import type sharpModule from "sharp";

import { MINUTE_MS } from "../../src/lib/durations";
import type { Section } from "../../src/lib/sections";
import { formatStateName, getRegionName } from "../../src/regions/regions";
import type { Article } from "../fake-api/wire-types";
import { createContent } from "../fixtures/create-content";
import type { WordPressPost, WordPressSite } from "./start-wordpress";

const ILLUSTRATION_DIRECTORY = path.join(
  __dirname,
  "../fixtures/illustrations",
);
const UPLOAD_WIDTH = 1000;

/** Spelled and nested in the ways that newspapers do. */
const CATEGORY_PATHS: Record<Section, string> = {
  politics: "الأخبار/السياسة",
  economy: "الأخبار/الإقتصاد",
  sports: "الرياضة/كرة القدم",
  incidents: "حوادث",
  health: "Health",
  culture: "ثقافة وفنون",
  society: "المجتمع",
  technology: "أخبار التقنية",
  opinion: "منبر الرأي/أعمدة الكتّاب",
};

function listRegionTags({ stateCode, countryCode }: Article): string[] {
  const stateName = stateCode && getRegionName("state", stateCode);
  const countryName = countryCode && getRegionName("country", countryCode);
  return [stateName && formatStateName(stateName), countryName].filter(
    (name): name is string => Boolean(name),
  );
}

async function renderUpload(
  imageUrl: string,
  directory: string,
): Promise<string> {
  // Jest cannot load sharp's native module through its own module registry.
  const sharp: typeof sharpModule = createRequire(__filename)("sharp");
  const { name } = path.parse(imageUrl);
  const uploadPath = path.join(directory, `${name}.jpg`);
  await sharp(path.join(ILLUSTRATION_DIRECTORY, `${name}.svg`))
    .resize(UPLOAD_WIDTH)
    .toFile(uploadPath);
  return uploadPath;
}

/** Publishes the fake API's fictional articles on site. */
export async function seedWordPress(site: WordPressSite): Promise<void> {
  const now = Date.now();
  const posts: WordPressPost[] = [];
  for (const article of createContent(now, 0).articles) {
    posts.push({
      title: article.title,
      content: article.bodyHtml,
      excerpt: article.excerpt,
      minutesAgo: (now - Date.parse(article.publishedAt)) / MINUTE_MS,
      categories: [CATEGORY_PATHS[article.section]],
      tags: [
        ...(article.tags ?? []),
        ...listRegionTags(article),
        ...(article.isBreaking ? ["عاجل"] : []),
      ],
      author: article.authorName,
      imagePath:
        article.imageUrl &&
        (await renderUpload(article.imageUrl, site.directory)),
      imageCaption: article.imageCaption,
    });
  }
  await site.publishPosts(posts);
}
