import { ACCOUNT_TABLES } from '../herd/herdCopy.js';
import { formatHerdCopy } from '../transfer/herdCopyFile.js';
import { JSON_LIST } from './statements.js';
import { getHerdState } from './herds.js';

const PAGE_QUERY = `
  SELECT max(id) AS lastId, group_concat(json, ',' || char(10)) AS json FROM (
    SELECT id, json_object('id', id, 'table', table_name, 'fields', json(fields)) AS json
    FROM records WHERE herd_key = ? AND id > ? AND table_name NOT IN ${JSON_LIST}
    ORDER BY id LIMIT 5000)`;

/** Returns the text of a herd copy: every record on this phone, unsent changes included. */
export function buildHerdCopy(store, herdId) {
  return store.database.runRead(async (sql) => {
    const { key, settings } = await getHerdState(sql, herdId);
    const selectPage = (afterId) =>
      sql.getFirstAsync(PAGE_QUERY, [key, afterId, JSON.stringify(ACCOUNT_TABLES)]);
    const pages = [];
    for (let page = await selectPage(''); page.lastId; page = await selectPage(page.lastId)) {
      pages.push(page.json);
    }
    return formatHerdCopy({ settings, savedAt: store.getTime(), recordsJson: pages.join(',\n') });
  });
}
