import { expect, test } from './fixtures';
import { getPanelField, sendDraft } from './support/quickPanel';

test.beforeEach(async ({ page, app }) => {
  await app.signIn();
  await page.getByRole('button', { name: 'Urban heat islands' }).first().click();
  await expect(page.getByText('Why cities stay hot at night')).toBeVisible();
});

test('Add source sends to this notebook, and the list shows the new source', async ({ page }) => {
  await page.getByRole('button', { name: 'Add source' }).last().click();
  await getPanelField(page, 'Text').fill('Shade lowers pavement temperature');
  await sendDraft(page);
  await expect(page.getByText('Shade lowers pavement temperature')).toBeVisible();
  await expect(page.getByText('49 of 50 sources')).toBeVisible();
});
