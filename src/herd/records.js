import {
  defineChoice,
  defineDay,
  defineFlag,
  defineInstant,
  defineInteger,
  defineLink,
  defineMoney,
  defineNotes,
  defineTag,
  defineText,
  defineWeight,
} from './fields.js';

export const DEFAULT_HERD_SETTINGS = {
  gestationDays: 283,
  weaningAgeDays: 205,
  yearlingAgeDays: 365,
  seasonStartMonth: 1,
};

export const EASE_LABELS = {
  1: 'no help',
  2: 'easy pull',
  3: 'hard pull',
  4: 'caesarean',
  5: 'abnormal presentation',
};

/** Maps each animal table to its `animalKind`. */
export const ANIMAL_KINDS = { cows: 'cow', bulls: 'bull', calves: 'calf' };

const REQUIRED = { isRequired: true };
const PAST = { isPast: true };
const REQUIRED_PAST = { ...REQUIRED, ...PAST };

const ANIMAL_FIELDS = {
  electronicId: defineTag('Electronic ID'),
  breed: defineText('Breed'),
  pasture: defineText('Pasture'),
  notes: defineNotes(),
};

const ADULT_FIELDS = {
  tag: defineTag('Tag', REQUIRED),
  name: defineText('Name'),
  birthDate: defineDay('Birth date', PAST),
  status: defineChoice('Status', {
    active: 'Active',
    sold: 'Sold',
    dead: 'Dead',
    culled: 'Culled',
  }),
  statusDate: defineDay('Date left', PAST),
  ...ANIMAL_FIELDS,
};

const SIRE_FIELDS = { sireId: defineLink('Sire'), sireName: defineText('Sire') };

function defineRecord(label, fields, options) {
  return { label, fields: { ...fields, deleted: defineFlag('Deleted') }, ...options };
}

/**
 * The stored fields of each synced table. Forms, the import, commands and the server all validate
 * against this. An absent field and a null field both mean "not recorded".
 */
export const RECORD_TYPES = {
  // One row, whose id is the herd's. The server adds `plan`, `ownerId` and `createdAt`.
  herds: defineRecord('Herd', {
    name: defineText('Herd name', REQUIRED),
    defaultBreed: defineText('Default breed'),
    gestationDays: defineInteger('Gestation length', { min: 260, max: 310, ...REQUIRED }),
    weaningAgeDays: defineInteger('Weaning age', { min: 60, max: 300, ...REQUIRED }),
    yearlingAgeDays: defineInteger('Yearling age', { min: 301, max: 550, ...REQUIRED }),
    seasonStartMonth: defineInteger('Season starts in', { min: 1, max: 12, ...REQUIRED }),
  }),

  cows: defineRecord('Cow', {
    ...ADULT_FIELDS,
    ...SIRE_FIELDS,
    damTag: defineTag('Dam tag'),
    statusReason: defineText('Reason she left'),
    sourceCalfId: defineLink('Calf record'),
    // A status set by hand. `cowStatus.js` orders it among her checks and calvings.
    pregnancyStatus: defineChoice('Pregnancy status', {
      active: 'Active',
      open: 'Open',
      pregnant: 'Pregnant',
    }),
    pregnancyStatusDate: defineDay('Pregnancy status date'),
    overriddenEventId: defineLink('Replaces the status from'),
  }),

  bulls: defineRecord(
    'Bull',
    { ...ADULT_FIELDS, regNumber: defineTag('Registration number') },
    { feature: 'bulls' },
  ),

  calves: defineRecord('Calf', {
    damId: defineLink('Dam'),
    donorTag: defineTag('Donor tag'),
    recipId: defineLink('Recipient cow', { feature: 'recipients' }),
    fosterId: defineLink('Foster cow'),
    tag: defineTag('Calf tag'),
    sex: defineChoice('Sex', { bull: 'Bull', heifer: 'Heifer', steer: 'Steer' }, REQUIRED),
    birthDate: defineDay('Birth date', REQUIRED_PAST),
    birthWeight: defineWeight('Birth weight', [30, 150]),
    easeScore: defineInteger('Calving ease', { min: 1, max: 5 }),
    weanDate: defineDay('Weaning date', PAST),
    weanWeight: defineWeight('Weaning weight', [150, 1000]),
    yearlingDate: defineDay('Yearling date', PAST),
    yearlingWeight: defineWeight('Yearling weight', [350, 1700]),
    status: defineChoice('Status', {
      alive: 'Alive',
      stillborn: 'Stillborn',
      died: 'Died',
      sold: 'Sold',
    }),
    statusDate: defineDay('Date left', PAST),
    isConfirmedTwin: defineFlag('Confirmed twin'),
    promotedCowId: defineLink('Cow record', { feature: 'promotion' }),
    ...SIRE_FIELDS,
    ...ANIMAL_FIELDS,
  }),

  breedings: defineRecord('Breeding', {
    cowId: defineLink('Cow', REQUIRED),
    groupId: defineLink('Breeding group', { feature: 'breedingGroups' }),
    method: defineChoice('Method', { natural: 'Natural', ai: 'AI', embryo: 'Embryo' }, REQUIRED),
    date: defineDay('Breeding date', REQUIRED),
    exposureEnd: defineDay('End of exposure'),
    lotId: defineLink('Lot'),
    donorTag: defineTag('Donor tag'),
    technician: defineText('Technician'),
    status: defineChoice('Pregnancy check', {
      pending: 'Pending',
      confirmed: 'Confirmed',
      open: 'Open',
    }),
    checkDate: defineDay('Check date', PAST),
    daysPregnant: defineInteger('Days pregnant', { min: 20, max: 300 }),
    calfId: defineLink('Calf'),
    ...SIRE_FIELDS,
  }),

  breedingGroups: defineRecord(
    'Breeding group',
    {
      name: defineText('Group name', REQUIRED),
      bullId: defineLink('Bull', REQUIRED),
      start: defineDay('Start date', REQUIRED),
      end: defineDay('End date', REQUIRED),
    },
    { feature: 'breedingGroups' },
  ),

  healthEvents: defineRecord(
    'Health event',
    {
      animalId: defineLink('Animal', REQUIRED),
      animalKind: defineChoice('Kind of animal', { cow: 'Cow', bull: 'Bull', calf: 'Calf' }),
      date: defineDay('Date', REQUIRED_PAST),
      type: defineChoice(
        'Type',
        { vaccination: 'Vaccination', treatment: 'Treatment', injury: 'Injury', other: 'Other' },
        REQUIRED,
      ),
      product: defineText('Product'),
      dose: defineText('Dose'),
      route: defineText('Route'),
      withdrawalDays: defineInteger('Withdrawal days', { min: 0, max: 999 }),
      notes: defineNotes(),
    },
    { feature: 'health' },
  ),

  semenLots: defineRecord('Lot', {
    bullId: defineLink('Bull'),
    bullLabel: defineText('Bull', REQUIRED),
    kind: defineChoice('Kind', { semen: 'Semen', embryo: 'Embryo' }, REQUIRED),
    donorTag: defineTag('Donor tag'),
    canister: defineInteger('Canister', { min: 1, max: 999, ...REQUIRED }),
    goblet: defineText('Goblet'),
    unitCost: defineMoney('Cost per unit'),
  }),

  tankMovements: defineRecord('Tank movement', {
    lotId: defineLink('Lot', REQUIRED),
    date: defineInstant('Date', REQUIRED),
    delta: defineInteger('Count', { min: -100_000, max: 100_000, ...REQUIRED }),
    reason: defineChoice(
      'Reason',
      {
        received: 'Received',
        used: 'Used',
        sold: 'Sold',
        discarded: 'Discarded',
        correction: 'Correction',
      },
      REQUIRED,
    ),
    breedingId: defineLink('Breeding'),
    // On a recount: the sum of the lot's corrections, this one included. See `reconcileCorrections`.
    correctionTotal: defineInteger('Total of corrections', { min: -1_000_000, max: 1_000_000 }),
  }),
};

/** Returns undefined for a table from a newer app version. */
export function getRecordType(table) {
  return Object.hasOwn(RECORD_TYPES, table) ? RECORD_TYPES[table] : undefined;
}

/** Returns undefined for a table or field from a newer app version. */
export function getField(table, fieldName) {
  const fields = getRecordType(table)?.fields;
  return fields && Object.hasOwn(fields, fieldName) ? fields[fieldName] : undefined;
}

export function getChoiceLabel(table, fieldName, value) {
  return getField(table, fieldName).choices[value];
}
