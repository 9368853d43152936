import type { Course, RecipeCard } from '@tavola/domain/catalogue';

/** The order in which a dinner is served. */
export const MENU_ORDER: readonly Course[] = ['starter', 'pasta', 'main', 'side', 'dessert'];

export type DiscoverLine =
  | { kind: 'chapter'; key: string; course: Course; count: number }
  | { kind: 'tiles'; key: string; cards: RecipeCard[] };

/** Discover as a flat list: for each course that has recipes, a heading and then its cards in rows. */
export function discoverLines(
  cards: RecipeCard[],
  courses: readonly Course[],
  columns: number,
): DiscoverLine[] {
  return courses.flatMap((course) => {
    const ofCourse = cards.filter((card) => card.course === course);
    const rows = Array.from({ length: Math.ceil(ofCourse.length / columns) }, (_, row): DiscoverLine => ({
      kind: 'tiles',
      key: `${course} ${row}`,
      cards: ofCourse.slice(row * columns, (row + 1) * columns),
    }));
    return rows.length === 0
      ? []
      : [{ kind: 'chapter', key: course, course, count: ofCourse.length }, ...rows];
  });
}
