import type { Couple } from '@duvak/api-types';
import { screen, waitFor } from '@testing-library/react-native';

import { createCouple } from '../../../../dev/testing/factories/couples';
import {
  createPage,
  failNetwork,
  FakeApi,
  type RecordedRequest,
} from '../../../../dev/testing/fake-api';
import { enterText, pressControl, renderApp } from '../../../../dev/testing/render-app';

const SEARCH_LABEL = 'Search by name or phone';
const ELIF = createCouple();
const ISIL = createCouple({ id: 'couple-2', partnerNames: ['Işıl', 'Can'] });

function renderCouples(reply: object) {
  return renderApp({ role: 'staff', api: new FakeApi().setReply('GET /couples', reply) });
}

function createSearchHandler(searchReply: object) {
  return ({ url }: RecordedRequest) =>
    url.searchParams.get('search') ? searchReply : createPage([ELIF]);
}

describe('the list', () => {
  it('shows the wedding date and the stage', async () => {
    await renderCouples(
      createPage([createCouple({ weddingDate: '2020-06-12', stage: 'editing' })]),
    );

    expect(await screen.findByText('12 Jun 2020 · Editing')).toBeOnTheScreen();
  });

  it('shows a skeleton while it loads', async () => {
    await renderCouples(() => new Promise(() => {}));

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('leads to the form when there are no couples', async () => {
    await renderCouples(createPage([]));
    await pressControl('Add your first couple');

    expect(await screen.findByRole('button', { name: 'Create couple' })).toBeOnTheScreen();
  });

  it('loads again after a failure', async () => {
    const { api } = await renderCouples(failNetwork);
    await screen.findByText('This didn’t load');
    api.setReply('GET /couples', createPage([ELIF]));
    await pressControl('Try again');

    expect(await screen.findByText('Elif & Mert')).toBeOnTheScreen();
  });

  it('appends the next page at its end', async () => {
    await renderCouples(({ url }: RecordedRequest) =>
      url.searchParams.get('cursor') === 'next'
        ? createPage([ISIL])
        : { items: [ELIF], nextCursor: 'next' },
    );

    expect(await screen.findByText('Işıl & Can')).toBeOnTheScreen();
    expect(screen.getByText('Elif & Mert')).toBeOnTheScreen();
  });

  it.each<[string, Partial<Couple>]>([
    ['Selection sent', { pendingActions: ['review_selection'] }],
    ['Design to accept', { pendingActions: ['review_album_design'] }],
    ['Message not sent', { credentialsDeliveryStatus: 'failed', hasSignedIn: false }],
    ['12 unpublished', { openBatch: { id: 'batch-1', photoCount: 12 } }],
  ])('shows the badge "%s"', async (label, overrides) => {
    await renderCouples(createPage([createCouple(overrides)]));

    expect(await screen.findByText(label)).toBeOnTheScreen();
  });

  it('drops "Message not sent" once the couple has signed in', async () => {
    const couple = createCouple({ credentialsDeliveryStatus: 'failed', hasSignedIn: true });
    await renderCouples(createPage([couple]));
    await screen.findByText('Elif & Mert');

    expect(screen.queryByText('Message not sent')).toBeNull();
  });
});

describe('"Waiting for you"', () => {
  const waitingIsil: Couple = { ...ISIL, pendingActions: ['review_album_design'] };

  async function listSectionsAndNames() {
    const texts = await screen.findAllByText(/Waiting for you|All couples| & /);
    return texts.map((text) => text.children[0]);
  }

  it('includes a couple that is beyond the loaded pages', async () => {
    await renderCouples(({ url }: RecordedRequest) =>
      createPage(url.searchParams.has('hasPendingActions') ? [waitingIsil] : [ELIF]),
    );

    const expected = ['Waiting for you', 'Işıl & Can', 'All couples', 'Elif & Mert'];
    expect(await listSectionsAndNames()).toEqual(expected);
  });

  it('lists a waiting couple once', async () => {
    await renderCouples(createPage([waitingIsil]));

    expect(await listSectionsAndNames()).toEqual(['Waiting for you', 'Işıl & Can']);
  });

  it('is absent while nobody waits', async () => {
    await renderCouples(createPage([ELIF]));

    expect(await listSectionsAndNames()).toEqual(['Elif & Mert']);
  });
});

describe('searching', () => {
  it('shows the couples that the server matches', async () => {
    const { api } = await renderCouples(createSearchHandler(createPage([ISIL])));
    await enterText(SEARCH_LABEL, ' isil ');

    expect(await screen.findByText('Işıl & Can')).toBeOnTheScreen();
    expect(api.listRequests('GET /couples').at(-1)?.url.searchParams.get('search')).toBe('isil');
  });

  it('keeps the previous results until the new ones arrive', async () => {
    const { api } = await renderCouples(createSearchHandler(new Promise(() => {})));
    await screen.findByText('Elif & Mert');
    await enterText(SEARCH_LABEL, 'isil');
    await waitFor(() => expect(api.listRequests('GET /couples')).toHaveLength(3));

    expect(screen.getByText('Elif & Mert')).toBeOnTheScreen();
  });

  it('names a search without matches, and Clear restores the list', async () => {
    await renderCouples(createSearchHandler(createPage([])));
    await enterText(SEARCH_LABEL, 'xyz');
    await screen.findByText(/Nothing matches “xyz”/);
    await pressControl('Clear');

    expect(await screen.findByText('Elif & Mert')).toBeOnTheScreen();
  });
});
