import type { Stage } from '@duvak/api-types';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

/** Presses the last match. Screens below the visible one stay mounted, and come first. */
export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name }).last().click();
}

/** Picks `stage` on couple detail, and waits until only the confirmation is open. */
export async function pickStage(page: Page, t: TFunction, stage: Stage) {
  await pressButton(page, t('couples.stage.change'));
  const picker = page.getByRole('dialog', { name: t('couples.stage.pickerTitle') });
  await picker.getByRole('radio', { name: t(`common.stages.${stage}`) }).click();
  await picker.waitFor({ state: 'detached' });
}

/** Presses the button `name` in the open sheet, and waits until that sheet is gone. */
export async function closeSheetWith(page: Page, name: string) {
  const button = page.getByRole('dialog').getByRole('button', { name, exact: true });
  await button.click();
  await button.waitFor({ state: 'detached' });
}
