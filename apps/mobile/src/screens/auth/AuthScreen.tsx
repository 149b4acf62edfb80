import { useStore } from 'zustand';

import { useAppScope } from '../../stores/app-scope';
import { SignInScreen } from './SignInScreen';
import { UnlockScreen } from './UnlockScreen';

/** The only route while there is no open session. */
export function AuthScreen() {
  const lockedSession = useStore(useAppScope().sessionStore, (state) => state.lockedSession);
  return lockedSession && !lockedSession.unlockFailure ? <UnlockScreen /> : <SignInScreen />;
}
