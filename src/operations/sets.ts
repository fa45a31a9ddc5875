import { distinct, moved } from '../helpers/collections';
import { checked, found, Refusal } from '../helpers/errors';
import { setDraft } from '../types/drafts';
import type { Writer } from '../types/repository';
import type { Services } from '../types/services';

export function createSet(
  { repository, now, newId }: Services,
  name: string,
  reedIds: string[],
): Promise<string> {
  return repository.transaction(async (db) => {
    const set = { ...checked(setDraft, { name }), id: newId(), createdAt: now().toISOString() };
    await db.rotationSets.save([set]);
    await append(db, set.id, reedIds);
    return set.id;
  });
}

export function renameSet({ repository }: Services, setId: string, name: string): Promise<void> {
  return repository.transaction((db) =>
    db.rotationSets.update({ id: setId }, checked(setDraft, { name })),
  );
}

export function addToSet(
  { repository }: Services,
  setId: string,
  reedIds: string[],
): Promise<void> {
  return repository.transaction((db) => append(db, setId, reedIds));
}

export function removeFromSet(
  { repository }: Services,
  setId: string,
  reedId: string,
): Promise<void> {
  return repository.transaction((db) =>
    rearrange(db, setId, (order) => order.filter((id) => id !== reedId)),
  );
}

export function moveInSet(
  { repository }: Services,
  setId: string,
  reedId: string,
  position: number,
): Promise<void> {
  return repository.transaction((db) =>
    rearrange(db, setId, (order) =>
      order.includes(reedId) ? moved(order, order.indexOf(reedId), position) : order,
    ),
  );
}

export function deleteSet({ repository }: Services, setId: string): Promise<void> {
  return repository.transaction((db) => db.rotationSets.delete({ id: setId }));
}

async function append(db: Writer, setId: string, reedIds: string[]): Promise<void> {
  if ((await db.reeds.count({ id: reedIds, status: 'active' })) < distinct(reedIds).length) {
    throw new Refusal('Only active reeds can be added to a set');
  }
  await rearrange(db, setId, (order) => distinct([...order, ...reedIds]));
}

async function rearrange(
  db: Writer,
  setId: string,
  change: (reedIds: string[]) => string[],
): Promise<void> {
  found(await db.rotationSets.get(setId), 'set');
  const members = await db.rotationMembers.list({ where: { setId }, orderBy: ['position'] });
  const order = change(members.map(({ reedId }) => reedId));
  await db.rotationMembers.delete({ setId });
  await db.rotationMembers.save(order.map((reedId, position) => ({ setId, reedId, position })));
}
