import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from '../device-services';

const FEEDBACK_TYPES = {
  selection: 'impactLight',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export const haptics: Haptics = {
  playFeedback: (feedback) => trigger(FEEDBACK_TYPES[feedback]),
};
