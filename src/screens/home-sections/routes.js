import { Home } from '../Home.js';

export const HOME_ROUTES = {
  tab: { screenName: 'Home', label: 'Home', icon: 'home' },
  screens: { Home },
};
