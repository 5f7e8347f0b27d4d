import { dateStrings, prayerStrings } from "./services-dates";
import { bbanStrings, currencyStrings } from "./services-money";

const hubStrings = {
  subtitle: "مجانية، ولا تحتاج إلى حساب",
  dollar: "الدولار",
  rate: "{{name}} {{rate}} جنيه",
  currency: "الشراء والبيع والتحويل",
  weather: "الحرارة وتوقعات 3 أيام",
  matches: "المواعيد والنتائج",
  matchesToday: {
    one: "مباراة واحدة اليوم",
    two: "مباراتان اليوم",
    few: "{{count}} مباريات اليوم",
    other: "{{count}} مباراة اليوم",
  },
  dates: "ميلادي وهجري",
  bban: "من رقم حسابك البنكي",
  alert: "جديد في طلبات التحقق",
  verdicts: {
    one: "وصلت نتيجة طلبك",
    two: "وصلت نتيجتان جديدتان",
    few: "وصلت {{count}} نتائج جديدة",
    other: "وصلت {{count}} نتيجة جديدة",
  },
  failures: {
    one: "تعذّر إرسال طلبك",
    two: "تعذّر إرسال طلبين",
    few: "تعذّر إرسال {{count}} طلبات",
    many: "تعذّر إرسال {{count}} طلبًا",
    other: "تعذّر إرسال {{count}} طلب",
  },
  verifyTitle: "تحقق من خبر",
  verifyMessage: "وصلك خبر تشك فيه؟ أرسله إلينا ليراجعه فريق التحرير.",
};

const weatherStrings = {
  title: "الطقس",
  conditions: {
    clear: "صحو",
    partly_cloudy: "غائم جزئيًا",
    cloudy: "غائم",
    dust: "غبار",
    rain: "أمطار",
    thunderstorm: "عواصف رعدية",
  },
  updated: "حُدّث {{time}}",
  otherStates: "بقية الولايات",
  tapForMinima: "اضغط على ولاية لعرض الصغرى",
  maximum: "العظمى",
  minimum: "الصغرى",
  noForecast: "لا توجد توقعات للأيام القادمة.",
  noReport: "لم يصل طقس هذه الولاية بعد. اختر ولاية أخرى أو عد لاحقًا.",
  emptyTitle: "لم تُنشر حالة الطقس بعد",
  emptyMessage: "سيظهر طقس الولايات هنا فور نشره.",
};

const matchStrings = {
  title: "المباريات",
  liveTitle: "مباشر",
  liveUpdated: "حُدّثت النتيجة {{time}}",
  tabs: { upcoming: "القادمة", finished: "المنتهية" },
  phases: {
    scheduled: "لم تبدأ",
    due: "بانتظار التحديث",
    live: "جارية",
    finished: "انتهت",
    unreported: "لم تصل النتيجة",
    postponed: "مؤجلة",
    undated: "مؤجلة",
  },
  undatedTitle: "مؤجلة بانتظار موعد جديد",
  versus: "ضد",
  kickoff: "البداية {{time}}",
  footnote: "المواعيد بتوقيت هاتفك.",
  emptyTitles: {
    upcoming: "لا توجد مباريات قادمة",
    finished: "لا توجد نتائج بعد",
  },
  emptyMessages: {
    upcoming: "ستظهر مواعيد الفرق السودانية هنا فور إعلانها.",
    finished: "ستظهر النتائج هنا بعد انتهاء المباريات.",
  },
};

export const servicesStrings = {
  state: "الولاية",
  refresh: "تحديث",
  and: " و",
  source: "المصدر: {{name}}",
  hoursAndMinutes: "{{hours}} و{{minutes}}",
  hub: hubStrings,
  currency: currencyStrings,
  prayers: prayerStrings,
  weather: weatherStrings,
  matches: matchStrings,
  dates: dateStrings,
  bban: bbanStrings,
};
