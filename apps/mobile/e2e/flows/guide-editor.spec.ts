import { readResponse } from '../../src/services/api-client';
import { STAFF_LOGIN } from '../support/api';
import { pressButton } from '../support/couple-management';
import { expect, test } from '../support/fixtures';

test('typing continues inside the format that a button inserts', async ({ openApp, staffApi }) => {
  const page = await openApp(STAFF_LOGIN);
  await page.getByRole('tab', { name: 'Content' }).click();
  await pressButton(page, 'Shoot guide');
  await pressButton(page, 'Write the first note');
  await page.getByRole('textbox', { name: 'Title' }).fill('The morning');

  await pressButton(page, 'Bulleted list');
  await page.keyboard.type('Bring the ');
  await pressButton(page, 'Bold');
  await page.keyboard.type('rings');
  await pressButton(page, 'Save');

  await expect(page.getByText('Note saved')).toBeVisible();
  const { items } = await readResponse(staffApi.GET('/guide-notes'));
  expect(items).toMatchObject([{ bodyMarkdown: '- Bring the **rings**' }]);
});
