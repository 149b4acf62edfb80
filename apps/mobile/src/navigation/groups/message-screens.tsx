import { Stack } from '../stack';

export type MessageParamList = Record<never, never>;

export const messageScreens = <Stack.Group>{null}</Stack.Group>;
