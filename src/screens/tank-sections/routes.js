import { Tank } from '../Tank.js';
import { LotAdjustForm } from './LotAdjustForm.js';
import { LotDetail } from './LotDetail.js';
import { LotForm } from './LotForm.js';

export const TANK_ROUTES = {
  tab: {
    name: 'Tank',
    component: Tank,
    label: 'Tank',
    accessibilityLabel: 'Semen Tank',
    icon: 'snowflake',
  },
  screens: { LotDetail },
  fullScreens: { LotForm, LotAdjustForm },
};
