/** The result of a statement that always returns one row, such as an unconditional upsert. */
export function getOnlyRow<Row>([row]: Row[]): Row {
  if (!row) throw new Error("Expected the statement to return one row, but it returned none");
  return row;
}
