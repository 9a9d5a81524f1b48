import { useCallback, useState } from 'react';
import { IconButton } from '../components/Button.js';
import { TabScreen } from '../components/Screen.js';
import { QueryContent } from '../components/States.js';
import { useHerdQuery } from '../state/useHerdQuery.js';
import { getReportWithSeasons } from '../store/queries/reports.js';
import { ReportBody } from './report-sections/ReportBody.js';
import { ReportFilters } from './report-sections/ReportFilters.js';

export function Reports({ navigation }) {
  const [filters, setFilters] = useState({ type: 'sire-summary', season: null, sireKey: null });
  const query = useHerdQuery(getReportWithSeasons, filters);
  const changeFilters = useCallback(
    (changes) => setFilters((currentFilters) => ({ ...currentFilters, ...changes })),
    [],
  );
  return (
    <TabScreen
      title="Reports"
      action={
        <IconButton
          icon="folder-outline"
          label="Exports"
          onPress={() => navigation.navigate('Exports')}
        />
      }
    >
      <ReportFilters type={filters.type} {...query.data} onChange={changeFilters} />
      <QueryContent query={query}>
        {({ report }) => (
          <ReportBody
            key={`${report.type}:${report.season}:${report.sireKey}`}
            report={report}
            onFiltersChange={changeFilters}
          />
        )}
      </QueryContent>
    </TabScreen>
  );
}
