import { PUBLISHER } from "../../../publisher.config";

export const commonStrings = {
  appName: PUBLISHER.name,
  all: "الكل",
  back: "رجوع",
  cancel: "إلغاء",
  close: "إغلاق",
  chooseState: "اختر ولايتك",
  searchStates: "ابحث عن ولاية",
  copy: "نسخ",
  copied: "تم النسخ",
  copyFailed: "تعذّر النسخ",
  loading: "جارٍ التحميل",
  retry: "إعادة المحاولة",
  search: "بحث",
  clearText: "مسح النص",
  noMatches: "لا توجد نتائج مطابقة",
  settings: "الإعدادات",
  share: "مشاركة",
  shareFailed: "تعذّر فتح قائمة المشاركة",
  linkFailed: "لا يوجد على هاتفك تطبيق يفتح هذا الرابط",
  undo: "تراجع",
  kilobytes: "{{size}} كيلوبايت",
  megabytes: "{{size}} ميغابايت",
  textSize: "حجم الخط",
  increaseTextSize: "تكبير الخط",
  decreaseTextSize: "تصغير الخط",
  textSizeSample: "هكذا يظهر نص الخبر عند القراءة.",
};

export const tabStrings = {
  Home: "الرئيسية",
  Map: "الخريطة",
  Opinion: "رأي",
  Video: "فيديو",
  Services: "خدمات",
};

export const sectionStrings = {
  politics: "سياسة",
  economy: "اقتصاد",
  sports: "رياضة",
  incidents: "حوادث",
  health: "صحة",
  culture: "ثقافة",
  society: "مجتمع",
  technology: "تقنية",
  opinion: "رأي",
};

export const statusStrings = {
  connectionTitle: "لا يوجد اتصال بالإنترنت",
  connectionMessage: "تحقق من الاتصال وحاول مرة أخرى.",
  serverTitle: "تعذّر التحميل",
  serverMessage: "الخادم لا يستجيب كما ينبغي الآن. حاول مرة أخرى بعد قليل.",
  offlineBanner: "غير متصل – آخر تحديث {{time}}",
  serverBanner: "تعذّر التحديث – آخر تحديث {{time}}",
  renderErrorTitle: "تعذّر عرض هذه الصفحة",
  renderErrorMessage: "حدث خلل غير متوقع. بياناتك محفوظة، حاول مرة أخرى.",
  nextPageLoading: "جارٍ تحميل المزيد",
  nextPageFailed: "تعذّر تحميل المزيد",
  listEnded: "وصلت إلى نهاية القائمة",
};

export const timeStrings = {
  now: "الآن",
  today: "اليوم",
  yesterday: "أمس",
  tomorrow: "غدًا",
  ago: "قبل {{duration}}",
  minutes: {
    one: "دقيقة",
    two: "دقيقتين",
    few: "{{count}} دقائق",
    many: "{{count}} دقيقة",
    other: "{{count}} دقيقة",
  },
  hours: {
    one: "ساعة",
    two: "ساعتين",
    few: "{{count}} ساعات",
    many: "{{count}} ساعة",
    other: "{{count}} ساعة",
  },
  days: {
    one: "يوم",
    two: "يومين",
    few: "{{count}} أيام",
    many: "{{count}} يومًا",
    other: "{{count}} يوم",
  },
};
