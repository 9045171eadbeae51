import type { LocalDate } from '@dawnline/core/time/days';
import minBy from 'lodash/minBy.js';
import range from 'lodash/range.js';
import uniq from 'lodash/uniq.js';

export const ROW_HEIGHT = 17;
const LABEL_WIDTH = 32;
const DAYS_ACROSS = 31;

/** A row a month and a column a day. A cell is known by the index of its date. */
export interface GridLayout {
  /** The first day of each row. */
  months: LocalDate[];
  /** The cell's outline as a path, drawn this far inside its edges. */
  outline: (cell: number, inset: number) => string;
  cellAt: (x: number, y: number) => number;
  /** The cell that many rows further down. */
  cellBelow: (cell: number, rows: number) => number;
}

export function gridLayout(dates: readonly LocalDate[], width: number): GridLayout {
  const monthOf = (date: LocalDate): LocalDate => `${date.slice(0, 7)}-01`;
  const months = uniq(dates.map(monthOf));
  const step = (width - LABEL_WIDTH) / DAYS_ACROSS;
  const places = dates.map((date) => ({
    row: months.indexOf(monthOf(date)),
    column: Number(date.slice(8)) - 1,
  }));
  const placeOf = (cell: number): (typeof places)[number] => places[cell] ?? { row: 0, column: 0 };
  // Months end unevenly, so a miss takes the nearest day of its own row.
  const nearest = (row: number, column: number): number =>
    minBy(
      range(dates.length),
      (cell) =>
        Math.abs(placeOf(cell).row - row) * DAYS_ACROSS + Math.abs(placeOf(cell).column - column),
    ) ?? 0;

  return {
    months,
    outline(cell, inset) {
      const { row, column } = placeOf(cell);
      const across = step - 2 * inset;
      const corner = `${LABEL_WIDTH + column * step + inset} ${row * ROW_HEIGHT + inset}`;
      return `M${corner}h${across}v${ROW_HEIGHT - 2 * inset}h${-across}z`;
    },
    cellAt: (x, y) => nearest(Math.floor(y / ROW_HEIGHT), Math.floor((x - LABEL_WIDTH) / step)),
    cellBelow: (cell, rows) => nearest(placeOf(cell).row + rows, placeOf(cell).column),
  };
}
