export const NO_FIGURE = '–';

type Part = string | null | undefined | false;

export function counted(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatNumber(value: number): string {
  return value.toLocaleString('en');
}

export function capitalized(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the parts that are present into one line for the eye. */
export function dotted(...parts: Part[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the parts that are present into one phrase for a screen reader. */
export function spoken(...parts: Part[]): string {
  return parts.filter(Boolean).join(', ');
}

export function sentences(...parts: Part[]): string {
  return parts.filter(Boolean).join(' ');
}

export function listed(items: readonly string[]): string {
  const allButLast = items.slice(0, -1).join(', ');
  return [allButLast, ...items.slice(-1)].filter(Boolean).join(' and ');
}

/** "2 sessions and 1 note", leaving out what there is none of. */
export function listedCounts(counts: Record<string, number>): string {
  return listed(
    Object.entries(counts)
      .filter(([, count]) => count > 0)
      .map(([noun, count]) => counted(count, noun)),
  );
}

/** Every average is shown with the number of ratings behind it. */
export function averageName(ratings: number): string {
  return ratings > 0 ? `Average of ${formatNumber(ratings)}` : 'Average';
}

/** A difference with its sign spelled out: "+0.4", "0.0" or "−1.7". */
export function signed(figure: string): string {
  return Number(figure) > 0 ? `+${figure}` : figure.replace('-', '−');
}
