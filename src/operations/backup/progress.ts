export interface Progress {
  step: string;
  /** From 0 to 1, over the whole job. */
  done: number;
}

export type OnProgress = (progress: Progress) => void;

const REPORTS_PER_STEP = 10;

/** Works through the items in turn, while progress climbs from `from` to `to`. */
export async function withProgress<Item>(
  items: readonly Item[],
  { step, from, to }: { step: string; from: number; to: number },
  onProgress: OnProgress,
  work: (item: Item) => Promise<void>,
): Promise<void> {
  const stride = Math.ceil(items.length / REPORTS_PER_STEP);
  for (const [index, item] of items.entries()) {
    if (index % stride === 0)
      onProgress({ step, done: from + ((to - from) * index) / items.length });
    await work(item);
  }
}
