import type { GuideNote } from '@duvak/api-types';
import { screen } from '@testing-library/react-native';

import { createJourneyApi, renderMoreEntry } from '../../../../dev/testing/couple-journey';
import { createGuideNote } from '../../../../dev/testing/factories/journey';
import { createPage } from '../../../../dev/testing/fake-api';
import { pressControl } from '../../../../dev/testing/render-app';

function renderGuide(notes: GuideNote[]) {
  const api = createJourneyApi().setReply('GET /guide-notes', createPage(notes));
  return renderMoreEntry('Shoot guide', api);
}

async function renderNote(bodyMarkdown: string) {
  const app = await renderGuide([createGuideNote(1, { bodyMarkdown }), createGuideNote(2)]);
  await pressControl('Note 1');
  await screen.findByText('Note 1 of 2');
  return app;
}

it('explains an empty guide', async () => {
  await renderGuide([]);

  expect(await screen.findByText('Notes are on their way')).toBeOnTheScreen();
});

it('lists a note with its first paragraph, without markup', async () => {
  await renderGuide([createGuideNote(1, { bodyMarkdown: '# Light\n\nStand **by**\nthe window.' })]);

  expect(await screen.findByText('Stand by the window.')).toBeOnTheScreen();
});

it('renders headings and numbered lists', async () => {
  await renderNote('## Bring\n\n3. Rings\n4. Veil');

  expect(screen.getByRole('heading', { name: 'Bring' })).toBeOnTheScreen();
  expect(screen.getByText('4.')).toBeOnTheScreen();
});

it('shows raw HTML as text', async () => {
  await renderNote('Intro\n\n<b>Rings</b>');

  expect(screen.getByText('<b>Rings</b>')).toBeOnTheScreen();
});

it('opens only https links', async () => {
  const { services } = await renderNote(
    '[Map](https://maps.example/1) [Plain](http://maps.example/2) [Call](tel:112)',
  );

  await pressControl('Map', 'link');

  expect(screen.getAllByRole('link')).toHaveLength(1);
  expect(services.externalLinks.opened).toEqual([
    { app: 'browser', target: 'https://maps.example/1' },
  ]);
});

it('replaces an image that is not https with its description', async () => {
  await renderNote('![The garden](http://images.example/1.jpg)');

  expect(screen.getByText('The garden')).toBeOnTheScreen();
});

it('continues to the next note', async () => {
  await renderNote('Intro');

  await pressControl('Note 2');

  expect(await screen.findByText('Note 2 of 2')).toBeOnTheScreen();
});
