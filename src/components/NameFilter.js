import { Dropdown } from './Dropdown.js';

/** Narrows a list to one of `names`. While `value` is undefined it shows `label`. */
export function NameFilter({ label, allLabel, names = [], value, onChange }) {
  if (names.length === 0 && !value) return null;
  const options = [
    { value: null, label: allLabel },
    ...names.map((name) => ({ value: name, label: name })),
  ];
  return (
    <Dropdown
      isFilter
      label={label}
      placeholder={value ?? label}
      options={options}
      value={value}
      onChange={(name) => onChange(name ?? undefined)}
    />
  );
}
