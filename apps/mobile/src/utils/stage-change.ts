import type { Couple, Stage } from '@duvak/api-types';

import { getStageNumber } from './couples';

export interface StageChange {
  stage: Stage;
  isRollback: boolean;
  /** True if the change locks the clip music while it has no songs. */
  locksEmptySongs: boolean;
}

function isSongLockingStage(stage: Stage) {
  return getStageNumber(stage) >= getStageNumber('editing');
}

/** `songCount` is undefined while the songs have not loaded. */
export function planStageChange(
  currentStage: Stage,
  stage: Stage,
  songCount: number | undefined,
): StageChange {
  return {
    stage,
    isRollback: getStageNumber(stage) < getStageNumber(currentStage),
    locksEmptySongs:
      songCount === 0 && !isSongLockingStage(currentStage) && isSongLockingStage(stage),
  };
}

/** Takes the couple after a stage change. */
export function shouldOfferCredentials(couple: Couple) {
  return couple.stage === 'shoot_scheduled' && !couple.hasSignedIn;
}
