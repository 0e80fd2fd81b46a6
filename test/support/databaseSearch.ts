/** The tables of every schema, the job queue's included, in which some row holds the text. */
export async function tablesHolding({ pool }, text) {
  const { rows } =
    await pool.query(`SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY name`);
  const holding = [];
  for (const { name } of rows) {
    const { rowCount } = await pool.query(
      `SELECT FROM ${name} AS whole WHERE strpos(whole::text, $1) > 0 OR strpos(whole::text, $2) > 0`,
      [text, Buffer.from(text).toString('hex')],
    );
    if (rowCount > 0) holding.push(name);
  }
  return holding;
}
