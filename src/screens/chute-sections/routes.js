import { ChuteAnimalForm } from './ChuteAnimalForm.js';
import { ChuteJobForm } from './ChuteJobForm.js';
import { ChuteList } from './ChuteList.js';
import { ElectronicIdForm } from './ElectronicIdForm.js';
import { WorkCattle } from './WorkCattle.js';

export const CHUTE_ROUTES = {
  fullScreens: { WorkCattle, ChuteJobForm, ChuteList, ChuteAnimalForm, ElectronicIdForm },
};
