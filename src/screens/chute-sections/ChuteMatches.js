import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button.js';
import { layoutStyles, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { STATUS_LABELS } from '../../herd/animals.js';
import { getJobKinds } from '../../herd/chute/jobs.js';
import { splitReaderInput } from '../../herd/chute/tagReader.js';
import { ChuteCard } from './ChuteCard.js';

function describeNoMatch(job, { text, departedAnimal }) {
  if (departedAnimal) {
    return `${departedAnimal.tag ?? text} is marked “${STATUS_LABELS[departedAnimal.status]}”`;
  }
  const kinds = getJobKinds(job);
  const identifier = splitReaderInput(text).electronicId ? 'this electronic ID' : `tag ${text}`;
  return `No ${kinds.length === 1 ? kinds[0] : 'animal'} here has ${identifier}`;
}

function UnknownAnimalButtons({ kind, text, pasture }) {
  const navigation = useNavigation();
  const { electronicId } = splitReaderInput(text);
  const values = electronicId ? { electronicId, pasture } : { tag: text, pasture };
  return (
    <>
      {electronicId ? (
        <Button
          label={`Give it to a ${kind}`}
          icon="link-variant"
          variant="outline"
          onPress={() => navigation.navigate('ElectronicIdForm', { kind, electronicId })}
        />
      ) : null}
      <Button
        label={`Add ${kind}`}
        icon="plus"
        variant="outline"
        onPress={() => navigation.navigate('ChuteAnimalForm', { kind, values })}
      />
    </>
  );
}

/** The result of `findChuteMatches`: cards for the tag as typed, then tags that it could become. */
export function ChuteMatches({ job, matches, onSelectAnimal, onSelectTag, onClear }) {
  const { text, candidates, similarTags } = matches;
  const isUnknown = Boolean(text) && candidates.length === 0;
  const addableKinds = isUnknown ? getJobKinds(job) : [];
  return (
    <>
      {isUnknown ? <Text variant="muted">{describeNoMatch(job, matches)}</Text> : null}
      {candidates.length > 1 ? (
        <Text variant="strong">{candidates.length} have this tag. Which one?</Text>
      ) : null}
      {candidates.map((animal) => (
        <ChuteCard
          key={animal.id}
          job={job}
          animal={animal}
          onPress={() => onSelectAnimal(animal)}
        />
      ))}
      <Row wraps>
        {similarTags.map((tag) => (
          <Button
            key={tag}
            label={tag}
            accessibilityLabel={`Tag ${tag}`}
            variant="outline"
            onPress={() => onSelectTag(tag)}
            style={layoutStyles.shrink}
          />
        ))}
        {addableKinds.map((kind) => (
          <UnknownAnimalButtons key={kind} kind={kind} text={text} pasture={job.pasture} />
        ))}
        <Button label="Clear" icon="close" variant="plain" onPress={onClear} />
      </Row>
    </>
  );
}
