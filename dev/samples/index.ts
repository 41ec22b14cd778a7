import type { Device } from '@/device';

/**
 * With `?samples=family`, `usual`, `large` or `new-GRADE`, seeds a database that has no learners.
 * `sampleRows()` then returns the raw rows, so that tests can recompute what the screens show.
 */
export function withSamples(device: Device, options: URLSearchParams): Device {
  const household = options.get('samples');
  if (!household) return device;

  const open = async () => {
    const connection = await device.database.open();
    const readTable = (table: string) => connection.all(`SELECT * FROM ${table}`);
    // A new file has no tables yet.
    const learners = await readTable('profiles').catch(() => []);
    if (learners.length === 0) {
      const { seedHousehold } = await import('./seed');
      await seedHousehold(household, connection, device);
    }
    const sampleRows = async () => ({
      profiles: await readTable('profiles'),
      sessions: await readTable('sessions'),
      sessionItems: await readTable('sessionItems'),
    });
    Object.assign(globalThis, { sampleRows });
    return connection;
  };
  return { ...device, database: { ...device.database, open } };
}
