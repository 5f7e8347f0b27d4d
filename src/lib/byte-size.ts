export const KILOBYTE = 1000;
export const MEGABYTE = 1000 * KILOBYTE;

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
