/** PostgreSQL accepts 65,535 parameters in one statement. */
const INSERT_BATCH_SIZE = 1000;

export function splitIntoBatches<Row>(rows: Row[]): Row[][] {
  const batchCount = Math.ceil(rows.length / INSERT_BATCH_SIZE);
  return Array.from({ length: batchCount }, (_, index) =>
    rows.slice(index * INSERT_BATCH_SIZE, (index + 1) * INSERT_BATCH_SIZE),
  );
}
