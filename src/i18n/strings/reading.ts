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
