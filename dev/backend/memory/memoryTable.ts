/** A predicate, or the column values that a row must equal. */
type Condition<Row> = Partial<Row> | ((row: Row) => boolean);

/** Rows are copied in and out, as a database would, and keep their insertion order. */
export type MemoryTable<Row> = {
  findRow: (condition: Condition<Row>) => Row | undefined;
  listRows: (condition: Condition<Row>) => Row[];
  insertRow: (row: Row) => Row;
  /** Inserts `row` in place of the rows that match `key`. */
  upsertRow: (key: Partial<Row>, row: Row) => void;
  /** Returns the updated rows. */
  updateRows: (condition: Condition<Row>, getChanges: (row: Row) => Partial<Row>) => Row[];
  /** Returns the deleted rows. */
  deleteRows: (condition: Condition<Row>) => Row[];
  listAllRows: () => Row[];
  deleteAllRows: () => void;
  /** Returns a function that restores the current rows. */
  createSavepoint: () => () => void;
};

function createPredicate<Row extends object>(condition: Condition<Row>): (row: Row) => boolean {
  if (typeof condition === "function") return condition;
  const entries = Object.entries(condition);
  return (row) => entries.every(([column, value]) => Reflect.get(row, column) === value);
}

export function createMemoryTable<Row extends object>(): MemoryTable<Row> {
  // Replaced on every write and never mutated, so a savepoint is one reference.
  let rows: readonly Row[] = [];

  const table: MemoryTable<Row> = {
    findRow: (condition) => structuredClone(rows.find(createPredicate(condition))),
    listRows: (condition) => structuredClone(rows.filter(createPredicate(condition))),
    insertRow(row) {
      rows = [...rows, structuredClone(row)];
      return row;
    },
    upsertRow(key, row) {
      table.deleteRows(key);
      table.insertRow(row);
    },
    updateRows(condition, getChanges) {
      const isMatch = createPredicate(condition);
      const previousRows = rows;
      rows = rows.map((row) =>
        isMatch(row) ? structuredClone({ ...row, ...getChanges(row) }) : row,
      );
      return structuredClone(rows.filter((row, index) => row !== previousRows[index]));
    },
    deleteRows(condition) {
      const isMatch = createPredicate(condition);
      const deletedRows = table.listRows(isMatch);
      rows = rows.filter((row) => !isMatch(row));
      return deletedRows;
    },
    listAllRows: () => table.listRows({}),
    deleteAllRows: () => table.deleteRows({}),
    createSavepoint() {
      const savedRows = rows;
      return () => {
        rows = savedRows;
      };
    },
  };
  return table;
}
