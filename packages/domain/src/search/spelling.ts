// Shorter words are one slip away from other foods: "beef" and "beet", かき and かに.
const ONE_SLIP_FROM_LENGTH = 5;
const TWO_SLIPS_FROM_LENGTH = 9;
// From this length, a term may be a misspelt beginning of a word that is still being typed.
const UNFINISHED_FROM_LENGTH = 7;

/** Which characters a word has, hashed into 32 bits. */
function characterMask(word: string): number {
  let mask = 0;
  for (let i = 0; i < word.length; i++) mask |= 1 << (word.charCodeAt(i) % 32);
  return mask;
}

/** Whether `term` becomes `word` (or, if unfinished, its beginning) within so many slips of the finger. */
function isWithin(slips: number, term: string, word: string, unfinished: boolean, t = 0, w = 0): boolean {
  while (t < term.length && term[t] === word[w]) {
    t++;
    w++;
  }
  if (t >= term.length) return unfinished || word.length - w <= slips;
  if (slips === 0) return false;
  const rest = (skipTerm: number, skipWord: number): boolean =>
    isWithin(slips - 1, term, word, unfinished, t + skipTerm, w + skipWord);
  const swapped = term[t] === word[w + 1] && term[t + 1] === word[w];
  return rest(1, 1) || rest(1, 0) || rest(0, 1) || (swapped && rest(2, 2));
}

/** Gives a function that lists the known words nearest to a misspelt term. */
export function createSpeller(knownWords: ReadonlySet<string>): (term: string) => string[] {
  const words = [...knownWords];
  const masks = Int32Array.from(words, characterMask);

  function nearWords(term: string, slips: number): string[] {
    const mask = characterMask(term);
    return words.filter((word, i) => {
      // Each character of the term that the word lacks costs a slip, which rules out most words at once.
      let lacking = mask & ~masks[i]!;
      for (let slip = 0; slip < slips; slip++) lacking &= lacking - 1;
      return lacking === 0 && isWithin(slips, term, word, term.length >= UNFINISHED_FROM_LENGTH);
    });
  }

  return (term) => {
    if (term.length < ONE_SLIP_FROM_LENGTH) return [];
    const nearest = nearWords(term, 1);
    return nearest.length > 0 || term.length < TWO_SLIPS_FROM_LENGTH ? nearest : nearWords(term, 2);
  };
}

/** The singulars that an English plural may have. */
export function singulars(term: string): string[] {
  if (term.length < 4 || !term.endsWith('s')) return [];
  const forms = [term.slice(0, -1)];
  if (term.endsWith('es')) forms.push(term.slice(0, -2));
  if (term.endsWith('ies')) forms.push(`${term.slice(0, -3)}y`);
  return forms;
}

/** Takes a Japanese compound apart into two known words: トマトパスタ, or トマトのパスタ. */
export function splitCompound(term: string, knownWords: ReadonlySet<string>): string[] | undefined {
  for (let cut = term.length - 1; cut > 0; cut--) {
    const head = term.slice(0, cut);
    if (!knownWords.has(head)) continue;
    const tail = [term.slice(cut), term.slice(cut).replace(/^[のと]/, '')].find((word) =>
      knownWords.has(word),
    );
    if (tail) return [head, tail];
  }
  return undefined;
}
