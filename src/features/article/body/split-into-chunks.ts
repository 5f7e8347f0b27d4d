/** About one screenful at the smallest text size. */
const FIRST_CHUNK_LENGTH = 1500;
const MAX_CHUNK_LENGTH = 12_000;

/**
 * Groups the top-level elements of sanitised HTML, which has one on each line,
 * into chunks that double in length up to MAX_CHUNK_LENGTH.
 */
export function splitIntoChunks(sanitizedHtml: string): string[] {
  const chunks: string[] = [];
  let chunk = "";
  let targetLength = FIRST_CHUNK_LENGTH;
  for (const element of sanitizedHtml.split("\n")) {
    if (chunk.length >= targetLength) {
      chunks.push(chunk);
      chunk = "";
      targetLength = Math.min(2 * targetLength, MAX_CHUNK_LENGTH);
    }
    chunk += element;
  }
  return [...chunks, chunk];
}
