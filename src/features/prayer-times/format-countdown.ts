import { translate } from "@/i18n/translate";

function formatDuration(totalMinutes: number): string {
  const hourCount = Math.floor(totalMinutes / 60);
  const minuteCount = totalMinutes % 60;
  const hours = translate("time.hours", { count: hourCount });
  const minutes = translate("time.minutes", { count: minuteCount });
  if (hourCount === 0) return minutes;
  if (minuteCount === 0) return hours;
  return translate("services.prayers.hoursAndMinutes", { hours, minutes });
}

export function formatCountdown(remainingMinutes: number): string {
  if (remainingMinutes === 0) return translate("services.prayers.isDue");
  return translate("services.prayers.countdown", {
    duration: formatDuration(remainingMinutes),
  });
}
