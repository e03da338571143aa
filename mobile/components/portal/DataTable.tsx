import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ErrorState } from '@/components/ui/ErrorState';
import { Skeleton } from '@/components/ui/Skeleton';
import { PagingFooter } from './table/PagingFooter';
import { getTableMinWidth } from './table/table-layout';
import type { TableColumn, TablePaging, TableSortProps } from './table/table-types';
import { TableCard } from './table/TableCard';
import { CardSortBar, TableHeader } from './table/TableHeader';
import { TableRow } from './table/TableRow';
import { useLocalPaging } from './table/use-local-paging';
import { usePortalLayout } from './use-portal-layout';

export type { TableColumn, TablePaging, TableSort } from './table/table-types';

interface DataTableProps<Row> extends TableSortProps {
  label: string;
  /** The first column identifies the row: it holds the row's link and is the title of its card. */
  columns: readonly TableColumn<Row>[];
  /** Null while loading. */
  rows: readonly Row[] | null;
  getRowKey: (row: Row) => string;
  getRowHref?: (row: Row) => string;
  /** Marks the row with a red edge. A cell must state the reason. */
  isRowUrgent?: (row: Row) => boolean;
  emptyState: ReactNode;
  error?: { message?: string; onRetry: () => void } | null;
  /** For rows that the server pages. Without it, the table pages `rows` itself. */
  paging?: TablePaging;
  /** The current search and filters. A change returns to the first page. */
  filterKey?: string;
}

export function DataTable<Row>({
  label,
  columns,
  rows,
  getRowKey,
  getRowHref,
  isRowUrgent,
  emptyState,
  error,
  paging: serverPaging,
  filterKey = '',
  sort,
  onSort,
}: DataTableProps<Row>): ReactNode {
  const tableRef = useRef<View>(null);
  const hasColumns = usePortalLayout().contentWidth >= getTableMinWidth(columns);
  const localPage = useLocalPaging(rows ?? [], JSON.stringify([filterKey, sort]));

  if (error)
    return (
      <Card>
        <ErrorState {...error} />
      </Card>
    );
  if (rows === null) return <Skeleton heights={[48, 64, 64, 64, 64]} />;
  if (rows.length === 0) return <Card>{emptyState}</Card>;

  const paging = serverPaging ?? localPage.paging;
  const RowComponent = hasColumns ? TableRow : TableCard;
  const rowElements = (serverPaging ? rows : localPage.pageRows).map((row) => (
    <RowComponent
      key={getRowKey(row)}
      row={row}
      columns={columns}
      href={getRowHref?.(row)}
      isUrgent={isRowUrgent?.(row)}
    />
  ));
  return (
    <Card isPadded={false} className="overflow-hidden">
      {/* Focusing this anchor after a page change scrolls back to the first row. */}
      <View ref={tableRef} tabIndex={-1} className="outline-none" />
      {hasColumns ? (
        <View role="table" aria-label={label}>
          <TableHeader columns={columns} sort={sort} onSort={onSort} />
          {rowElements}
        </View>
      ) : (
        <View className="-mt-px">
          <CardSortBar columns={columns} sort={sort} onSort={onSort} />
          <View role="list" aria-label={label}>
            {rowElements}
          </View>
        </View>
      )}
      {paging && <PagingFooter {...paging} onPageChange={() => tableRef.current?.focus()} />}
    </Card>
  );
}
