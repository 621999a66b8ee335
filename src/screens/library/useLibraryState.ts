import { useStore } from 'zustand';
import { useWorkspace } from '../../context/RuntimeContext';
import type { LibraryState } from '../../library/libraryState';

export function useLibraryState<Value>(selectValue: (state: LibraryState) => Value): Value {
  return useStore(useWorkspace().library.store, selectValue);
}
