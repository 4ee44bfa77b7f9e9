/**
 * What every `CloudStore` must do, given two devices' stores on one empty cloud. It answers with
 * what it saw and uses nothing from outside itself, so that it can run inside a browser too.
 */
export async function observeStores(one, other) {
  const sorted = ({ fresh, gone }) => ({ fresh: fresh.sort(), gone: gone.sort() });
  const statuses = [await one.status(), await other.status()];
  const empty = await one.list(new Set());
  const text = '은혜 🙂 "quoted"\r\n--boundary--\n';
  const long = '가'.repeat(1_800_000);
  await one.put({ name: 'a.json', text });
  await one.put({ name: 'a.json', text });
  await one.put({ name: 'b.json', text: long });
  await other.put({ name: 'c.json', text: '{}' });
  const listed = sorted(await other.list(new Set(['c.json'])));
  const fetch = async name => (await other.get(name)) ?? other.get(name);
  const whole = [(await fetch('a.json')) === text, (await fetch('b.json')) === long];
  await one.remove('a.json');
  await one.remove('a.json');
  return {
    oneAccount: statuses[1].accounts.includes(statuses[0].accounts[0]),
    empty,
    listed,
    whole,
    removedIsAbsent: (await fetch('a.json')) === undefined,
    afterRemoval: sorted(await other.list(new Set(['a.json', 'b.json']))),
  };
}

export const CONTRACT = {
  oneAccount: true,
  empty: { fresh: [], gone: [] },
  listed: { fresh: ['a.json', 'b.json'], gone: [] },
  whole: [true, true],
  removedIsAbsent: true,
  afterRemoval: { fresh: ['c.json'], gone: ['a.json'] },
};
