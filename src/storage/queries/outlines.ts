import type { Library } from '../library';

export async function outlinedBooks({ database }: Library): Promise<Set<number>> {
  const rows = await database.all<{ book: number }>(
    'SELECT DISTINCT book FROM outline WHERE deleted = 0',
  );
  return new Set(rows.map(row => row.book));
}
