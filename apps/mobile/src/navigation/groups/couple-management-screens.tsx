import { Stack } from '../stack';

export type CoupleManagementParamList = Record<never, never>;

export const coupleManagementScreens = <Stack.Group>{null}</Stack.Group>;
