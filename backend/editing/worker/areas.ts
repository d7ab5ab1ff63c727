/** A rectangle of cells. Rows and columns count from 1, and the edges belong to it. */
export interface Area {
  top: number;
  left: number;
  bottom: number;
  right: number;
}

export const cellArea = (row: number, column: number): Area => ({
  top: row,
  left: column,
  bottom: row,
  right: column,
});

/** `B2` or `$B$2:D9`. */
export function areaOf(reference: string): Area {
  const corners = [...reference.toUpperCase().matchAll(/([A-Z]+)\$?(\d+)/g)];
  const rows = corners.map(([, , digits]) => Number(digits));
  const columns = corners.map(([, letters]) =>
    [...letters!].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0),
  );
  return {
    top: Math.min(...rows),
    left: Math.min(...columns),
    bottom: Math.max(...rows),
    right: Math.max(...columns),
  };
}

export const overlap = (one: Area, other: Area) =>
  one.top <= other.bottom &&
  other.top <= one.bottom &&
  one.left <= other.right &&
  other.left <= one.right;

export const columnName = (column: number): string =>
  column < 1
    ? ''
    : columnName(Math.floor((column - 1) / 26)) + String.fromCharCode(65 + ((column - 1) % 26));
