import { useDeferredValue } from 'react';

/** Mounts `children` in a second render, which does not delay the screen's first paint. */
export function BelowTheFold({ children }) {
  return useDeferredValue(true, false) ? children : null;
}
