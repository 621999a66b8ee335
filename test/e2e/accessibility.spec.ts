import type { Locator, Page } from '@playwright/test';
import { SAMPLE_URLS } from '../../dev/samplePages/samplePages';
import { expect, test } from './fixtures';
import { findAxeViolations, findSmallTargets } from './support/accessibility';
import { getButton } from './support/getButton';
import { getJobRow, openQueue, waitUntilJobShows } from './support/importQueue';
import {
  chooseHeaderAction,
  getArchiveFilter,
  getRow,
  openRowMenu,
  pickLayoutFile,
} from './support/library';
import {
  getPanelButton,
  openPanelPicker,
  pickNotebook,
  sendDraft,
  sendLink,
} from './support/quickPanel';
import { buildSampleLayout } from './support/sampleLayout';
import { openSetting } from './support/settings';

const NOTEBOOK_TITLE = 'GIS lab';
const ARTICLE_TITLE = 'Why spaced practice beats cramming';

const getDialog = (page: Page, name: string) => page.getByRole('dialog', { name });
const getHeading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

/** Scans the app once `element` is on the screen. It retries, since a fade lowers the contrast. */
async function expectAccessibleWith(element: Locator) {
  const page = element.page();
  await expect(element).toBeInViewport();
  await expect.poll(() => findAxeViolations(page), `axe findings with ${element}`).toEqual([]);
  await expect.poll(() => findSmallTargets(page), `small targets with ${element}`).toEqual([]);
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`accessibility in ${colorScheme}`, () => {
    // Sheets then open without sliding, so a scan never sees one half off the screen.
    test.use({ colorScheme, contextOptions: { reducedMotion: 'reduce' } });

    test('Sign-in and the recovery screen', async ({ page, app }) => {
      await expect(app.webPage.getByRole('button', { name: 'Student account' })).toBeVisible();
      await expectAccessibleWith(getHeading(page, 'Welcome to Sheaf'));
      await getButton(page, 'Cancel').click();
      await expectAccessibleWith(page.getByText('Sign-in was cancelled'));
      await app.seedRecords({ formatVersion: 99 });
      await expectAccessibleWith(getHeading(page, 'Update Sheaf to continue'));
    });

    test('the Library and a notebook', async ({ page, app, provider }) => {
      await app.signIn();
      await app.setPlan('yearly');
      await chooseHeaderAction(page, 'Start from collections');
      await expectAccessibleWith(getButton(page, 'Add 3 collections'));
      await getButton(page, 'Close').click();
      await pickLayoutFile(page, app, buildSampleLayout(provider));
      await expectAccessibleWith(getDialog(page, 'Import layout'));
      await getButton(page, 'Import').click();
      await expectAccessibleWith(getRow(page, 'Thesis'));
      await openRowMenu(page, 'Sleep and memory');
      await expectAccessibleWith(page.getByRole('menu'));
      await page.getByRole('menuitem', { name: 'Move to folder' }).click();
      await expectAccessibleWith(getDialog(page, 'Move to'));
      await getButton(getDialog(page, 'Move to'), 'New folder').click();
      await expectAccessibleWith(getDialog(page, 'New folder'));
      await getButton(page, 'Cancel').click();
      await getButton(page, 'Close').click();
      await chooseHeaderAction(page, 'Select');
      await expectAccessibleWith(page.getByRole('toolbar'));
      await getButton(page, 'Done').click();
      await getArchiveFilter(page).click();
      await expectAccessibleWith(getRow(page, NOTEBOOK_TITLE));
      await getRow(page, NOTEBOOK_TITLE).click();
      await expectAccessibleWith(page.getByText('Newest first'));
    });

    test('the Quick Panel', async ({ page, app }) => {
      await app.signIn();
      await app.shareContent({ texts: ['First share'] });
      await app.shareContent({ texts: ['A note', SAMPLE_URLS.article, SAMPLE_URLS.pdf] });
      await expectAccessibleWith(getPanelButton(page, '1 more unsent'));
      await openPanelPicker(page);
      await expectAccessibleWith(getDialog(page, 'Choose notebook'));
      await getButton(page, 'New notebook').click();
      await expectAccessibleWith(getDialog(page, 'New notebook'));
      await getButton(page, 'Cancel').click();
      await pickNotebook(page, NOTEBOOK_TITLE);
      await getPanelButton(page, '1 more unsent').click();
      await expectAccessibleWith(getDialog(page, 'Unsent'));
    });

    test('the Import Queue and Source Detail', async ({ page, app }) => {
      await app.signIn();
      await openQueue(page);
      await expectAccessibleWith(getHeading(page, 'Nothing in the queue'));
      await app.shareContent({ texts: [SAMPLE_URLS.article] });
      await sendDraft(page, NOTEBOOK_TITLE);
      await waitUntilJobShows(page, ARTICLE_TITLE, 'Done');
      await sendLink(page, SAMPLE_URLS.noArticle);
      await expectAccessibleWith(getButton(page, 'Send as link'));
      await getJobRow(page, ARTICLE_TITLE).click();
      await expectAccessibleWith(getButton(page, 'Show all'));
      await getButton(page, 'Delete local copy').click();
      await expectAccessibleWith(getDialog(page, 'Delete local copy?'));
    });

    test('Settings, its screens and the Paywall', async ({ page, app }) => {
      await app.signIn();
      await page.getByRole('tab', { name: 'Settings' }).click();
      await expectAccessibleWith(getHeading(page, 'Settings'));
      for (const name of ['Appearance', 'Split files at']) {
        await openSetting(page, name);
        await expectAccessibleWith(getDialog(page, name));
        await getButton(page, 'Close').click();
      }
      for (const name of ['Support chat', 'Privacy', 'About']) {
        await openSetting(page, name);
        await expectAccessibleWith(getHeading(page, name));
        await getButton(page, 'Back').click();
      }
      await openSetting(page, 'Free plan');
      await expectAccessibleWith(getButton(page, 'Start free trial'));
    });
  });
}
