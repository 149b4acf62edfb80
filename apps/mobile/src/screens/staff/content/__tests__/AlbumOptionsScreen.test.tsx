import { screen } from '@testing-library/react-native';

import { FOREST, IVORY, LEATHER, LINEN } from '../../../../../dev/testing/factories/journey';
import { enterText, pressControl } from '../../../../../dev/testing/render-app';
import { renderContent } from '../../../../../dev/testing/staff-content';

const CREATE_ROUTE = 'POST /album-options';
const UPDATE_ROUTE = 'PUT /album-options/{optionId}';

async function renderOptions(options = [LINEN, FOREST]) {
  const { api } = await renderContent({ options });
  await pressControl('Album options');
  return api.setReply(CREATE_ROUTE, FOREST).setReply(UPDATE_ROUTE, LINEN);
}

async function enterNewColor() {
  const api = await renderOptions();
  await pressControl('New colour');
  await enterText('Colour name', 'Moss');
  return api;
}

it('counts only the offered options on the Content tab', async () => {
  await renderContent({ options: [LINEN, { ...LEATHER, active: false }, FOREST, IVORY] });

  expect(await screen.findByText('1 model, 2 colours')).toBeOnTheScreen();
});

it('warns while no colour is offered', async () => {
  await renderOptions([LINEN, { ...FOREST, active: false }]);

  expect(await screen.findByText(/until you offer a colour/)).toBeOnTheScreen();
  expect(screen.getByText('Not offered')).toBeOnTheScreen();
});

it('saves a typed colour code in its standard form', async () => {
  const api = await enterNewColor();
  await enterText('Colour code', ' 5A6 ');
  await pressControl('Save');

  await screen.findByText('Colour saved');
  expect(api.listRequests(CREATE_ROUTE)).toMatchObject([
    { body: { kind: 'color', name: 'Moss', swatchHex: '#55aa66', active: true } },
  ]);
});

it('fills the colour code from the palette', async () => {
  await enterNewColor();
  await pressControl('Sage', 'radio');

  expect(await screen.findByDisplayValue('#A5B39A')).toBeOnTheScreen();
});

it('explains an invalid colour code', async () => {
  const api = await enterNewColor();
  await enterText('Colour code', 'green');
  await pressControl('Save');

  expect(await screen.findByText(/enter a code such as/)).toBeOnTheScreen();
  expect(api.listRequests(CREATE_ROUTE)).toEqual([]);
});

it('deactivates a model', async () => {
  const api = await renderOptions();
  await pressControl('Linen');
  await pressControl('Offered to couples', 'switch');
  await pressControl('Save');

  await screen.findByText('Model saved');
  expect(api.listRequests(UPDATE_ROUTE)[0]?.body).toEqual({
    kind: 'model',
    name: 'Linen',
    active: false,
  });
});
