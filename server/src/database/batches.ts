/** Splits rows into statement-sized runs, since both databases limit the parameters of one statement. */
export function inBatches<Row>(rows: readonly Row[], size = 250): Row[][] {
  const batches = [];
  for (let from = 0; from < rows.length; from += size) batches.push(rows.slice(from, from + size));
  return batches;
}
