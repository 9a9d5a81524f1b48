import { Calves } from '../Calves.js';
import { CalfDetail } from './CalfDetail.js';
import { CalfStatusForm } from './CalfStatusForm.js';
import { CalvingForm } from './CalvingForm.js';
import { PromotionForm } from './PromotionForm.js';
import { WeighingForm } from './WeighingForm.js';

export const CALF_ROUTES = {
  tab: { name: 'Calves', component: Calves, label: 'Calves', icon: 'tag-heart' },
  screens: { CalfDetail },
  fullScreens: { CalvingForm, WeighingForm, CalfStatusForm, PromotionForm },
};
