export interface ObjectiveRow {
  id: string;
  companyId: string;
  ownerId: string;
  title: string;
  period: string;
  createdAt: number;
}

export interface KeyResultRow {
  id: string;
  objectiveId: string;
  position: number;
  title: string;
  /** The value of its last check-in. */
  progress: number;
}

export interface ObjectiveTables {
  objectives: ObjectiveRow;
  keyResults: KeyResultRow;
  keyResultUpdates: {
    id: string;
    keyResultId: string;
    position: number;
    authorId: string;
    at: number;
    text: string;
    value: number;
  };
}
