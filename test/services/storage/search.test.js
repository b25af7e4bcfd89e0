import {findLabels, insertReadings, openTestStorage} from './support';

test.each([
  ['WARM', 'Warmup track'],
  ['  up   tr ', 'Warmup track'],
  ['beyonce', 'Beyoncé'],
  ['Beyonce\u0301', 'BEYONCÉ'],
  ['déjà', 'Deja vu'],
  ['royksopp', 'RØYKSOPP'],
  ['strasse', 'Straße'],
  ['isik', 'Işık'],
  ['елка', 'ЁЛКА'],
  ['ΧΟΡΟΣ', 'χοροστάσι'],
  ['שיר', 'שִׁיר'],
  ['اغنية', 'أُغْنِيَة'],
  ['dj', 'ＤＪ set'],
  ['don’t', "Don't stop"],
  ['🔥', 'Encore 🔥'],
  ['%', '100% pure'],
  ['_', 'mix_2'],
  ["'", "Rock 'n' roll"],
  ['"', '12" edit'],
  ['\\', 'A\\B'],
])('%p matches only %p', async (searchText, label) => {
  const {storage} = await openTestStorage();
  await insertReadings(storage, [{label}, {label: 'Other'}]);

  expect(await findLabels(storage, {searchText})).toEqual([label]);
});

test('blank search text matches every reading', async () => {
  const {storage} = await openTestStorage();
  await insertReadings(storage, [{label: 'a'}, {label: 'b'}]);

  expect(await findLabels(storage, {searchText: '  '})).toEqual(['b', 'a']);
});

test('notes are not searched', async () => {
  const {storage} = await openTestStorage();
  await insertReadings(storage, [{note: 'intro'}]);

  expect(await findLabels(storage, {searchText: 'intro'})).toEqual([]);
});

test('a renamed reading matches only its new label', async () => {
  const {storage} = await openTestStorage();
  const [reading] = await insertReadings(storage, [{label: 'Opener'}]);

  await storage.updateReading({...reading, label: 'Closer'});

  expect(await findLabels(storage, {searchText: 'closer'})).toEqual(['Closer']);
  expect(await findLabels(storage, {searchText: 'opener'})).toEqual([]);
});
