import { Stack } from '../stack';

export type PhotoParamList = Record<never, never>;

export const photoScreens = <Stack.Group>{null}</Stack.Group>;
