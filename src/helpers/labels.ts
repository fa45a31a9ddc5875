/** Two labels are the same when their keys are. Upper-casing first folds ß and final sigma too. */
export function labelKey(label: string): string {
  return label.trim().toUpperCase().toLowerCase().normalize('NFC');
}

/** The label for the next reed of a box: "V12 3" gives "V12 4", and "Java" gives "Java 2". */
export function nextFreeLabel(label: string, labelsInUse: readonly string[]): string {
  const taken = new Set(labelsInUse.map(labelKey));
  const endsInStrength = /(^|\s)\d[.,](5|25|75)$/.test(label);
  const numbered = endsInStrength ? null : /^(.*?)(\d+)$/.exec(label);
  const [, stem = `${label} `, digits = '1'] = numbered ?? [];

  for (let number = BigInt(digits) + 1n; ; number += 1n) {
    const candidate = stem + String(number).padStart(digits.length, '0');
    if (!taken.has(labelKey(candidate))) return candidate;
  }
}
