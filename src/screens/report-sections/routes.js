import { Reports } from '../Reports.js';
import { Exports } from './Exports.js';

export const REPORT_ROUTES = {
  tab: { name: 'Reports', component: Reports, label: 'Reports', icon: 'chart-bar' },
  screens: { Exports },
};
