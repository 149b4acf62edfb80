import { ChangePasswordScreen } from '../../screens/auth/ChangePasswordScreen';
import { AccountScreen } from '../../screens/staff/AccountScreen';
import { Stack } from '../stack';

export type AccountParamList = {
  Account: undefined;
  ChangePassword: undefined;
};

export const accountScreens = (
  <Stack.Group>
    <Stack.Screen component={AccountScreen} name="Account" />
    <Stack.Screen component={ChangePasswordScreen} name="ChangePassword" />
  </Stack.Group>
);
