import { trigger } from 'react-native-haptic-feedback';

import { haptics } from '../haptics-service';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['selection', 'impactLight'],
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
] as const)('plays %s as %s', (feedback, expected) => {
  haptics.playFeedback(feedback);

  expect(trigger).toHaveBeenLastCalledWith(expected);
});
