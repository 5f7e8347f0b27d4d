import { PUBLISHER } from "../../../publisher.config";

export const pushStrings = {
  title: "إشعارات الأخبار العاجلة",
  channelName: "الأخبار العاجلة",
  status: {
    on: "للعاجل فقط",
    off: "للعاجل فقط",
    pending: "يكتمل التفعيل عند الاتصال بالخادم",
    blocked: "معطّلة في إعدادات النظام",
    unavailable:
      "غير متاحة في هذه النسخة أو على هذا الهاتف. يظهر العاجل في الشريط الأحمر.",
  },
  denied: "الإشعارات معطّلة في إعدادات النظام",
  enableFailed: "تعذّر تفعيل الإشعارات. حاول مرة أخرى من الإعدادات.",
  openSettings: "فتح إعدادات النظام",
  openSettingsShort: "فتح",
  openSettingsFailed: `افتح إعدادات هاتفك واسمح بإشعارات ${PUBLISHER.name}.`,
  explanation: {
    title: "اعرف العاجل فور وقوعه",
    breakingTitle: "للعاجل فقط",
    breaking: "إشعار واحد لكل خبر عاجل. أوقف الإشعارات من الإعدادات متى شئت.",
    privacyTitle: "بلا حساب ولا رقم هاتف",
    privacy: "لا يصلنا إلا رمز يوجّه الإشعار إلى هاتفك.",
    enable: "تفعيل الإشعارات",
    decline: "ليس الآن",
  },
};
