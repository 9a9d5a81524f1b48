import { Tank } from '../Tank.js';
import { LotAdjustForm } from './LotAdjustForm.js';
import { LotDetail } from './LotDetail.js';
import { LotForm } from './LotForm.js';

export const TANK_ROUTES = {
  tab: { screenName: 'Tank', label: 'Tank', accessibilityLabel: 'Semen Tank', icon: 'snowflake' },
  screens: { Tank, LotDetail },
  fullScreens: { LotForm, LotAdjustForm },
};
