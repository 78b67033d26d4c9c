import type {InputOf, ReplyOf, Route} from '@workplace/core';
import type {Topic} from '@workplace/core/events';

/** A write that works offline. Its route must be safe to repeat, usually through a client-made id. */
export interface QueuedKind<R extends Route = Route> {
  /** Stored with each item, so it can never change. */
  name: string;
  route: R;
  topic: Topic;
  /** What to call the item on the "Waiting to send" screen. */
  describe(input: InputOf<R>): string;
  /** What to send instead if the first try comes within seconds of the user's tap. */
  whenPrompt?(input: InputOf<R>): InputOf<R>;
  /** Puts the reply into the cache. It runs before the item leaves the queue, so nothing blinks. */
  delivered?(reply: ReplyOf<R>, input: InputOf<R>): void;
}
