import type { ReactNode } from 'react';

export interface TableColumn<Row> {
  key: string;
  header: string;
  /** Keeps `header` as the accessible name only, for a column of controls. */
  isHeaderHidden?: boolean;
  /** The smallest width in pixels. Spare width is shared in proportion to it. */
  width: number;
  /** Takes no share of the spare width. */
  isFixedWidth?: boolean;
  /** In a card, shows the content beside the title and without its header. */
  isBesideCardTitle?: boolean;
  isSortable?: boolean;
  /** A string is shown as body text. In a card, null omits the field. */
  renderCell: (row: Row) => ReactNode;
}

export interface TableSort {
  key: string;
  direction: 'ascending' | 'descending';
}

export interface TablePaging {
  /** Such as "1–25 of 212". */
  summary: string;
  /** Null on the first page. */
  onPrevious: (() => void) | null;
  /** Null on the last page. */
  onNext: (() => void) | null;
}

export interface TableSortProps {
  sort?: TableSort;
  /** Receives the pressed column's key. The caller sorts the rows. */
  onSort?: (key: string) => void;
}

export interface TableRowProps<Row> {
  row: Row;
  columns: readonly TableColumn<Row>[];
  href?: string;
  isUrgent?: boolean;
}
