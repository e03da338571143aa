import { ADMIN_PAGE_SIZE, type Page, type PageCursor } from '@seaglass/domain/admin';
import { getErrorMessage } from '@seaglass/domain/core';
import { useEffect, useState } from 'react';

import type { TablePaging } from '@/components/portal/DataTable';

import { useAdminData } from './use-admin';
import type { LiveResult } from './use-live-data';

const FILTER_DELAY_MS = 200;

export interface TableError {
  message: string;
  onRetry: () => void;
}

/** Spread it into a `DataTable`. */
export interface AdminTable<Row> {
  rows: Row[] | null;
  totalCount: number;
  error: TableError | null;
  paging: TablePaging;
}

export function getTableError({ error, refresh }: LiveResult<unknown>): TableError | null {
  return error && { message: getErrorMessage(error), onRetry: refresh };
}

/** Pages through `listPage`. A change of `filter` applies after a pause in typing, from page one. */
export function useAdminTable<Filter extends object, Row>(
  listPage: (input: Filter & { cursor: PageCursor }) => Promise<Page<Row>>,
  filter: Filter
): AdminTable<Row> {
  const serializedFilter = JSON.stringify(filter);
  const [query, setQuery] = useState({ serializedFilter, cursors: [] as PageCursor[] });
  const { cursors } = query;
  const result = useAdminData(listPage, {
    ...JSON.parse(query.serializedFilter),
    cursor: cursors.at(-1) ?? null,
  });

  useEffect(() => {
    if (serializedFilter === query.serializedFilter) return;
    const timer = setTimeout(() => setQuery({ serializedFilter, cursors: [] }), FILTER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [serializedFilter, query.serializedFilter]);

  // The last page stays on screen while the next one loads, so the keyboard focus is not lost.
  const [shown, setShown] = useState<{ page?: Page<Row>; offset: number }>({ offset: 0 });
  if (result.data && result.data !== shown.page) {
    setShown({ page: result.data, offset: cursors.length * ADMIN_PAGE_SIZE });
    // A change can empty the last page.
    if (result.data.rows.length === 0 && cursors.length > 0)
      setQuery({ ...query, cursors: cursors.slice(0, -1) });
  }

  const { rows = null, totalCount = 0 } = shown.page ?? {};
  const nextCursor = result.data?.nextCursor;
  return {
    rows,
    totalCount,
    error: getTableError(result),
    paging: {
      summary: `${shown.offset + 1}–${shown.offset + (rows?.length ?? 0)} of ${totalCount.toLocaleString('en-US')}`,
      onPrevious:
        cursors.length > 0 ? () => setQuery({ ...query, cursors: cursors.slice(0, -1) }) : null,
      onNext: nextCursor ? () => setQuery({ ...query, cursors: [...cursors, nextCursor] }) : null,
    },
  };
}
