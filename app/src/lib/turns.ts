type InTurn = <Result>(work: () => Result | Promise<Result>) => Promise<Result>;

/** A line in which each piece of work starts once the one before has ended, well or badly. */
export function turns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return work => {
    const result = last.then(work);
    last = result.catch(() => {});
    return result;
  };
}
