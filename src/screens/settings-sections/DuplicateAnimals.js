import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { AnimalCard } from '../../components/AnimalCard.js';
import { Button } from '../../components/Button.js';
import { Facts } from '../../components/Card.js';
import { Text } from '../../components/Text.js';
import { formatWeight } from '../../herd/numbers.js';
import { askUser } from '../../state/dialogs.js';
import { useUndoableCommand } from '../../state/useUndoableCommand.js';
import { confirmTwins, mergeAnimals } from '../../store/commands/conflicts.js';
import { openAnimal } from '../animalRoutes.js';
import { ConflictPanel } from './ConflictPanel.js';
import { describeAuthorship } from './LastChange.js';

/** One option of the confirmation sheet for each two records of the same kind. */
function listMergeOptions(animals) {
  return animals.flatMap((first, firstIndex) =>
    animals
      .slice(firstIndex + 1)
      .filter((second) => second.kind === first.kind)
      .map((second) => ({
        value: [first.id, second.id],
        label: `Merge records ${firstIndex + 1} and ${animals.indexOf(second) + 1}`,
      })),
  );
}

function MergeButton({ label, animals }) {
  const runCommand = useUndoableCommand();
  const options = listMergeOptions(animals);
  if (options.length === 0) return null;

  async function mergeRecords() {
    const ids = await askUser({
      title: 'Merge into one record?',
      message:
        'The first record stays, and gains whatever only the second one has. Where they disagree, the first one wins. The second goes to Deleted records.',
      options,
    });
    if (ids) await runCommand(mergeAnimals, { ids }, 'Merged into one record');
  }

  return <Button label={label} icon="merge" variant="outline" onPress={mergeRecords} />;
}

function DuplicateCard({ animal, index }) {
  const navigation = useNavigation();
  return (
    <>
      <Text variant="strong">Record {index + 1}</Text>
      <AnimalCard
        showsKind
        animal={{ ...animal, marks: [] }}
        onPress={() => openAnimal(navigation, animal)}
      >
        <Facts
          facts={{
            Breed: animal.breed,
            Sire: animal.sireLabel,
            'Birth weight': animal.birthWeight && formatWeight(animal.birthWeight),
          }}
        />
        {animal.lastChange ? (
          <Text variant="caption">Last changed {describeAuthorship(animal.lastChange)}</Text>
        ) : null}
      </AnimalCard>
    </>
  );
}

export function DuplicateTag({ conflict: { animals } }) {
  const navigation = useNavigation();
  return (
    <ConflictPanel
      title={`Tag ${animals[0].tag} is on ${animals.length} animals`}
      message="Give one a new tag, or mark one as gone. If one animal was entered twice, merge the records."
    >
      {animals.map((animal, index) => (
        <Fragment key={animal.id}>
          <DuplicateCard animal={animal} index={index} />
          <Button
            label={`Edit record ${index + 1}`}
            icon="pencil"
            variant="outline"
            feature={animal.kind === 'bull' ? 'bulls' : undefined}
            onPress={() =>
              navigation.navigate(animal.kind === 'bull' ? 'BullForm' : 'CowForm', {
                id: animal.id,
              })
            }
          />
        </Fragment>
      ))}
      <MergeButton label="They are the same animal" animals={animals} />
    </ConflictPanel>
  );
}

export function DuplicateCalf({ conflict: { animals, calfIds, cowTag } }) {
  const runCommand = useUndoableCommand();
  return (
    <ConflictPanel
      title="Twins, or the same calf?"
      message={`Cow ${cowTag} has ${animals.length} calves recorded for one calving.`}
    >
      {animals.map((animal, index) => (
        <DuplicateCard key={animal.id} animal={animal} index={index} />
      ))}
      <Button
        label={animals.length === 2 ? 'They are twins' : 'They are all different calves'}
        icon="check"
        variant="outline"
        onPress={() => runCommand(confirmTwins, { calfIds }, 'Kept as separate calves')}
      />
      <MergeButton label="It is the same calf" animals={animals} />
    </ConflictPanel>
  );
}
