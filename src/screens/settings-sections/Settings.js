import { useNavigation } from '@react-navigation/native';
import { LinkRow } from '../../components/LinkRow.js';
import { Screen } from '../../components/Screen.js';
import { ScrollBody } from '../../components/ScrollBody.js';
import { Heading, Text } from '../../components/Text.js';
import { formatCount } from '../../herd/numbers.js';
import { PLAN_LABELS } from '../../herd/plans.js';
import { useHerdQuery } from '../../state/useHerdQuery.js';
import { useHerd, useSession, useSessionActions } from '../../state/useSession.js';
import { countConflicts } from '../../store/queries/conflicts.js';
import { SignOutButton } from '../account-sections/SignOutButton.js';
import { useBullListFeature } from '../bull-sections/useBullListFeature.js';
import { HerdSettingsCard } from './HerdSettingsCard.js';
import { RefusedChanges } from './RefusedChanges.js';
import { SyncStatus } from './SyncStatus.js';

function ScreenLink({ screenName, ...props }) {
  const navigation = useNavigation();
  return <LinkRow onPress={() => navigation.navigate(screenName)} {...props} />;
}

export function Settings() {
  const herd = useHerd();
  const email = useSession((session) => session.user?.email);
  const { selectHerd } = useSessionActions();
  const { data: conflictCount } = useHerdQuery(countConflicts);
  const bullListFeature = useBullListFeature();
  return (
    <Screen title="Settings">
      <ScrollBody isRefreshable>
        <Heading>Sync</Heading>
        <SyncStatus />
        <RefusedChanges />

        <Heading>Herd</Heading>
        <HerdSettingsCard />
        <ScreenLink screenName="Plans" icon="star" label="Plan" detail={PLAN_LABELS[herd.plan]} />
        <ScreenLink screenName="Bulls" icon="gender-male" label="Bulls" feature={bullListFeature} />
        <ScreenLink screenName="Crew" icon="account-group" label="Crew" />
        <LinkRow icon="swap-horizontal" label="Switch herd" onPress={() => selectHerd(null)} />

        <Heading>Records</Heading>
        <ScreenLink
          screenName="NeedsAttention"
          icon="alert"
          label="Needs attention"
          detail={conflictCount ? `${formatCount(conflictCount, 'thing')} to settle` : undefined}
        />
        <ScreenLink screenName="DeletedRecords" icon="delete-restore" label="Deleted records" />
        <ScreenLink screenName="Import" icon="file-import" label="Import" feature="import" />
        <ScreenLink screenName="Exports" icon="export-variant" label="Exports" />
        <ScreenLink screenName="HerdCopy" icon="content-save" label="Herd copy" />

        <Heading>Account</Heading>
        <Text variant="muted">Signed in as {email}</Text>
        <ScreenLink screenName="ChangePassword" icon="key" label="Change password" />
        <ScreenLink screenName="DeleteAccount" icon="account-remove" label="Delete account" />
        <SignOutButton />
      </ScrollBody>
    </Screen>
  );
}
