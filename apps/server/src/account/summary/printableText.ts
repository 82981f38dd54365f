const UNSUPPORTED_LETTER = String.raw`[^\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Common}\p{sc=Inherited}]`;
const UNSUPPORTED_RUN = new RegExp(
  String.raw`${UNSUPPORTED_LETTER}(?:[\s\p{M}\p{Lm}]*${UNSUPPORTED_LETTER})*[\p{M}\p{Lm}]*`,
  'gu',
);
const EMOJI = /\p{Emoji_Presentation}|\u200D|\uFE0F/gu;

/** The PDF's font has Latin, Greek and Cyrillic letters only, and would print any other as a box. */
export function toPrintableText(text: string): string {
  return text.replace(EMOJI, '').replace(UNSUPPORTED_RUN, '[in another script: ask the clinic]');
}
