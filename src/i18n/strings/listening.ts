export const listeningStrings = {
  start: "استمع",
  pause: "إيقاف مؤقت",
  resume: "متابعة الاستماع",
  previous: "السابقة",
  next: "التالية",
  rate: "السرعة",
  playingStatus: "تستمع إلى الفقرة {{number}} من {{total}}",
  pausedStatus: "توقفت عند الفقرة {{number}} من {{total}}",
  failed: "تعذّرت القراءة. تحقق من تنزيل الصوت العربي في إعدادات هاتفك.",
};
