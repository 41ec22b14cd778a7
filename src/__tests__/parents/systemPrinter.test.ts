import { printAsync } from 'expo-print';
import { systemPrinter } from '@/device/native/printer';

jest.mock('expo-asset', () => ({}));
jest.mock('expo-file-system', () => ({}));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

// The codes are those of PrintIncompleteException and PrintingJobFailedException in expo-print.
test('cancelling the iOS print dialog is not an error', async () => {
  printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(systemPrinter.print('<p></p>')).resolves.toBeUndefined();
});

test('a failed print job rejects', async () => {
  const error = { code: 'ERR_PRINTING_JOB_FAILED' };
  printAsync.mockRejectedValue(error);
  await expect(systemPrinter.print('<p></p>')).rejects.toBe(error);
});
