import {SORT_ORDERS} from '../../constants/readings';
import {foldText} from '../../utils/foldText';

const NEWEST_FIRST = 'createdAt DESC, id DESC';
// SQLite 3.9 has no row values such as (createdAt, id) < (?, ?).
const IS_OLDER = '(createdAt < ? OR (createdAt = ? AND id < ?))';

const ORDERINGS = {
  [SORT_ORDERS.DATE]: {
    orderBy: NEWEST_FIRST,
    cursorCondition: IS_OLDER,
    getCursorParams: ({createdAt, id}) => [createdAt, createdAt, id],
  },
  [SORT_ORDERS.BPM]: {
    orderBy: `bpm, ${NEWEST_FIRST}`,
    cursorCondition: `(bpm > ? OR (bpm = ? AND ${IS_OLDER}))`,
    getCursorParams: ({bpm, createdAt, id}) => [
      bpm,
      bpm,
      createdAt,
      createdAt,
      id,
    ],
  },
};

/**
 * Resolves to at most `limit` readings whose label contains `searchText`.
 * `cursor` is the last reading of the previous page, if any. Unlike an offset,
 * it stays valid when rows are deleted between two pages.
 */
export function findReadings(database, {searchText, sortOrder, cursor, limit}) {
  const {orderBy, cursorCondition, getCursorParams} = ORDERINGS[sortOrder];
  const foldedSearchText = foldText(searchText);
  const conditions = [];
  const params = [];

  // iOS can bind an empty string as NULL, which would match no row.
  if (foldedSearchText !== '') {
    conditions.push('instr(searchLabel, ?) > 0');
    params.push(foldedSearchText);
  }
  if (cursor) {
    conditions.push(cursorCondition);
    params.push(...getCursorParams(cursor));
  }
  const where =
    conditions.length > 0 ? `WHERE ${conditions.join(' AND ')}` : '';

  return database.query(
    `SELECT id, label, note, bpm, confidence, createdAt, updatedAt
      FROM readings ${where} ORDER BY ${orderBy} LIMIT ?`,
    [...params, limit],
  );
}

export function insertReading(database, reading) {
  const {id, label, note, bpm, confidence, createdAt, updatedAt} = reading;
  return database.write([
    [
      `INSERT INTO readings
        (id, label, note, bpm, confidence, createdAt, updatedAt, searchLabel)
        VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
      [id, label, note, bpm, confidence, createdAt, updatedAt, foldText(label)],
    ],
  ]);
}

export function updateReading(database, {id, label, note, updatedAt}) {
  return database.write([
    [
      `UPDATE readings SET label = ?, note = ?, updatedAt = ?, searchLabel = ?
        WHERE id = ?`,
      [label, note, updatedAt, foldText(label), id],
    ],
  ]);
}

export function deleteReading(database, id) {
  return database.write([['DELETE FROM readings WHERE id = ?', [id]]]);
}

export function deleteAllReadings(database) {
  return database.write([['DELETE FROM readings', []]]);
}
