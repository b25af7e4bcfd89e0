export const NEWER_SCHEMA_ERROR_CODE = 'NEWER_SCHEMA';

/**
 * Applies the pending `migrations` and the new version in one transaction.
 * Rejects without writing if the database has a later version.
 */
export async function migrateDatabase(database, migrations) {
  const latestVersion = migrations.length;
  const [{user_version: version}] = await database.query(
    'PRAGMA user_version',
    [],
  );

  if (version > latestVersion) {
    const error = new Error(
      `Schema version ${version} is newer than supported version ${latestVersion}`,
    );
    error.code = NEWER_SCHEMA_ERROR_CODE;
    throw error;
  }

  if (version < latestVersion) {
    const statements = [
      ...migrations.slice(version).flat(),
      // PRAGMA does not accept bound parameters.
      `PRAGMA user_version = ${latestVersion}`,
    ];
    await database.write(statements.map(sql => [sql, []]));
  }
}
