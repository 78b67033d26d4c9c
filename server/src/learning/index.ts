import type {Area} from '../area';
import {serveItems} from './items';
import {serveQuestions} from './questions';
import {seedSamples} from './seed';

export const learning: Area = {
  prepare: seedSamples,
  routes(serve, context) {
    serveItems(serve, context);
    serveQuestions(serve, context);
  },
  // Every signed-in user may read every item.
  mediaGuards: {learningItem: async () => true},
};
