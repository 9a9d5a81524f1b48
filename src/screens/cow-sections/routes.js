import { Cows } from '../Cows.js';
import { CowDepartureForm } from './CowDepartureForm.js';
import { CowDetail } from './CowDetail.js';
import { CowForm } from './CowForm.js';

export const COW_ROUTES = {
  tab: { name: 'Cows', component: Cows, label: 'Cows', icon: 'cow' },
  screens: { CowDetail },
  fullScreens: { CowForm, CowDepartureForm },
};
