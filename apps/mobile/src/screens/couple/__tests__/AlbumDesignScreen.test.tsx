import type { AlbumDesign } from '@duvak/api-types';
import { screen } from '@testing-library/react-native';

import { createJourneyApi, renderMoreEntry } from '../../../../dev/testing/couple-journey';
import { createAlbumDesign, IVORY, LEATHER } from '../../../../dev/testing/factories/journey';
import { createPage, createProblemResponse } from '../../../../dev/testing/fake-api';
import { enterText, pressControl } from '../../../../dev/testing/render-app';

const GET_DESIGN = 'GET /couples/{coupleId}/album-design';
const SAVE_DESIGN = 'PUT /couples/{coupleId}/album-design';
const SUBMIT_DESIGN = 'POST /couples/{coupleId}/album-design/submit';

function renderDesign(design?: AlbumDesign) {
  return renderMoreEntry('Album design', createJourneyApi().setReply(GET_DESIGN, { design }));
}

it('starts with the couple’s names on the cover', async () => {
  await renderDesign();

  expect(await screen.findByRole('img', { name: 'Album cover: Elif & Mert' })).toBeOnTheScreen();
  expect(screen.getByText('11 / 40')).toBeOnTheScreen();
});

it('sends the chosen model, colour and text', async () => {
  const { api } = await renderDesign();
  const saved = createAlbumDesign({ model: LEATHER, coverColor: IVORY, coverText: 'Daima' });
  api.setReply(SAVE_DESIGN, saved).setReply(SUBMIT_DESIGN, { ...saved, status: 'submitted' });

  await pressControl('Model, Linen');
  await pressControl('Leather', 'radio');
  await pressControl('Ivory', 'radio');
  await enterText('Cover text', ' Daima ');
  await pressControl('Send design to studio');

  expect(await screen.findByText(/^The studio has this design/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send changes' })).toBeDisabled();
  expect(api.listRequests(SAVE_DESIGN).map(({ body }) => body)).toEqual([
    { modelId: 'leather', coverColorId: 'ivory', coverText: 'Daima' },
  ]);
});

it('saves a draft without sending it', async () => {
  const { api } = await renderDesign();
  api.setReply(SAVE_DESIGN, createAlbumDesign({ coverColor: IVORY })).setReply(SUBMIT_DESIGN, {});

  await pressControl('Ivory', 'radio');
  await pressControl('Save as draft');

  expect(await screen.findByText('Draft')).toBeOnTheScreen();
  expect(api.listRequests(SUBMIT_DESIGN)).toEqual([]);
});

it('allows changes to a submitted design', async () => {
  await renderDesign(createAlbumDesign({ status: 'submitted' }));

  await enterText('Cover text', 'Daima');

  expect(
    await screen.findByRole('button', { name: 'Send changes', disabled: false }),
  ).toBeOnTheScreen();
});

it.each([
  [' ', 'Fill in this field.'],
  ['a'.repeat(41), 'Use at most 40 characters.'],
])('explains the invalid cover text "%s"', async (text, expected) => {
  await renderDesign();

  await enterText('Cover text', text);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('keeps the input when the server refuses an option', async () => {
  const { api } = await renderDesign();
  const field = 'coverColorId';
  api.setReply(SAVE_DESIGN, createProblemResponse(422, 'album_option_unavailable', { field }));

  await enterText('Cover text', 'Daima');
  await pressControl('Send design to studio');

  expect(await screen.findByText(/^This option is no longer offered/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Cover text')).toHaveDisplayValue('Daima');
});

it('becomes read-only when the studio accepts the design during an edit', async () => {
  const { api } = await renderDesign(createAlbumDesign({ status: 'submitted' }));
  await enterText('Cover text', 'Daima');
  api.setReply(SAVE_DESIGN, createProblemResponse(409, 'album_design_locked'));
  api.setReply(GET_DESIGN, { design: createAlbumDesign({ status: 'accepted' }) });

  await pressControl('Send changes');

  expect(await screen.findByText(/ask them to reopen it/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Cover text')).not.toBeOnTheScreen();
});

it('keeps a deactivated colour that the design has', async () => {
  const coverColor = { ...IVORY, id: 'sand', name: 'Sand', active: false };
  await renderDesign(createAlbumDesign({ coverColor }));

  expect(await screen.findByRole('radio', { name: 'Sand' })).toBeChecked();
  expect(screen.getByText(/^No longer offered/)).toBeOnTheScreen();
});

it('explains that the studio has no options yet', async () => {
  const api = createJourneyApi().setReply('GET /album-options', createPage([]));
  await renderMoreEntry('Album design', api);

  expect(await screen.findByText('Album choices are on their way')).toBeOnTheScreen();
});
