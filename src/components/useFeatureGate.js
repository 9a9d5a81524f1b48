import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { describeLockedFeature, getRequiredPlanLabel, hasFeature } from '../herd/plans.js';
import { confirmWithUser } from '../state/dialogs.js';
import { useHerd } from '../state/useSession.js';

/**
 * Gates a control behind an optional plan `feature`. While it is locked, `onPress` offers the plans
 * screen instead, and `accessibilityLabel` names the plan.
 */
export function useFeatureGate(feature, { label, onPress }) {
  // Toasts and questions have buttons too, outside any navigator.
  const navigation = useContext(NavigationContext);
  const herd = useHerd();
  if (!feature || hasFeature(herd.plan, feature)) {
    return { isLocked: false, accessibilityLabel: label, onPress };
  }

  async function offerPlans() {
    const isAccepted = await confirmWithUser({
      title: 'Locked on this plan',
      message: `${describeLockedFeature(feature)}.`,
      confirmLabel: 'See plans',
      cancelLabel: 'Not now',
    });
    if (isAccepted) navigation.navigate('Plans');
  }

  const accessibilityLabel = `${label}, locked, needs ${getRequiredPlanLabel(feature)}`;
  return { isLocked: true, accessibilityLabel, onPress: offerPlans };
}
