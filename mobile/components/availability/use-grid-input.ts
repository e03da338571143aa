import { type ComponentProps, type KeyboardEvent, useRef, useState } from 'react';

export interface GridPosition {
  row: number;
  column: number;
}

interface GridOptions {
  rowCount: number;
  columnCount: number;
  isSelected(position: GridPosition): boolean;
  onChange(positions: GridPosition[], isSelected: boolean): void;
}

function listRange(first: number, second: number): number[] {
  return Array.from(
    { length: Math.abs(first - second) + 1 },
    (_, index) => Math.min(first, second) + index
  );
}

function listRectangle(first: GridPosition, second: GridPosition): GridPosition[] {
  return listRange(first.row, second.row).flatMap((row) =>
    listRange(first.column, second.column).map((column) => ({ row, column }))
  );
}

/**
 * Returns a function that gives the props of each cell's button. The grid is one tab stop: arrow
 * keys move in it, a click toggles, and a drag or Shift with a key applies one value to a range.
 */
export function useGridInput({
  rowCount,
  columnCount,
  isSelected,
  onChange,
}: GridOptions): (position: GridPosition) => ComponentProps<'button'> {
  const [focused, setFocused] = useState<GridPosition>({ row: 0, column: 0 });
  const drag = useRef<{ origin: GridPosition; value: boolean; hasMoved: boolean } | null>(null);

  function moveFocus(event: KeyboardEvent<HTMLElement>, position: GridPosition): void {
    const { row, column } = position;
    const targets: Record<string, GridPosition> = {
      ArrowUp: { row: Math.max(row - 1, 0), column },
      ArrowDown: { row: Math.min(row + 1, rowCount - 1), column },
      ArrowLeft: { row, column: Math.max(column - 1, 0) },
      ArrowRight: { row, column: Math.min(column + 1, columnCount - 1) },
      Home: { row, column: 0 },
      End: { row, column: columnCount - 1 },
      PageUp: { row: 0, column },
      PageDown: { row: rowCount - 1, column },
    };
    const target = targets[event.key];
    if (!target) return;
    event.preventDefault();
    if (event.shiftKey) onChange(listRectangle(position, target), isSelected(position));
    const buttons = event.currentTarget.closest('tbody')?.querySelectorAll('button');
    buttons?.[target.row * columnCount + target.column]?.focus();
  }

  const focusedRow = Math.min(focused.row, rowCount - 1);
  return (position) => ({
    tabIndex: position.row === focusedRow && position.column === focused.column ? 0 : -1,
    onFocus: () => setFocused(position),
    onKeyDown(event) {
      drag.current = null;
      moveFocus(event, position);
    },
    onMouseDown() {
      drag.current = { origin: position, value: !isSelected(position), hasMoved: false };
    },
    onMouseEnter(event) {
      if (event.buttons !== 1) drag.current = null;
      if (!drag.current) return;
      drag.current.hasMoved = true;
      onChange(listRectangle(drag.current.origin, position), drag.current.value);
    },
    onClick() {
      // A drag that returns to its origin also ends in a click.
      if (!drag.current?.hasMoved) onChange([position], !isSelected(position));
      drag.current = null;
    },
  });
}
