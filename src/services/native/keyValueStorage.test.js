import {TurboModuleRegistry} from 'react-native';

// The library's JavaScript runs over this native module.
const nativeModule = {
  getKeys: jest.fn(),
  getValues: jest.fn(),
  removeValues: jest.fn(),
  setValues: jest.fn(),
};
jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue(nativeModule);

const keyValueStorage = require('./keyValueStorage').createKeyValueStorage();

it('lists the keys of the database named tailslate', async () => {
  nativeModule.getKeys.mockResolvedValue(['index']);

  expect(await keyValueStorage.getAllKeys()).toEqual(['index']);
  expect(nativeModule.getKeys).toHaveBeenCalledWith('tailslate');
});

it('reads rows as an object, with null for a missing row', async () => {
  nativeModule.getValues.mockResolvedValue([
    {key: 'a', value: '1'},
    {key: 'b', value: null},
  ]);

  expect(await keyValueStorage.getMany(['a', 'b'])).toEqual({a: '1', b: null});
});

it('writes several rows in one native call', async () => {
  await keyValueStorage.setMany({a: '1', b: '2'});

  expect(nativeModule.setValues).toHaveBeenCalledWith('tailslate', [
    {key: 'a', value: '1'},
    {key: 'b', value: '2'},
  ]);
});

it('removes several rows in one native call', async () => {
  await keyValueStorage.removeMany(['a', 'b']);

  expect(nativeModule.removeValues).toHaveBeenCalledWith('tailslate', [
    'a',
    'b',
  ]);
});

it('rejects when the native write fails', async () => {
  nativeModule.setValues.mockRejectedValueOnce(
    new Error('database or disk is full'),
  );

  await expect(keyValueStorage.setMany({a: '1'})).rejects.toThrow(
    'disk is full',
  );
});
