import * as schema from '~/database/schema';
import { sumBalances } from '~/domain/ledger/monthBalance';
import { toLocalDateTime } from '~/domain/timeZones';
import { commitChange } from '~/services/commitChange';
import { createDatabaseContext } from '~/services/databaseContext';
import { answerReview } from '~/services/detection/answerReview';
import { closeShiftNow } from '~/services/detection/closeShift';
import { handleGeofenceEvent } from '~/services/detection/handleGeofenceEvent';
import { listReviewCases } from '~/services/detection/reviewCases';
import { startShiftNow } from '~/services/detection/startShiftNow';
import { listAllBalances } from '~/services/ledger';
import { createTestStore } from '~/test/createTestStore';
import { insertProcedure, insertShift, insertWorkplace, parseInstant } from '~/test/factories';
import { listAllShifts } from '~/test/storedRecords';

export const HOURLY_TERMS = { payType: 'hourly', rateCents: 10_000 };
export const DISTANT_PIN = { lat: -23.5, lng: -46.7 };

/** Times are written `Mon 07:00`, in this week of October 2026 in São Paulo. */
const DATE_BY_WEEKDAY = {
  Mon: '2026-10-19',
  Tue: '2026-10-20',
  Wed: '2026-10-21',
  Thu: '2026-10-22',
  Fri: '2026-10-23',
  Sat: '2026-10-24',
  Sun: '2026-10-25',
};

const expandTime = (time) => time.replace(/^[A-Z]\w+/, (weekday) => DATE_BY_WEEKDAY[weekday]);

export const parseTime = (time) =>
  typeof time === 'number' ? time : parseInstant(expandTime(time));

function formatTime(instant) {
  const { date, time } = toLocalDateTime(instant, 'America/Sao_Paulo');
  const weekday = Object.keys(DATE_BY_WEEKDAY).find((key) => DATE_BY_WEEKDAY[key] === date);
  return `${weekday ?? date} ${time}`;
}

/** `closed Mon 07:00 – Mon 19:00`, or `open Mon 07:00`. */
function formatShift({ status, start, end }) {
  return `${status} ${formatTime(start)}${end === null ? '' : ` – ${formatTime(end)}`}`;
}

/** An account with one workplace, which pays R$ 1,500 per shift unless `overrides` differ. */
export async function createScenario(overrides) {
  const store = await createTestStore();
  const { adapters, database } = store;
  const getContext = () => createDatabaseContext(database, adapters);
  const workplace = insertWorkplace(getContext(), overrides);
  const setTime = (time) => adapters.clock.setNow(parseTime(time));
  const commit = (applyChange) => commitChange(store, applyChange).result;
  const getShifts = () => listAllShifts(store);
  const getReviews = () => listReviewCases(getContext());
  const getTotals = () => sumBalances(listAllBalances(getContext()));

  function send(type, time, target = workplace) {
    setTime(time);
    return handleGeofenceEvent(adapters, { type, workplaceId: target.id });
  }

  function addShift(start, end, fields, target = workplace) {
    return insertShift(getContext(), target, expandTime(start), end && expandTime(end), fields);
  }

  return {
    store,
    adapters,
    database,
    workplace,
    getContext,
    setTime,
    commit,
    send,
    addShift,
    getShifts,
    getReviews,
    getTotals,
    enter: (time, target) => send('enter', time, target),
    exit: (time, target) => send('exit', time, target),
    async visit(start, end, target) {
      await send('enter', start, target);
      await send('exit', end, target);
    },
    startNow(time, input) {
      setTime(time);
      return commit((context) => startShiftNow(context, { workplaceId: workplace.id, ...input }));
    },
    closeNow(time) {
      setTime(time);
      const { id } = getShifts().find((shift) => shift.status === 'open');
      return commit((context) => closeShiftNow(context, id));
    },
    /** Answers the first review case and returns the undo. */
    answer: (answer) =>
      commit((context) => answerReview(context, getReviews()[0].shift.id, answer)),
    addWorkplace: (fields) => insertWorkplace(getContext(), fields),
    plan: (start, end, fields, target) =>
      addShift(start, end, { status: 'planned', ...fields }, target),
    addProcedure: (shift, name = 'Suture') =>
      insertProcedure(getContext(), shift, { name, category: '' }),
    formatShifts: () => getShifts().map(formatShift),
    getReviewKinds: () => getReviews().map((review) => review.kind),
    getExpectedCents: () => getTotals().expectedCents,
    readTable: (name) => database.select().from(schema[name]).all(),
    /** Every row that detection can change, in a stable order. */
    dumpTables() {
      const { shifts, procedures, payments, presenceStates } = schema;
      return [shifts, procedures, payments, presenceStates].map((table) =>
        database
          .select()
          .from(table)
          .orderBy(table.id ?? table.workplaceId)
          .all()
      );
    },
  };
}
