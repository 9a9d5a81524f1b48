import { View } from 'react-native';
import { IconButton } from '../../components/Button.js';
import { layoutStyles, Row } from '../../components/Layout.js';
import { LinkRow } from '../../components/LinkRow.js';
import { PLAN_LABELS } from '../../herd/plans.js';
import { confirmWithUser } from '../../state/dialogs.js';
import { useBusyAction } from '../../state/useBusyAction.js';
import { useAccount, useSessionActions } from '../../state/useSession.js';
import { eraseHerd } from '../../store/herdErasure.js';
import { describeUnsentCount, useUnsentCount } from './unsentWork.js';

function describeMembership({ isRemoved, isOwner, plan }) {
  if (isRemoved) return 'You are no longer in this crew';
  return `${isOwner ? 'Owner' : 'Helper'} · ${PLAN_LABELS[plan]} plan`;
}

function EraseHerdButton({ herd }) {
  const { store } = useAccount();
  const { runAction } = useBusyAction(async () => {
    const isConfirmed = await confirmWithUser({
      title: `Erase ${herd.name} from this phone?`,
      message: 'You get its records back only if its owner invites you again.',
      confirmLabel: 'Erase',
      isDestructive: true,
    });
    if (isConfirmed) await eraseHerd(store, herd.id);
  });
  return (
    <IconButton icon="delete" label={`Erase ${herd.name} from this phone`} onPress={runAction} />
  );
}

export function HerdRow({ herd }) {
  const { selectHerd } = useSessionActions();
  const unsentCount = useUnsentCount(herd.id);
  const { runAction: openHerd } = useBusyAction(() => selectHerd(herd.id));
  const details = [describeMembership(herd)];
  if (unsentCount > 0) details.push(describeUnsentCount(unsentCount));
  return (
    <Row>
      <View style={layoutStyles.fill}>
        <LinkRow
          icon={herd.isRemoved ? 'cloud-cancel' : 'cow'}
          label={herd.name}
          detail={details.join('\n')}
          onPress={openHerd}
        />
      </View>
      {herd.isRemoved && unsentCount === 0 ? <EraseHerdButton herd={herd} /> : null}
    </Row>
  );
}
