import { ACCOUNT_ROUTES } from './account-sections/routes.js';
import { BREEDING_ROUTES } from './breeding-sections/routes.js';
import { BULL_ROUTES } from './bull-sections/routes.js';
import { CALF_ROUTES } from './calf-sections/routes.js';
import { CHUTE_ROUTES } from './chute-sections/routes.js';
import { COW_ROUTES } from './cow-sections/routes.js';
import { HEALTH_ROUTES } from './health-sections/routes.js';
import { HOME_ROUTES } from './home-sections/routes.js';
import { REPORT_ROUTES } from './report-sections/routes.js';
import { SEARCH_ROUTES } from './search-sections/routes.js';
import { SETTINGS_ROUTES } from './settings-sections/routes.js';
import { TANK_ROUTES } from './tank-sections/routes.js';
import { TRANSFER_ROUTES } from './transfer-sections/routes.js';

// Each section is `{ tab?, screens?, fullScreens? }`. Tabs appear in this order.
const SECTIONS = [
  HOME_ROUTES,
  COW_ROUTES,
  CALF_ROUTES,
  BREEDING_ROUTES,
  TANK_ROUTES,
  REPORT_ROUTES,
  BULL_ROUTES,
  HEALTH_ROUTES,
  CHUTE_ROUTES,
  SEARCH_ROUTES,
  TRANSFER_ROUTES,
  SETTINGS_ROUTES,
  ACCOUNT_ROUTES,
];

export const TABS = SECTIONS.map((section) => section.tab).filter(Boolean);

/** Screens over which the tab bar floats, by route name. */
export const SCREENS = Object.assign({}, ...SECTIONS.map((section) => section.screens));

/** Forms and other screens that hide the tab bar, by route name. */
export const FULL_SCREENS = Object.assign({}, ...SECTIONS.map((section) => section.fullScreens));
