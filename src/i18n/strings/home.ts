export const homeStrings = {
  newSinceVisit: {
    one: "خبر جديد منذ زيارتك الأخيرة",
    two: "خبران جديدان منذ زيارتك الأخيرة",
    few: "{{count}} أخبار جديدة منذ زيارتك الأخيرة",
    many: "{{count}} خبرًا جديدًا منذ زيارتك الأخيرة",
    other: "{{count}} خبر جديد منذ زيارتك الأخيرة",
  },
  allColumns: "كل المقالات",
};

export const followingStrings = {
  chip: "أتابع",
  follow: "تابِع",
  followed: "تتابعه",
  added: "تجد جديد {{name}} في «أتابع» بالرئيسية",
  removed: "ألغيت متابعة {{name}}",
  remove: "إلغاء متابعة {{name}}",
  limitReached:
    "يمكنك متابعة {{limit}} مناطق وكتّاب على الأكثر. ألغِ متابعة أحدها من «أتابع» في الرئيسية.",
  add: "إضافة متابعة",
  loadOlder: "عرض ما هو أقدم",
  searchLabel: "ولاية أو بلد أو كاتب",
  kinds: { state: "ولاية", country: "بلد", writer: "كاتب رأي" },
  emptyTitle: "لا أخبار بعد عمّا تتابعه",
  emptyMessage: "ستظهر هنا أخبار المناطق والكتّاب الذين تتابعهم فور نشرها.",
};

export const bulletinStrings = {
  title: "نشرة اليوم",
  description: "أهم العناوين في رسالة نصية واحدة",
  share: "مشاركة نشرة اليوم",
  heading: "نشرة {{publisher}}\nالأخبار حتى {{time}}",
  breaking: "عاجل ({{time}}): {{title}}",
  dollarRate: "الدولار ({{time}}): شراء {{buy}} جنيه، بيع {{sell}} جنيه",
  empty: "لا توجد أخبار على هاتفك بعد. اتصل بالإنترنت ثم حاول مرة أخرى.",
};
