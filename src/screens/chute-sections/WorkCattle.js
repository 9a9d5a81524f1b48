import { FormLoader } from '../../components/FormLoader.js';
import { LinkRow } from '../../components/LinkRow.js';
import { Screen } from '../../components/Screen.js';
import { ScrollBody } from '../../components/ScrollBody.js';
import { Text } from '../../components/Text.js';
import { JOB_TYPES } from '../../herd/chute/jobs.js';
import { getChuteProgress } from '../../store/chute/jobQueries.js';
import { ChuteEntry } from './ChuteEntry.js';
import { UnfinishedJob } from './UnfinishedJob.js';

const TITLE = 'Work cattle';

const JOB_CHOICES = {
  weaning: { icon: 'scale', detail: 'Tag and weight for each calf' },
  yearling: { icon: 'weight-pound', detail: 'Tag and weight for each yearling' },
  pregnancyCheck: { icon: 'stethoscope', detail: 'Pregnant or open for each cow' },
  ai: { icon: 'snowflake', detail: 'One lot and technician for the day' },
  treatment: { icon: 'needle', detail: 'One product and dose for the day' },
};

function JobChoices({ navigation }) {
  return (
    <ScrollBody>
      {Object.entries(JOB_TYPES).map(([jobType, { label, feature }]) => (
        <LinkRow
          key={jobType}
          label={label}
          feature={feature}
          onPress={() => navigation.navigate('ChuteJobForm', { jobType })}
          {...JOB_CHOICES[jobType]}
        />
      ))}
      <Text variant="muted">
        A tag reader works here too. Pair it with this phone as a keyboard.
      </Text>
    </ScrollBody>
  );
}

export function WorkCattle({ navigation }) {
  function renderContent(progress) {
    if (progress.isDateConfirmed) return <ChuteEntry key={progress.job.id} progress={progress} />;
    return (
      <Screen title={TITLE}>
        {progress.job ? (
          <UnfinishedJob progress={progress} />
        ) : (
          <JobChoices navigation={navigation} />
        )}
      </Screen>
    );
  }

  return (
    <FormLoader title={TITLE} query={getChuteProgress}>
      {renderContent}
    </FormLoader>
  );
}
