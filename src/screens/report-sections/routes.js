import { Reports } from '../Reports.js';
import { Exports } from './Exports.js';

export const REPORT_ROUTES = {
  tab: { screenName: 'Reports', label: 'Reports', icon: 'chart-bar' },
  screens: { Reports, Exports },
};
