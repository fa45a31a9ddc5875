import { Refusal } from '../errors';
import { formatNumber } from '../wording/text';

/** A backup that cannot be made or restored: a headline, and one line naming the cause. */
export class BackupRefusal extends Refusal {
  constructor(
    headline: string,
    readonly reason: string,
  ) {
    super(headline);
  }
}

export function invalidBackup(reason: string): BackupRefusal {
  return new BackupRefusal('This file is not a valid backup', reason);
}

export function requireSpace(neededBytes: number, freeBytes: number): void {
  if (neededBytes <= freeBytes) return;
  const megabytes = formatNumber(Math.ceil((neededBytes - freeBytes) / 1e6));
  throw new BackupRefusal(
    'There is not enough free space',
    `Free about ${megabytes} MB on this phone and try again.`,
  );
}
