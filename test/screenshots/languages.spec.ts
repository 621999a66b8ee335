import { createI18n } from '../../src/i18n/createI18n';
import { expect, test } from './fixtures';

for (const [language, languageName] of Object.entries({
  es: 'Español',
  ja: '日本語',
  zh: '简体中文',
})) {
  test(`the main screens in ${language}`, async ({ page, app, captureScreen }) => {
    const { t } = createI18n(language);
    const getButton = name => page.getByRole('button', { name }).first();
    await app.signIn();
    await page.getByRole('tab', { name: 'Settings' }).click();
    await getButton('Language').click();
    await page.getByRole('radio', { name: languageName }).click();
    await expect(page.getByRole('heading', { name: t('settings.title') })).toBeVisible();
    await captureScreen(`${language}-settings`);

    await getButton(t('settings.plan.free')).click();
    await expect(getButton(t('paywall.startTrial'))).toBeVisible();
    await captureScreen(`${language}-paywall`);
    await getButton(t('common.close')).click();

    await page.getByRole('tab', { name: t('library.title') }).click();
    await captureScreen(`${language}-library`);

    await getButton(t('common.addSource')).click();
    await page.getByLabel(t('quickPanel.link')).fill('https://example.com/app');
    await getButton(t('picker.title')).click();
    await captureScreen(`${language}-picker`);
    await page.getByRole('dialog').getByText('Defense prep').click();
    await captureScreen(`${language}-quick-panel`);

    await page.getByRole('button', { name: t('quickPanel.send'), exact: true }).click();
    await getButton(t('common.view')).click();
    await expect(getButton(t('queue.actions.sendAsLink'))).toBeVisible();
    await captureScreen(`${language}-queue`);
  });
}
