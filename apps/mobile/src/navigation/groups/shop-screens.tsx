import { Stack } from '../stack';

export type ShopParamList = Record<never, never>;

export const shopScreens = <Stack.Group>{null}</Stack.Group>;
