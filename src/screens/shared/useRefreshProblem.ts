import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useWorkspace } from '../../context/RuntimeContext';

/** Describes why the last refresh failed, if a better connection would not fix it. */
export function useRefreshProblem(): { title: string; message: string } | null {
  const { t } = useTranslation();
  const code = useStore(useWorkspace().library.store, state => state.refreshErrorCode);
  if (code !== 'regionBlocked' && code !== 'protocolChanged') {
    return null;
  }
  return {
    title: t(`notebook.problem.${code}.title`),
    message: t(`notebook.problem.${code}.message`),
  };
}
