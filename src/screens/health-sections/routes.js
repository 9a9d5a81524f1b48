import { HealthEventForm } from './HealthEventForm.js';

export const HEALTH_ROUTES = { fullScreens: { HealthEventForm } };
