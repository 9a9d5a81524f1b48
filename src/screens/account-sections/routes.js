import { HerdPicker } from './HerdPicker.js';
import { SignIn } from './SignIn.js';

export const SIGNED_OUT_SCREENS = { SignIn };

export const NO_HERD_SCREENS = { HerdPicker };

export const ACCOUNT_ROUTES = { fullScreens: { SignIn } };
