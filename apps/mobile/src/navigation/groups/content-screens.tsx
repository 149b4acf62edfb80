import { Stack } from '../stack';

export type ContentParamList = Record<never, never>;

export const contentScreens = <Stack.Group>{null}</Stack.Group>;
