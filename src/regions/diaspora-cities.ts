import type { PrayerLocation } from "@/lib/prayer-times";

interface DiasporaCity extends PrayerLocation {
  id: string;
  nameAr: string;
  countryCode: string;
}

/**
 * Coordinates and zones: GeoNames, CC BY 4.0. docs/prayer-times.md gives the
 * methods' sources. Run `npm run generate:time-zones` after adding a zone.
 */
// prettier-ignore
export const DIASPORA_CITIES: DiasporaCity[] = [
  { id: "cairo", nameAr: "القاهرة", countryCode: "EG", lat: 30.06263, lng: 31.24967, timezone: "Africa/Cairo", method: "Egyptian" },
  { id: "giza", nameAr: "الجيزة", countryCode: "EG", lat: 30.00944, lng: 31.20861, timezone: "Africa/Cairo", method: "Egyptian" },
  { id: "alexandria", nameAr: "الإسكندرية", countryCode: "EG", lat: 31.20176, lng: 29.91582, timezone: "Africa/Cairo", method: "Egyptian" },
  { id: "aswan", nameAr: "أسوان", countryCode: "EG", lat: 24.09082, lng: 32.89942, timezone: "Africa/Cairo", method: "Egyptian" },
  { id: "riyadh", nameAr: "الرياض", countryCode: "SA", lat: 24.68773, lng: 46.72185, timezone: "Asia/Riyadh", method: "UmmAlQura" },
  { id: "jeddah", nameAr: "جدة", countryCode: "SA", lat: 21.49012, lng: 39.18624, timezone: "Asia/Riyadh", method: "UmmAlQura" },
  { id: "makkah", nameAr: "مكة المكرمة", countryCode: "SA", lat: 21.42664, lng: 39.82563, timezone: "Asia/Riyadh", method: "UmmAlQura" },
  { id: "madinah", nameAr: "المدينة المنورة", countryCode: "SA", lat: 24.46861, lng: 39.61417, timezone: "Asia/Riyadh", method: "UmmAlQura" },
  { id: "dammam", nameAr: "الدمام", countryCode: "SA", lat: 26.43442, lng: 50.10326, timezone: "Asia/Riyadh", method: "UmmAlQura" },
  { id: "dubai", nameAr: "دبي", countryCode: "AE", lat: 25.07725, lng: 55.30927, timezone: "Asia/Dubai", method: "Dubai", methodAdjustments: { asr: 1 } },
  { id: "abu-dhabi", nameAr: "أبوظبي", countryCode: "AE", lat: 24.45118, lng: 54.39696, timezone: "Asia/Dubai", method: "Dubai", methodAdjustments: { asr: 1 } },
  { id: "sharjah", nameAr: "الشارقة", countryCode: "AE", lat: 25.33737, lng: 55.41206, timezone: "Asia/Dubai", method: "Dubai", methodAdjustments: { asr: 1 } },
  { id: "doha", nameAr: "الدوحة", countryCode: "QA", lat: 25.28545, lng: 51.53096, timezone: "Asia/Qatar", method: "Qatar", methodAdjustments: { maghrib: 2, isha: 2 } },
  { id: "kuwait-city", nameAr: "مدينة الكويت", countryCode: "KW", lat: 29.36972, lng: 47.97833, timezone: "Asia/Kuwait", method: "Kuwait" },
  { id: "manama", nameAr: "المنامة", countryCode: "BH", lat: 26.22787, lng: 50.58565, timezone: "Asia/Bahrain", method: "Karachi" },
  { id: "muscat", nameAr: "مسقط", countryCode: "OM", lat: 23.58413, lng: 58.40778, timezone: "Asia/Muscat", method: "Karachi", methodAdjustments: { dhuhr: 5, asr: 5, maghrib: 5 } },
  { id: "amman", nameAr: "عمّان", countryCode: "JO", lat: 31.95522, lng: 35.94503, timezone: "Asia/Amman", method: "Karachi", methodAdjustments: { sunrise: -6, maghrib: 6 } },
  { id: "tripoli", nameAr: "طرابلس", countryCode: "LY", lat: 32.88743, lng: 13.18733, timezone: "Africa/Tripoli", method: "Karachi", methodAdjustments: { fajr: -2, dhuhr: 4, maghrib: 4, isha: 1 } },
  { id: "benghazi", nameAr: "بنغازي", countryCode: "LY", lat: 32.11486, lng: 20.06859, timezone: "Africa/Tripoli", method: "Karachi", methodAdjustments: { fajr: -2, dhuhr: 4, maghrib: 4, isha: 1 } },
  { id: "kufra", nameAr: "الكفرة", countryCode: "LY", lat: 24.1989, lng: 23.29093, timezone: "Africa/Tripoli", method: "Karachi", methodAdjustments: { fajr: -2, dhuhr: 4, maghrib: 4, isha: 1 } },
  { id: "ndjamena", nameAr: "أنجمينا", countryCode: "TD", lat: 12.10672, lng: 15.0444, timezone: "Africa/Ndjamena", method: "MuslimWorldLeague" },
  { id: "abeche", nameAr: "أبشي", countryCode: "TD", lat: 13.82916, lng: 20.8324, timezone: "Africa/Ndjamena", method: "MuslimWorldLeague" },
  { id: "adre", nameAr: "أدري", countryCode: "TD", lat: 13.46648, lng: 22.19875, timezone: "Africa/Ndjamena", method: "MuslimWorldLeague" },
  { id: "juba", nameAr: "جوبا", countryCode: "SS", lat: 4.85165, lng: 31.58247, timezone: "Africa/Juba", method: "MuslimWorldLeague" },
  { id: "kampala", nameAr: "كمبالا", countryCode: "UG", lat: 0.31628, lng: 32.58219, timezone: "Africa/Kampala", method: "MuslimWorldLeague" },
  { id: "nairobi", nameAr: "نيروبي", countryCode: "KE", lat: -1.28333, lng: 36.81667, timezone: "Africa/Nairobi", method: "MuslimWorldLeague" },
  { id: "addis-ababa", nameAr: "أديس أبابا", countryCode: "ET", lat: 9.02497, lng: 38.74689, timezone: "Africa/Addis_Ababa", method: "MuslimWorldLeague" },
  { id: "istanbul", nameAr: "إسطنبول", countryCode: "TR", lat: 41.01384, lng: 28.94966, timezone: "Europe/Istanbul", method: "Turkey" },
  { id: "london", nameAr: "لندن", countryCode: "GB", lat: 51.50853, lng: -0.12574, timezone: "Europe/London", method: "MoonsightingCommittee" },
  { id: "manchester", nameAr: "مانشستر", countryCode: "GB", lat: 53.48095, lng: -2.23743, timezone: "Europe/London", method: "MoonsightingCommittee" },
  { id: "birmingham", nameAr: "برمنغهام", countryCode: "GB", lat: 52.48142, lng: -1.89983, timezone: "Europe/London", method: "MoonsightingCommittee" },
  { id: "amsterdam", nameAr: "أمستردام", countryCode: "NL", lat: 52.37403, lng: 4.88969, timezone: "Europe/Amsterdam", method: "MuslimWorldLeague", highLatitudeRule: "TwilightAngle" },
  { id: "berlin", nameAr: "برلين", countryCode: "DE", lat: 52.52437, lng: 13.41053, timezone: "Europe/Berlin", method: "MuslimWorldLeague", highLatitudeRule: "TwilightAngle" },
  { id: "new-york", nameAr: "نيويورك", countryCode: "US", lat: 40.71427, lng: -74.00597, timezone: "America/New_York", method: "NorthAmerica" },
  { id: "washington", nameAr: "واشنطن", countryCode: "US", lat: 38.89511, lng: -77.03637, timezone: "America/New_York", method: "NorthAmerica" },
  { id: "toronto", nameAr: "تورونتو", countryCode: "CA", lat: 43.70011, lng: -79.4163, timezone: "America/Toronto", method: "NorthAmerica" },
  { id: "sydney", nameAr: "سيدني", countryCode: "AU", lat: -33.86785, lng: 151.20732, timezone: "Australia/Sydney", method: "MuslimWorldLeague" },
  { id: "melbourne", nameAr: "ملبورن", countryCode: "AU", lat: -37.814, lng: 144.96332, timezone: "Australia/Melbourne", method: "MuslimWorldLeague" },
];
