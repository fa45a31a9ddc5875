import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { explain, MissingRecord } from '../helpers/errors';
import { audioPath } from '../operations/audioFiles';
import { launch, type Unfinished } from '../operations/launch';
import { listCycles } from '../queries/cycles';
import { readKit } from '../queries/gear';
import { readSideBySide } from '../queries/gearComparison';
import { readFillIn, readGearDetail } from '../queries/gearDetail';
import { readGearShelf } from '../queries/gearShelf';
import { readReedDetail, readReedProfile } from '../queries/reedDetail';
import { hasReeds, readReedForm, readReedPage } from '../queries/reeds';
import { listReedsOutside, readLineup, readRotation, readSetup } from '../queries/rotations';
import { readHistoryPage, readRunningSession, readSessionDetail } from '../queries/sessions';
import type { Reader } from '../types/repository';
import type { Services } from '../types/services';
import type { Dependencies } from './store';

export interface ReadFailure {
  message: string;
  /** The record has been deleted, so trying again cannot help. */
  isGone: boolean;
}

export const LOG_TAG = 'Log';

async function attempt<Result>(
  extra: unknown,
  work: (services: Services) => Promise<Result>,
): Promise<{ data: Result } | { error: ReadFailure }> {
  try {
    return { data: await work((extra as Dependencies).services) };
  } catch (error) {
    const message = explain(error, 'Nothing has been changed or lost.');
    return { error: { message, isGone: error instanceof MissingRecord } };
  }
}

/** The cache over every read. Any write makes all of it stale, and what is on screen reads again. */
export const api = createApi({
  baseQuery: fakeBaseQuery<ReadFailure>(),
  tagTypes: [LOG_TAG],
  endpoints: (build) => {
    const fromServices = <Result, Arg = void>(
      work: (services: Services, arg: Arg) => Promise<Result>,
    ) =>
      build.query<Result, Arg>({
        providesTags: [LOG_TAG],
        queryFn: (arg, { extra }) => attempt(extra, (services) => work(services, arg)),
      });

    const fromLog = <Result, Arg = void>(query: (db: Reader, arg: Arg) => Promise<Result>) =>
      fromServices<Result, NoInfer<Arg>>(({ repository }, arg) =>
        repository.read((db) => query(db, arg)),
      );

    return {
      launch: build.query<Unfinished | null, void>({
        queryFn: (_, { extra }) => attempt(extra, launch),
      }),
      hasAudio: fromServices(({ files }, name: string) => files.exists(audioPath(files, name))),

      lineup: fromLog(readLineup),
      rotation: fromLog(readRotation),
      reedsOutside: fromLog(listReedsOutside),

      hasReeds: fromLog(hasReeds),
      reeds: fromLog(readReedPage),
      reedForm: fromLog(readReedForm),
      reedProfile: fromLog(readReedProfile),
      reedDetail: fromLog(readReedDetail),

      setup: fromLog(readSetup),
      runningSession: fromLog(readRunningSession),
      session: fromLog(readSessionDetail),
      history: fromLog(readHistoryPage),

      kit: fromLog(readKit),
      gearShelf: fromLog(readGearShelf),
      gearDetail: fromLog(readGearDetail),
      sideBySide: fromLog(readSideBySide),
      fillIn: fromLog(readFillIn),

      cycles: fromLog(listCycles),
    };
  },
});
