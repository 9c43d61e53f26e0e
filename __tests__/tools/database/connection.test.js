import { createNodeDevice } from '../../../dev/fakes/node/createNodeDevice';
import { waitUntil } from '../../../dev/stack/waitUntil';
import { openDatabase } from '../../../tools/database/connection';
import { observeQuery } from '../../../tools/database/observeQuery';
import { listServerEntities, upsertServerCopies } from '../../../tools/database/serverCopies';

const KEY = { teamId: 'team', entityType: 'capture' };
const ENTITY = { id: 'capture' };

let device, database;

beforeEach(async () => {
  device = createNodeDevice({ skipsFsync: true });
  database = await openDatabase(device.services.database, 'test.db');
});

afterEach(() => device.dispose());

const storeCopy = (target, fields) =>
  upsertServerCopies(target, {
    ...KEY,
    copies: [{ entityId: ENTITY.id, scopeId: 'project', version: 1, entity: ENTITY, ...fields }],
  });

const listCopies = (source) => listServerEntities(source, { ...KEY, entityIds: [ENTITY.id] });

const runFailingTransaction = () =>
  database.runTransaction(async (transaction) => {
    await storeCopy(transaction, { version: 9, entity: { id: 'uncommitted' } });
    throw new Error('Interrupted');
  });

describe('a failed transaction', () => {
  it('shows nothing to a concurrent read', async () => {
    const [, read] = await Promise.allSettled([runFailingTransaction(), listCopies(database)]);

    expect(read.value).toEqual([]);
  });

  it('does not roll back a concurrent write', async () => {
    await Promise.allSettled([runFailingTransaction(), storeCopy(database)]);

    expect(await listCopies(database)).toEqual([ENTITY]);
  });
});

it('runs an observed query again after a commit to its table', async () => {
  const onData = jest.fn();
  observeQuery(database, listCopies, { onData });
  await waitUntil('the first result', () => onData.mock.calls.length === 1);

  await storeCopy(database);

  await waitUntil('the second result', () => onData.mock.calls.length === 2);
  expect(onData).toHaveBeenLastCalledWith([ENTITY]);
});

describe.each([
  ['a newer tombstone', { version: 2 }, []],
  ['an older tombstone', { version: 0 }, [ENTITY]],
  ['an equal tombstone of the same scope', {}, []],
  ['an equal tombstone of the scope that it left', { scopeId: 'previous' }, [ENTITY]],
])('a row and %s', (description, fields, expectedEntities) => {
  const tombstone = { ...fields, entity: null };

  it.each([
    ['row', [{}, tombstone]],
    ['tombstone', [tombstone, {}]],
  ])(`leave ${expectedEntities.length} rows when the %s arrives first`, async (name, copies) => {
    for (const copy of copies) await storeCopy(database, copy);

    expect(await listCopies(database)).toEqual(expectedEntities);
  });
});
