import { Calves } from '../Calves.js';
import { CalfDetail } from './CalfDetail.js';
import { CalfStatusForm } from './CalfStatusForm.js';
import { CalvingForm } from './CalvingForm.js';
import { PromotionForm } from './PromotionForm.js';
import { WeighingForm } from './WeighingForm.js';

export const CALF_ROUTES = {
  tab: { screenName: 'Calves', label: 'Calves', icon: 'tag-heart' },
  screens: { Calves, CalfDetail },
  fullScreens: { CalvingForm, WeighingForm, CalfStatusForm, PromotionForm },
};
