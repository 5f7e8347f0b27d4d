/* eslint-disable @typescript-eslint/no-require-imports -- require() defers each screen's modules until it first opens. */
import type { ComponentType } from "react";

import type { StackRoutes, TabRoutes } from "@/lib/routes";

type ScreenLoaders<RouteName extends string> = Record<
  RouteName,
  () => ComponentType
>;

export const TAB_SCREEN_LOADERS: ScreenLoaders<keyof TabRoutes> = {
  Home: () => require("@/features/feed/home-screen").HomeScreen,
  Map: () => require("@/features/map/map-screen").MapScreen,
  Opinion: () => require("@/features/opinion/opinion-screen").OpinionScreen,
  Video: () => require("@/features/video/video-list-screen").VideoListScreen,
  Services: () => require("@/features/services/services-screen").ServicesScreen,
};

export const STACK_SCREEN_LOADERS: ScreenLoaders<
  Exclude<keyof StackRoutes, "Tabs">
> = {
  Article: () => require("@/features/article/article-screen").ArticleScreen,
  Search: () => require("@/features/search/search-screen").SearchScreen,
  SavedArticles: () =>
    require("@/features/saved-articles/saved-articles-screen")
      .SavedArticlesScreen,
  Settings: () => require("@/features/settings/settings-screen").SettingsScreen,
  About: () => require("@/features/settings/about-screen").AboutScreen,
  SectionArticles: () =>
    require("@/features/feed/section-articles-screen").SectionArticlesScreen,
  RegionArticles: () =>
    require("@/features/map/region-articles-screen").RegionArticlesScreen,
  ControlMap: () =>
    require("@/features/map/control-map-screen").ControlMapScreen,
  Writer: () => require("@/features/opinion/writer-screen").WriterScreen,
  VideoPlayer: () =>
    require("@/features/video/video-player-screen").VideoPlayerScreen,
  Currency: () => require("@/features/currency/currency-screen").CurrencyScreen,
  PrayerTimes: () =>
    require("@/features/prayer-times/prayer-times-screen").PrayerTimesScreen,
  Weather: () => require("@/features/weather/weather-screen").WeatherScreen,
  Matches: () => require("@/features/matches/matches-screen").MatchesScreen,
  DateConverter: () =>
    require("@/features/date-converter/date-converter-screen")
      .DateConverterScreen,
  Bban: () => require("@/features/bban/bban-screen").BbanScreen,
  Verify: () => require("@/features/verify/verify-screen").VerifyScreen,
};

/** Does ahead of time the module evaluation that would delay the first article. */
export function preloadArticleScreen(): void {
  STACK_SCREEN_LOADERS.Article();
  require("@/features/article/body/html-renderer").warmUpHtmlRenderer();
}
