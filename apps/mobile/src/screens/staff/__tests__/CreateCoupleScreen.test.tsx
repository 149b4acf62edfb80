import { screen, waitFor } from '@testing-library/react-native';

import { createProblemResponse, failNetwork } from '../../../../dev/testing/fake-api';
import { enterText, pressControl, renderApp } from '../../../../dev/testing/render-app';
import { createCoupleApi, createCredentialsReply } from '../../../../dev/testing/staff-couples';

async function openForm(reply: object = createCredentialsReply('sent', 'first-secret')) {
  const app = await renderApp({
    role: 'staff',
    api: createCoupleApi().setReply('POST /couples', reply),
  });
  await pressControl('New couple');
  return app;
}

async function submitCouple(reply?: object) {
  const app = await openForm(reply);
  await enterText('First partner’s name', ' Elif ');
  await enterText('Second partner’s name', 'Mert');
  await enterText('Phone number', '0532 123 45 67');
  await pressControl(/^Wedding date/);
  await enterText('YYYY-MM-DD', '2027-06-12');
  await pressControl('Done');
  await pressControl('Create couple');
  return app;
}

describe('the form', () => {
  it('sends normalized input with the default favourite limit', async () => {
    const { api } = await submitCouple();
    await screen.findByText('Message sent');

    expect(api.listRequests('POST /couples').map(({ body }) => body)).toEqual([
      {
        partnerNames: ['Elif', 'Mert'],
        phone: '+905321234567',
        weddingDate: '2027-06-12',
        favouriteLimit: 80,
      },
    ]);
  });

  it('names every invalid field without calling the server', async () => {
    const { api } = await openForm();
    await enterText('Favourite limit', '0');
    await pressControl('Create couple');

    expect(await screen.findAllByText('Fill in this field.')).toHaveLength(2);
    expect(screen.getByText('Enter a phone number.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a date.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a whole number from 1 to 1,000.')).toBeOnTheScreen();
    expect(api.listRequests('POST /couples')).toEqual([]);
  });

  it('says that a phone number is in use', async () => {
    await submitCouple(createProblemResponse(409, 'phone_in_use', { field: 'phone' }));

    expect(await screen.findByText(/already belongs to another account/)).toBeOnTheScreen();
  });

  it('keeps the input when the server is unreachable', async () => {
    await submitCouple(failNetwork);
    await screen.findByText(/can’t reach the studio/);

    expect(screen.getByLabelText('Second partner’s name')).toHaveDisplayValue('Mert');
  });

  it('asks before discarding input', async () => {
    await openForm();
    await enterText('First partner’s name', 'Elif');
    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('the result', () => {
  it('copies the message text', async () => {
    const { services } = await submitCouple();
    await pressControl('Copy');
    await screen.findByText('Sign-in details copied');

    expect(services.clipboard.text).toBe('Password: first-secret');
  });

  it('leads to the couple, where the password is gone', async () => {
    await submitCouple();
    await screen.findByText('first-secret');
    await pressControl('Done');

    expect(await screen.findByText('Stage 1 of 7')).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText('first-secret')).toBeNull());
  });

  it.each([
    ['SMS', 'sms'],
    ['WhatsApp', 'whatsApp'],
  ])('opens the %s composer with an unsent message', async (label, app) => {
    const { services } = await submitCouple(createCredentialsReply('failed', 'first-secret'));
    await screen.findByText('Message not sent');
    await pressControl(label);

    expect(services.externalLinks.opened).toEqual([
      { app, target: '+905321234567', text: 'Password: first-secret' },
    ]);
  });

  it('shows the new password when Resend fails too', async () => {
    const { api } = await submitCouple(createCredentialsReply('failed', 'first-secret'));
    api.setReply(
      'POST /couples/{coupleId}/credentials',
      createCredentialsReply('failed', 'second-secret'),
    );
    await pressControl('Resend');

    expect(await screen.findByText('second-secret')).toBeOnTheScreen();
    expect(screen.getByText(/^Still not sent/)).toBeOnTheScreen();
  });
});
