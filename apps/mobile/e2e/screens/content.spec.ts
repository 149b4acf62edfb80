import { STAFF_LOGIN } from '../support/api';
import { captureScreen } from '../support/capture';
import { pressButton } from '../support/couple-management';
import { test } from '../support/fixtures';

test('guide notes', async ({ openApp, t }) => {
  const page = await openApp(STAFF_LOGIN);
  await page.getByRole('tab', { name: t('common.tabs.content') }).click();
  await captureScreen(page, 'content');
  await pressButton(page, t('content.guide.title'));
  await captureScreen(page, 'content-notes');

  await pressButton(page, /^1 /);
  await captureScreen(page, 'content-note-write');
  await page.getByRole('radio', { name: t('content.editor.preview') }).click();
  await captureScreen(page, 'content-note-preview');
  await pressButton(page, t('content.guide.delete.action'));
  await captureScreen(page, 'content-note-delete');
});

test('album options', async ({ openApp, t }) => {
  const page = await openApp(STAFF_LOGIN);
  await page.getByRole('tab', { name: t('common.tabs.content') }).click();
  await pressButton(page, t('content.options.title'));
  await pressButton(page, /Velvet|Kadife/);
  await page.getByRole('switch').click();
  await captureScreen(page, 'content-model');
  await pressButton(page, t('common.actions.save'));
  await captureScreen(page, 'content-options');

  await pressButton(page, /#2F4A3C/);
  await captureScreen(page, 'content-colour');
});

test.describe('without demo data', () => {
  test.use({ hasDemoData: false });

  test('empty content', async ({ openApp, t }) => {
    const page = await openApp(STAFF_LOGIN);
    await page.getByRole('tab', { name: t('common.tabs.content') }).click();
    await pressButton(page, t('content.guide.title'));
    await captureScreen(page, 'content-notes-empty');
    await pressButton(page, t('common.actions.back'));
    await pressButton(page, t('content.options.title'));
    await captureScreen(page, 'content-options-empty');
  });
});
