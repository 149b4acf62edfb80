import { Stack } from '../stack';

export type OrderParamList = Record<never, never>;

export const orderScreens = <Stack.Group>{null}</Stack.Group>;
