import type {
  NavigatorScreenParams,
  RouteProp,
} from "@react-navigation/native";

import type { Section } from "./sections";
import type { WriterIdentity } from "./writer-identity";

export type TabRoutes = {
  Home: undefined;
  Map: undefined;
  Opinion: undefined;
  Video: undefined;
  Services: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Article: { articleId: string };
  Search: { query?: string } | undefined;
  SavedArticles: undefined;
  Settings: undefined;
  About: undefined;
  SectionArticles: { section: Section };
  RegionArticles: { kind: "state" | "country"; code: string };
  ControlMap: undefined;
  Writer: WriterIdentity;
  /** The whole record, because the API has no call for one video. */
  VideoPlayer: {
    id: string;
    title: string;
    thumbnailUrl: string;
    durationSec: number;
    publishedAt: string;
    streamUrl: string;
  };
  Currency: undefined;
  PrayerTimes: undefined;
  Weather: undefined;
  Matches: undefined;
  DateConverter: undefined;
  Bban: undefined;
  Verify: undefined;
};

type Routes = StackRoutes & TabRoutes;

export interface ScreenProps<RouteName extends keyof Routes> {
  route: RouteProp<Routes, RouteName>;
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types useNavigation().
    interface RootParamList extends StackRoutes {}
  }
}
