import type { Device } from '@/device';

export const withFaults = (device: Device, _options: URLSearchParams): Device => device;
