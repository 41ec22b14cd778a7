import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { commonStrings } from '@/i18n/common';
import { worksheetStrings } from '@/i18n/worksheets';
import type { Bank } from '@/services/bank/shelves';
import { composeWorksheet, type WorksheetOptions } from '@/services/worksheets/compose';
import { printWorksheet } from '@/services/worksheets/print';
import { useDialog } from './useDialog';
import { useOnce } from './useOnce';
import { usePonderoo } from './usePonderoo';
import { useStrings } from './useStrings';

export function useWorksheetPrinter() {
  const { failedTitle, failedDetail } = useStrings(worksheetStrings);
  const { ok } = useStrings(commonStrings);
  const { printer, clock } = usePonderoo(({ device }) => device);
  const dialog = useDialog();
  const [isPrinting, setIsPrinting] = useState(false);

  const startPrint = useOnce(async (bank: Bank, options: WorksheetOptions) => {
    setIsPrinting(true);
    try {
      await printWorksheet(printer, composeWorksheet(bank, options, clock.now().toISOString()));
    } catch {
      dialog.show({
        title: failedTitle,
        message: failedDetail,
        actions: [{ label: ok, icon: Check }],
      });
    }
    setIsPrinting(false);
  });

  return { isPrinting, startPrint };
}
