import { useHerdQuery } from '../state/useHerdQuery.js';
import { Screen } from './Screen.js';
import { QueryContent } from './States.js';

/** Runs `query` and renders `children(data)`, so that a form mounts with its initial values. */
export function FormLoader({ title, query, parameters, children }) {
  const result = useHerdQuery(query, parameters);
  if (result.data) return children(result.data);
  return (
    <Screen title={title}>
      <QueryContent query={result} />
    </Screen>
  );
}
