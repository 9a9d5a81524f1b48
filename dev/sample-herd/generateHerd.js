import { pickBy } from 'es-toolkit';
import { addDays, countDaysBetween, getToday, getYear } from '../../src/herd/dates.js';
import { getPromotedCowId } from '../../src/herd/ids.js';
import { DEFAULT_HERD_SETTINGS } from '../../src/herd/records.js';
import { breedCows } from './breedingSeason.js';
import { raiseCalfCrop } from './calfCrop.js';
import { createRanch, PASTURES } from './ranch.js';

const COW_NAMES = ['Hazel', 'Clover', 'Biscuit', 'Sage', 'Pepper', 'Maple', 'Dolly', 'Juniper'];
const FOOT_ROT_TREATMENT = {
  type: 'treatment',
  product: 'Oxytetracycline',
  dose: '55 mL',
  route: 'Under the skin',
  withdrawalDays: 28,
  notes: 'Foot rot',
};

function addCow(ranch, fields) {
  const { random } = ranch;
  ranch.cowCount += 1;
  const cow = ranch.addRecord('cows', fields.birthDate, {
    tag: String(100 + ranch.cowCount),
    name: random.drawBoolean(0.08) ? random.drawItem(COW_NAMES) : undefined,
    breed: random.drawItem(['Angus', 'Angus', 'Angus', 'Red Angus', 'Hereford']),
    electronicId: String(840_003_200_000_000 + ranch.cowCount),
    pasture: random.drawItem(PASTURES),
    status: 'active',
    ...fields,
  });
  ranch.merits.set(cow, random.drawNormal(0, 25));
  return cow;
}

function buyCow(ranch, birthYear) {
  return addCow(ranch, {
    birthDate: addDays(`${birthYear}-01-15`, ranch.random.drawInteger(0, 60)),
  });
}

function keepHeifer(ranch, calf, damTag) {
  const { breed, birthDate, sireId, sireName } = calf;
  calf.promotedCowId = getPromotedCowId(calf.id);
  return addCow(ranch, {
    id: calf.promotedCowId,
    sourceCalfId: calf.id,
    breed,
    birthDate,
    sireId,
    sireName,
    damTag,
  });
}

function markDeparted(ranch, animal, fields) {
  if (fields.statusDate <= ranch.today) Object.assign(animal, fields);
}

/** Keeps up to `keptCount` heifers of the crop of `year` as cows, and sells the other calves. */
function marketCalves(ranch, { calves, services, year, keptCount }) {
  const selectionDay = `${year + 1}-03-01`;
  const canKeep = ranch.hasFeature('promotion') && selectionDay <= ranch.today;
  const damTags = new Map(services.map(({ cow }) => [cow.id, cow.tag]));
  const keptCows = [];
  for (const calf of calves.filter(({ status }) => status === 'alive')) {
    if (calf.sex !== 'heifer') {
      markDeparted(ranch, calf, { status: 'sold', statusDate: `${year}-11-12` });
    } else if (canKeep && keptCows.length < keptCount) {
      keptCows.push(keepHeifer(ranch, calf, damTags.get(calf.damId)));
    } else {
      markDeparted(ranch, calf, { status: 'sold', statusDate: selectionDay });
    }
  }
  return keptCows;
}

function checkPregnancies(ranch, services, year) {
  const checkDate = `${year}-10-06`;
  if (checkDate > ranch.today) return;
  for (const { cow, breeding, conceptionDay } of services) {
    Object.assign(breeding, { status: conceptionDay ? 'confirmed' : 'open', checkDate });
    if (!conceptionDay) {
      markDeparted(ranch, cow, {
        status: 'culled',
        statusDate: `${year + 1}-02-25`,
        statusReason: 'Open',
      });
    } else if (breeding.method === 'natural') {
      breeding.daysPregnant = Math.round(countDaysBetween(conceptionDay, checkDate) / 5) * 5;
    }
  }
}

/**
 * A winter-calving herd of about `cowCount` cows, with `seasonCount` past calf crops and the
 * current year up to `today`. The same arguments give the same `{ settings, records }`, where each
 * record is `{ id, table, fields }` and none needs more than `plan`.
 */
export function generateHerd({
  seed = 1,
  cowCount = 200,
  seasonCount = 5,
  plan = 'premier',
  today = getToday(),
} = {}) {
  const ranch = createRanch({ seed, plan, today });
  const firstYear = getYear(today) - seasonCount - 1;
  let cows = Array.from({ length: cowCount }, () =>
    buyCow(ranch, firstYear - ranch.random.drawInteger(1, 4)),
  );
  let previousCrop = { calves: [], services: [], year: firstYear - 1 };
  let services = [];

  for (let year = firstYear; year <= getYear(today); year += 1) {
    cows = cows.filter((cow) => cow.status === 'active');
    cows.push(...marketCalves(ranch, { ...previousCrop, keptCount: cowCount - cows.length }));
    while (cows.length < cowCount) cows.push(buyCow(ranch, year - 1));
    previousCrop = { calves: raiseCalfCrop(ranch, services, year), services, year };
    services = breedCows(ranch, cows, year);
    checkPregnancies(ranch, services, year);
  }
  marketCalves(ranch, { ...previousCrop, keptCount: 0 });
  for (const cow of cows.filter(() => ranch.random.drawBoolean(0.04))) {
    ranch.addHealthEvent(cow, addDays(today, -ranch.random.drawInteger(1, 45)), FOOT_ROT_TREATMENT);
  }

  return {
    settings: { ...DEFAULT_HERD_SETTINGS, name: 'Willow Creek', defaultBreed: 'Angus' },
    records: ranch.records.map(({ id, table, ...fields }) => ({
      id,
      table,
      fields: pickBy(fields, (value) => value !== undefined),
    })),
  };
}
