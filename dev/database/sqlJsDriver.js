/** Adapts a sql.js Database to the driver that `device.openDatabase` returns. */
export function createSqlJsDriver(sqlJsDatabase) {
  return {
    async query(sql, params) {
      const rows = [];
      sqlJsDatabase.each(sql, params, row => rows.push(row));
      return rows;
    },

    async write(statements) {
      sqlJsDatabase.run('BEGIN');
      try {
        statements.forEach(([sql, params]) => sqlJsDatabase.run(sql, params));
        sqlJsDatabase.run('COMMIT');
      } catch (error) {
        sqlJsDatabase.run('ROLLBACK');
        throw error;
      }
    },
  };
}
