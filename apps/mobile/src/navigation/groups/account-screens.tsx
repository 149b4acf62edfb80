import { AccountScreen } from '../../screens/staff/AccountScreen';
import { Stack } from '../stack';

export type AccountParamList = {
  Account: undefined;
};

export const accountScreens = (
  <Stack.Group>
    <Stack.Screen component={AccountScreen} name="Account" />
  </Stack.Group>
);
