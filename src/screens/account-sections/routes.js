import { ChangePassword } from './ChangePassword.js';
import { CreateAccount } from './CreateAccount.js';
import { CreateHerd } from './CreateHerd.js';
import { Crew } from './Crew.js';
import { DeleteAccount } from './DeleteAccount.js';
import { HerdPicker } from './HerdPicker.js';
import { InviteHelper } from './InviteHelper.js';
import { ResetPassword } from './ResetPassword.js';
import { SignIn } from './SignIn.js';

// The first screen of each of these two stacks is its initial route.

export const SIGNED_OUT_SCREENS = { SignIn, CreateAccount, ResetPassword };

export const NO_HERD_SCREENS = { HerdPicker, CreateHerd, DeleteAccount, SignIn, ResetPassword };

export const ACCOUNT_ROUTES = {
  screens: { Crew },
  fullScreens: { SignIn, ResetPassword, InviteHelper, ChangePassword, DeleteAccount },
};
