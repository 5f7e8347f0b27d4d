export function DateWeatherLine(): null {
  return null;
}
