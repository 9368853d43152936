import { fold, isSpaced } from './fold.ts';

/** How well a term fits a phrase, out of 100. */
export const FIT = { phrase: 100, word: 80, prefix: 55, inside: 30 } as const;

// Shorter ones lie inside too many unrelated words: "ham" in "béchamel".
const MIN_SPACED_LENGTH_INSIDE = 4;

export interface PhraseIndex {
  /** Every distinct folded word. */
  words: ReadonlySet<string>;
  /** Calls `visit` for each place where a folded term occurs, with the phrase's position in the list. */
  find(term: string, visit: (phrase: number, fit: number) => void): void;
}

/**
 * All phrases are folded into one string without their spaces, which the engine's own substring search
 * then scans. That finds parts of Japanese words, ignores spaces inside a name, and needs no more
 * building than one pass over the text, which matters on a phone.
 */
export function createPhraseIndex(phrases: string[]): PhraseIndex {
  const lines = fold(phrases.map((phrase) => phrase.replaceAll('\n', ' ')).join('\n')).split('\n');
  const phraseWords = lines.map((line) => line.split(' ').filter(Boolean));
  const text = `\n${phraseWords.map((words) => words.join('')).join('\n')}\n`;

  const phraseAt = new Uint32Array(text.length);
  const isWordEdge = new Uint8Array(text.length);
  const words = new Set<string>();
  let end = 0;
  phraseWords.forEach((inPhrase, phrase) => {
    const start = ++end;
    isWordEdge[start] = 1;
    for (const word of inPhrase) {
      words.add(word);
      end += word.length;
      isWordEdge[end] = 1;
    }
    phraseAt.fill(phrase, start, end);
  });

  function fitOf(start: number, stop: number): number {
    if (!isWordEdge[start]) return FIT.inside;
    if (!isWordEdge[stop]) return FIT.prefix;
    return text[start - 1] === '\n' && text[stop] === '\n' ? FIT.phrase : FIT.word;
  }

  return {
    words,
    find(term, visit) {
      const spaced = isSpaced(term);
      for (let at = text.indexOf(term); at !== -1; at = text.indexOf(term, at + 1)) {
        const stop = at + term.length;
        const fit = fitOf(at, stop);
        // In English only the end of a compound counts: "fish" in "swordfish".
        if (spaced && fit === FIT.inside && !(term.length >= MIN_SPACED_LENGTH_INSIDE && isWordEdge[stop]))
          continue;
        visit(phraseAt[at]!, fit);
      }
    },
  };
}
