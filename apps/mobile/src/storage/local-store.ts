import {
  activeProjectSchema,
  partSchema,
  type ActiveProject,
  type Part,
  type PlanLimits,
  type Project,
} from '@kids-stem/domain';
import { Emitter } from './emitter';
import { refusedPhotoRowIdsValue, type Replica, type RowSyncState } from './replica';
import type { SyncedRow } from './schema';
import type { StoredValueDefinition } from './stored-values';
import type { SyncedCollection } from './synced-collection';

type SyncFields = 'updatedAt' | 'deletedAt';

/** Without `photoKey`, an existing part keeps its photo. */
export type PartInput = Omit<Part, SyncFields | 'photoKey'> & Partial<Pick<Part, 'photoKey'>>;
export type PartChanges = Partial<Omit<Part, SyncFields | 'id'>>;
export type ActiveProjectChanges = Partial<
  Omit<ActiveProject, SyncFields | 'id' | 'projectId' | 'startedAt' | 'completedAt'>
>;

export interface SavePartsResult<Input> {
  savedParts: Input[];
  /** The new parts that exceed the plan's limit. */
  unsavedParts: Input[];
}

/**
 * The reads and edits of screens. Every method is synchronous and works offline. An edit throws,
 * and changes nothing, when a value is invalid or the database cannot be written.
 */
export class LocalStore {
  /** Notifies after each edit that was queued for sync. */
  readonly edits = new Emitter();
  /** Notifies after any change, whether local or from the server. */
  readonly subscribe: Emitter['subscribe'];

  constructor(
    private readonly replica: Replica,
    private readonly getPlanLimits: () => PlanLimits,
  ) {
    this.subscribe = replica.connection.commits.subscribe;
  }

  listParts(): readonly Part[] {
    return this.replica.parts.listRows();
  }

  findPart(id: string): Part | null {
    return this.replica.parts.findRow(id);
  }

  /** Creates or replaces parts by `id`, in one transaction. Only a new part counts against the limit. */
  saveParts<Input extends PartInput>(inputs: readonly Input[]): SavePartsResult<Input> {
    const uniqueInputs = [...new Map(inputs.map((input) => [input.id, input])).values()];
    const capacity = Math.max(0, this.getPlanLimits().partCount - this.listParts().length);
    const unsavedParts = uniqueInputs.filter(({ id }) => !this.findPart(id)).slice(capacity);
    const unsavedIds = new Set(unsavedParts.map(({ id }) => id));
    const savedParts = uniqueInputs.filter(({ id }) => !unsavedIds.has(id));

    const updatedAt = this.getTimestamp();
    const rows = savedParts.map((input) => {
      const { photoKey = this.findPart(input.id)?.photoKey } = input;
      return partSchema.parse({ ...input, photoKey, updatedAt, deletedAt: null });
    });
    this.writeEdits(this.replica.parts, rows);
    return { savedParts, unsavedParts };
  }

  /** Returns false when `input` is a new part and the Parts Box is full. */
  savePart(input: PartInput): boolean {
    return this.saveParts([input]).unsavedParts.length === 0;
  }

  /** Does nothing when the part was deleted. */
  updatePart(id: string, changes: PartChanges): void {
    const part = this.findPart(id);
    if (part) this.savePart({ ...part, ...changes });
  }

  /** Deletes the part when `quantity` is 0. */
  setPartQuantity(id: string, quantity: number): void {
    if (quantity === 0) this.deletePart(id);
    else this.updatePart(id, { quantity });
  }

  /** Returns the part as it was, which `restorePart` takes. */
  deletePart(id: string): Part | null {
    return this.deleteRow(this.replica.parts, id);
  }

  /** Ignores the limit, so that Undo loses nothing. The server may still reject the part. */
  restorePart(part: Part): void {
    this.writeEdits(this.replica.parts, [part]);
  }

  listActiveProjects(): readonly ActiveProject[] {
    return this.replica.activeProjects.listRows();
  }

  findActiveProject(id: string): ActiveProject | null {
    return this.replica.activeProjects.findRow(id);
  }

  /** The result may hold Pro content after the plan has lapsed: `useProject` applies the plan. */
  findProject(id: string): Project | null {
    return this.replica.projects.findProject(id);
  }

  /** Does nothing when the ActiveProject exists. */
  addActiveProject(id: string, project: Project): void {
    if (this.findActiveProject(id)) return;
    const startedAt = this.getTimestamp();
    const activeProject = activeProjectSchema.parse({
      id,
      projectId: project.id,
      status: 'active',
      currentStep: 0,
      startedAt,
      updatedAt: startedAt,
    });
    this.replica.saveProject(project);
    this.writeEdits(this.replica.activeProjects, [activeProject]);
  }

  /** Sets `completedAt` when `status` becomes `completed`. Does nothing when the row was deleted. */
  updateActiveProject(id: string, changes: ActiveProjectChanges): void {
    const activeProject = this.findActiveProject(id);
    if (!activeProject) return;
    const row = activeProjectSchema.parse({ ...activeProject, ...changes });
    if (row.status === 'completed') row.completedAt ??= this.getTimestamp();
    this.writeEdits(this.replica.activeProjects, [row]);
  }

  deleteActiveProject(id: string): void {
    this.deleteRow(this.replica.activeProjects, id);
  }

  getValue<Value>(definition: StoredValueDefinition<Value>): Value {
    return this.replica.values.getValue(definition);
  }

  setValue<Value>(definition: StoredValueDefinition<Value>, value: NoInfer<Value>): void {
    this.replica.values.setValue(definition, value);
  }

  getRowSyncState(row: SyncedRow): RowSyncState {
    return this.replica.getRowSyncState(row);
  }

  private getTimestamp(): string {
    return this.replica.clock.now().toISOString();
  }

  private deleteRow<Row extends SyncedRow>(
    collection: SyncedCollection<Row>,
    id: string,
  ): Row | null {
    const row = collection.findRow(id);
    if (row) this.writeEdits(collection, [{ ...row, deletedAt: this.getTimestamp() }]);
    return row;
  }

  private writeEdits<Row extends SyncedRow>(collection: SyncedCollection<Row>, rows: Row[]): void {
    if (rows.length === 0) return;
    const { connection, values } = this.replica;
    const clockReading = this.replica.readClock();
    const markedRowIds = values.getValue(refusedPhotoRowIdsValue);
    const uneditedRowIds = markedRowIds.filter((id) => !rows.some((row) => row.id === id));

    connection.runTransaction((transaction) => {
      for (const row of rows) collection.writeEdit(transaction, row, clockReading);
      if (uneditedRowIds.length < markedRowIds.length) {
        values.writeValue(transaction, refusedPhotoRowIdsValue, uneditedRowIds);
      }
    });
    this.edits.notifyListeners();
  }
}
