import type { SongList } from '@duvak/api-types';
import { screen } from '@testing-library/react-native';

import { createJourneyApi, renderMoreEntry } from '../../../../dev/testing/couple-journey';
import { createSong, createSongList } from '../../../../dev/testing/factories/journey';
import { createProblemResponse } from '../../../../dev/testing/fake-api';
import { enterText, pressControl } from '../../../../dev/testing/render-app';

const LIST_SONGS = 'GET /couples/{coupleId}/songs';

function renderSongs(songList: SongList) {
  return renderMoreEntry('Clip music', createJourneyApi().setReply(LIST_SONGS, songList));
}

it('saves an edited song and shows it in the list', async () => {
  const { api } = await renderSongs(createSongList(1));
  await pressControl('Edit Song 1');
  const editedSong = createSong(1, { title: 'At Last' });
  api.setReply('PUT /songs/{songId}', editedSong);
  api.setReply(LIST_SONGS, createSongList(1, { items: [editedSong] }));

  await enterText('Song title', 'At Last');
  await pressControl('Save');

  expect(await screen.findByRole('button', { name: 'Edit At Last' })).toBeOnTheScreen();
  expect(api.listRequests('PUT /songs/{songId}').map(({ body }) => body)).toEqual([
    { title: 'At Last', artist: 'Etta James', link: '' },
  ]);
});

it('deletes a song after confirmation, also with unsaved edits', async () => {
  const { api } = await renderSongs(createSongList(1));
  await pressControl('Edit Song 1');
  api.setReply('DELETE /songs/{songId}', () => undefined).setReply(LIST_SONGS, createSongList(0));

  await enterText('Artist', 'Duman');
  await pressControl('Delete song');
  await pressControl('Delete');

  expect(await screen.findByText('Which songs are yours?')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Artist')).not.toBeOnTheScreen();
});

it('explains a refused link and keeps the input', async () => {
  const { api } = await renderSongs(createSongList(0));
  const refusal = createProblemResponse(422, 'link_not_https', { field: 'link' });
  api.setReply('POST /couples/{coupleId}/songs', refusal);

  await pressControl('Add a song');
  await enterText('Song title', 'At Last');
  await enterText('Artist', 'Etta James');
  await enterText('Link (optional)', 'http://music.example/1');
  await pressControl('Save');

  expect(await screen.findByText(/^Use a secure link/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Song title')).toHaveDisplayValue('At Last');
});

it('opens a song’s link outside the app', async () => {
  const link = 'https://music.example/1';
  const { services } = await renderSongs(createSongList(1, { items: [createSong(1, { link })] }));

  await pressControl('Listen to Song 1');

  expect(services.externalLinks.opened).toEqual([{ app: 'browser', target: link }]);
});

it('gives the reason for the lock and offers no change', async () => {
  await renderSongs(createSongList(2, { isLocked: true }));

  expect(await screen.findByText(/^Editing has begun, so the songs/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Edit Song|Add a song)/ })).not.toBeOnTheScreen();
});

it('explains the lock of an empty list', async () => {
  await renderSongs(createSongList(0, { isLocked: true }));

  expect(await screen.findByText(/^Songs can no longer be added/)).toBeOnTheScreen();
});
