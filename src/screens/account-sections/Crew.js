import { useCallback } from 'react';
import { Button } from '../../components/Button.js';
import { Screen } from '../../components/Screen.js';
import { ScrollBody } from '../../components/ScrollBody.js';
import { EmptyState, LoadingState } from '../../components/States.js';
import { Heading, Text } from '../../components/Text.js';
import { useServerData } from '../../state/useServerData.js';
import { useAccount, useHerd } from '../../state/useSession.js';
import { MemberCard, SentInvitationCard } from './CrewCards.js';
import { LeaveHerdButton } from './LeaveHerdButton.js';
import { ServerErrorNotice } from './ServerErrorNotice.js';

function CrewList({ herd, onInvite }) {
  const { client } = useAccount();
  const query = useServerData(
    useCallback(() => client.callApi('getCrew', { herdId: herd.id }), [client, herd.id]),
  );
  const { members = [], invitations = [] } = query.data ?? {};
  return (
    <ScrollBody>
      <Text variant="muted">
        Helpers see and record everything on their own phones. Only the owner changes the plan, the
        crew and the herd’s settings.
      </Text>
      <ServerErrorNotice query={query} />
      {query.isLoading ? <LoadingState /> : null}
      {members.map((member) => (
        <MemberCard key={member.userId} member={member} onChanged={query.reload} />
      ))}
      {invitations.length > 0 ? <Heading>Invited</Heading> : null}
      {invitations.map((invitation) => (
        <SentInvitationCard key={invitation.id} invitation={invitation} onChanged={query.reload} />
      ))}
      {herd.isOwner ? (
        <Button label="Invite a helper" icon="account-plus" onPress={onInvite} />
      ) : (
        <LeaveHerdButton />
      )}
    </ScrollBody>
  );
}

export function Crew({ navigation }) {
  const herd = useHerd();
  return (
    <Screen title="Crew">
      {herd.isRemoved ? (
        <EmptyState
          icon="account-off"
          title="You are no longer in this crew"
          message="To come back, ask the owner for a new invitation."
        />
      ) : (
        <CrewList herd={herd} onInvite={() => navigation.navigate('InviteHelper')} />
      )}
    </Screen>
  );
}
