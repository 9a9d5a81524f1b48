/** In ascending order: each plan includes the features of those before it. */
export const PLAN_LABELS = { basic: 'Basic', plus: 'Plus', premier: 'Premier' };

export const PLANS = Object.keys(PLAN_LABELS);

export const FEATURES = {
  records: { plan: 'basic', label: 'Cows, calvings, weights and breedings' },
  tank: { plan: 'basic', label: 'Semen tank' },
  reports: { plan: 'basic', label: 'Every report on screen' },
  calendar: { plan: 'basic', label: 'Calving calendar' },
  chute: { plan: 'basic', label: 'Chute work' },
  crew: { plan: 'basic', label: 'Sync and helpers' },
  herdCopy: { plan: 'basic', label: 'A full copy of your records' },
  bulls: { plan: 'plus', label: 'Bulls' },
  calfBreed: { plan: 'plus', label: 'Calf breed picker and filter' },
  promotion: { plan: 'plus', label: 'Add calf to cows list' },
  recipients: { plan: 'plus', label: 'Recipient cows' },
  import: { plan: 'plus', label: 'Import' },
  export: { plan: 'plus', label: 'Export and print' },
  health: { plan: 'premier', label: 'Health events' },
  breedingGroups: { plan: 'premier', label: 'Breeding groups' },
  calvingFromBreeding: { plan: 'premier', label: 'Create calving from a breeding' },
};

export function hasFeature(plan, feature) {
  return PLANS.indexOf(plan) >= PLANS.indexOf(FEATURES[feature].plan);
}

export function getRequiredPlanLabel(feature) {
  return PLAN_LABELS[FEATURES[feature].plan];
}

export function describeLockedFeature(feature) {
  return `“${FEATURES[feature].label}” comes with the ${getRequiredPlanLabel(feature)} plan`;
}
