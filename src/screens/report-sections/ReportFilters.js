import { StyleSheet, View } from 'react-native';
import { Dropdown } from '../../components/Dropdown.js';
import { FilterBar } from '../../components/SearchBar.js';
import { REPORT_TYPES } from '../../herd/reports/reportTypes.js';
import { useHerd } from '../../state/useSession.js';

const TYPE_OPTIONS = Object.entries(REPORT_TYPES).map(([value, { title }]) => ({
  value,
  label: title,
}));

const styles = StyleSheet.create({
  type: { flexGrow: 1, flexBasis: 146 },
  calendarSeason: { flexGrow: 1, flexBasis: 84 },
  splitSeason: { flexGrow: 1, flexBasis: 114 },
  sire: { flexGrow: 1, flexBasis: 106 },
});

/** `report` and `seasonOptions` are undefined until the first report has loaded. */
export function ReportFilters({ type, report, seasonOptions = [], onChange }) {
  const { seasonStartMonth } = useHerd();
  const sireOptions = [
    { value: null, label: 'All sires' },
    ...(report?.sires ?? []).map(({ key, label }) => ({ value: key, label })),
  ];
  return (
    <FilterBar>
      <View style={styles.type}>
        <Dropdown
          label="Report"
          options={TYPE_OPTIONS}
          value={type}
          onChange={(value) => onChange({ type: value })}
        />
      </View>
      {REPORT_TYPES[type].spansAllSeasons ? null : (
        <View style={seasonStartMonth === 1 ? styles.calendarSeason : styles.splitSeason}>
          <Dropdown
            label="Season"
            placeholder="…"
            options={seasonOptions}
            value={report?.season}
            onChange={(season) => onChange({ season })}
          />
        </View>
      )}
      <View style={styles.sire}>
        <Dropdown
          label="Sire"
          options={sireOptions}
          value={report?.sireKey ?? null}
          onChange={(sireKey) => onChange({ sireKey })}
        />
      </View>
    </FilterBar>
  );
}
