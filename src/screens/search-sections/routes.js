import { BulkActionForm } from './BulkActionForm.js';
import { Search } from './Search.js';
import { SelectAnimals } from './SelectAnimals.js';

export const SEARCH_ROUTES = {
  screens: { Search },
  fullScreens: { SelectAnimals, BulkActionForm },
};
