import { cardsWithinBudget, createPrefetcher } from "../../src/domain/catalog/pictures";

const numbered = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const { signal } = new AbortController();

test.each([
  ["small pictures", 200, (index) => ({ thumbnailUrl: `${index}`, imageUrl: `full ${index}` })],
  ["only full pictures", 40, (index) => ({ thumbnailUrl: `${index}`, imageUrl: `${index}` })],
  ["no pictures", 0, () => ({ thumbnailUrl: null, imageUrl: null })],
])("of 1,000 recipes with %s, the budget covers the first %d", (_, count, make) => {
  const summaries = numbered(1000, make);
  expect(cardsWithinBudget([summaries[0], ...summaries])).toEqual(numbered(count, String));
});

test("pictures are fetched in order, two at a time, and once", async () => {
  const finishers = [];
  const keep = jest.fn(() => new Promise((resolve) => finishers.push(resolve)));
  const keepAll = createPrefetcher(keep);
  const firstRound = new AbortController();
  const first = keepAll(["a", "b", "c", "x"], firstRound.signal);
  firstRound.abort();
  const second = keepAll(["a", "b", "c", "d"], signal);
  expect(keep.mock.calls.flat()).toEqual(["a", "b"]);

  keep.mockResolvedValue(true);
  finishers.forEach((finish) => finish(true));
  expect([await first, await second]).toEqual([false, true]);
  expect(keep.mock.calls.flat()).toEqual(["a", "b", "c", "d"]);
});

test("with no network a round soon stops", async () => {
  const keep = jest.fn(async () => false);
  expect(await createPrefetcher(keep)(numbered(200, String), signal)).toBe(false);
  expect(keep.mock.calls.length).toBeLessThan(6);
});

test("broken pictures do not hold up the others for good", async () => {
  const kept = new Set();
  const keepAll = createPrefetcher(async (url) => url >= 12 && Boolean(kept.add(url)));
  for (let round = 0; round < 4; round += 1) await keepAll(numbered(20, Number), signal);
  expect(kept.size).toBe(8);
});
