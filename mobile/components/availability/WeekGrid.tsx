import type { Block } from '@seaglass/domain/availability';
import { formatDate } from '@seaglass/domain/time';
import { type ReactNode, useId } from 'react';

import { Text } from '@/components/ui/Text';
import { useLocalTime } from '@/hooks/use-local-time';

import type { CalendarCell } from './calendar-cells';
import { CalendarCellButton } from './CalendarCellButton';
import { type GridPosition, useGridInput } from './use-grid-input';

interface WeekGridProps {
  label: string;
  dates: string[];
  times: string[];
  /** False when a column stands for its weekday in every week. */
  showsDates: boolean;
  getCell: (block: Block) => CalendarCell;
  onChange: (blocks: Block[], isOpen: boolean) => void;
}

/** A DOM table, which gives screen readers the row and column headers of each block. */
export function WeekGrid({
  label,
  dates,
  times,
  showsDates,
  getCell,
  onChange,
}: WeekGridProps): ReactNode {
  const { today, formatTimeOfDay } = useLocalTime();
  const hintId = useId();

  function getBlock({ row, column }: GridPosition): Block {
    return { localDate: dates[column] ?? '', localTime: times[row] ?? '' };
  }

  const getInputProps = useGridInput({
    rowCount: times.length,
    columnCount: dates.length,
    isSelected: (position) => getCell(getBlock(position)).isOpen,
    onChange(positions, isOpen) {
      const blocks = positions.map(getBlock).filter((block) => getCell(block).isEditable);
      if (blocks.length > 0) onChange(blocks, isOpen);
    },
  });

  return (
    <>
      <Text id={hintId} variant="label" weight="normal" tone="muted">
        Click or drag to open and close blocks. By keyboard: arrows move, Space switches, Shift and
        an arrow copies.
      </Text>
      <div className="overflow-x-auto">
        <table
          role="grid"
          aria-label={label}
          aria-describedby={hintId}
          className="w-full min-w-[520px] table-fixed border-separate border-spacing-[3px]">
          <thead>
            <tr>
              <th scope="col" className="w-[68px]">
                <span className="sr-only">Time</span>
              </th>
              {dates.map((localDate) => (
                <th key={localDate} scope="col" className="pb-1">
                  <Text
                    variant="label"
                    weight="bold"
                    tone={showsDates && localDate === today ? 'primary' : 'text'}>
                    {formatDate(localDate, 'shortWeekday')}
                    {showsDates && ` ${Number(localDate.slice(8))}`}
                  </Text>
                </th>
              ))}
            </tr>
          </thead>
          <tbody>
            {times.map((localTime, row) => (
              <tr key={localTime}>
                <th scope="row" className="pr-2 text-right">
                  <Text
                    variant="caption"
                    tone="muted"
                    weight={localTime.endsWith('00') ? 'bold' : 'normal'}>
                    {formatTimeOfDay(localTime)}
                  </Text>
                </th>
                {dates.map((localDate, column) => (
                  <td key={column} className="p-0">
                    <CalendarCellButton
                      name={`${formatDate(localDate, showsDates ? 'long' : 'weekday')} ${formatTimeOfDay(localTime)}`}
                      cell={getCell({ localDate, localTime })}
                      {...getInputProps({ row, column })}
                    />
                  </td>
                ))}
              </tr>
            ))}
          </tbody>
        </table>
      </div>
    </>
  );
}
