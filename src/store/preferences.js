/** JSON values that stay on this phone and never sync. */
export function createPreferences(database) {
  async function getValue(name) {
    const row = await database.runExclusive((sql) =>
      sql.getFirstAsync('SELECT value FROM preferences WHERE name = ?', [name]),
    );
    return row ? JSON.parse(row.value) : undefined;
  }

  async function setValue(name, value) {
    await database.runExclusive((sql) =>
      sql.runAsync('INSERT OR REPLACE INTO preferences VALUES (?, ?)', [
        name,
        JSON.stringify(value),
      ]),
    );
  }

  async function removeValue(name) {
    await database.runExclusive((sql) =>
      sql.runAsync('DELETE FROM preferences WHERE name = ?', [name]),
    );
  }

  return { getValue, setValue, removeValue };
}
