import {
  markAnimalsDeparted,
  moveAnimals,
  treatAnimals,
} from '../../store/commands/bulkActions.js';
import { promoteHeifers } from '../../store/commands/bulkPromotion.js';
import { DepartureFields, MoveFields, PromotionFields, TreatFields } from './BulkActionFields.js';

export const KIND_PLURALS = { cow: 'cows', bull: 'bulls', calf: 'calves' };

/** `getInitialValues(today)` starts the action's form. Without `kinds`, it applies to every kind. */
export const BULK_ACTIONS = {
  treat: {
    label: 'Treat',
    feature: 'health',
    command: treatAnimals,
    Fields: TreatFields,
    getInitialValues: (today) => ({ date: today, type: 'vaccination' }),
  },
  move: {
    label: 'Move',
    command: moveAnimals,
    Fields: MoveFields,
    getInitialValues: () => ({ pasture: '' }),
  },
  sell: {
    label: 'Sell',
    command: markAnimalsDeparted,
    Fields: DepartureFields,
    getInitialValues: (today) => ({ status: 'sold', statusDate: today }),
  },
  cull: {
    label: 'Cull',
    kinds: ['cow', 'bull'],
    command: markAnimalsDeparted,
    Fields: DepartureFields,
    getInitialValues: (today) => ({ status: 'culled', statusDate: today }),
  },
  promote: {
    label: 'Add to cows',
    kinds: ['calf'],
    feature: 'promotion',
    command: promoteHeifers,
    Fields: PromotionFields,
    getInitialValues: () => ({}),
  },
};
