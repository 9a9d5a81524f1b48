import { IconButton } from '../components/Button.js';
import { TabScreen } from '../components/Screen.js';
import { QueryContent } from '../components/States.js';
import { useHerdQuery } from '../state/useHerdQuery.js';
import { getReportWithSeasons } from '../store/queries/reports.js';
import { ReportBody } from './report-sections/ReportBody.js';
import { ReportFilters } from './report-sections/ReportFilters.js';

/** The route's optional params are the filters: `type`, `season` and `sireKey`. */
export function Reports({ navigation, route }) {
  const filters = { type: 'sire-summary', ...route.params };
  const query = useHerdQuery(getReportWithSeasons, filters);
  return (
    <TabScreen
      title="Reports"
      action={
        <IconButton
          icon="export-variant"
          label="Exports"
          onPress={() => navigation.navigate('Exports')}
        />
      }
    >
      <ReportFilters type={filters.type} {...query.data} onChange={navigation.setParams} />
      <QueryContent query={query}>
        {({ report }) => (
          <ReportBody
            key={`${report.type}:${report.season}:${report.sireKey}`}
            report={report}
            onFiltersChange={navigation.setParams}
          />
        )}
      </QueryContent>
    </TabScreen>
  );
}
