import { Breeding } from '../Breeding.js';
import { BreedingForm } from './BreedingForm.js';
import { BreedingGroupDetail } from './BreedingGroupDetail.js';
import { BreedingGroupForm } from './BreedingGroupForm.js';
import { BreedingGroups } from './BreedingGroups.js';
import { CalvingCalendar } from './CalvingCalendar.js';
import { DueList } from './DueList.js';
import { HeatWatchList } from './HeatWatchList.js';

export const BREEDING_ROUTES = {
  tab: { name: 'Breeding', component: Breeding, label: 'Breeding', icon: 'calendar-heart' },
  screens: { BreedingGroups, BreedingGroupDetail, CalvingCalendar, DueList, HeatWatchList },
  fullScreens: { BreedingForm, BreedingGroupForm },
};
