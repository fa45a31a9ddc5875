import type { Session } from '../../types/records';
import { ENDED, NOT_NULL, SESSION_ORDER } from '../../types/repository';
import type { RatingTally, SessionSums, Usage } from '../../types/repository';
import type { SqlDriver, SqlValue } from '../../types/sql';
import { conditionOf, orderOf } from './clauses';

const NEWEST_FIRST = orderOf(SESSION_ORDER, true);

export function sqliteSums(driver: SqlDriver): SessionSums {
  async function queryMap<Row>(sql: string, params: SqlValue[]): Promise<Map<string, Row>> {
    const rows = await driver.query<{ owner: string }>(sql, params);
    return new Map(rows.map(({ owner, ...row }) => [owner, row as Row]));
  }

  return {
    usageBy(link, where) {
      const { sql, params } = conditionOf({ [link]: NOT_NULL, ...where, state: 'ended' });
      return queryMap<Usage>(
        `SELECT ${link} AS owner, count(*) AS sessions, total(durationSec) AS seconds,
                count(rating) AS ratings, total(rating) AS ratingSum
         FROM sessions WHERE ${sql} GROUP BY ${link}`,
        params,
      );
    },

    latestBy(link, ids, where) {
      const { sql, params } = conditionOf({ ...where, ...ENDED });
      return queryMap<Session>(
        `SELECT wanted.value AS owner, latest.*
         FROM json_each(?) AS wanted CROSS JOIN sessions AS latest
         WHERE latest.rowid = (
           SELECT rowid FROM sessions WHERE ${link} = wanted.value AND ${sql} ${NEWEST_FIRST} LIMIT 1
         )`,
        [JSON.stringify(ids), ...params],
      );
    },

    tallyByReed(reedIds, recent) {
      const rated = conditionOf({ rating: NOT_NULL, ...ENDED }).sql;
      const { sql, params } = conditionOf({ reedId: reedIds });
      return queryMap<RatingTally>(
        `SELECT reedId AS owner, count(*) AS ratings, sum(rating) AS ratingSum, (
           SELECT sum(rating) FROM (
             SELECT rating FROM sessions WHERE reedId = tallied.reedId AND ${rated}
             ${NEWEST_FIRST} LIMIT ?
           )
         ) AS recentSum
         FROM sessions AS tallied WHERE ${sql} AND ${rated} GROUP BY reedId`,
        [recent, ...params],
      );
    },
  };
}
