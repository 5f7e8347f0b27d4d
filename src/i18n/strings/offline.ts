export const savedStrings = {
  title: "على هاتفك",
  segments: { saved: "المحفوظة", downloaded: "المنزّلة", opened: "المقروءة" },
  empty: {
    saved: {
      title: "لا أخبار في «المحفوظة»",
      message: "اضغط «حفظ» في أي خبر ليبقى هنا حتى تزيله.",
    },
    downloaded: {
      title: "لا أخبار في «المنزّلة»",
      message: "اضغط «تنزيل» وأنت متصل، ثم اقرأ في أي وقت.",
    },
    opened: {
      title: "لا أخبار في «المقروءة»",
      message: "يبقى هنا آخر 50 خبرًا فتحتها.",
    },
  },
  browse: "تصفّح الأخبار",
  save: "حفظ: {{title}}",
  remove: "إزالة من المحفوظات: {{title}}",
  withdrawn: "سحبه الناشر",
  added: "حُفظ الخبر، ويمكنك قراءته دون إنترنت",
  removed: "أُزيل الخبر من المحفوظات",
  limitReached:
    "بلغت المحفوظات حدّها (1000 خبر أو 25 ميغابايت). أزل بعضها ثم حاول مرة أخرى.",
  saveFailed: "تعذّر حفظ الخبر. تحقق من مساحة التخزين في هاتفك.",
  removeFailed: "تعذّرت إزالة الخبر. حاول مرة أخرى.",
};

export const downloadStrings = {
  title: "للقراءة دون إنترنت",
  description: "نزّل نصوص آخر 60 خبرًا ومقالات الرأي، دون صور.",
  descriptionWithServices:
    "نزّل نصوص آخر 60 خبرًا ومقالات الرأي مع أسعار العملات والطقس، دون صور.",
  ready: "جاهز للقراءة دون إنترنت",
  incomplete: "لم يكتمل التنزيل: {{storedCount}} من {{totalCount}}",
  progress: "جارٍ التنزيل: {{storedCount}} من {{totalCount}}",
  stages: {
    following: "جارٍ تنزيل ما تتابعه",
    news: "جارٍ البحث عن الجديد",
    extras: "جارٍ إكمال التنزيل",
  },
  progressLabel: "تقدّم التنزيل",
  start: "تنزيل",
  update: "تحديث الآن",
  resume: "متابعة",
  cancel: "إيقاف",
  articleCount: {
    one: "خبر واحد",
    two: "خبران",
    few: "{{count}} أخبار",
    many: "{{count}} خبرًا",
    other: "{{count}} خبر",
  },
  stored: "على هاتفك {{articles}}",
  withColumns: "مع مقالات الرأي",
  withServices: "مع العملات والطقس",
  downloadedToday: "آخر تنزيل اليوم",
  downloadedOn: "آخر تنزيل {{day}}",
  automaticUpdate: "تحديث تلقائي",
  automaticUpdateHint: "عند فتح التطبيق، نصوص دون صور",
  outcomes: {
    cancelled: "أوقفت التنزيل. كل ما وصل يبقى على هاتفك.",
    connection: "لا يوجد اتصال بالإنترنت. كل ما وصل يبقى على هاتفك.",
    server: "لم يصل كل شيء بسبب خلل في الخادم. كل ما وصل يبقى على هاتفك.",
    storage: "لا توجد مساحة كافية في هاتفك لإكمال التنزيل.",
  },
};
