import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AnimalPicker } from '../../components/AnimalPicker.js';
import { Button } from '../../components/Button.js';
import { layoutStyles, Row } from '../../components/Layout.js';
import { Heading } from '../../components/Text.js';
import { useUndoableCommand } from '../../state/useUndoableCommand.js';
import { saveCalf } from '../../store/commands/calvings.js';
import { promoteCalf } from '../../store/commands/promotions.js';

function ActionButton(props) {
  return <Button variant="outline" style={[layoutStyles.grow, layoutStyles.shrink]} {...props} />;
}

/** `needsCowTag` is true for a heifer that cannot join the cows under her calf tag. */
export function CalfActions({ calf, needsCowTag }) {
  const navigation = useNavigation();
  const runCommand = useUndoableCommand();
  const [isPickingFosterCow, setIsPickingFosterCow] = useState(false);
  const { id } = calf;

  function graftCalf(cow) {
    setIsPickingFosterCow(false);
    runCommand(saveCalf, { id, values: { fosterId: cow.id } }, `Grafted to cow ${cow.tag}`);
  }

  function removeGraft() {
    runCommand(saveCalf, { id, values: { fosterId: null } }, 'Graft removed');
  }

  function changeToSteer() {
    runCommand(saveCalf, { id, values: { sex: 'steer' } }, 'Changed to a steer');
  }

  function addToCows() {
    if (needsCowTag) navigation.navigate('PromotionForm', { id, calfTag: calf.tag });
    else runCommand(promoteCalf, { id }, `Added cow ${calf.tag}`);
  }

  return (
    <>
      <Heading>Actions</Heading>
      <Row wraps>
        {calf.sex === 'bull' ? (
          <ActionButton label="Change to steer" onPress={changeToSteer} />
        ) : null}
        {calf.sex === 'heifer' && calf.isPresent ? (
          <ActionButton label="Add calf to cows list" feature="promotion" onPress={addToCows} />
        ) : null}
        {calf.isPromoted ? null : (
          <ActionButton
            label={calf.isPresent ? 'Sold or died' : 'Change status'}
            onPress={() => navigation.navigate('CalfStatusForm', { id })}
          />
        )}
        {calf.fosterId ? <ActionButton label="Remove graft" onPress={removeGraft} /> : null}
        {calf.isPresent && !calf.fosterId ? (
          <ActionButton label="Graft to a foster cow" onPress={() => setIsPickingFosterCow(true)} />
        ) : null}
        <ActionButton
          label="Add health event"
          feature="health"
          onPress={() =>
            navigation.navigate('HealthEventForm', { animalId: id, animalKind: 'calf' })
          }
        />
      </Row>
      {isPickingFosterCow ? (
        <AnimalPicker
          title="Foster cow"
          kind="cow"
          onSelect={graftCalf}
          onClose={() => setIsPickingFosterCow(false)}
        />
      ) : null}
    </>
  );
}
