import { REGIONS, type CatalogueRecipe, type Course, type Row } from '../catalogue/index.ts';
import type { Localized } from '../text/index.ts';

/** All that search needs of a recipe: plain data, small enough to keep beside its card. */
export interface SearchDocument {
  id: string;
  course: Course;
  region: string;
  totalMinutes: number;
  titles: string[];
  aliases: string[];
  /** The names of the ingredients that make the dish what it is. */
  mainIngredients: string[];
  otherIngredients: string[];
}

const MAIN_INGREDIENT_WEIGHT = 15;

const COURSE_NAMES: Record<Course, string[]> = {
  starter: [
    'starter',
    'appetizer',
    'appetiser',
    'antipasto',
    'antipasti',
    '前菜',
    'ぜんさい',
    'アンティパスト',
  ],
  pasta: ['pasta', 'primo', 'primi', 'パスタ', 'プリモ'],
  main: ['main course', 'main dish', 'secondo', 'secondi', 'メイン', '主菜', 'しゅさい', 'セコンド'],
  dessert: ['dessert', 'pudding', 'dolce', 'dolci', 'デザート', 'ドルチェ', 'スイーツ', 'お菓子', 'おかし'],
  side: ['side dish', 'contorno', 'contorni', '付け合わせ', 'つけあわせ', '副菜', 'ふくさい', 'コントルノ'],
};

const distinct = (phrases: string[]): string[] => [...new Set(phrases)];
const inBoth = (text: Localized | undefined): string[] => (text ? [text.en, text.ja] : []);
const namesOf = (row: Row): string[] => [
  ...inBoth(row.name),
  ...inBoth(row.label),
  row.plural ?? row.name.en,
  ...row.aliases,
];
const isMain = (row: Row): boolean => row.defining || row.weight >= MAIN_INGREDIENT_WEIGHT;

export function searchDocument(recipe: CatalogueRecipe): SearchDocument {
  const { id, course, region, totalMinutes, aliases } = recipe;
  const rows = recipe.ingredients.filter((row) => row.bought);
  return {
    id,
    course,
    region,
    totalMinutes,
    titles: distinct([...inBoth(recipe.title), ...inBoth(recipe.shortTitle)]),
    aliases,
    mainIngredients: distinct(rows.filter(isMain).flatMap(namesOf)),
    otherIngredients: distinct(rows.filter((row) => !isMain(row)).flatMap(namesOf)),
  };
}

/** A region under each name that it goes by. */
export function regionNames(region: string): string[] {
  const known = REGIONS.get(region);
  return known ? [region, known.ja, ...known.aliases] : [region];
}

/** The phrases by which a recipe is found, and how much a match in each counts. */
export function searchPhrases(document: SearchDocument): { phrases: string[]; weight: number }[] {
  return [
    { phrases: document.titles, weight: 20 },
    { phrases: document.aliases, weight: 14 },
    { phrases: COURSE_NAMES[document.course], weight: 10 },
    { phrases: regionNames(document.region), weight: 10 },
    { phrases: document.mainIngredients, weight: 8 },
    { phrases: document.otherIngredients, weight: 4 },
  ];
}
