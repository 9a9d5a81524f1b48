import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button.js';
import { ErrorText } from '../../components/ErrorText.js';
import { layoutStyles, Row } from '../../components/Layout.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { Screen } from '../../components/Screen.js';
import { SIZES } from '../../components/theme.js';
import {
  deleteCharacter,
  EMPTY_INPUT,
  isInputEmpty,
  setFieldText,
  typeCharacter,
} from '../../herd/chute/entryInput.js';
import { describeProgress, JOB_TYPES } from '../../herd/chute/jobs.js';
import { useHerdQuery } from '../../state/useHerdQuery.js';
import { findChuteMatches } from '../../store/chute/matching.js';
import { ChuteButtons } from './ChuteButtons.js';
import { ChuteMatches } from './ChuteMatches.js';
import { EntryField } from './EntryField.js';
import { JobNotes, LastEntry } from './JobStatus.js';
import { Keypad } from './Keypad.js';
import { useChuteActions } from './useChuteActions.js';
import { useChuteInput } from './useChuteInput.js';
import { useChuteLayout } from './useChuteLayout.js';

const styles = StyleSheet.create({
  body: { flex: 1, paddingHorizontal: SIZES.gutter, paddingTop: 6, gap: 6 },
  // The scroll view spans the gutters, or it would clip the cards' shadows.
  matches: { marginHorizontal: -SIZES.gutter },
  matchesContent: { paddingHorizontal: SIZES.gutter, paddingVertical: 2, gap: 6 },
});

/** The screen that is used at the chute: a tag, its one value, and on to the next animal. */
export function ChuteEntry({ progress }) {
  const { job, entryCount, totalCount, lastEntry } = progress;
  const { label, valueLabel, weighing } = JOB_TYPES[job.type];
  const navigation = useNavigation();
  const { isCompact, keypadHeight } = useChuteLayout();
  const inputStore = useChuteInput(progress);
  const input = useStore(inputStore);
  const actions = useChuteActions(job, inputStore);
  const query = useHerdQuery(findChuteMatches, { text: input.tag, animalId: input.animalId });
  // The query keeps its last result while it reloads, which may be another animal's card.
  const isCardCurrent = query.isCurrent || query.data?.text === input.tag;
  const isIdle = isInputEmpty(input);
  const matches = isCardCurrent && !isIdle ? query.data : undefined;
  const fieldProps = { inputStore, lastEntry, isCompact, onSubmit: actions.submitField };

  function clearInput() {
    inputStore.setState(EMPTY_INPUT);
  }

  function selectTag(tag) {
    inputStore.setState((current) => setFieldText(current, 'tag', tag));
    actions.confirmTag();
  }

  return (
    <Screen
      title={label}
      action={
        <Button
          label={describeProgress(progress)}
          accessibilityLabel={`Day’s list, ${describeProgress(progress)}`}
          icon="format-list-checks"
          variant="plain"
          onPress={() => navigation.navigate('ChuteList')}
        />
      }
      footer={<ChuteButtons job={job} input={input} animal={matches?.animal} actions={actions} />}
    >
      <View style={styles.body}>
        <ProgressBar label="Animals through" value={entryCount} total={totalCount} />
        {isCompact ? null : <LastEntry entry={lastEntry} />}
        <Row>
          <EntryField name="tag" label="Tag" {...fieldProps} />
          {valueLabel ? (
            <EntryField
              name="value"
              label={valueLabel}
              placeholder={weighing ? undefined : 'Optional'}
              {...fieldProps}
            />
          ) : null}
        </Row>
        <ScrollView
          tabIndex={0}
          persistentScrollbar
          keyboardShouldPersistTaps="always"
          style={[layoutStyles.fill, styles.matches]}
          contentContainerStyle={styles.matchesContent}
        >
          <ErrorText message={input.error} />
          {isCompact && isIdle ? <LastEntry entry={lastEntry} /> : null}
          {matches ? (
            <ChuteMatches
              job={job}
              matches={matches}
              onSelectAnimal={actions.selectAnimal}
              onSelectTag={selectTag}
              onClear={clearInput}
            />
          ) : null}
          {isIdle ? <JobNotes progress={progress} /> : null}
        </ScrollView>
        <Keypad
          minHeight={keypadHeight}
          hasLetters={input.activeField === 'tag'}
          onCharacter={(character) =>
            inputStore.setState((current) => typeCharacter(current, character))
          }
          onDelete={() => inputStore.setState(deleteCharacter)}
          onClear={clearInput}
        />
      </View>
    </Screen>
  );
}
