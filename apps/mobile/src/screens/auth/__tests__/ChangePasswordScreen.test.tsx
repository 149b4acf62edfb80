import { screen } from '@testing-library/react-native';

import { createJourneyApi, renderMoreEntry } from '../../../../dev/testing/couple-journey';
import { createProblemResponse } from '../../../../dev/testing/fake-api';
import { enterText, pressControl, renderApp } from '../../../../dev/testing/render-app';
import { createCoupleApi } from '../../../../dev/testing/staff-couples';

const CHANGE_PASSWORD = 'PUT /auth/password';

async function submitPasswords(newPassword: string) {
  await enterText('Current password', 'old password');
  await enterText('New password', newPassword);
  await pressControl('Save new password');
}

it('changes a staff password', async () => {
  const api = createCoupleApi().setReply(CHANGE_PASSWORD, () => undefined);
  await renderApp({ role: 'staff', api });
  await pressControl('Account');
  await pressControl('Change password');

  await submitPasswords('new password');

  expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  expect(api.listRequests(CHANGE_PASSWORD).map(({ body }) => body)).toEqual([
    { currentPassword: 'old password', newPassword: 'new password' },
  ]);
});

it.each([
  ['123456789', 'Use at least 10 characters.'],
  ['old password', 'Choose a password that differs from the current one.'],
])('refuses the new password "%s"', async (newPassword, expected) => {
  await renderMoreEntry('Change password', createJourneyApi());

  await submitPasswords(newPassword);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('names an incorrect current password and keeps the input', async () => {
  const refusal = createProblemResponse(422, 'incorrect_password', { field: 'currentPassword' });
  await renderMoreEntry('Change password', createJourneyApi().setReply(CHANGE_PASSWORD, refusal));

  await submitPasswords('new password');

  expect(await screen.findByText('This isn’t your current password.')).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('new password');
});
