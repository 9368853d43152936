import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fold } from './fold.ts';
import { createSearchIndex, type SearchDocument } from './index.ts';

function dish(id: string, fields: Partial<SearchDocument>): SearchDocument {
  const empty = { titles: [], aliases: [], mainIngredients: [], otherIngredients: [] };
  return { id, course: 'pasta', region: 'Lazio', totalMinutes: 30, ...empty, ...fields };
}

const documents = [
  dish('lasagne', {
    region: 'Emilia-Romagna',
    totalMinutes: 240,
    titles: ['Lasagne alla Bolognese', 'ラザーニェ'],
    otherIngredients: ['onion', '玉ねぎ', 'たまねぎ', 'béchamel', 'egg', 'tomato', 'トマト'],
  }),
  dish('carbonara', {
    titles: ['Spaghetti alla Carbonara', 'スパゲッティ・アッラ・カルボナーラ'],
    mainIngredients: ['guanciale', 'egg', '卵'],
  }),
  dish('amatriciana', {
    titles: ["Bucatini all'Amatriciana"],
    mainIngredients: ['guanciale', 'tomato', 'トマト'],
  }),
  dish('cacio', { titles: ['Cacio e Pepe', 'カーチョ・エ・ペペ'] }),
  dish('pesto', { region: 'Liguria', titles: ['Trofie al Pesto', 'ジェノヴェーゼ'] }),
  dish('bruschetta', {
    course: 'starter',
    titles: ['Bruschetta'],
    aliases: ['tomato toast'],
    mainIngredients: ['パン', 'トマト'],
  }),
  dish('caponata', {
    course: 'side',
    region: 'Sicilia',
    mainIngredients: ['aubergine', 'eggplant', 'anchovy'],
  }),
  dish('spada', { course: 'main', region: 'Sicilia', mainIngredients: ['swordfish'] }),
  dish('tiramisu', { course: 'dessert', region: 'Veneto', titles: ['Tiramisù', 'ティラミス'] }),
];
const { search } = createSearchIndex(documents);

describe('finds', () => {
  it.each([
    ['tiramisu', 'tiramisu'],
    ['ＴＩＲＡＭＩＳＵ', 'tiramisu'],
    ['tira misu', 'tiramisu'],
    ['tirmaisu', 'tiramisu'],
    ['デザート', 'tiramisu'],
    ['かるぼなーら', 'carbonara'],
    ['ｶﾙﾎﾞﾅｰﾗ', 'carbonara'],
    ['カルホ゛ナーラ', 'carbonara'],
    ['カルボ', 'carbonara'],
    ['ボナー', 'carbonara'],
    ['carbonera', 'carbonara'],
    ['karbonara', 'carbonara'],
    ['spagetti carbonnara', 'carbonara'],
    ['スパゲティ', 'carbonara'],
    ['卵', 'carbonara'],
    ['carbonara recipe', 'carbonara'],
    ['たまねぎ', 'lasagne'],
    ['タマネギ', 'lasagne'],
    ['emilia romagna', 'lasagne'],
    ['all’amatriciana', 'amatriciana'],
    ['allʼamatriciana', 'amatriciana'],
    ['tomatoes and guanciale', 'amatriciana'],
    ['cacioepepe', 'cacio'],
    ['カーチョエペペ', 'cacio'],
    ['カーチョ　エ　ペペ', 'cacio'],
    ['ジェノベーゼ', 'pesto'],
    ['eggplant', 'caponata'],
    ['anchovies', 'caponata'],
    ['sicily fish', 'spada'],
  ])('%s', (q, id) => expect(search({ q })).toEqual([id]));

  it.each(['トマトパスタ', 'トマトのパスタ', 'トマト パスタ'])('both words of %s', (q) => {
    expect(search({ q })).toEqual(['amatriciana', 'lasagne']);
  });
});

it.each(['ハン', 'バン', 'ham', 'sushi', 'ラーメン', 'carbonara tiramisu', '%', '.*'])(
  'finds nothing for %s',
  (q) => {
    expect(search({ q })).toEqual([]);
  },
);

it('ranks names above main ingredients, and those above the rest', () => {
  expect(search({ q: 'tomato' })).toEqual(['bruschetta', 'amatriciana', 'lasagne']);
  expect(search({ q: 'eggs' })).toEqual(['carbonara', 'lasagne']);
});

it('filters by course, region and time, with or without a query', () => {
  expect(search({ q: ' ' })).toEqual(documents.map(({ id }) => id));
  expect(search({ region: 'シチリア' })).toEqual(['caponata', 'spada']);
  expect(search({ region: 'sicilia', course: 'main' })).toEqual(['spada']);
  expect(search({ region: 'Atlantis' })).toEqual([]);
  expect(search({ q: 'tomato', maxMinutes: 30, course: 'pasta' })).toEqual(['amatriciana']);
  expect(search({ q: 'tomato', limit: 1 })).toEqual(['bruschetta']);
});

describe('for any text', () => {
  const text = fc.string({
    unit: fc.oneof(
      fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
      fc.constantFrom(...'aè \n・カｶﾞ'),
    ),
  });
  const seeded = { seed: 38, numRuns: 300 };

  it('a recipe is found by its own title, whatever the other titles hold', () => {
    fc.assert(
      fc.property(fc.array(text, { minLength: 1 }), (titles) => {
        const index = createSearchIndex(titles.map((title, i) => dish(String(i), { titles: [title] })));
        titles.forEach((q, i) => {
          if (fold(q).trim() !== '') expect(index.search({ q })).toContain(String(i));
        });
      }),
      seeded,
    );
  });

  it('a filter only removes results, and keeps their order', () => {
    const q = fc.oneof(text, fc.constantFrom('tomato', 'a', 'pasta'));
    fc.assert(
      fc.property(q, fc.constantFrom('pasta', 'starter'), (q, course) => {
        const inCourse = (id: string) => documents.find((document) => document.id === id)?.course === course;
        expect(search({ q, course })).toEqual(search({ q }).filter(inCourse));
      }),
      seeded,
    );
  });
});
