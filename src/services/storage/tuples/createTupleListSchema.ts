import { z } from 'zod';

function isTuple(value: unknown, stringCount: number, length: number): boolean {
  if (!Array.isArray(value) || value.length !== length) {
    return false;
  }
  // Two loops, because comparing typeof with a literal is a single instruction.
  for (let index = 0; index < stringCount; index++) {
    if (typeof value[index] !== 'string') {
      return false;
    }
  }
  for (let index = stringCount; index < length; index++) {
    if (typeof value[index] !== 'number') {
      return false;
    }
  }
  return true;
}

/**
 * A list of tuples that hold `stringCount` strings and then numbers. `z.tuple`
 * is too slow without a JIT for the 9,000 tuples that 50 games read at start.
 */
export function createTupleListSchema<
  Tuple extends (string | number)[],
>(shape: { stringCount: number; length: Tuple['length'] }): z.ZodType<Tuple[]> {
  return z.custom<Tuple[]>(
    list =>
      Array.isArray(list) &&
      list.every(value => isTuple(value, shape.stringCount, shape.length)),
  );
}
