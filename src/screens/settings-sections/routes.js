import { DeletedRecords } from './DeletedRecords.js';
import { HerdSettingsForm } from './HerdSettingsForm.js';
import { NeedsAttention } from './NeedsAttention.js';
import { Plans } from './Plans.js';
import { RecordHistory } from './RecordHistory.js';
import { RestoreAnimalForm } from './RestoreAnimalForm.js';
import { Settings } from './Settings.js';

export const SETTINGS_ROUTES = {
  screens: { Settings, NeedsAttention, DeletedRecords, RecordHistory },
  // Plans can open above a half-filled form, which a tap on the tab bar would close.
  fullScreens: { HerdSettingsForm, RestoreAnimalForm, Plans },
};
