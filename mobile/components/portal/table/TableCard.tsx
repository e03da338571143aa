import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { CellContent } from './CellContent';
import { RowSurface } from './RowSurface';
import type { TableRowProps } from './table-types';

/** A row where the columns do not fit: the first cell is the title, and the others are labelled. */
export function TableCard<Row>({ row, columns, href, isUrgent }: TableRowProps<Row>): ReactNode {
  const [titleColumn, ...fieldColumns] = columns;
  const fields = fieldColumns
    .map((column) => ({ column, content: column.renderCell(row) }))
    .filter(({ content }) => content !== null);
  const titleFields = fields.filter(({ column }) => column.isBesideCardTitle);
  const bodyFields = fields.filter(({ column }) => !column.isBesideCardTitle);
  return (
    <RowSurface role="listitem" href={href} isUrgent={isUrgent} className="gap-2 pb-4 pt-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
          <View className="shrink grow basis-52">
            <CellContent href={href}>{titleColumn?.renderCell(row)}</CellContent>
          </View>
          {titleFields.map(({ column, content }) => (
            <CellContent key={column.key}>{content}</CellContent>
          ))}
        </View>
        {href ? <Icon name="chevron-forward" size={18} tone="muted" /> : null}
      </View>
      <View className="flex-row flex-wrap gap-x-6 gap-y-3">
        {bodyFields.map(({ column, content }) => (
          <View
            key={column.key}
            className={
              column.isHeaderHidden ? 'ml-auto max-w-full justify-end' : 'max-w-full gap-1'
            }>
            {!column.isHeaderHidden && (
              <Text variant="caption" tone="muted">
                {column.header}
              </Text>
            )}
            <CellContent>{content}</CellContent>
          </View>
        ))}
      </View>
    </RowSurface>
  );
}
