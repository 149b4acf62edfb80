import type { Couple, StageInput } from '@duvak/api-types';
import { act, screen } from '@testing-library/react-native';

import { createCouple } from '../../../../dev/testing/factories/couples';
import { createSongList } from '../../../../dev/testing/factories/journey';
import { createProblemResponse, type RecordedRequest } from '../../../../dev/testing/fake-api';
import { pressControl } from '../../../../dev/testing/render-app';
import {
  createCoupleApi,
  createCredentialsReply,
  renderCoupleDetail,
} from '../../../../dev/testing/staff-couples';

const STAGE_ROUTE = 'PUT /couples/{coupleId}/stage';
const OFFER_TITLE = 'Resend their sign-in details?';

async function pickStage(stageName: string, overrides?: Partial<Couple>, songCount = 1) {
  const couple = createCouple(overrides);
  const app = await renderCoupleDetail(
    createCoupleApi(couple)
      .setReply('GET /couples/{coupleId}/songs', createSongList(songCount))
      .setReply(STAGE_ROUTE, ({ body }: RecordedRequest) => ({
        ...couple,
        stage: (body as StageInput).stage,
      })),
  );
  await screen.findByText(/^(1 song|No songs yet)$/);
  await pressControl('Change stage');
  await pressControl(stageName, 'radio');
  return app;
}

it('shows the new stage after a move forward', async () => {
  const { api } = await pickStage('Shot');
  await pressControl('Move on');

  expect(await screen.findByText('Stage 3 of 7')).toBeOnTheScreen();
  expect(api.listRequests(STAGE_ROUTE)).toMatchObject([{ body: { isRollbackConfirmed: false } }]);
});

it('moves backward only after a confirmation that mentions the notification', async () => {
  const { api } = await pickStage('Shot', { stage: 'selection' });
  await screen.findByText(/Elif & Mert will be notified/);
  expect(api.listRequests(STAGE_ROUTE)).toEqual([]);

  await pressControl('Move back');
  await screen.findByText('Stage 3 of 7');
  expect(api.listRequests(STAGE_ROUTE)).toMatchObject([{ body: { isRollbackConfirmed: true } }]);
});

it('asks again if another phone has made the move a backward one', async () => {
  const { api } = await pickStage('Shot');
  api.setReply(STAGE_ROUTE, createProblemResponse(409, 'rollback_not_confirmed'));
  await pressControl('Move on');

  expect(await screen.findByText('Move back to Shot?')).toBeOnTheScreen();
});

it('warns before it locks empty clip music', async () => {
  await pickStage('Editing', {}, 0);

  expect(await screen.findByText(/They haven’t sent any songs/)).toBeOnTheScreen();
});

it('cannot be confirmed offline', async () => {
  const { services } = await pickStage('Shot');
  act(() => services.connectivity.setHasNetwork(false));

  expect(await screen.findByRole('button', { name: 'Move on' })).toBeDisabled();
});

it('offers new sign-in details at "Shoot scheduled" if the couple never signed in', async () => {
  const { api } = await pickStage('Shoot scheduled', { hasSignedIn: false });
  api.setReply('POST /couples/{coupleId}/credentials', createCredentialsReply('sent', 'secret-2'));
  await pressControl('Move on');
  await screen.findByText(OFFER_TITLE);
  await pressControl('Resend');

  expect(await screen.findByText('secret-2')).toBeOnTheScreen();
});

it('offers no sign-in details to a couple that has signed in', async () => {
  await pickStage('Shoot scheduled', { hasSignedIn: true });
  await pressControl('Move on');
  await screen.findByText('Stage changed to Shoot scheduled');

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});
