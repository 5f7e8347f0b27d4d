import { translate } from "@/i18n/translate";

function padNumber(value: number): string {
  return String(value).padStart(2, "0");
}

/** "m:ss", or "h:mm:ss" from one hour. */
export function formatDuration(durationSec: number): string {
  const hours = Math.floor(durationSec / 3600);
  const minutes = Math.floor(durationSec / 60) % 60;
  const seconds = padNumber(durationSec % 60);
  return hours > 0
    ? `${hours}:${padNumber(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** Names the duration, which would read as a clock time beside a date. */
export function describeDuration(durationSec: number): string {
  return translate("video.duration", { duration: formatDuration(durationSec) });
}
