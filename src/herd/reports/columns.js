import { FIGURE_LABELS } from '../explanations.js';
import { getField } from '../records.js';

const EXACT_NUMBER = { type: 'number', isExact: true };
const FORMATS_BY_FIELD_TYPE = { day: { type: 'day' }, weight: EXACT_NUMBER, integer: EXACT_NUMBER };

/** A stored field under its own label, which is the header that the import recognizes. */
export function defineFieldColumn(table, key, options) {
  const { label, type } = getField(table, key);
  return { key, label, type: 'text', ...FORMATS_BY_FIELD_TYPE[type], ...options };
}

export function defineTextColumn(key, label, options) {
  return { key, label, type: 'text', ...options };
}

export function defineNumberColumn(key, label, options) {
  return { key, label, type: 'number', ...options };
}

export function defineDayColumn(key, label, options) {
  return { key, label, type: 'day', ...options };
}

/** One animal's computed figure, which `explainFigures` can explain. */
export function defineFigureColumn(figure, options) {
  return defineNumberColumn(figure, FIGURE_LABELS[figure], { figure, ...options });
}
