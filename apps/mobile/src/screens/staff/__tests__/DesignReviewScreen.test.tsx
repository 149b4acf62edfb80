import type { AlbumDesign } from '@duvak/api-types';
import { screen } from '@testing-library/react-native';

import { createAlbumDesign } from '../../../../dev/testing/factories/journey';
import { createProblemResponse } from '../../../../dev/testing/fake-api';
import { pressControl } from '../../../../dev/testing/render-app';
import { createCoupleApi, renderCoupleDetail } from '../../../../dev/testing/staff-couples';

const DESIGN_ROUTE = 'GET /couples/{coupleId}/album-design';
const ACCEPT_ROUTE = 'POST /couples/{coupleId}/album-design/accept';
const SUBMITTED = createAlbumDesign({ status: 'submitted', version: 3 });
const ACCEPTED: AlbumDesign = { ...SUBMITTED, status: 'accepted' };

async function renderReview(design: AlbumDesign | undefined) {
  const app = await renderCoupleDetail(createCoupleApi().setReply(DESIGN_ROUTE, { design }));
  await screen.findByText(design ? 'Linen · Forest' : 'Not started');
  await pressControl('Album design');
  return app;
}

it('explains that there is no design yet', async () => {
  await renderReview(undefined);

  expect(await screen.findByText('No design yet')).toBeOnTheScreen();
});

it('says why a draft cannot be accepted', async () => {
  await renderReview(createAlbumDesign({ status: 'draft' }));

  expect(await screen.findByRole('button', { name: 'Accept design' })).toBeDisabled();
  expect(screen.getByText(/once the couple sends it/)).toBeOnTheScreen();
});

it('accepts the version that is shown', async () => {
  const { api } = await renderReview(SUBMITTED);
  api.setReply(ACCEPT_ROUTE, ACCEPTED).setReply(DESIGN_ROUTE, { design: ACCEPTED });
  await pressControl('Accept design');

  expect(await screen.findByText('Accepted')).toBeOnTheScreen();
  expect(api.listRequests(ACCEPT_ROUTE)).toMatchObject([{ body: { version: 3 } }]);
});

it('shows the new design for review if the couple changed it meanwhile', async () => {
  const { api } = await renderReview(SUBMITTED);
  api
    .setReply(ACCEPT_ROUTE, createProblemResponse(409, 'album_design_changed'))
    .setReply(DESIGN_ROUTE, { design: { ...SUBMITTED, coverText: 'Forever', version: 4 } });
  await pressControl('Accept design');

  expect(await screen.findByText(/has just changed the design/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Album cover: Forever')).toBeOnTheScreen();
  expect(api.listRequests(ACCEPT_ROUTE)).toHaveLength(1);
});

it('reopens an accepted design after a confirmation', async () => {
  const { api } = await renderReview(ACCEPTED);
  const draft = createAlbumDesign({ status: 'draft' });
  await pressControl('Reopen');
  api
    .setReply('POST /couples/{coupleId}/album-design/reopen', draft)
    .setReply(DESIGN_ROUTE, { design: draft });
  await pressControl('Reopen design');

  await screen.findByText('Design reopened');
  expect(screen.getByText('Draft')).toBeOnTheScreen();
});
