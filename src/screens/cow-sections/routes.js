import { Cows } from '../Cows.js';
import { CowDepartureForm } from './CowDepartureForm.js';
import { CowDetail } from './CowDetail.js';
import { CowForm } from './CowForm.js';

export const COW_ROUTES = {
  tab: { screenName: 'Cows', label: 'Cows', icon: 'cow' },
  screens: { Cows, CowDetail },
  fullScreens: { CowForm, CowDepartureForm },
};
