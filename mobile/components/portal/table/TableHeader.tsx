import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { HeaderText, SortButton } from './SortButton';
import { CHEVRON_WIDTH, getColumnStyle } from './table-layout';
import type { TableColumn, TableSortProps } from './table-types';

interface TableHeaderProps<Row> extends TableSortProps {
  columns: readonly TableColumn<Row>[];
}

function renderHeader<Row>(column: TableColumn<Row>, { sort, onSort }: TableSortProps): ReactNode {
  const { key, header } = column;
  if (column.isHeaderHidden) return <Text className="sr-only">{header}</Text>;
  if (!column.isSortable || !onSort) return <HeaderText>{header}</HeaderText>;
  return (
    <SortButton
      header={header}
      direction={sort?.key === key ? sort.direction : undefined}
      onPress={() => onSort(key)}
    />
  );
}

export function TableHeader<Row>({ columns, sort, onSort }: TableHeaderProps<Row>): ReactNode {
  return (
    <View role="row" className="min-h-12 flex-row items-center px-4">
      {columns.map((column) => (
        <View
          key={column.key}
          role="columnheader"
          aria-sort={sort?.key === column.key ? sort.direction : undefined}
          style={getColumnStyle(column)}>
          {renderHeader(column, { sort, onSort })}
        </View>
      ))}
      <View aria-hidden style={{ width: CHEVRON_WIDTH }} />
    </View>
  );
}

/** The sort controls above the cards, which have no header row. */
export function CardSortBar<Row>({ columns, ...sortProps }: TableHeaderProps<Row>): ReactNode {
  if (!sortProps.onSort) return null;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false}>
      <View role="group" aria-label="Sort" className="flex-row items-center gap-4 px-4">
        <Text variant="label" weight="bold">
          Sort by
        </Text>
        {columns
          .filter((column) => column.isSortable)
          .map((column) => (
            <View key={column.key}>{renderHeader(column, sortProps)}</View>
          ))}
      </View>
    </ScrollView>
  );
}
