import { Badge } from '../../components/Badge.js';
import { Button } from '../../components/Button.js';
import { Card, CardTitle } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { layoutStyles, Row } from '../../components/Layout.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { ScrollBody } from '../../components/ScrollBody.js';
import { Text } from '../../components/Text.js';
import { FEATURES, PLAN_LABELS, PLANS } from '../../herd/plans.js';
import { confirmWithUser } from '../../state/dialogs.js';
import { useBusyAction } from '../../state/useBusyAction.js';
import { useHerd } from '../../state/useSession.js';
import { usePurchases } from './usePurchases.js';

function isHigherPlan(plan, otherPlan) {
  return PLANS.indexOf(plan) > PLANS.indexOf(otherPlan);
}

function confirmDowngrade(plan) {
  return confirmWithUser({
    title: `Switch to ${PLAN_LABELS[plan]}?`,
    message:
      'Nothing is erased. Records from your current plan stay readable, but cannot be edited.',
    confirmLabel: 'Switch plan',
  });
}

function PurchaseButton({ plan, onPurchase }) {
  const isUpgrade = isHigherPlan(plan, useHerd().plan);
  const { runAction, isBusy } = useBusyAction(async () => {
    if (isUpgrade || (await confirmDowngrade(plan))) await onPurchase(plan);
  });
  return (
    <Button
      label={`${isUpgrade ? 'Upgrade' : 'Switch'} to ${PLAN_LABELS[plan]}`}
      variant={isUpgrade ? 'primary' : 'outline'}
      isBusy={isBusy}
      onPress={runAction}
    />
  );
}

function PlanCard({ plan, onPurchase }) {
  const isCurrent = plan === useHerd().plan;
  const lowerPlan = PLANS[PLANS.indexOf(plan) - 1];
  const features = Object.values(FEATURES).filter((feature) => feature.plan === plan);
  return (
    <Card testID={`plan-${plan}`} style={layoutStyles.column}>
      <CardTitle title={PLAN_LABELS[plan]}>
        {isCurrent ? <Badge label="Current plan" tone="success" /> : null}
      </CardTitle>
      {lowerPlan ? <Text variant="muted">Everything in {PLAN_LABELS[lowerPlan]}, and:</Text> : null}
      {features.map(({ label }) => (
        <Row key={label}>
          <Icon name="check" size={20} />
          <Text style={layoutStyles.fill}>{label}</Text>
        </Row>
      ))}
      {onPurchase && !isCurrent ? <PurchaseButton plan={plan} onPurchase={onPurchase} /> : null}
    </Card>
  );
}

function getPurchaseNotice(herd, { isAvailable, storePlan }) {
  if (!herd.isOwner) return 'Only the herd’s owner can change its plan.';
  if (!isAvailable) return 'Purchases are unavailable in this version of Calfside.';
  if (!isHigherPlan(storePlan, herd.plan)) return null;
  return `You have already bought ${PLAN_LABELS[storePlan]}. With a signal, tap Restore purchase to use it for this herd.`;
}

export function Plans() {
  const herd = useHerd();
  const purchases = usePurchases();
  const restoration = useBusyAction(purchases.restorePurchase);
  const notice = getPurchaseNotice(herd, purchases);
  const canPurchase = herd.isOwner && purchases.isAvailable;
  return (
    <Screen title="Plans">
      <ScrollBody>
        {notice ? (
          <Notice tone="info" icon="information">
            {notice}
          </Notice>
        ) : null}
        {PLANS.map((plan) => (
          <PlanCard
            key={plan}
            plan={plan}
            onPurchase={canPurchase ? purchases.purchasePlan : undefined}
          />
        ))}
        {canPurchase ? (
          <>
            <Text variant="muted">
              A plan covers this herd and its whole crew. Your app store shows the price before you
              pay, and is where you cancel.
            </Text>
            <Button
              label="Restore purchase"
              variant="outline"
              isBusy={restoration.isBusy}
              onPress={restoration.runAction}
            />
          </>
        ) : null}
      </ScrollBody>
    </Screen>
  );
}
