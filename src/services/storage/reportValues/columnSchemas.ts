import * as v from 'valibot';

/** `v.array` allocates a result for each cell; a breakdown reads two million. */
function createColumnSchema<Cell>(
  isCell: (cell: unknown) => boolean,
): v.GenericSchema<Cell[]> {
  return v.custom<Cell[]>(
    column => Array.isArray(column) && column.every(isCell),
  );
}

export const numberColumnSchema = createColumnSchema<number>(Number.isFinite);

export const nullableNumberColumnSchema = createColumnSchema<number | null>(
  cell => typeof cell === 'number' || cell === null,
);

export const stringColumnSchema = createColumnSchema<string>(
  cell => typeof cell === 'string',
);

export function haveEqualLengths(columns: unknown[][]): boolean {
  const expectedLength = columns[0]?.length;
  return columns.every(column => column.length === expectedLength);
}
