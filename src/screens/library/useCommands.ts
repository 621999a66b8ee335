import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/overlay/Toast';
import { useServices, useWorkspace } from '../../context/RuntimeContext';
import { useRequestUpgrade } from '../../context/UpgradeContext';
import { createCommands, type LibraryCommands } from './createCommands';
import { useViewStore } from './viewStore';

export function useCommands(): LibraryCommands {
  const { t } = useTranslation();
  const { library } = useWorkspace();
  const { haptics } = useServices();
  const view = useViewStore();
  const requestUpgrade = useRequestUpgrade();
  const showToast = useToast();
  return useMemo(
    () => createCommands({ library, view, haptics, requestUpgrade, showToast, t }),
    [library, view, haptics, requestUpgrade, showToast, t],
  );
}
