import {Platform, TurboModuleRegistry} from 'react-native';

const CREDENTIALS = {username: 'cloudTokens', password: 'secret'};

// The library's JavaScript runs over this native module.
const nativeModule = {
  getGenericPasswordForOptions: jest.fn(),
  setGenericPasswordForOptions: jest.fn(),
  resetGenericPasswordForOptions: jest.fn(),
};
jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue(nativeModule);

const secureStorage = require('./secureStorage').createSecureStorage();

describe.each(['ios', 'android'])('on %s', platform => {
  const expectedOptions = expect.objectContaining({
    service: 'tailslate.cloudTokens',
  });

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  it('reads the secret of an entry', async () => {
    nativeModule.getGenericPasswordForOptions.mockResolvedValue(CREDENTIALS);

    expect(await secureStorage.getItem('cloudTokens')).toBe('secret');
    expect(nativeModule.getGenericPasswordForOptions).toHaveBeenLastCalledWith(
      expectedOptions,
    );
  });

  it('resolves null for a missing entry', async () => {
    nativeModule.getGenericPasswordForOptions.mockResolvedValue(false);

    expect(await secureStorage.getItem('cloudTokens')).toBeNull();
  });

  it('writes an entry that stays on this device', async () => {
    nativeModule.setGenericPasswordForOptions.mockResolvedValue({
      service: 'tailslate.cloudTokens',
    });

    await secureStorage.setItem('cloudTokens', 'secret');

    expect(nativeModule.setGenericPasswordForOptions).toHaveBeenLastCalledWith(
      expect.objectContaining({
        service: 'tailslate.cloudTokens',
        accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      }),
      CREDENTIALS.username,
      CREDENTIALS.password,
    );
  });

  it('rejects a write that resolves false', async () => {
    nativeModule.setGenericPasswordForOptions.mockResolvedValue(false);

    await expect(
      secureStorage.setItem('cloudTokens', 'secret'),
    ).rejects.toThrow('returned false for key cloudTokens');
  });

  it('removes only the entry of its key', async () => {
    await secureStorage.removeItem('cloudTokens');

    expect(
      nativeModule.resetGenericPasswordForOptions,
    ).toHaveBeenLastCalledWith(expectedOptions);
  });
});
