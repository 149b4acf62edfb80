import { screen } from '@testing-library/react-native';

import { createSong, createSongList } from '../../../../dev/testing/factories/journey';
import { failNetwork } from '../../../../dev/testing/fake-api';
import { pressControl } from '../../../../dev/testing/render-app';
import { createCoupleApi, renderCoupleDetail } from '../../../../dev/testing/staff-couples';

const SONGS_ROUTE = 'GET /couples/{coupleId}/songs';

async function renderSongs(reply: object) {
  const app = await renderCoupleDetail(createCoupleApi().setReply(SONGS_ROUTE, reply));
  await pressControl('Clip music');
  return app;
}

it('opens the link of a song', async () => {
  const link = 'https://music.example/at-last';
  const { services } = await renderSongs(createSongList(1, { items: [createSong(1, { link })] }));
  await pressControl('Listen to Song 1');

  expect(services.externalLinks.opened).toEqual([{ app: 'browser', target: link }]);
});

it('says when the couple can no longer change the songs', async () => {
  await renderSongs(createSongList(0, { isLocked: true }));

  expect(await screen.findByText(/can no longer change their songs/)).toBeOnTheScreen();
});

it('loads again after a failure', async () => {
  const { api } = await renderSongs(failNetwork);
  await screen.findByRole('button', { name: 'Try again' });
  api.setReply(SONGS_ROUTE, createSongList(1));
  await pressControl('Try again');

  expect(await screen.findByText('Song 1')).toBeOnTheScreen();
});
