import { hasDeparted } from '../../herd/animals.js';
import { countDaysBetween, getYear } from '../../herd/dates.js';
import { getTagSortKey, normalizeTag } from '../../herd/tags.js';

const MIN_CALVING_AGE_DAYS = 450;
/** Pedigree files give this ID to a parent that is not known. */
export const UNKNOWN_PARENT_ID = '0';

function canHaveCalved(cow, birthDate) {
  const isOldEnough =
    !cow.birthDate || countDaysBetween(cow.birthDate, birthDate) >= MIN_CALVING_AGE_DAYS;
  return isOldEnough && !(hasDeparted(cow) && cow.statusDate && cow.statusDate < birthDate);
}

/** Chooses among `cows` that have had one tag. Returns `{ cow?, warning?, error? }`. */
function selectCowByDates(cows, birthDate) {
  const fittingCows = cows.filter((cow) => canHaveCalved(cow, birthDate));
  if (fittingCows.length === 1) return { cow: fittingCows[0] };
  if (cows.length === 1) {
    return { cow: cows[0], warning: 'was very young or had left the herd on this birth date' };
  }
  // A tag is reused only after its earlier cow has left, even if that day was not recorded.
  const presentCow = fittingCows.find((cow) => !hasDeparted(cow) && cow.birthDate);
  const isEarlierCow = (cow) =>
    hasDeparted(cow) && !cow.statusDate && cow.birthDate < presentCow.birthDate;
  if (presentCow && fittingCows.every((cow) => cow === presentCow || isEarlierCow(cow))) {
    const warning = `fits ${fittingCows.length} cows. The one still here, born in ${getYear(presentCow.birthDate)}, is used`;
    return { cow: presentCow, warning };
  }
  return {
    error: `could be any of ${cows.length} cows. Check their birth dates and the dates they left, then import again`,
  };
}

/** Finds the cows and bulls that a spreadsheet names by tag, name or registration number. */
export function createAnimalIndex(initialAnimals) {
  const animalsByKey = new Map();

  function addAnimal(animal) {
    const keys = [animal.tag, animal.name, animal.regNumber].filter(Boolean).map(getTagSortKey);
    for (const key of new Set(keys)) {
      if (!animalsByKey.has(key)) animalsByKey.set(key, []);
      animalsByKey.get(key).push(animal);
    }
  }

  /** Cows and bulls whose `fieldName` equals `text`, ignoring case and leading zeros. */
  function listSimilar(fieldName, text) {
    const key = getTagSortKey(text);
    return (animalsByKey.get(key) ?? []).filter(
      (animal) => getTagSortKey(animal[fieldName]) === key,
    );
  }

  function listEqual(fieldName, text) {
    return listSimilar(fieldName, text).filter(
      (animal) => normalizeTag(animal[fieldName]) === normalizeTag(text),
    );
  }

  /** Exact matches win. Spreadsheets drop leading zeros, so `7` may otherwise stand for `007`. */
  function findMatches(table, text) {
    for (const listAnimals of [listEqual, listSimilar]) {
      for (const fieldName of ['tag', 'name', 'regNumber']) {
        const animals = listAnimals(fieldName, text).filter((animal) => animal.table === table);
        if (animals.length === 0) continue;
        const warning =
          listAnimals === listSimilar ? `is taken to be ${animals[0][fieldName]}` : undefined;
        return { animals, warning };
      }
    }
    return { animals: [] };
  }

  /** Returns `{ cow?, warning?, error? }`, which is empty for a cow that is not in the herd. */
  function findCow(text, birthDate) {
    const { animals, warning } = findMatches('cows', text);
    return animals.length === 0 ? {} : { warning, ...selectCowByDates(animals, birthDate) };
  }

  /** Returns `{ bull?, warning? }`. */
  function findSire(text, birthDate) {
    const { animals, warning } = findMatches('bulls', text);
    if (animals.length === 0) return {};
    const olderBulls = animals.filter((bull) => !(bull.birthDate && bull.birthDate >= birthDate));
    if (olderBulls.length === 1) return { bull: olderBulls[0], warning };
    const cause =
      olderBulls.length === 0
        ? 'is a bull born after this animal'
        : `could be any of ${olderBulls.length} bulls`;
    return { warning: `${cause}, so it is kept as a typed name` };
  }

  initialAnimals.forEach(addAnimal);
  return { addAnimal, listSimilar, listEqual, findMatches, findCow, findSire };
}
