import { openLibrary } from '../src/storage/openLibrary';
import { syncRound } from '../src/sync/round';
import { createMemoryStore } from '../src/sync/stores/memoryStore';
import { listSince } from '../src/sync/cloudStore';
import { openNodeDatabase } from '../tools/nodeDatabase';
import { reflection } from './library';

const [MINUTE, DAY] = [60_000, 86_400_000];
class Crash extends Error {}

/**
 * Three devices with wrong clocks write and delete reflections over a cloud that shows files late,
 * twice and in any order. Any call to the cloud or the database may be a device's last.
 *
 * With `inTurn`, each write follows a full exchange, so that none is concurrent.
 */
export async function playHistory(seed, inTurn) {
  let state = seed * 7919 + 1;
  const below = limit => (state = (state * 48_271) % 0x7fffffff) % limit;
  const pick = items => items[below(items.length)];
  const world = { time: Date.UTC(2027, 0, 1), stormy: true };
  const [files, everSent] = [new Map(), new Map()];
  const uploadDays = pick([0, 30]);

  const mayCrash =
    (device, call) =>
    async (...args) => {
      const risky = world.stormy && device.syncing;
      if (risky && below(40) === 0) throw new Crash();
      const result = await call(...args);
      if (risky && below(40) === 0) throw new Crash();
      return result;
    };

  async function createDevice(name) {
    const device = { syncing: false, skew: pick([0, 0, -400 * DAY, 3 * DAY, MINUTE]) };
    const sqlite = openNodeDatabase();
    const database = { all: sqlite.all, transact: mayCrash(device, sqlite.transact) };
    const cloud = createMemoryStore(files);
    const late = () => world.stormy && below(4) === 0;
    const store = {
      uploadDays,
      status: cloud.status,
      list: mayCrash(device, async since => {
        const names = [...files.keys()].filter(file => since.has(file) || !late());
        const order = new Map(names.map(file => [file, below(1000)]));
        return listSince(
          since,
          names.sort((x, y) => order.get(x) - order.get(y)),
        );
      }),
      get: mayCrash(device, async file => (late() ? undefined : cloud.get(file))),
      put: mayCrash(device, file => (everSent.set(file.name, file.text), cloud.put(file))),
      remove: mayCrash(device, cloud.remove),
    };
    const now = () => world.time + device.skew;
    let starts = 0;
    const start = async () =>
      (device.library = await openLibrary(database, `${name}${starts++}`, now));
    device.close = sqlite.close;
    device.sync = async () => {
      device.syncing = true;
      try {
        await syncRound(device.library, store, new Map(), now());
      } catch (error) {
        if (!(error instanceof Crash)) throw error;
        await start();
      }
      device.syncing = false;
    };
    await start();
    return device;
  }

  const devices = await Promise.all(['a', 'b', 'c'].map(createDevice));
  async function exchangeAll(group) {
    world.stormy = false;
    for (const device of group) await device.sync();
    world.stormy = true;
  }
  /** Every text that was written, and those that a user saw and then replaced or deleted. */
  const [written, givenUp] = [new Set(), new Set()];
  let [away, lastWriter] = [undefined, devices[0]];

  async function write(device, text) {
    if (inTurn) await exchangeAll([lastWriter, device]);
    lastWriter = device;
    const notes = await device.library.select('reflection', 'ORDER BY bodyText');
    const id = pick([...notes.map(note => note.id), 'x', 'y']);
    const before = notes.find(note => note.id === id);
    if (before) givenUp.add(before.bodyText);
    if (before && below(4) === 0) {
      return device.library.write([{ kind: 'reflection', id, deleted: true }]);
    }
    written.add(text);
    return device.library.write([reflection(id, { title: 'note', bodyText: text })]);
  }

  for (let step = 0; step < 60; step++) {
    world.time += pick([0, MINUTE, MINUTE, DAY]);
    const device = pick(devices);
    const event = below(40);
    if (event < 17) await write(device, `text ${step}`);
    else if (event < 37) await (device === away || device.sync());
    else if (event === 37) [away, world.time] = [away ? undefined : device, world.time + 60 * DAY];
    else if (event === 38 && everSent.size > 0) files.set(...pick([...everSent]));
    else if (below(4) === 0) files.clear();
  }
  devices.push(await createDevice('new'));
  await exchangeAll([...devices, ...devices, ...devices]);
  const libraries = await Promise.all(
    devices.map(device => device.library.select('reflection', 'ORDER BY id')),
  );
  for (const device of devices) device.close();
  return { libraries, wanted: [...written].filter(text => !givenUp.has(text)), givenUp };
}
