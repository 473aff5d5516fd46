import { applyPlan, type ActiveProject, type Part, type Project } from '@kids-stem/domain';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import type { LocalStore, RowSyncState, StoredValueDefinition } from '../storage';
import type { SyncStatus } from '../sync/sync-engine';
import { useAccount } from './account-context';
import { usePlan } from './profile-hooks';

/** Re-renders only when the identity of the selected value changes. */
function useStoreSelector<Value>(selectValue: (store: LocalStore) => Value): Value {
  const { store } = useAccount();
  return useSyncExternalStore(store.subscribe, () => selectValue(store));
}

/** In no particular order. */
export function useParts(): readonly Part[] {
  return useStoreSelector((store) => store.listParts());
}

export function usePartCount(): number {
  return useStoreSelector((store) => store.listParts().length);
}

export function usePart(id: string | null | undefined): Part | null {
  return useStoreSelector((store) => (id ? store.findPart(id) : null));
}

/** Every status, most recently updated first. */
export function useActiveProjects(): readonly ActiveProject[] {
  const activeProjects = useStoreSelector((store) => store.listActiveProjects());
  return useMemo(
    () =>
      [...activeProjects].sort(
        (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
      ),
    [activeProjects],
  );
}

export function useActiveProject(id: string | null | undefined): ActiveProject | null {
  return useStoreSelector((store) => (id ? store.findActiveProject(id) : null));
}

/** `id` is an ActiveProject's `projectId`. The result has the current plan applied. */
export function useProject(id: string | null | undefined): Project | null {
  const project = useStoreSelector((store) => (id ? store.findProject(id) : null));
  const { isPro } = usePlan();
  return useMemo(() => project && applyPlan(project, isPro), [project, isPro]);
}

export function useStoredValue<Value>(
  definition: StoredValueDefinition<Value>,
): [value: Value, setValue: (value: Value) => void] {
  const { store } = useAccount();
  const value = useStoreSelector(() => store.getValue(definition));
  const setValue = useCallback(
    (newValue: Value) => store.setValue(definition, newValue),
    [store, definition],
  );
  return [value, setValue];
}

export function useRowSyncState(row: Part | ActiveProject): RowSyncState {
  return useStoreSelector((store) => store.getRowSyncState(row));
}

export function useSyncStatus(): SyncStatus {
  const { sync } = useAccount();
  return useSyncExternalStore(sync.changes.subscribe, () => sync.getStatus());
}
