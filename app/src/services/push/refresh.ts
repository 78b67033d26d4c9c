import type {Topic} from '@workplace/core/events';
import {SECOND} from '@workplace/core/time';
import {refreshTopics} from 'services/api/cache';

/** Topics that were refreshed in the last second, and whether they have changed again since. */
const resting = new Map<Topic, boolean>();

/**
 * Refreshes a topic at once, and then at most once a second. A refresh abandons the one under way,
 * so a screen would get no answer while a whole company opens an announcement.
 */
export function refreshSoon(topic: Topic): void {
  if (resting.has(topic)) {
    resting.set(topic, true);
    return;
  }
  resting.set(topic, false);
  refreshTopics([topic]);
  setTimeout(() => {
    const changed = resting.get(topic);
    resting.delete(topic);
    if (changed) {
      refreshSoon(topic);
    }
  }, SECOND);
}
