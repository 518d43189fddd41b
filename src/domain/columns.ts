/** Records as one array for each field. Every array has the same length. */
export type Columns<Row> = { [Field in keyof Row]: Row[Field][] };

export function listFields<Value extends object>(
  record: Value,
): (keyof Value)[] {
  return Object.keys(record) as (keyof Value)[];
}

/** A record that has `getValue(field)` in each of `fields`. */
export function mapFields<Field extends PropertyKey, Value>(
  fields: Field[],
  getValue: (field: Field) => Value,
): Record<Field, Value> {
  const record: Partial<Record<Field, Value>> = {};
  fields.forEach(field => {
    record[field] = getValue(field);
  });
  return record as Record<Field, Value>;
}

export function listRows<Row>(columns: Columns<Row>): Row[] {
  const fields = listFields(columns);
  const [firstColumn = []] = Object.values<unknown[]>(columns);
  return firstColumn.map(
    (_cell, index) => mapFields(fields, field => columns[field][index]) as Row,
  );
}

/** lodash's `sum` takes several times as long without a JIT. */
export function sumColumn(column: number[]): number {
  return column.reduce((sum, cell) => sum + cell, 0);
}
