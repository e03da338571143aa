import type { ViewStyle } from 'react-native';
import type { TableColumn } from './table-types';

export const CHEVRON_WIDTH = 20;
const ROW_PADDING = 16;

export function getColumnStyle<Row>({ width, isFixedWidth }: TableColumn<Row>): ViewStyle {
  return { flexBasis: width, flexGrow: isFixedWidth ? 0 : width, flexShrink: 1 };
}

export function getTableMinWidth<Row>(columns: readonly TableColumn<Row>[]): number {
  return columns.reduce((sum, column) => sum + column.width, 2 * ROW_PADDING + CHEVRON_WIDTH);
}
