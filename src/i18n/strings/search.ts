import { PUBLISHER } from "../../../publisher.config";

export const searchStrings = {
  fieldLabel: "ابحث في الأخبار",
  startTitle: `ابحث في أرشيف ${PUBLISHER.name}`,
  startMessage: "اكتب كلمة أو اسمًا أو مكانًا. لا تهمّ الهمزات ولا التشكيل.",
  tooShort: "اكتب حرفين على الأقل لبدء البحث.",
  tooLong: "النص أطول من {{maxLength}} حرف. اختصره لبدء البحث.",
  recent: "بحثت مؤخرًا",
  removeRecent: "إزالة من سجل البحث: {{query}}",
  clearRecent: "مسح السجل",
  browseSections: "تصفّح الأقسام",
  emptyTitle: "لا توجد نتائج",
  emptyMessage: "تحقق من الإملاء، أو جرّب كلمة أعمّ.",
  emptySectionMessage: "لم نجد ما يطابق بحثك في قسم «{{section}}».",
  removeFilter: "ابحث في كل الأقسام",
  trySingleWord: "جرّب كلمة واحدة",
  serverTitle: "تعذّر البحث في الأرشيف",
  connectionTitle: "البحث في الأرشيف يحتاج إلى اتصال",
  phoneOnlyMessage: "نبحث الآن في الأخبار التي على هاتفك فقط.",
  archiveSearching: "جارٍ البحث في الأرشيف",
  storedResults: "نتائج من هاتفك",
  storedSearching: "جارٍ البحث في أخبار هاتفك",
  storedEmptyTitle: "لا توجد نتائج على هاتفك",
  storedEmptyMessage:
    "يشمل البحث ما قرأته وحفظته ونزّلته، وآخر العناوين التي وصلتك. جرّب كلمة أخرى، أو أعد المحاولة بعد قليل.",
  resultCount: {
    one: "نتيجة واحدة",
    two: "نتيجتان",
    few: "{{count}} نتائج",
    many: "{{count}} نتيجة",
    other: "{{count}} نتيجة",
  },
};
