import { AccountCreationScreen } from '../screens/AccountCreationScreen';
import { AccountScreen } from '../screens/AccountScreen';
import { DeletionFiledScreen } from '../screens/DeletionFiledScreen';
import { DeletionScreen } from '../screens/DeletionScreen';
import { EmailCodeScreen } from '../screens/EmailCodeScreen';
import { InvitationScreen } from '../screens/InvitationScreen';
import { PasskeysScreen } from '../screens/PasskeysScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { StoreChangeScreen } from '../screens/StoreChangeScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { VerificationStep } from './VerificationStep';

export const DELETION_FILED_ROUTE = { name: 'DeletionFiled', component: DeletionFiledScreen };

export const SIGNED_OUT_ROUTES = [
  { name: 'Welcome', component: WelcomeScreen },
  { name: 'Invitation', component: InvitationScreen },
  { name: 'AccountCreation', component: AccountCreationScreen },
  { name: 'SignIn', component: SignInScreen },
  { name: 'EmailCode', component: EmailCodeScreen },
];

export const VERIFICATION_ROUTE = {
  name: 'Verification',
  component: VerificationStep,
  options: { gestureEnabled: false, animation: 'fade_from_bottom' },
};

export const PROFILE_ROUTES = [
  { name: 'StoreChange', component: StoreChangeScreen },
  { name: 'Passkeys', component: PasskeysScreen },
];

/** Reachable at every access stage. */
export const PRIVACY_ROUTES = [
  { name: 'Account', component: AccountScreen },
  { name: 'Deletion', component: DeletionScreen },
];
