import type { ListItem, NewItem } from '@tavola/domain/lists';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import type { Row as StoredRow, Store } from 'tinybase/store';
import { useTable } from 'tinybase/ui-react';
import { session } from '../../data/session.ts';
import { stores } from '../../data/stores.ts';
import { useUserStore } from '../../data/use-user-store.ts';

const LISTS = { name: 'lists', version: 1 };

export interface ShoppingList {
  id: string;
  name: string;
  createdAt: number;
  items: ListItem[];
}

/** The lists of whoever is signed in, or the device's own. */
const ownStore = (): Store => stores.open(LISTS, session.get()?.userId);

/** Deleted rows stay, marked with `deletedAt`, so that a deletion can be undone. */
function write(table: 'lists' | 'items', ids: string[], cells: StoredRow): void {
  const store = ownStore();
  store.transaction(() =>
    ids.forEach((id) => store.setPartialRow(table, id, { ...cells, updatedAt: Date.now() })),
  );
}

export function createList(name: string): string {
  const id = randomUUID();
  write('lists', [id], { name, createdAt: Date.now(), deletedAt: 0 });
  return id;
}

export function addItems(listId: string, items: NewItem[]): void {
  ownStore().transaction(() => {
    for (const item of items) {
      const given = Object.fromEntries(Object.entries(item).filter(([, value]) => value !== undefined));
      write('items', [randomUUID()], { ...given, listId, checked: false, deletedAt: 0 });
    }
  });
}

export const renameList = (id: string, name: string): void => write('lists', [id], { name });
export const deleteList = (id: string): void => write('lists', [id], { deletedAt: Date.now() });
export const checkItems = (items: ListItem[], checked: boolean): void =>
  write(
    'items',
    items.map(({ id }) => id),
    { checked },
  );

/** Returns what undoes it. */
export function deleteItems(items: ListItem[]): () => void {
  const ids = items.map(({ id }) => id);
  write('items', ids, { deletedAt: Date.now() });
  return () => write('items', ids, { deletedAt: 0 });
}

/** Newest first. */
export function useLists(): ShoppingList[] {
  const store = useUserStore(LISTS);
  const lists = useTable('lists', store);
  const items = useTable('items', store);
  return useMemo(() => {
    const live = new Map<unknown, ShoppingList>();
    for (const [id, { name, createdAt, deletedAt }] of Object.entries(lists)) {
      if (!deletedAt) live.set(id, { id, name: String(name), createdAt: Number(createdAt), items: [] });
    }
    for (const [id, row] of Object.entries(items)) {
      if (!row.deletedAt) live.get(row.listId)?.items.push({ ...row, id } as unknown as ListItem);
    }
    return [...live.values()].sort((a, b) => b.createdAt - a.createdAt);
  }, [lists, items]);
}

/** Lists made while signed out move, once, to whoever signs in next. */
export function adoptSignedOutLists(userId: string): void {
  const [from, to] = [stores.open(LISTS), stores.open(LISTS, userId)];
  to.transaction(() => {
    for (const [table, rows] of Object.entries(from.getTables())) {
      for (const [id, row] of Object.entries(rows)) to.setRow(table, id, row);
    }
  });
  // If the copy could not be saved, the original must stay.
  if (!stores.failing.get()) from.delTables();
}
