import { chunk } from 'es-toolkit';
import { addDays } from '../../src/herd/dates.js';
import { getGroupBreedingId, getStrawMovementId } from '../../src/herd/ids.js';

const NAME_STARTS = ['North', 'Ridge', 'Iron', 'Prairie', 'Granite', 'Cedar', 'High', 'Sand'];
const NAME_ENDS = ['Fork', 'Line', 'Gate', 'Wind', 'Peak', 'Draw', 'Plains', 'Hills', 'Butte'];
const COWS_PER_BULL = 40;
const AI_SHARE = 0.5;

function addSire(ranch, year) {
  const index = ranch.sireCount;
  ranch.sireCount = index + 1;
  const baseName = `${NAME_STARTS[index % NAME_STARTS.length]} ${NAME_ENDS[index % NAME_ENDS.length]}`;
  const name = index < NAME_STARTS.length * NAME_ENDS.length ? baseName : `${baseName} ${index}`;
  const bull =
    ranch.hasFeature('bulls') &&
    ranch.addRecord('bulls', `${year}-03-01`, {
      tag: `B${index + 1}`,
      name,
      regNumber: String(ranch.random.drawInteger(18_000_000, 20_999_999)),
      breed: ranch.random.drawItem(['Angus', 'Angus', 'Simmental', 'Hereford']),
      birthDate: addDays(`${year - 2}-01-10`, ranch.random.drawInteger(0, 50)),
      status: 'active',
    });
  const sire = { name, fields: bull ? { sireId: bull.id } : { sireName: name } };
  ranch.merits.set(sire, ranch.random.drawNormal(0, 16));
  return sire;
}

function addMovement(ranch, lot, day, fields) {
  ranch.addRecord('tankMovements', day, { lotId: lot.id, date: `${day}T18:00:00.000Z`, ...fields });
}

function inseminateCows(ranch, cows, year) {
  const { random } = ranch;
  return chunk(cows, Math.ceil(cows.length / 2) || 1).flatMap((lotCows) => {
    const sire = addSire(ranch, year);
    const lot = ranch.addRecord('semenLots', `${year}-03-15`, {
      bullId: sire.fields.sireId,
      bullLabel: sire.name,
      kind: 'semen',
      canister: random.drawInteger(1, 6),
      goblet: random.drawItem(['Top', 'Bottom']),
      unitCost: random.drawInteger(4, 9) * 5,
    });
    addMovement(ranch, lot, `${year}-03-15`, {
      delta: lotCows.length + random.drawInteger(0, 25),
      reason: 'received',
    });
    return lotCows.flatMap((cow) => {
      const date = addDays(`${year}-04-04`, random.drawInteger(0, 20));
      if (date > ranch.today) return [];
      const technician = random.drawItem(['Ranch crew', 'AI service']);
      const breeding = ranch.addRecord('breedings', date, {
        cowId: cow.id,
        method: 'ai',
        date,
        lotId: lot.id,
        technician,
        status: 'pending',
        ...sire.fields,
      });
      addMovement(ranch, lot, date, {
        id: getStrawMovementId(breeding.id),
        delta: -1,
        reason: 'used',
        breedingId: breeding.id,
      });
      return [{ cow, breeding, sire, conceptionDay: random.drawBoolean(0.62) ? date : null }];
    });
  });
}

function turnOutBulls(ranch, cows, year) {
  const { random } = ranch;
  const [start, end] = [`${year}-05-01`, `${year}-06-30`];
  if (start > ranch.today) return [];
  return chunk(cows, COWS_PER_BULL).flatMap((groupCows, index) => {
    const sire = (ranch.herdSires[index] ??= addSire(ranch, year));
    const group =
      ranch.hasFeature('breedingGroups') &&
      ranch.addRecord('breedingGroups', start, {
        name: `${sire.name} ${year}`,
        bullId: sire.fields.sireId,
        start,
        end,
      });
    return groupCows.map((cow) => {
      const groupFields = group && { id: getGroupBreedingId(group.id, cow.id), groupId: group.id };
      const breeding = ranch.addRecord('breedings', start, {
        cowId: cow.id,
        method: 'natural',
        date: start,
        exposureEnd: end,
        status: 'pending',
        ...sire.fields,
        ...groupFields,
      });
      const cycleIndex = [0, 1, 2].find(() => random.drawBoolean(0.56));
      const conceptionDay =
        cycleIndex === undefined
          ? null
          : addDays(start, cycleIndex * 20 + random.drawInteger(0, 20));
      return { cow, breeding, sire, conceptionDay };
    });
  });
}

/**
 * Breeds half the cows by AI and exposes all of them to bulls. Returns one service for each cow:
 * `{ cow, breeding, sire, conceptionDay }`, with a null `conceptionDay` if she stayed open.
 */
export function breedCows(ranch, cows, year) {
  if (`${year}-03-15` > ranch.today) return [];
  const aiServices = inseminateCows(
    ranch,
    cows.filter(() => ranch.random.drawBoolean(AI_SHARE)),
    year,
  );
  const servicesByCow = new Map(
    turnOutBulls(ranch, cows, year).map((service) => [service.cow, service]),
  );
  for (const service of aiServices) {
    if (service.conceptionDay) servicesByCow.set(service.cow, service);
  }
  return [...servicesByCow.values()];
}
