import { Card } from '../../components/Card.js';
import { layoutStyles } from '../../components/Layout.js';
import { Screen } from '../../components/Screen.js';
import { ScrollBody } from '../../components/ScrollBody.js';
import { Heading, Text } from '../../components/Text.js';
import { useHerd } from '../../state/useSession.js';
import { OpenHerdCopyButton } from './OpenHerdCopyButton.js';
import { SaveHerdCopyButton } from './SaveHerdCopyButton.js';

export function HerdCopy() {
  const herd = useHerd();
  return (
    <Screen title="Herd copy">
      <ScrollBody>
        <Card style={layoutStyles.column}>
          <Heading>Keep a copy</Heading>
          <Text>
            One file with everything in {herd.name}: cows, bulls, calves, breedings, health events,
            the tank and the herd’s settings.
          </Text>
          <Text variant="muted">Works on every plan, and with no signal.</Text>
          <SaveHerdCopyButton herd={herd} variant="primary" />
        </Card>
        <Card style={layoutStyles.column}>
          <Heading>Start a herd from a copy</Heading>
          <Text>The copy becomes a new herd that you own. {herd.name} stays as it is.</Text>
          <Text variant="muted">
            Needs a signal. The new herd starts on Basic with no helpers. Records from a higher plan
            can be read, and edited after an upgrade.
          </Text>
          <OpenHerdCopyButton />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
