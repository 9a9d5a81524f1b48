import { sortBy } from 'es-toolkit';
import { addDays, countDaysBetween } from '../../src/herd/dates.js';

const CALF_VACCINE = {
  type: 'vaccination',
  product: '7-way clostridial',
  dose: '2 mL',
  route: 'Under the skin',
  withdrawalDays: 21,
};

function weighCalf(ranch, calf, { cow, sire }, year) {
  const { random, merits, today } = ranch;
  const weanDate = `${year}-${calf.birthDate < `${year}-03-01` ? '08-24' : '10-05'}`;
  if (weanDate > today) return;
  const isYoungDam = countDaysBetween(cow.birthDate, calf.birthDate) < 1004;
  const expectedGain =
    (calf.sex === 'heifer' ? 465 : 500) +
    merits.get(cow) +
    merits.get(sire) -
    (isYoungDam ? 50 : 0);
  const gain =
    (random.drawNormal(expectedGain, 30) * countDaysBetween(calf.birthDate, weanDate)) / 205;
  Object.assign(calf, { weanDate, weanWeight: Math.round((calf.birthWeight ?? 75) + gain) });
  if (calf.sex === 'bull') calf.sex = 'steer';

  const yearlingDate = `${year + 1}-02-20`;
  if (calf.sex !== 'heifer' || yearlingDate > today) return;
  const winterGain = random.drawNormal(1.5, 0.2) * countDaysBetween(weanDate, yearlingDate);
  Object.assign(calf, { yearlingDate, yearlingWeight: Math.round(calf.weanWeight + winterGain) });
}

function addCalf(ranch, pregnancy, tag, isTwin) {
  const { random } = ranch;
  const { cow, sire, birthDate } = pregnancy;
  const sex = random.drawItem(['bull', 'heifer']);
  const birthWeight =
    Math.round(random.drawNormal(sex === 'bull' ? 82 : 76, 7)) - (isTwin ? 18 : 0);
  const isStillborn = random.drawBoolean(0.02);
  return ranch.addRecord('calves', birthDate, {
    damId: cow.id,
    tag: isStillborn ? undefined : tag,
    sex,
    birthDate,
    birthWeight: random.drawBoolean(0.93) ? birthWeight : undefined,
    easeScore: random.drawBoolean(0.92) ? 1 : random.drawItem([2, 2, 2, 3, 4, 5]),
    breed: cow.breed,
    status: isStillborn ? 'stillborn' : 'alive',
    statusDate: isStillborn ? birthDate : undefined,
    isConfirmedTwin: isTwin || undefined,
    ...sire.fields,
  });
}

/** Calves, vaccinates and weighs the crop of `year`, as far as today. Returns the calves. */
export function raiseCalfCrop(ranch, services, year) {
  const { random, today } = ranch;
  const pregnancies = services
    .filter((service) => service.conceptionDay)
    .map((service) => ({
      ...service,
      birthDate: addDays(service.conceptionDay, Math.round(random.drawNormal(282, 3.3))),
    }))
    .filter(({ birthDate }) => birthDate <= today);
  const sequenceLength = String(services.length).length;
  const calves = [];
  for (const pregnancy of sortBy(pregnancies, ['birthDate'])) {
    const calfCount = random.drawBoolean(0.015) ? 2 : 1;
    for (let index = 0; index < calfCount; index += 1) {
      const tag = `${year % 10}${String(calves.length + 1).padStart(sequenceLength, '0')}`;
      const calf = addCalf(ranch, pregnancy, tag, calfCount === 2);
      calves.push(calf);
      pregnancy.breeding.calfId ??= calf.id;
      const deathDate = addDays(calf.birthDate, random.drawInteger(1, 40));
      if (calf.status === 'alive' && random.drawBoolean(0.02) && deathDate <= today) {
        Object.assign(calf, { status: 'died', statusDate: deathDate });
      }
      if (calf.status !== 'alive') continue;
      ranch.addHealthEvent(calf, `${year}-05-25`, CALF_VACCINE);
      weighCalf(ranch, calf, pregnancy, year);
    }
  }
  return calves;
}
