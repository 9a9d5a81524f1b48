import { Home } from '../Home.js';

export const HOME_ROUTES = {
  tab: { name: 'Home', component: Home, label: 'Home', icon: 'home' },
};
