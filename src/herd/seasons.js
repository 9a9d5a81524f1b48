import { addDays, getYear } from './dates.js';

/** A season is identified by the year in which it starts. */
export function getSeason(day, { seasonStartMonth }) {
  const month = Number(day.slice(5, 7));
  return month >= seasonStartMonth ? getYear(day) : getYear(day) - 1;
}

export function getSeasonRange(season, { seasonStartMonth }) {
  const month = String(seasonStartMonth).padStart(2, '0');
  return { firstDay: `${season}-${month}-01`, lastDay: addDays(`${season + 1}-${month}-01`, -1) };
}

export function formatSeason(season, { seasonStartMonth }) {
  return seasonStartMonth === 1 ? String(season) : `${season}–${String(season + 1).slice(2)}`;
}
