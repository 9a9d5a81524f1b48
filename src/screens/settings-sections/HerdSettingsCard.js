import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button.js';
import { Card, CardTitle, Facts } from '../../components/Card.js';
import { layoutStyles } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { formatMonthName } from '../../herd/instants.js';
import { formatCount, NOT_RECORDED } from '../../herd/numbers.js';
import { useHerd } from '../../state/useSession.js';

export function HerdSettingsCard() {
  const navigation = useNavigation();
  const herd = useHerd();
  return (
    <Card testID="herd-settings" style={layoutStyles.column}>
      <CardTitle title={herd.name} />
      <Facts
        facts={{
          'Default breed': herd.defaultBreed ?? NOT_RECORDED,
          'Gestation length': formatCount(herd.gestationDays, 'day'),
          'Weaning age': formatCount(herd.weaningAgeDays, 'day'),
          'Yearling age': formatCount(herd.yearlingAgeDays, 'day'),
          'Season starts in': formatMonthName(herd.seasonStartMonth),
        }}
      />
      {herd.isOwner ? (
        <Button
          label="Edit herd settings"
          icon="pencil"
          variant="outline"
          onPress={() => navigation.navigate('HerdSettingsForm')}
        />
      ) : (
        <Text variant="muted">Only the owner can change these.</Text>
      )}
    </Card>
  );
}
