import type { ComponentProps, ReactNode } from 'react';

import { joinClassNames } from '@/components/ui/class-names';
import { Text, type TextTone } from '@/components/ui/Text';

import type { CalendarCell } from './calendar-cells';

interface CellStyle {
  /** The visible text, so that colour never carries the state alone. */
  text: string;
  description: string;
  className: string;
  tone: TextTone;
}

const CELL_STYLES: Record<CalendarCell['state'], CellStyle> = {
  weekly: {
    text: 'Open',
    description: 'open',
    className: 'border-primary bg-primary-tint',
    tone: 'onPrimaryTint',
  },
  one_off: {
    text: 'One-off',
    description: 'one-off slot',
    className: 'border-violet bg-violet-tint',
    tone: 'violet',
  },
  time_off: {
    text: 'Off',
    description: 'time off',
    className: 'border-transparent bg-warning-tint',
    tone: 'warning',
  },
  booked: {
    text: '',
    description: 'booked by',
    className: 'border-primary bg-primary',
    tone: 'onPrimary',
  },
  closed: {
    text: '',
    description: 'closed',
    className: 'border-border hover:bg-primary-tint',
    tone: 'muted',
  },
  unavailable: {
    text: '',
    description: 'not bookable',
    className: 'border-transparent bg-surface-muted',
    tone: 'muted',
  },
};

interface CalendarCellButtonProps extends ComponentProps<'button'> {
  cell: CalendarCell;
  /** The day and time of the block. */
  name: string;
}

export function CalendarCellButton({
  cell,
  name,
  ...buttonProps
}: CalendarCellButtonProps): ReactNode {
  const { text, description, className, tone } = CELL_STYLES[cell.state];
  return (
    <button
      type="button"
      aria-label={`${name}, ${description} ${cell.patientName ?? ''}`.trim()}
      aria-pressed={cell.isOpen}
      // A disabled button would leave the arrow-key order.
      aria-disabled={!cell.isEditable}
      title={cell.patientName}
      className={joinClassNames(
        'flex h-7 w-full select-none items-center justify-center rounded-lg border border-solid px-1',
        'outline-2 outline-offset-1 outline-text focus-visible:outline',
        cell.isEditable ? 'cursor-pointer' : 'cursor-default',
        className
      )}
      {...buttonProps}>
      <Text variant="caption" tone={tone} numberOfLines={1}>
        {cell.patientName ?? text}
      </Text>
    </button>
  );
}
