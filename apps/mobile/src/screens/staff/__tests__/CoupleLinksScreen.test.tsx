import type { DeliveryLink } from '@duvak/api-types';
import { screen } from '@testing-library/react-native';

import { createDeliveryLink, createStudio } from '../../../../dev/testing/factories/journey';
import { createPage, createProblemResponse } from '../../../../dev/testing/fake-api';
import { enterText, pressControl } from '../../../../dev/testing/render-app';
import { createCoupleApi, renderCoupleDetail } from '../../../../dev/testing/staff-couples';

const LIST_ROUTE = 'GET /couples/{coupleId}/delivery-links';
const CREATE_ROUTE = 'POST /couples/{coupleId}/delivery-links';
const OPEN = createDeliveryLink({ expiresAt: '2099-06-01' });
const HIDDEN = createDeliveryLink({ state: 'hidden' });
const EXPIRED = createDeliveryLink({ state: 'expired', expiresAt: '2020-06-01' });

function createLinksApi(links: DeliveryLink[]) {
  return createCoupleApi().setReply(LIST_ROUTE, createPage(links));
}

async function renderLinks(...links: DeliveryLink[]) {
  const app = await renderCoupleDetail(createLinksApi(links));
  await pressControl('Delivery links');
  await screen.findByText(links.length > 0 ? 'Wedding film' : 'Add the first link');
  return app;
}

it('is summarized on couple detail', async () => {
  await renderCoupleDetail(createLinksApi([EXPIRED, OPEN, OPEN]));

  expect(await screen.findByText('2 open, 1 expired')).toBeOnTheScreen();
});

describe('a listed link', () => {
  it.each([
    ['hidden', HIDDEN, ['Publish', 'Delete']],
    ['open', OPEN, ['Extend', 'Expire now']],
    ['open without an expiry', createDeliveryLink(), ['Expire now']],
    ['expired', EXPIRED, ['Extend', 'Delete']],
  ])('offers the actions of its state when it is %s', async (_, link, expected) => {
    await renderLinks(link);

    const actual = screen.getAllByText(/^(Publish|Delete|Extend|Expire now)$/);
    expect(actual.map((text) => text.children[0])).toEqual(expected);
  });

  it.each([
    ['Publish', 'Publish link', 'POST /delivery-links/{linkId}/publish', HIDDEN, [OPEN], 'Open'],
    [
      'Expire now',
      'Expire link',
      'POST /delivery-links/{linkId}/expire',
      OPEN,
      [EXPIRED],
      'Expired',
    ],
    ['Delete', 'Delete link', 'DELETE /delivery-links/{linkId}', HIDDEN, [], 'Add the first link'],
  ] as const)(
    'shows the result of a confirmed "%s"',
    async (action, confirmation, route, link, changedLinks, expected) => {
      const { api } = await renderLinks(link);
      api.setReply(route, link).setReply(LIST_ROUTE, createPage([...changedLinks]));
      await pressControl(action);
      await pressControl(confirmation);

      await screen.findByText(/^Link (published|expired|deleted)$/);
      expect(await screen.findByText(expected)).toBeOnTheScreen();
      expect(api.listRequests(route)).toHaveLength(1);
    },
  );

  it('is extended by 30 days unless staff pick another date', async () => {
    const route = 'POST /delivery-links/{linkId}/extend';
    const { api } = await renderLinks(OPEN);
    api.setReply(route, OPEN);
    await pressControl('Extend');
    await pressControl('Done');

    await screen.findByText('Open until 1 July 2099');
    expect(api.listRequests(route)).toMatchObject([{ body: { expiresAt: '2099-07-01' } }]);
  });

  it('is extended from the studio’s date once it has expired', async () => {
    const studio = { ...createStudio(), today: '2098-03-01' };
    await renderCoupleDetail(createLinksApi([EXPIRED]).setReply('GET /studio', studio));
    await pressControl('Delivery links');
    await pressControl('Extend');

    expect(await screen.findByDisplayValue('2098-03-31')).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  async function fillNewLink(reply: object, url = 'files.example/film') {
    const { api } = await renderLinks();
    api.setReply(CREATE_ROUTE, reply);
    await pressControl('Add the first link');
    await pressControl('Film', 'radio');
    await enterText('Label', 'Wedding film');
    await enterText('Web address', url);
    return api;
  }

  it('saves a new link hidden and without an expiry by default', async () => {
    const api = await fillNewLink(HIDDEN);
    await pressControl('Save');

    await screen.findByText('Link saved');
    expect(api.listRequests(CREATE_ROUTE).map(({ body }) => body)).toEqual([
      { kind: 'film', label: 'Wedding film', url: 'files.example/film', state: 'hidden' },
    ]);
  });

  it('publishes at once on request', async () => {
    const api = await fillNewLink(OPEN);
    await pressControl('Publish now', 'switch');
    await pressControl('Save and publish');

    await screen.findByText('Link published');
    expect(api.listRequests(CREATE_ROUTE)).toMatchObject([{ body: { state: 'open' } }]);
  });

  it('explains a refused address and keeps it', async () => {
    const url = 'http://files.example';
    await fillNewLink(createProblemResponse(422, 'link_not_https', { field: 'url' }), url);
    await pressControl('Save');

    expect(await screen.findByText(/Use a secure link/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Web address')).toHaveDisplayValue(url);
  });

  it('removes an expiry date', async () => {
    const route = 'PUT /delivery-links/{linkId}';
    const { api } = await renderLinks(OPEN);
    api.setReply(route, OPEN);
    await pressControl('Edit Wedding film');
    await pressControl('Remove expiry date');
    await pressControl('Save');

    await screen.findByText('Link saved');
    expect(api.listRequests(route)[0]?.body).toEqual({
      kind: 'film',
      label: OPEN.label,
      url: OPEN.url,
    });
  });
});
