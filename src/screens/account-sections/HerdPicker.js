import { useEffect } from 'react';
import { LinkRow } from '../../components/LinkRow.js';
import { Screen } from '../../components/Screen.js';
import { ScrollBody } from '../../components/ScrollBody.js';
import { showToast } from '../../state/dialogs.js';
import { useAccount, useSession, useSessionActions } from '../../state/useSession.js';

export function HerdPicker() {
  const { engine, scheduler } = useAccount();
  const herds = useSession((session) => session.herds);
  const { selectHerd } = useSessionActions();

  useEffect(() => {
    engine
      .refreshHerdList()
      .then(scheduler.requestSync, (error) => showToast(error.message, { type: 'error' }));
  }, [engine, scheduler]);

  return (
    <Screen title="Your herds">
      <ScrollBody>
        {herds.map(({ id, name }) => (
          <LinkRow key={id} icon="cow" label={name} onPress={() => selectHerd(id)} />
        ))}
      </ScrollBody>
    </Screen>
  );
}
