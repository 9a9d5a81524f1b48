import { BullDetail } from './BullDetail.js';
import { BullForm } from './BullForm.js';
import { Bulls } from './Bulls.js';
import { TypedSires } from './TypedSires.js';

export const BULL_ROUTES = {
  screens: { Bulls, BullDetail, TypedSires },
  fullScreens: { BullForm },
};
