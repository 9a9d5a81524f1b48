import { HerdSettingsForm } from './HerdSettingsForm.js';
import { Settings } from './Settings.js';

export const SETTINGS_ROUTES = { screens: { Settings }, fullScreens: { HerdSettingsForm } };
