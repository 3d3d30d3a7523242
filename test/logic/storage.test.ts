import { readFileSync } from 'node:fs';
import { createApp } from '../../src/services/createApp';
import { readProtocolFile } from '../../src/utils/exchange/protocolFile';
import storedV1 from '../fixtures/format-1/storage.json';
import { library, storageWith, uuid } from '../support/protocols';
import { standInServices } from '../support/services';

const [first, second, third] = library(3);
const keyOf = ({ id }) => `tierline:protocol:${id}`;

async function launch(entries, prepare = () => {}) {
  const services = standInServices(entries);
  prepare(services.storage);
  const app = createApp(services);
  await app.open();
  await app.protocols.getState().loadAll();
  return {
    ...app,
    storage: services.storage,
    stored: () => Object.fromEntries(services.storage.entries),
    library: () => app.protocols.getState(),
  };
}

describe('format 1', () => {
  test('storage opens whole', async () => {
    const app = await launch(
      Object.fromEntries(Object.entries(storedV1).map(([key, record]) => [key, JSON.stringify(record)])),
    );
    const { 'tierline:settings': settings, ...records } = storedV1;
    expect(app.library().unreadable).toEqual([]);
    expect(app.library().custom).toEqual(Object.values(records).map((record) => record.protocol));
    expect({ formatVersion: 1, ...app.settings.getState().settings }).toEqual(settings);
  });

  test('a shared file opens whole', () => {
    const text = readFileSync(require.resolve('../fixtures/format-1/shared-file.json'), 'utf8');
    expect(readProtocolFile(text).value).toEqual(JSON.parse(text).protocols.map((record) => record.protocol));
  });
});

describe.each([
  ['cut off', 'damaged', (text) => text.slice(0, 200)],
  ['changed in one digit', 'damaged', (text) => text.replace('"initialBolus":80', '"initialBolus":30')],
  ['filed under another id', 'damaged', (text) => text.replace(first.id, uuid(50))],
  ['from a newer version', 'newer', (text) => text.replace('"formatVersion":1', '"formatVersion":2')],
])('a record that is %s', (_fault, cause, spoil) => {
  const entries = storageWith([first, second], { defaultProtocolId: first.id });
  entries[keyOf(first)] = spoil(entries[keyOf(first)]);

  test('is kept, reported and never dosed from, and the others load', async () => {
    const app = await launch(entries);
    expect(app.library()).toMatchObject({ custom: [second], unreadable: [{ key: keyOf(first), cause }] });
    expect(app.patient.getState().protocolId).toBeNull();
    expect(app.stored()).toEqual(entries);
  });

  test('is not written over by an import of the same protocol', async () => {
    const app = await launch(entries);
    await app.library().save([first]);
    expect(app.stored()[keyOf(first)]).toBe(entries[keyOf(first)]);
    expect(app.library().custom.map(({ name }) => name)).toEqual([second.name, first.name]);
  });
});

test('a write that fails half way is undone', async () => {
  const entries = storageWith([first]);
  const app = await launch(entries);
  const { multiSet } = app.storage;
  jest.spyOn(app.storage, 'multiSet').mockImplementationOnce(async (pairs) => {
    await multiSet(pairs.slice(0, 2));
    throw new Error('full');
  });
  expect(await app.library().save([{ ...first, name: 'Edited' }, second, third])).toMatchObject({
    ok: false,
    message: expect.stringContaining('Nothing was saved'),
  });
  expect([app.stored(), app.library().custom]).toEqual([entries, [first]]);
});

test('a failed deletion is reported and keeps the protocol', async () => {
  const app = await launch(storageWith([first]), (storage) =>
    jest.spyOn(storage, 'multiRemove').mockRejectedValue(new Error('locked')),
  );
  expect((await app.library().removeRecord(keyOf(first))).ok).toBe(false);
  expect((await app.eraseAll()).ok).toBe(false);
  expect(app.library().custom).toEqual([first]);
});

test('a failed read is reported, and a later save still sees what is stored', async () => {
  const app = await launch(storageWith([first]), (storage) =>
    jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(new Error('busy')),
  );
  expect(app.library().status).toBe('failed');
  await app.library().save([second]);
  expect(app.library()).toMatchObject({ status: 'ready', custom: [first, second] });
});

test('the 501st protocol is refused, and the 500 can still be edited', async () => {
  const protocols = library(501);
  const app = await launch(storageWith(protocols.slice(0, 500)));
  expect((await app.library().save([protocols[500]])).message).toContain('at most 500');
  expect((await app.library().save([{ ...first, name: 'Edited' }])).ok).toBe(true);
  expect(app.library().custom).toHaveLength(500);
});

describe('the protocol in use', () => {
  async function inUse() {
    const app = await launch(storageWith([first], { defaultProtocolId: first.id }));
    app.patient.getState().actions.choose({ labValue: '40' });
    return app;
  }

  test('once deleted leaves none selected, even for a new patient', async () => {
    const app = await inUse();
    await app.library().removeRecord(keyOf(first));
    expect(app.patient.getState().protocolId).toBeNull();
    app.newPatient();
    expect(app.patient.getState().protocolId).toBeNull();
  });

  test('keeps the lab value through an edit, unless the lab type changes', async () => {
    const app = await inUse();
    await app.library().save([{ ...first, name: 'Edited' }]);
    expect(app.patient.getState().input.labValue).toBe('40');
    await app.library().save([{ ...second, id: first.id }]);
    expect(app.patient.getState()).toMatchObject({ protocolId: first.id, input: { labValue: '' } });
  });

  test('is not changed under a patient by a new default', async () => {
    const app = await inUse();
    app.setDefaultProtocol('aptt-flat');
    expect(app.patient.getState().protocolId).toBe(first.id);
    app.newPatient();
    expect(app.patient.getState().protocolId).toBe('aptt-flat');
  });
});

describe('settings', () => {
  test('one damaged field does not reset the others, and unknown fields are kept', async () => {
    const app = await launch(storageWith([], { rounding: 7, unitSystem: 'British', later: true }));
    expect(app.settings.getState().settings).toMatchObject({ rounding: 100, unitSystem: 'British' });
    await app.settings.getState().update({ rounding: 25 });
    expect(JSON.parse(app.stored()['tierline:settings'])).toMatchObject({
      rounding: 25,
      unitSystem: 'British',
      later: true,
    });
  });

  test('a failed load does not lead to the stored settings being written over', async () => {
    const app = await launch(storageWith([], { rounding: 25 }), (storage) =>
      jest.spyOn(storage, 'multiGet').mockRejectedValueOnce(new Error('busy')),
    );
    await app.settings.getState().update({ unitSystem: 'British' });
    expect(JSON.parse(app.stored()['tierline:settings'])).toMatchObject({
      rounding: 25,
      unitSystem: 'British',
    });
  });
});
