import type { Device } from '@/device';

/**
 * With `?samples=family`, `usual` or `large`, fills a database that has no learners.
 * `sampleRows()` then gives the raw rows, against which a test can check the screens.
 */
export function withSamples(device: Device, options: URLSearchParams): Device {
  const household = options.get('samples');
  if (!household) return device;

  const open = async () => {
    const connection = await device.database.open();
    const rowsOf = (table: string) => connection.all(`SELECT * FROM ${table}`);
    // A new file has no tables yet.
    const learners = await rowsOf('profiles').catch(() => []);
    if (learners.length === 0) {
      const { seedHousehold } = await import('./seed');
      await seedHousehold(household, connection, device);
    }
    const sampleRows = async () => ({
      profiles: await rowsOf('profiles'),
      sessions: await rowsOf('sessions'),
      sessionItems: await rowsOf('sessionItems'),
    });
    Object.assign(globalThis, { sampleRows });
    return connection;
  };
  return { ...device, database: { ...device.database, open } };
}
