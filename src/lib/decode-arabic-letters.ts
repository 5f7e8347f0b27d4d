// The two UTF-8 bytes of a character from U+0600 to U+06FF.
const ENCODED_ARABIC_CHARACTER = /%D[89AB]%[89AB][\dA-F]/gi;
const ARABIC_LETTER = /[\u0621-\u064A\u0671-\u06D3]/;

/**
 * Shortens url for a message. Everything but Arabic letters stays encoded,
 * because messengers end a link at a space, punctuation or a direction mark.
 */
export function decodeArabicLetters(url: string): string {
  return url.replace(ENCODED_ARABIC_CHARACTER, (encodedCharacter) => {
    const character = decodeURIComponent(encodedCharacter);
    return ARABIC_LETTER.test(character) ? character : encodedCharacter;
  });
}
