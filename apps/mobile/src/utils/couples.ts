import { stageValues, type Couple, type Stage } from '@duvak/api-types';

/** Returns the position of `stage`, from 1. */
export function getStageNumber(stage: Stage) {
  return stageValues.indexOf(stage) + 1;
}

/** A failed send stops mattering once the couple signs in with details that staff passed on. */
export function hasUnsentCredentials(couple: Couple) {
  return couple.credentialsDeliveryStatus === 'failed' && !couple.hasSignedIn;
}

/** Returns initials such as "İ&C". Turkish casing applies, because the names are mostly Turkish. */
export function formatMonogram(partnerNames: readonly string[]) {
  return partnerNames.map(([initial = '']) => initial.toLocaleUpperCase('tr')).join('&');
}
