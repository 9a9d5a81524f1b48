import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getToday } from '../herd/dates.js';

const listeners = new Set();
let notifiedDay = null;
let midnightTimer = null;
let appStateSubscription = null;

function checkDay() {
  clearTimeout(midnightTimer);
  midnightTimer = setTimeout(checkDay, startOfTomorrow() - Date.now());
  if (getToday() === notifiedDay) return;
  notifiedDay = getToday();
  for (const listener of [...listeners]) listener();
}

/**
 * Returns a function that unsubscribes. Timers stop in the background and miss a change of the
 * clock, so the day is also checked on coming to the foreground and on each subscription.
 */
export function subscribeToDayChanges(listener) {
  checkDay();
  if (listeners.size === 0) appStateSubscription = AppState.addEventListener('change', checkDay);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearTimeout(midnightTimer);
    appStateSubscription.remove();
  };
}

/** Use this while rendering: React Compiler would cache a call of `getToday` past midnight. */
export function useToday() {
  return useSyncExternalStore(subscribeToDayChanges, getToday);
}
