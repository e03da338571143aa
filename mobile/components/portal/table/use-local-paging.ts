import { useState } from 'react';
import type { TablePaging } from './table-types';

const PAGE_SIZE = 25;

interface LocalPage<Row> {
  pageRows: readonly Row[];
  /** Null when all rows fit on one page. */
  paging: TablePaging | null;
}

/** Limits the rendered rows to one page. A change of `resetKey` returns to the first page. */
export function useLocalPaging<Row>(rows: readonly Row[], resetKey: string): LocalPage<Row> {
  const [selection, setSelection] = useState({ resetKey, pageIndex: 0 });
  if (selection.resetKey !== resetKey) setSelection({ resetKey, pageIndex: 0 });
  if (rows.length <= PAGE_SIZE) return { pageRows: rows, paging: null };

  const lastPageIndex = Math.ceil(rows.length / PAGE_SIZE) - 1;
  const pageIndex = Math.min(selection.pageIndex, lastPageIndex);
  const startIndex = pageIndex * PAGE_SIZE;
  const pageRows = rows.slice(startIndex, startIndex + PAGE_SIZE);
  const movePage = (step: number): void => setSelection({ resetKey, pageIndex: pageIndex + step });
  return {
    pageRows,
    paging: {
      summary: `${startIndex + 1}–${startIndex + pageRows.length} of ${rows.length}`,
      onPrevious: pageIndex > 0 ? () => movePage(-1) : null,
      onNext: pageIndex < lastPageIndex ? () => movePage(1) : null,
    },
  };
}
