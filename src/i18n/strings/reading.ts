export const feedStrings = {
  newItems: "أخبار جديدة",
  emptyTitle: "لا توجد أخبار هنا بعد",
  emptyMessage: "ستظهر الأخبار هنا فور نشرها.",
  refresh: "تحديث",
  shareHint: "اضغط مطولًا للمشاركة",
  read: "مقروء",
  unavailable: "يحتاج إلى اتصال",
};

export const breakingStrings = {
  badge: "عاجل",
  label: "عاجل: {{title}}",
  dismiss: "إخفاء الخبر العاجل",
};

export const articleStrings = {
  readingTime: "قراءة في {{duration}}",
  newsroom: "فريق التحرير",
  related: "اقرأ أيضًا",
  tags: "الوسوم",
  save: "حفظ",
  saved: "محفوظ",
  website: "الموقع",
  readingOptions: "خيارات القراءة",
  shareFullText: "مشاركة النص كاملًا",
  shareFullTextHint: "لمن لا يستطيع فتح الموقع",
  imageFailed: "تعذّر تحميل الصورة",
  updatedAt: "آخر تحديث {{time}}",
  viewImage: "تكبير الصورة",
  loadImage: "تحميل الصورة",
  withdrawnTitle: "لم يعد هذا الخبر متاحًا",
  withdrawnMessage: "سحب الناشر هذا الخبر أو حذفه.",
  withdrawnSavedCopy: "سحب الناشر هذا الخبر. هذه نسختك المحفوظة منه.",
  goHome: "العودة إلى الرئيسية",
};

export const savedStrings = {
  title: "المحفوظات",
  count: {
    one: "خبر محفوظ واحد",
    two: "خبران محفوظان",
    few: "{{count}} أخبار محفوظة",
    many: "{{count}} خبرًا محفوظًا",
    other: "{{count}} خبر محفوظ",
  },
  emptyTitle: "لم تحفظ أي خبر بعد",
  emptyMessage: "اضغط «حفظ» في أي خبر ليبقى على هاتفك وتقرأه دون إنترنت.",
  browse: "تصفّح الأخبار",
  remove: "إزالة من المحفوظات: {{title}}",
  added: "حُفظ الخبر، ويمكنك قراءته دون إنترنت",
  removed: "أُزيل الخبر من المحفوظات",
  limitReached:
    "بلغت المحفوظات حدّها (1000 خبر أو 25 ميغابايت). أزل بعضها ثم حاول مرة أخرى.",
  saveFailed: "تعذّر حفظ الخبر. تحقق من مساحة التخزين في هاتفك.",
  removeFailed: "تعذّرت إزالة الخبر. حاول مرة أخرى.",
};

export const downloadStrings = {
  title: "للقراءة دون إنترنت",
  description: "نزّل نصوص آخر 60 خبرًا مع الأسعار والطقس، دون صور.",
  start: "تنزيل",
  update: "تحديث",
  resume: "متابعة",
  cancel: "إيقاف",
  progressLabel: "تقدّم التنزيل",
  progress: "جارٍ التنزيل: {{processedCount}} من {{totalCount}}",
  articleCount: {
    one: "خبر واحد",
    two: "خبران",
    few: "{{count}} أخبار",
    many: "{{count}} خبرًا",
    other: "{{count}} خبر",
  },
  stored: "على هاتفك {{articles}} · آخر تنزيل {{time}}",
  outcomes: {
    cancelled: "أوقفت التنزيل. كل ما وصل يبقى على هاتفك.",
    connection: "لا يوجد اتصال بالإنترنت. كل ما وصل يبقى على هاتفك.",
    server: "لم يكتمل التنزيل بسبب خلل في الخادم. كل ما وصل يبقى على هاتفك.",
    storage: "لا توجد مساحة كافية في هاتفك لإكمال التنزيل.",
  },
};
