export const opinionStrings = {
  subtitle: "أعمدة ومقالات بأقلام سودانية",
  allWriters: "كل الكتّاب",
  emptyTitle: "لا توجد مقالات بعد",
  emptyMessage: "ستظهر مقالات الكتّاب هنا فور نشرها.",
  writerEmptyMessage: "لا توجد مقالات منشورة بقلم {{name}} حتى الآن.",
  showAllWriters: "عرض كل المقالات",
};
