import { Cows } from '../Cows.js';
import { CowForm } from './CowForm.js';

export const COW_ROUTES = {
  tab: { screenName: 'Cows', label: 'Cows', icon: 'cow' },
  screens: { Cows },
  fullScreens: { CowForm },
};
