const TEXT_COLUMNS = ['defaultVisualizer', 'bpmRange'];
const BOOLEAN_COLUMNS = ['keepAwake', 'hapticBeat', 'permissionPrimerSeen'];
const COLUMNS = [...TEXT_COLUMNS, ...BOOLEAN_COLUMNS];

export async function getSettings(database) {
  const [row] = await database.query(
    `SELECT ${COLUMNS.join(', ')} FROM settings`,
    [],
  );
  return Object.fromEntries(
    COLUMNS.map(column => [
      column,
      BOOLEAN_COLUMNS.includes(column) ? row[column] === 1 : row[column],
    ]),
  );
}

/** Writes only the columns named in `changes`. */
export function updateSettings(database, changes) {
  const statements = Object.entries(changes).map(([column, value]) => {
    if (!COLUMNS.includes(column)) {
      throw new Error(`Unknown setting "${column}"`);
    }
    return [
      `UPDATE settings SET ${column} = ?`,
      [BOOLEAN_COLUMNS.includes(column) ? Number(value) : value],
    ];
  });
  return database.write(statements);
}
