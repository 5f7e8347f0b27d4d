import type { Section } from "../../src/lib/sections";

// A media URL that starts with "/" gets the request's origin when it is sent.

export interface Article {
  id: string;
  title: string;
  excerpt: string;
  bodyHtml: string;
  section: Section;
  publishedAt: string;
  canonicalUrl: string;
  isBreaking: boolean;
  breakingExpiresAt?: string;
  authorName?: string;
  writerId?: string;
  imageUrl?: string;
  thumbnailUrl?: string;
  imageCaption?: string;
  stateCode?: string;
  countryCode?: string;
  tags?: string[];
}

export interface BreakingItem {
  articleId: string;
  title: string;
  createdAt: string;
  expiresAt?: string;
}

export interface Writer {
  id: string;
  name: string;
  columnTitle: string;
  avatarUrl?: string;
}

export interface Video {
  id: string;
  title: string;
  thumbnailUrl: string;
  durationSec: number;
  publishedAt: string;
  streamUrl: string;
}

export interface CurrencyRate {
  code: string;
  nameAr: string;
  buy: number | string;
  sell: number | string;
  updatedAt: string;
}

export interface WeatherReport {
  stateCode: string;
  tempC: number;
  condition: string;
  forecast: { date: string; minC: number; maxC: number; condition: string }[];
  updatedAt: string;
}

export interface Match {
  id: string;
  home: string;
  away: string;
  competition: string;
  kickoff: string;
  status: "scheduled" | "live" | "finished" | "postponed";
  homeScore?: number;
  awayScore?: number;
}

export interface BankFormat {
  bankCode: string;
  nameAr: string;
  bbanLength: number;
  accountLength: number;
  branchLength: number;
  branchCode?: string;
  accountSuffix?: string;
}

export interface ControlLayer {
  id: string;
  updatedAt: string;
  sourceAr?: string;
  parties: {
    id: string;
    labelAr: string;
    color: string;
    isContested?: boolean;
  }[];
  zones: { partyId: string; polygonPath: string }[];
}

/** Everything that the publisher serves. Each request reads it afresh. */
export interface Content {
  articles: Article[];
  breakingItems: BreakingItem[];
  writers: Writer[];
  videos: Video[];
  rates: CurrencyRate[];
  marketLabelAr?: string;
  weather: WeatherReport[];
  matches: Match[];
  bankFormats: BankFormat[];
  controlLayer: ControlLayer | null;
}
