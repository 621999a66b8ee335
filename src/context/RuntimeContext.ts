import { createContext } from 'react';
import { useRequiredContext } from '../hooks/useRequiredContext';
import type { Services } from '../platform/services';
import type { Runtime } from '../runtime/createRuntime';
import type { Workspace } from '../runtime/createWorkspace';

export const RuntimeContext = createContext<Runtime | null>(null);
export const WorkspaceContext = createContext<Workspace | null>(null);

export function useRuntime(): Runtime {
  return useRequiredContext(RuntimeContext, 'RuntimeContext');
}

export function useServices(): Services {
  return useRuntime().services;
}

/** Available on every screen except Sign-in. */
export function useWorkspace(): Workspace {
  return useRequiredContext(WorkspaceContext, 'WorkspaceContext');
}
