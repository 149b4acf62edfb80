import { createCouple, STAFF_LOGIN } from '../support/api';
import { captureScreen } from '../support/capture';
import { closeSheetWith, pickStage, pressButton } from '../support/couple-management';
import { test } from '../support/fixtures';

test('stage, editing and empty states', async ({ openApp, staffApi, t }) => {
  await createCouple(staffApi, { partnerNames: ['Leyla', 'Efe'], weddingDate: '2020-06-12' });
  const page = await openApp(STAFF_LOGIN);
  await pressButton(page, /Leyla & Efe/);

  await pickStage(page, t, 'editing');
  await captureScreen(page, 'stage-no-songs');
  await closeSheetWith(page, t('common.actions.cancel'));
  await pickStage(page, t, 'shoot_scheduled');
  await closeSheetWith(page, t('couples.stage.forward.confirm'));
  await captureScreen(page, 'stage-credentials-offer');
  await closeSheetWith(page, t('couples.credentials.offer.cancel'));

  for (const feature of ['design', 'links', 'songs'] as const) {
    await pressButton(page, t(`couples.${feature}.title`));
    await captureScreen(page, `staff-${feature}-empty`);
    await pressButton(page, t('common.actions.back'));
  }
  await pressButton(page, t('couples.edit.title'));
  await captureScreen(page, 'edit-couple');
});

test('album design, songs, cover and moving backward', async ({ openApp, t }) => {
  const page = await openApp(STAFF_LOGIN);
  await pressButton(page, /Işıl & Can/);
  await page.getByText(t('couples.cover.title')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'couple-detail-rows');

  await pressButton(page, t('couples.design.title'));
  await captureScreen(page, 'staff-design-submitted');
  await pressButton(page, t('couples.design.accept'));
  await captureScreen(page, 'staff-design-accepted');
  await pressButton(page, t('couples.design.reopen.action'));
  await closeSheetWith(page, t('couples.design.reopen.confirm'));
  await captureScreen(page, 'staff-design-draft');
  await pressButton(page, t('common.actions.back'));

  await pressButton(page, t('couples.songs.title'));
  await captureScreen(page, 'staff-songs');
  await pressButton(page, t('common.actions.back'));

  await pressButton(page, t('couples.cover.title'));
  await page
    .getByRole('radio', { name: t('gallery.photoNumber', { number: 3 }), exact: true })
    .click();
  await captureScreen(page, 'choose-cover');
  await pressButton(page, t('couples.cover.save'));

  await pressButton(page, t('couples.stage.change'));
  await captureScreen(page, 'stage-picker');
  await page.getByRole('radio', { name: t('common.stages.selection') }).click();
  await captureScreen(page, 'stage-backward');
});

test('delivery links', async ({ openApp, t }) => {
  const page = await openApp(STAFF_LOGIN);
  await pressButton(page, /Elif & Mert/);
  await pressButton(page, t('couples.links.title'));
  await pressButton(page, t('couples.links.add'));
  await captureScreen(page, 'link-new');

  const url = page.getByRole('textbox', { name: t('couples.links.form.url') });
  await page.getByRole('textbox', { name: t('couples.links.form.label') }).fill('4K');
  await url.fill('http://files.example/4k');
  await pressButton(page, t('couples.links.form.expiry'));
  await closeSheetWith(page, t('common.actions.done'));
  await pressButton(page, t('common.actions.save'));
  await captureScreen(page, 'link-invalid');

  await url.fill('files.example/4k');
  await pressButton(page, t('common.actions.save'));
  await captureScreen(page, 'staff-links');
  await pressButton(page, t('couples.links.expire.action'));
  await captureScreen(page, 'link-expire');
});
