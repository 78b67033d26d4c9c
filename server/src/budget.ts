/** Runs `work` once its share of the budget is free, and holds that share until it ends. */
export type Budget = <Result>(share: number, work: () => Promise<Result>) => Promise<Result>;

/** Work starts in the order of asking, except that what fits does not wait behind what does not. */
export function budgetOf(total: number): Budget {
  const waiting = new Set<{share: number; start(): void}>();
  let used = 0;

  function startWhatFits(): void {
    for (const next of waiting) {
      if (used === 0 || used + next.share <= total) {
        used += next.share;
        waiting.delete(next);
        next.start();
      }
    }
  }

  return async (share, work) => {
    await new Promise<void>(start => {
      waiting.add({share, start});
      startWhatFits();
    });
    try {
      return await work();
    } finally {
      used -= share;
      startWhatFits();
    }
  };
}
