import icons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { loadAsync as loadFonts } from 'expo-font';
import figtreeRegular from '../../assets/fonts/Figtree-Regular.ttf';
import figtreeSemiBold from '../../assets/fonts/Figtree-SemiBold.ttf';
import frauncesSemiBold from '../../assets/fonts/Fraunces-SemiBold.ttf';
import { replaceTables } from '../../src/operations/backup/restoreBackup';
import { LOG_TABLES } from '../../src/types/records';
import type { Services } from '../../src/types/services';
import { createBaseline } from '../bench/baseline';
import { sampleLog } from '../logs/sampleLog';
import { createBrowserServices } from '../standIns/services';
import { claimStorage, eraseIfAsked } from './storage';

/** Null when another tab already has the preview open. */
export async function startPreview(): Promise<Services | null> {
  const [isOurs] = await Promise.all([
    claimStorage(),
    loadFonts({
      'Figtree-Regular': figtreeRegular,
      'Figtree-SemiBold': figtreeSemiBold,
      'Fraunces-SemiBold': frauncesSemiBold,
      MaterialDesignIcons: icons,
    }),
  ]);
  if (!isOurs) return null;

  await eraseIfAsked();
  const services = createBrowserServices();
  const options = new URLSearchParams(location.search);
  if (options.has('baseline')) window.baseline = createBaseline(services);
  if (options.has('sample') && (await isEmpty(services))) {
    await services.repository.transaction((db) => replaceTables(db, sampleLog(services.now())));
  }
  return services;
}

export function isEmpty({ repository }: Services): Promise<boolean> {
  return repository.read(async (db) => {
    for (const table of LOG_TABLES) if ((await db[table].count()) > 0) return false;
    return true;
  });
}
