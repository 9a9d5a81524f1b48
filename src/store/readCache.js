import { sumBy } from 'es-toolkit';

// Together these bound the cache at about 10 million characters.
const MAX_ENTRY_COUNT = 100;
const MAX_ENTRY_CHARACTERS = 100_000;

function countCharacters(rows) {
  return sumBy([rows ?? []].flat().flatMap(Object.values), (value) => value?.length ?? 1);
}

/**
 * The read methods of `connection`, with each result reused until `clear` is called. The queries of
 * one screen repeat many statements, and each would cost round trips to the SQLite thread. Callers
 * must not mutate a result.
 */
export function createReadCache(connection) {
  const resultsByKey = new Map();

  function startRead(key, result) {
    if (resultsByKey.size === MAX_ENTRY_COUNT)
      resultsByKey.delete(resultsByKey.keys().next().value);
    resultsByKey.set(key, result);
    const evict = () => resultsByKey.delete(key);
    result.then(
      (rows) => key.length + countCharacters(rows) > MAX_ENTRY_CHARACTERS && evict(),
      evict,
    );
    return result;
  }

  function cacheMethod(name) {
    return (source, parameters = []) => {
      const key = name + source + JSON.stringify(parameters);
      return resultsByKey.get(key) ?? startRead(key, connection[name](source, parameters));
    };
  }

  return {
    sql: { getFirstAsync: cacheMethod('getFirstAsync'), getAllAsync: cacheMethod('getAllAsync') },
    clear: () => resultsByKey.clear(),
  };
}
