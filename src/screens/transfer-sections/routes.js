import { HerdCopy } from './HerdCopy.js';
import { Import } from './Import.js';

export const TRANSFER_ROUTES = { screens: { HerdCopy }, fullScreens: { Import } };
