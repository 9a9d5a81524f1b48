// Preferences are JSON values that stay on this phone and never sync. Inside a query or a command,
// use the functions that take `sql`.

export async function readPreference(sql, name) {
  const row = await sql.getFirstAsync('SELECT value FROM preferences WHERE name = ?', [name]);
  return row ? JSON.parse(row.value) : undefined;
}

export async function writePreference(sql, name, value) {
  await sql.runAsync('INSERT OR REPLACE INTO preferences VALUES (?, ?)', [
    name,
    JSON.stringify(value),
  ]);
}

export async function removePreference(sql, name) {
  await sql.runAsync('DELETE FROM preferences WHERE name = ?', [name]);
}

export function createPreferences(database) {
  return {
    getValue: (name) => database.runRead((sql) => readPreference(sql, name)),
    setValue: (name, value) => database.runTransaction((sql) => writePreference(sql, name, value)),
    removeValue: (name) => database.runTransaction((sql) => removePreference(sql, name)),
  };
}
