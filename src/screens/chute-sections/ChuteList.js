import { useState } from 'react';
import { View } from 'react-native';
import { AnimalCard } from '../../components/AnimalCard.js';
import { Button, IconButton } from '../../components/Button.js';
import { Card, CardTitle, Facts } from '../../components/Card.js';
import { FormLoader } from '../../components/FormLoader.js';
import { Icon } from '../../components/Icon.js';
import { layoutStyles } from '../../components/Layout.js';
import { List } from '../../components/List.js';
import { Screen } from '../../components/Screen.js';
import { FilterBar } from '../../components/SearchBar.js';
import { Segments } from '../../components/Segments.js';
import { EmptyState } from '../../components/States.js';
import { Text } from '../../components/Text.js';
import { getSelectionInput } from '../../herd/chute/entryInput.js';
import { JOB_TYPES } from '../../herd/chute/jobs.js';
import { formatCount, formatNumber } from '../../herd/numbers.js';
import { askUser, confirmWithUser, showToast } from '../../state/dialogs.js';
import { useButtonCommand } from '../../state/useCommand.js';
import { useHerdQuery } from '../../state/useHerdQuery.js';
import { usePagedQuery } from '../../state/usePagedQuery.js';
import { removeChuteEntry } from '../../store/chute/entryCommands.js';
import { finishChuteJob } from '../../store/chute/jobCommands.js';
import {
  countCheckResults,
  getChuteProgress,
  listChuteEntries,
  listRemainingAnimals,
} from '../../store/chute/jobQueries.js';
import { openAnimal } from '../animalRoutes.js';

const TITLE = 'Day’s list';

function CheckTotals() {
  const { data: totals } = useHerdQuery(countCheckResults);
  if (!totals) return null;
  return (
    <Facts
      facts={{ Pregnant: formatNumber(totals.pregnantCount), Open: formatNumber(totals.openCount) }}
    />
  );
}

function EntryList({ job, navigation }) {
  const runCommand = useButtonCommand();

  async function editEntry(entry) {
    const answer = await askUser({
      title: `${entry.tag}: ${entry.description}`,
      options: [
        JOB_TYPES[job.type].valueLabel && { value: 'correct', label: 'Correct it' },
        { value: 'open', label: `See this ${entry.kind}’s page` },
        { value: 'remove', label: 'Remove the entry', isDestructive: true },
      ].filter(Boolean),
    });
    const selection = { ...getSelectionInput(job, entry), isCorrection: true };
    if (answer === 'correct') navigation.popTo('WorkCattle', { selection });
    if (answer === 'open') openAnimal(navigation, entry);
    if (answer === 'remove') await runCommand(removeChuteEntry, { animalId: entry.id });
  }

  return (
    <List
      query={usePagedQuery(listChuteEntries)}
      isRefreshable={false}
      header={job.type === 'pregnancyCheck' ? <CheckTotals /> : null}
      renderItem={(entry) => (
        <Card testID={`entry-${entry.tag}`} onPress={() => editEntry(entry)}>
          <CardTitle title={entry.tag} subtitle={entry.description}>
            <Icon name="pencil" size={20} />
          </CardTitle>
          {entry.warnings.map((warning) => (
            <Text key={warning} variant="caption">
              {warning}
            </Text>
          ))}
        </Card>
      )}
      empty={
        <EmptyState
          icon="fence"
          title="None through yet"
          message="Go back and enter the first tag."
        />
      }
    />
  );
}

function RemainingList({ job, navigation }) {
  return (
    <List
      query={usePagedQuery(listRemainingAnimals)}
      isRefreshable={false}
      renderItem={(animal) => (
        <AnimalCard
          animal={animal}
          showsKind={job.type === 'treatment'}
          onPress={() =>
            navigation.popTo('WorkCattle', { selection: getSelectionInput(job, animal) })
          }
        />
      )}
      empty={<EmptyState icon="check-circle" title="None left to come through" />}
    />
  );
}

function JobLists({ progress: { job, entryCount, remainingCount }, navigation }) {
  const runCommand = useButtonCommand();
  const [listName, setListName] = useState('entries');
  const SelectedList = listName === 'entries' ? EntryList : RemainingList;
  const options = [
    { value: 'entries', label: `Done ${formatNumber(entryCount)}` },
    { value: 'remaining', label: `Not through ${formatNumber(remainingCount)}` },
  ];

  async function finishJob() {
    const isConfirmed =
      remainingCount === 0 ||
      entryCount === 0 ||
      (await confirmWithUser({
        title: `${formatCount(remainingCount, 'animal has', 'animals have')} not come through`,
        message: 'Everything you entered stays saved. Only this list closes.',
        confirmLabel: 'Finish anyway',
        cancelLabel: 'Keep working',
      }));
    if (!isConfirmed || !(await runCommand(finishChuteJob))) return;
    showToast(`${JOB_TYPES[job.type].label}: ${formatCount(entryCount, 'animal')} saved`);
    navigation.popToTop();
  }

  return (
    <Screen
      title={TITLE}
      action={
        <IconButton
          icon="tune"
          label="Change job details"
          onPress={() => navigation.navigate('ChuteJobForm', { jobType: job.type })}
        />
      }
      footer={<Button label="Finish job" icon="check" onPress={finishJob} />}
    >
      <FilterBar>
        <View style={layoutStyles.fill}>
          <Segments label="Show" options={options} value={listName} onChange={setListName} />
        </View>
      </FilterBar>
      <View style={layoutStyles.fill}>
        <SelectedList job={job} navigation={navigation} />
      </View>
    </Screen>
  );
}

export function ChuteList({ navigation }) {
  return (
    <FormLoader title={TITLE} query={getChuteProgress}>
      {(progress) =>
        progress.job ? <JobLists progress={progress} navigation={navigation} /> : null
      }
    </FormLoader>
  );
}
