import { HerdCopy } from './HerdCopy.js';

export const TRANSFER_ROUTES = { screens: { HerdCopy } };
