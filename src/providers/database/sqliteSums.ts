import type { Session } from '../../types/records';
import { ENDED, NOT_NULL, SESSION_ORDER } from '../../types/repository';
import type { RatingTotal, SessionSums, Usage } from '../../types/repository';
import type { SqlDriver, SqlValue } from '../../types/sql';
import { getColumnNames } from '../../types/tables';
import { conditionOf, orderOf } from './clauses';

const NO_LIMIT = -1;
const NEWEST_FIRST = orderOf(SESSION_ORDER, true);

const RATING_TOTAL_FIELDS = `'ratings', count(rating), 'ratingSum', ifnull(sum(rating), 0)`;
const SESSION_FIELDS = getColumnNames('sessions')
  .map((column) => `'${column}', latest.${column}`)
  .join();

export function sqliteSums(driver: SqlDriver): SessionSums {
  /**
   * `sql` selects `owner` and a JSON object named `fields`. The result crosses the native bridge
   * as one JSON string, because converting it row by row costs as much as the query.
   */
  async function queryMap<Row>(sql: string, params: SqlValue[]): Promise<Map<string, Row>> {
    const [result] = await driver.query<{ entries: string }>(
      `SELECT json_group_array(json_array(owner, json(fields))) AS entries FROM (${sql})`,
      params,
    );
    return new Map(JSON.parse(result?.entries ?? '[]') as [string, Row][]);
  }

  return {
    usageBy(link, where) {
      const { sql, params } = conditionOf({ [link]: NOT_NULL, ...where, state: 'ended' });
      return queryMap<Usage>(
        `SELECT ${link} AS owner, json_object(
           'sessions', count(*), 'seconds', sum(durationSec), ${RATING_TOTAL_FIELDS}
         ) AS fields
         FROM sessions WHERE ${sql} GROUP BY ${link}`,
        params,
      );
    },

    latestBy(link, ids, where) {
      const { sql, params } = conditionOf({ ...where, ...ENDED });
      return queryMap<Session>(
        `SELECT requested.value AS owner, json_object(${SESSION_FIELDS}) AS fields
         FROM json_each(?) AS requested CROSS JOIN sessions AS latest
         WHERE latest.rowid = (
           SELECT rowid FROM sessions
           WHERE ${link} = requested.value AND ${sql} ${NEWEST_FIRST} LIMIT 1
         )`,
        [JSON.stringify(ids), ...params],
      );
    },

    sumRatingsByReed(reedIds, latestCount = NO_LIMIT) {
      const { sql } = conditionOf({ rating: NOT_NULL, ...ENDED });
      return queryMap<RatingTotal>(
        `SELECT requested.value AS owner, (
           SELECT json_object(${RATING_TOTAL_FIELDS}) FROM (
             SELECT rating FROM sessions
             WHERE reedId = requested.value AND ${sql} ${NEWEST_FIRST} LIMIT ?
           )
         ) AS fields
         FROM json_each(?) AS requested`,
        [latestCount, JSON.stringify(reedIds)],
      );
    },
  };
}
