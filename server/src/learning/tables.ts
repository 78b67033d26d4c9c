import type {Language} from '@workplace/core';
import type {Category, Track} from '@workplace/core/learning';

export interface LearningItemRow {
  id: string;
  authorId: string;
  track: Track;
  category: Category | null;
  weekOf: string | null;
  /** Set on samples only, each of which is listed for readers of its language. */
  sampleLanguage: Language | null;
  title: string;
  summary: string;
  body: string;
  audioUrl: string | null;
  minutes: number;
  publishedAt: number;
}

export interface CoachQuestionRow {
  id: string;
  itemId: string;
  userId: string;
  text: string;
  askedAt: number;
  answer: string | null;
  answeredAt: number | null;
}

export interface LearningTables {
  learningItems: LearningItemRow;
  coachQuestions: CoachQuestionRow;
  /** Sets of samples that were added once, so that deleted ones stay deleted. */
  learningSeeds: {name: string};
}
