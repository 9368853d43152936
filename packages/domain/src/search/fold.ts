const KATAKANA_TO_HIRAGANA = -0x60;

// Italian's V is written both ways in Japanese: ジェノヴェーゼ and ジェノベーゼ.
const V_SOUNDS: Record<string, string> = { ゔぁ: 'ば', ゔぃ: 'び', ゔ: 'ぶ', ゔぇ: 'べ', ゔぉ: 'ぼ' };

/**
 * Removes what search ignores: case, accents, character width and the difference between hiragana and
 * katakana. Voicing marks stay. Words come out separated by one space, and line breaks are kept.
 */
export function fold(text: string): string {
  return (
    text
      // Unicode counts some apostrophes as letters, and decomposes another into an accent.
      .replace(/[ʼʻʹ´]/g, ' ')
      // A voicing mark typed on its own would decompose with a space before it.
      .replace(/[゛゜]/g, (mark) => (mark === '゛' ? '\u3099' : '\u309a'))
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\u0300-\u036f]/g, '')
      .normalize('NFC')
      .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA))
      .replace(/ゔ[ぁぃぇぉ]?/g, (sound) => V_SOUNDS[sound] ?? sound)
      .replace(/[^\p{L}\p{N}\n]+/gu, ' ')
  );
}

export function foldedWords(text: string): string[] {
  return fold(text).split(/\s/).filter(Boolean);
}

/** Whether a folded word is in a script that sets its words apart with spaces. */
export function isSpaced(word: string): boolean {
  return word.charCodeAt(0) < 0x3000;
}
