import { bestEffort } from './errors';

type Enqueue = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** Runs jobs one after another. A job that fails rejects its own promise and no other. */
export function createQueue(): Enqueue {
  let tail = Promise.resolve();
  return (job) => {
    const result = tail.then(job);
    tail = bestEffort(result);
    return result;
  };
}
