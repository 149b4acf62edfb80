import { screen } from '@testing-library/react-native';

import { createCouple } from '../../../../dev/testing/factories/couples';
import { failNetwork } from '../../../../dev/testing/fake-api';
import { pressControl } from '../../../../dev/testing/render-app';
import {
  createCoupleApi,
  createCredentialsReply,
  renderCoupleDetail,
} from '../../../../dev/testing/staff-couples';

const RESET_ROUTE = 'POST /couples/{coupleId}/credentials';

it('shows the wedding date, the phone number and the stage', async () => {
  await renderCoupleDetail(createCoupleApi(createCouple({ stage: 'selection' })));

  expect(screen.getByText('12 Jun 2027 · +90 532 123 45 67')).toBeOnTheScreen();
  expect(screen.getByText('Stage 5 of 7')).toBeOnTheScreen();
});

it('shows the number of published photos', async () => {
  await renderCoupleDetail(createCoupleApi(createCouple({ photoCount: 1284 })));

  expect(screen.getByRole('button', { name: 'Photos' })).toHaveTextContent(/1,284 photos/);
});

describe('sign-in details', () => {
  it('shows an unsent message', async () => {
    const couple = createCouple({ credentialsDeliveryStatus: 'failed', hasSignedIn: false });
    await renderCoupleDetail(createCoupleApi(couple));

    expect(screen.getByRole('button', { name: 'Sign-in details' })).toHaveTextContent(
      /Message not sent/,
    );
  });

  it('includes the year of a message from another year', async () => {
    const couple = createCouple({ credentialsIssuedAt: '2020-03-19T12:00:00Z' });
    await renderCoupleDetail(createCoupleApi(couple));

    expect(screen.getByText(/^Sent 19 March 2020/)).toBeOnTheScreen();
  });

  it('warns of the sign-out before it issues a password', async () => {
    const { api } = await renderCoupleDetail(
      createCoupleApi().setReply(RESET_ROUTE, createCredentialsReply('sent', 'new-secret')),
    );
    await pressControl(/Sign-in details/);
    await screen.findByText(/signs the couple out/);
    expect(api.listRequests(RESET_ROUTE)).toEqual([]);

    await pressControl('Resend');
    expect(await screen.findByText('new-secret')).toBeOnTheScreen();
  });

  it('keeps the confirmation open when the server is unreachable', async () => {
    await renderCoupleDetail(createCoupleApi().setReply(RESET_ROUTE, failNetwork));
    await pressControl(/Sign-in details/);
    await pressControl('Resend');

    expect(await screen.findByText(/can’t reach the studio/)).toBeOnTheScreen();
    expect(screen.getByText('Send a new password?')).toBeOnTheScreen();
  });
});
