import { dateStrings, prayerStrings } from "./services-dates";
import { bbanStrings, currencyStrings } from "./services-money";

const hubStrings = {
  subtitle: "مجانية، ولا تحتاج إلى حساب",
  dollarRate: "الدولار {{rate}} جنيه",
  currency: "الأسعار ومحوّل العملات",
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
  forecastDay: "{{day}}، {{condition}}، العظمى {{max}}، الصغرى {{min}}",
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
  statuses: {
    scheduled: "لم تبدأ",
    live: "جارية",
    finished: "انتهت",
    postponed: "مؤجلة",
  },
  awaitingUpdate: "بانتظار التحديث",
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
  hoursAndMinutes: "{{hours}} و{{minutes}}",
  hub: hubStrings,
  currency: currencyStrings,
  prayers: prayerStrings,
  weather: weatherStrings,
  matches: matchStrings,
  dates: dateStrings,
  bban: bbanStrings,
};
