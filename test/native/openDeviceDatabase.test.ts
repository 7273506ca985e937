const mockOpenDatabase = jest.fn(async () => ({}));

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: mockOpenDatabase }));

/** Loads the module as a new process would. */
function loadAdapter(): typeof import('@/native/openDeviceDatabase') {
  jest.resetModules();
  return jest.requireActual('@/native/openDeviceDatabase');
}

it('gives a second App instance the connection of the first', async () => {
  const { openDeviceDatabase } = loadAdapter();
  const firstConnection = await openDeviceDatabase();
  expect(await openDeviceDatabase()).toBe(firstConnection);
});

it('opens again after a failure', async () => {
  const { openDeviceDatabase } = loadAdapter();
  mockOpenDatabase.mockRejectedValueOnce(new Error('disk full'));
  await expect(openDeviceDatabase()).rejects.toThrow('disk full');
  await expect(openDeviceDatabase()).resolves.toEqual({});
});
