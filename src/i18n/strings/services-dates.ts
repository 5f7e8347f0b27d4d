export const HIJRI_MONTH_NAMES = [
  "محرم",
  "صفر",
  "ربيع الأول",
  "ربيع الآخر",
  "جمادى الأولى",
  "جمادى الآخرة",
  "رجب",
  "شعبان",
  "رمضان",
  "شوال",
  "ذو القعدة",
  "ذو الحجة",
];

export const dateStrings = {
  title: "تحويل التاريخ",
  hijriDate: "{{day}} {{month}} {{year}} هـ",
  gregorianDate: "{{date}} م",
  direction: { gregorian: "ميلادي إلى هجري", hijri: "هجري إلى ميلادي" },
  day: "اليوم",
  month: "الشهر",
  year: "السنة",
  chooseMonth: "اختر الشهر",
  useToday: "تاريخ اليوم",
  copy: "نسخ التاريخ",
  equivalent: "يوافق {{date}}",
  incomplete: "اكتب اليوم والسنة ليظهر التاريخ المقابل.",
  invalid: "صحّح التاريخ ليظهر ما يقابله.",
  notDigits: "اكتب اليوم والسنة بالأرقام فقط.",
  outOfRange: "أدخل تاريخًا من {{first}} إلى {{last}}.",
  dayNotInMonth: "في {{month}} {{year}} الأيام من 1 إلى {{dayCount}} فقط.",
  moonSighting:
    "التحويل وفق تقويم أم القرى، وقد يختلف بيوم حسب رؤية الهلال محليًا.",
};

export const prayerStrings = {
  title: "مواقيت الصلاة",
  names: {
    fajr: "الفجر",
    dhuhr: "الظهر",
    asr: "العصر",
    maghrib: "المغرب",
    isha: "العشاء",
  },
  next: "الصلاة القادمة",
  nextTomorrow: "الصلاة القادمة غدًا",
  sudanTime: "بتوقيت السودان",
  isDue: "حان وقتها الآن",
  countdown: "بعد {{duration}}",
  hoursAndMinutes: "{{hours}} و{{minutes}}",
  previousDay: "اليوم السابق",
  nextDay: "اليوم التالي",
  returnToToday: "العودة إلى اليوم",
  method:
    "بتوقيت السودان لمدينة {{city}}، وفق حساب الهيئة المصرية العامة للمساحة، والعصر على المذهب الشافعي.",
};
