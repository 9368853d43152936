import type { CatalogueFeed } from '@tavola/contract/catalogue';

// Before compression: small enough for a weak signal and for a phone to parse without a stutter.
const PAGE_BYTES = 512 * 1024;

export interface FeedEntry {
  id: string;
  revision: number;
  importId: string;
  /** Absent once the recipe is archived. */
  json?: Buffer;
}

type Position = Pick<FeedEntry, 'revision' | 'importId'>;

/** Reads a client's `since`. Its number means something here only if this database made the import that it names. */
export function positionOf(since: string | undefined, importIds: readonly string[]): Position | undefined {
  const [, revision, importId] = since?.match(/^(\d{1,9})\.(.+)$/) ?? [];
  return importId && importIds.includes(importId) ? { revision: Number(revision), importId } : undefined;
}

/** The changes after a position, from entries in order of revision. */
export function feedPage(
  entries: readonly FeedEntry[],
  since: Position | undefined,
): Omit<CatalogueFeed, 'recipes'> & { recipes: Buffer[] } {
  const page = { reset: !since, recipes: [] as Buffer[], removed: [] as string[], more: false };
  let reached = since;
  let bytes = 0;
  for (const entry of entries) {
    if (since && entry.revision <= since.revision) continue;
    page.more = bytes >= PAGE_BYTES;
    if (page.more) break;
    if (entry.json) page.recipes.push(entry.json);
    else page.removed.push(entry.id);
    bytes += entry.json?.length ?? 0;
    reached = entry;
  }
  return { ...page, revision: reached ? `${reached.revision}.${reached.importId}` : '' };
}
