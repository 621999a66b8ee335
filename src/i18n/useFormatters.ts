import { createContext } from 'react';
import { useRequiredContext } from '../hooks/useRequiredContext';
import type { Formatters } from './createFormatters';

export const FormattersContext = createContext<Formatters | null>(null);

export function useFormatters(): Formatters {
  return useRequiredContext(FormattersContext, 'FormattersContext');
}
