import { useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { createFormatters } from '../i18n/createFormatters';
import { FormattersContext } from '../i18n/useFormatters';
import { useRuntime } from './RuntimeContext';

export function LanguageProvider({ children }: { children: ReactNode }): ReactElement {
  const { i18n, services } = useRuntime();
  const { t } = useTranslation(undefined, { i18n });
  const formatters = useMemo(
    () => createFormatters(i18n.language, t, services.clock),
    [i18n.language, t, services],
  );
  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}
