import type {UseQueryResult} from '@tanstack/react-query';
import type {InputOf, ReplyOf} from '@workplace/core';
import {
  learningApi,
  type CoachQuestion,
  type LearningCard,
  type LearningContent,
  type LearningItem,
  type Track,
} from '@workplace/core/learning';
import {setReply, usePages, useReply, write, type Pages} from './api/queries';

const READER = {isEditor: false, unansweredCount: 0};

export const useDesk = (): ReplyOf<typeof learningApi.desk> =>
  useReply('learning', learningApi.desk, {}, {stored: true}).data ?? READER;

export const useUnansweredCount = (): number => useDesk().unansweredCount;

export const useCards = (track: Track): Pages<LearningCard> =>
  usePages('learning', learningApi.list, {query: {track}}, {stored: true});

export const useItem = (id: string): UseQueryResult<LearningItem> =>
  useReply('learning', learningApi.read, {params: {id}}, {stored: true});

export const useQuestions = (
  query: InputOf<typeof learningApi.questions>['query'],
): Pages<CoachQuestion> => usePages('learning', learningApi.questions, {query}, {stored: true});

export const publishItem = (id: string, track: Track, content: LearningContent): Promise<unknown> =>
  write('learning', learningApi.publish, {body: {...content, id, track}});

export async function updateItem(id: string, body: LearningContent): Promise<void> {
  const item = await write('learning', learningApi.update, {params: {id}, body});
  setReply('learning', learningApi.read, {params: {id}}, item);
}

export const deleteItem = (id: string): Promise<unknown> =>
  write('learning', learningApi.remove, {params: {id}});

export const askQuestion = (body: InputOf<typeof learningApi.ask>['body']): Promise<unknown> =>
  write('learning', learningApi.ask, {body});

export const answerQuestion = (id: string, answer: string): Promise<unknown> =>
  write('learning', learningApi.answer, {params: {id}, body: {answer}});
