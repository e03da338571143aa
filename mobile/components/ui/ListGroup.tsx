import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';

interface ListGroupProps {
  children: ReactNode;
  /** Omits the card, for rows inside a sheet, a card or another group. */
  isPlain?: boolean;
}

/**
 * Rows with dividers between them. Each child gets a divider at its top edge, inside a clipping
 * wrapper: a child that renders null has no height and so hides its own divider, and the negative
 * margin hides the first visible one.
 */
export function ListGroup({ children, isPlain = false }: ListGroupProps): ReactNode {
  const rows = (
    <View className="overflow-hidden">
      <View className="-mt-px">
        {Children.map(children, (child) => (
          <View className="overflow-hidden">
            {child}
            <View className="absolute inset-x-0 top-0 h-px bg-border" />
          </View>
        ))}
      </View>
    </View>
  );
  if (isPlain) return rows;
  return (
    <Card isPadded={false} className="px-4">
      {rows}
    </Card>
  );
}
