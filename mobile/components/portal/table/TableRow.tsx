import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { CellContent } from './CellContent';
import { RowSurface } from './RowSurface';
import { CHEVRON_WIDTH, getColumnStyle } from './table-layout';
import type { TableRowProps } from './table-types';

export function TableRow<Row>({ row, columns, href, isUrgent }: TableRowProps<Row>): ReactNode {
  return (
    <RowSurface role="row" href={href} isUrgent={isUrgent} className="flex-row items-center">
      {columns.map((column, index) => (
        <View
          key={column.key}
          role="cell"
          className="min-h-[66px] justify-center py-2 pr-3"
          style={getColumnStyle(column)}>
          <CellContent href={index === 0 ? href : undefined}>{column.renderCell(row)}</CellContent>
        </View>
      ))}
      <View aria-hidden style={{ width: CHEVRON_WIDTH }}>
        {href ? <Icon name="chevron-forward" size={18} tone="muted" /> : null}
      </View>
    </RowSurface>
  );
}
