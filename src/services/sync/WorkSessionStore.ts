import {v4 as createUuid} from 'uuid';
import type {WorkSessionKind} from '../../types/api';
import type {OperationDraft, Scan, ScanDraft} from '../../types/operations';
import {
  type LocalWorkSession,
  localWorkSessionSchema,
  type WorkSessionHeader,
  workSessionHeaderSchema,
} from '../../types/workSessions';
import {AppError} from '../../utils/errors';
import {compareText} from '../../utils/shelfOrder';
import type {RecordStorage} from '../storage/RecordStorage';
import type {ChangeNotifier} from './ChangeNotifier';
import type {OperationStore} from './OperationStore';

const KEY_PREFIX = 'workSessions/';

type WorkSessionDraft = Pick<
  LocalWorkSession,
  'kind' | 'branchId' | 'shelfRange' | 'patron'
> & {location?: string};

/** One account's work sessions. State changes and scans also enter the sync queue. */
export class WorkSessionStore {
  private readonly workSessions = new Map<string, LocalWorkSession>();

  constructor(
    private readonly storage: RecordStorage,
    private readonly changes: ChangeNotifier,
    private readonly operations: OperationStore,
    private readonly formatDateKey: (instant: Date) => string,
  ) {}

  async loadWorkSessions(accountKeys: readonly string[]): Promise<void> {
    const keys = accountKeys.filter(key => key.startsWith(KEY_PREFIX));
    for (const workSession of await this.storage.readRecords(
      keys,
      localWorkSessionSchema,
    )) {
      this.workSessions.set(workSession.id, workSession);
    }
  }

  /** Returns the work sessions, newest first. */
  listWorkSessions(): LocalWorkSession[] {
    return [...this.workSessions.values()].sort((left, right) =>
      compareText(right.startedAt, left.startedAt),
    );
  }

  listActiveWorkSessions(): LocalWorkSession[] {
    return this.listWorkSessions().filter(({state}) => state === 'active');
  }

  findActiveWorkSession(
    kind: WorkSessionKind,
    branchId: string,
  ): LocalWorkSession | undefined {
    return this.listActiveWorkSessions().find(
      workSession =>
        workSession.kind === kind && workSession.branchId === branchId,
    );
  }

  findWorkSession(workSessionId: string): LocalWorkSession | undefined {
    return this.workSessions.get(workSessionId);
  }

  getWorkSession(workSessionId: string): LocalWorkSession {
    const workSession = this.findWorkSession(workSessionId);
    if (!workSession) {
      throw new AppError('work_session_not_found');
    }
    return workSession;
  }

  async startWorkSession(draft: WorkSessionDraft): Promise<LocalWorkSession> {
    const workSession: LocalWorkSession = {
      ...draft,
      id: createUuid(),
      location: draft.location ?? null,
      state: 'active',
      startedAt: new Date().toISOString(),
      finishedAt: null,
    };
    await this.enqueueStateChange(workSession);
    return workSession;
  }

  async addScan(workSessionId: string, draft: ScanDraft): Promise<Scan> {
    const id = createUuid();
    const now = new Date();
    await this.operations.enqueueOperations([
      {
        type: 'scan',
        id,
        workSessionId,
        scannedAt: now.toISOString(),
        dateKey: this.formatDateKey(now),
        ...draft,
        item: draft.item ?? null,
        exceptionType: draft.exceptionType ?? null,
        clearedStatus: draft.clearedStatus ?? null,
      },
    ]);
    return this.operations.getScanLog(workSessionId).scansById.get(id)!;
  }

  /** Finishes an active work session, removes its patron, and queues its report. */
  async finishWorkSession(workSessionId: string): Promise<void> {
    const workSession = this.getWorkSession(workSessionId);
    if (workSession.state === 'active') {
      await this.enqueueStateChange(
        {
          ...workSession,
          state: 'finished',
          finishedAt: new Date().toISOString(),
          patron: undefined,
        },
        [{type: 'report', workSessionId}],
      );
    }
  }

  /** Removes all patron data of this account from the phone. */
  async finishCheckOuts(): Promise<void> {
    for (const {id, kind} of this.listActiveWorkSessions()) {
      if (kind === 'checkOut') {
        await this.finishWorkSession(id);
      }
    }
  }

  /** A work session from another phone changes only on the server. */
  async markAsShared(header: WorkSessionHeader): Promise<void> {
    const workSession = this.findWorkSession(header.id);
    if (workSession) {
      await this.enqueueStateChange({...workSession, state: 'shared'});
    } else {
      await this.operations.enqueueOperations([
        {
          type: 'workSession',
          workSessionId: header.id,
          workSession: {...header, state: 'shared'},
        },
      ]);
    }
  }

  /** Stores a change that the server does not need, with `relatedRecords` in one transaction. */
  async saveWorkSession(
    workSession: LocalWorkSession,
    relatedRecords: Record<string, unknown>,
  ): Promise<void> {
    await this.storage.writeRecords({
      ...relatedRecords,
      [KEY_PREFIX + workSession.id]: workSession,
    });
    this.workSessions.set(workSession.id, workSession);
  }

  async removeWorkSession(workSessionId: string): Promise<void> {
    await this.storage.removeRecords([KEY_PREFIX + workSessionId]);
    this.workSessions.delete(workSessionId);
  }

  private async enqueueStateChange(
    workSession: LocalWorkSession,
    followingOperations: OperationDraft[] = [],
  ): Promise<void> {
    // Parsing removes the fields that stay on the phone, such as the patron.
    const header = workSessionHeaderSchema.parse(workSession);
    await this.operations.enqueueOperations(
      [
        {
          type: 'workSession',
          workSessionId: workSession.id,
          workSession: header,
        },
        ...followingOperations,
      ],
      {[KEY_PREFIX + workSession.id]: workSession},
    );
    this.workSessions.set(workSession.id, workSession);
    this.changes.notifyListeners();
  }
}
