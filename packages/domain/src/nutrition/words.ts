/** In lower case, without accents, punctuation or the small words that join others. */
export function wordsOf(text: string): string[] {
  const words = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/['’]|[\u0300-\u036f]/g, '')
    .split(/[^a-z0-9\u00c0-\uffff]+/)
    .filter(Boolean);
  // A last "a" may be the start of "apple".
  return words.filter((word, at) => at === words.length - 1 || !/^(a|an|and|n|of|the)$/.test(word));
}

/** What a singular and its plural share: "berr" for berry and berries, "tomato" for tomatoes. */
export function stemOf(word: string): string {
  return word.replace(/^(.{3,}?)(ie|[eiy])?s?$/, '$1');
}

/** What may have been meant: two neighbouring letters the other way round, or a space between them. */
export function slipsOf(word: string): string[] {
  return Array.from({ length: word.length - 1 }, (_, at) => [
    word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2),
    `${word.slice(0, at + 1)} ${word.slice(at + 1)}`,
  ]).flat();
}
