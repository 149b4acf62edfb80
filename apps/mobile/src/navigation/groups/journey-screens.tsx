import { Stack } from '../stack';

export type JourneyParamList = Record<never, never>;

export const journeyScreens = <Stack.Group>{null}</Stack.Group>;
