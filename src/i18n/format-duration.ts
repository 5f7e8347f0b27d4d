import { translate } from "./translate";

/** Hours and minutes in the genitive, such as «ساعتين و5 دقائق». */
export function formatHoursAndMinutes(totalMinutes: number): string {
  const hourCount = Math.floor(totalMinutes / 60);
  const minuteCount = totalMinutes % 60;
  const hours = translate("time.hours", { count: hourCount });
  const minutes = translate("time.minutes", { count: minuteCount });
  if (hourCount === 0) return minutes;
  if (minuteCount === 0) return hours;
  return translate("services.hoursAndMinutes", { hours, minutes });
}
