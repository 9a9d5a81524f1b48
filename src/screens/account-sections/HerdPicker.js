import { useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit';
import { useEffect } from 'react';
import { Button } from '../../components/Button.js';
import { Column, layoutStyles, Row } from '../../components/Layout.js';
import { Screen } from '../../components/Screen.js';
import { ScrollBody } from '../../components/ScrollBody.js';
import { LoadingState } from '../../components/States.js';
import { Text } from '../../components/Text.js';
import { createStylesHook, SIZES } from '../../components/theme.js';
import { useServerData } from '../../state/useServerData.js';
import { useAccount, useSession } from '../../state/useSession.js';
import { OpenHerdCopyButton } from '../transfer-sections/OpenHerdCopyButton.js';
import { NewHerdForm } from './CreateHerd.js';
import { HerdRow } from './HerdRow.js';
import { ReceivedInvitation } from './ReceivedInvitation.js';
import { ServerErrorNotice } from './ServerErrorNotice.js';
import { SignOutButton } from './SignOutButton.js';
import { Welcome } from './Welcome.js';

const useStyles = createStylesHook((colors) => ({
  account: { paddingTop: SIZES.gutter, borderTopWidth: 1, borderColor: colors.panel },
  accountActions: { justifyContent: 'center' },
}));

function AccountSection() {
  const styles = useStyles();
  const navigation = useNavigation();
  const email = useSession((session) => session.user?.email);
  return (
    <Column style={styles.account}>
      <Text variant="caption" style={layoutStyles.centeredText}>
        Signed in as {email}. To help with someone else’s herd, ask its owner to invite this
        address.
      </Text>
      <Row wraps style={styles.accountActions}>
        <SignOutButton variant="plain" />
        <Button
          label="Delete account"
          variant="plainDanger"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Row>
    </Column>
  );
}

function Introduction({ query, message }) {
  return (
    <>
      <Welcome title="Your herds" message={message} />
      <ServerErrorNotice query={query} />
      {query.data?.invitations.map((invitation) => (
        <ReceivedInvitation key={invitation.id} invitation={invitation} onChanged={query.reload} />
      ))}
    </>
  );
}

/** Lists the herds on this phone, so it works offline. A user with none gets the new herd form. */
export function HerdPicker({ navigation }) {
  const { engine, scheduler } = useAccount();
  const herds = useSession((session) => session.herds);
  const query = useServerData(engine.refreshHerdList);

  // Starts downloading a newly listed herd before the user picks it.
  useEffect(() => {
    scheduler.requestSync();
  }, [scheduler, herds.length]);

  if (herds.length === 0 && query.data?.herds.length === 0) {
    const message =
      query.data.invitations.length > 0
        ? 'Join a herd, or create your own.'
        : 'Create your first herd to get started.';
    return (
      <NewHerdForm introduction={<Introduction query={query} message={message} />}>
        <OpenHerdCopyButton variant="plain" />
        <AccountSection />
      </NewHerdForm>
    );
  }
  return (
    <Screen>
      <ScrollBody>
        <Introduction query={query} message="Pick the herd to work with." />
        {herds.length === 0 && !query.error ? <LoadingState /> : null}
        {sortBy(herds, ['isRemoved', ({ name }) => name.toLowerCase()]).map((herd) => (
          <HerdRow key={herd.id} herd={herd} />
        ))}
        <Button
          label="New herd"
          icon="plus"
          variant="outline"
          onPress={() => navigation.navigate('CreateHerd')}
        />
        <OpenHerdCopyButton variant="plain" />
        <AccountSection />
      </ScrollBody>
    </Screen>
  );
}
