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
