import { screen, waitFor } from '@testing-library/react-native';

import { createProblemResponse } from '../../../../dev/testing/fake-api';
import { enterText, pressControl } from '../../../../dev/testing/render-app';
import { createCoupleApi, renderCoupleDetail } from '../../../../dev/testing/staff-couples';

const DELETE_ROUTE = 'DELETE /couples/{coupleId}';
const NAME_LABEL = 'Type “Elif” to confirm';
const NOT_FOUND = createProblemResponse(404, 'not_found');

/** After the request, the list fails to load, so only the cache can drop the couple. */
async function renderEditor(reply?: Response) {
  const api = createCoupleApi();
  api.setReply(DELETE_ROUTE, () => {
    api.setReply('GET /couples', createProblemResponse(400, 'internal_error'));
    api.setReply('GET /couples/{coupleId}', NOT_FOUND);
    return reply;
  });
  await renderCoupleDetail(api);
  await pressControl('Edit couple');
  return api;
}

async function confirmDeletion(typedName = 'Elif') {
  await pressControl('Delete couple');
  await enterText(NAME_LABEL, typedName);
  await pressControl('Delete permanently');
}

async function waitForCouplesList() {
  await screen.findByRole('heading', { name: 'Couples' });
}

it('sends nothing until the name is typed', async () => {
  const api = await renderEditor();
  await confirmDeletion('Eli');

  expect(screen.getByRole('button', { name: 'Delete permanently' })).toBeDisabled();
  expect(api.listRequests(DELETE_ROUTE)).toEqual([]);
});

it('returns to a list without the couple', async () => {
  await renderEditor();
  await confirmDeletion(' ELİF ');
  await waitForCouplesList();

  expect(screen.getByText('Couple deleted')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText(/Elif & Mert/)).toBeNull());
});

it('does not ask about unsaved edits of a deleted couple', async () => {
  await renderEditor();
  await enterText('Favourite limit', '90');
  await confirmDeletion();
  await waitForCouplesList();

  expect(screen.queryByText('Discard your changes?')).toBeNull();
});

it('counts a couple that another phone has deleted as deleted', async () => {
  await renderEditor(NOT_FOUND);
  await confirmDeletion();

  expect(await screen.findByText('Couple deleted')).toBeOnTheScreen();
});

it('explains the refusal for an unfinished order and keeps the typed name', async () => {
  await renderEditor(createProblemResponse(409, 'order_unfinished'));
  await confirmDeletion();

  expect(await screen.findByText(/has an unfinished order/)).toBeOnTheScreen();
  expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('Elif');
});
