import type {TaskFacts} from '@workplace/core/tasks';

export interface TaskRow extends TaskFacts {
  id: string;
  companyId: string;
  assignerId: string;
  assigneeId: string;
  title: string;
  detail: string;
  durationMs: number;
  extensionReason: string | null;
  extensionAskedAt: number | null;
  createdAt: number;
}

export interface TaskTables {
  tasks: TaskRow;
}
