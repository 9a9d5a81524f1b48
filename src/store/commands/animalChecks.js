import { getTagLabel, hasDeparted } from '../../herd/animals.js';
import { formatDay } from '../../herd/dates.js';
import { getLatestWithdrawalEnd, isUnderWithdrawal } from '../../herd/health.js';
import { normalizeTag } from '../../herd/tags.js';
import { ValidationError } from '../errors.js';
import { listAdultsWithSimilarTag } from '../queries/animals.js';

/** Refuses a tag that another cow or bull here has, and asks about one that differs only in zeros. */
export async function checkAdultTag(context, animal) {
  if (hasDeparted(animal)) return;
  const similarAnimals = (await listAdultsWithSimilarTag(context, animal.tag)).filter(
    (other) => other.id !== animal.id,
  );
  const duplicate = similarAnimals.find(
    ({ tag }) => normalizeTag(tag) === normalizeTag(animal.tag),
  );
  if (duplicate) {
    throw new ValidationError({
      tag: `Tag ${duplicate.tag} is already used by a ${duplicate.kind} in this herd`,
    });
  }
  if (similarAnimals.length > 0) {
    const [{ kind, tag }] = similarAnimals;
    context.askConfirmation({
      key: 'similarTag',
      title: `There is already a ${kind} ${tag}`,
      message: `Is ${animal.tag} a different animal?`,
    });
  }
}

/** True when a save can newly clash with another tag: a new tag, or an animal that is back. */
export function needsTagCheck(previousAnimal, changedFields) {
  return 'tag' in changedFields || 'deleted' in changedFields || hasDeparted(previousAnimal);
}

/** Asks before a sale for which this phone may lack the treatments. */
export function confirmUnknownWithdrawals(context, status) {
  if (!context.isPartlyDownloaded) return;
  context.askConfirmation({
    key: 'unknownWithdrawals',
    title: 'Withdrawals cannot be checked',
    message: 'This herd has not finished downloading, so a recent treatment may be missing.',
    confirmLabel: `Mark ${status} anyway`,
  });
}

/** Asks before an animal is sold or culled during a withdrawal. Its family must be loaded. */
export function checkWithdrawal(context, animal) {
  if (animal.status !== 'sold' && animal.status !== 'culled') return;
  confirmUnknownWithdrawals(context, animal.status);
  const withdrawalEnd = getLatestWithdrawalEnd(context.herd, animal);
  if (!isUnderWithdrawal(withdrawalEnd, animal.statusDate ?? context.today)) return;
  context.askConfirmation({
    key: 'withdrawal',
    title: `Withdrawal until ${formatDay(withdrawalEnd)}`,
    message: `${getTagLabel(animal)} must not go to slaughter before the withdrawal is over.`,
    confirmLabel: `Mark ${animal.status} anyway`,
  });
}
