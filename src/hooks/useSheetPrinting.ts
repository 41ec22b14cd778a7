import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { commonStrings } from '@/i18n/common';
import { worksheetStrings } from '@/i18n/worksheets';
import type { Bank } from '@/services/bank/shelves';
import { composeWorksheet, type SheetOrder } from '@/services/worksheets/choose';
import { printWorksheet } from '@/services/worksheets/print';
import { useDialog } from './useDialog';
import { useOnce } from './useOnce';
import { usePonderoo } from './usePonderoo';
import { useStrings } from './useStrings';

export function useSheetPrinting() {
  const { failedTitle, failedDetail } = useStrings(worksheetStrings);
  const { ok } = useStrings(commonStrings);
  const { printer, clock } = usePonderoo(({ device }) => device);
  const dialog = useDialog();
  const [preparing, setPreparing] = useState(false);

  const print = useOnce(async (bank: Bank, order: SheetOrder) => {
    setPreparing(true);
    try {
      await printWorksheet(printer, composeWorksheet(bank, order, clock.now().toISOString()));
    } catch {
      dialog.show({
        title: failedTitle,
        message: failedDetail,
        actions: [{ label: ok, icon: Check }],
      });
    }
    setPreparing(false);
  });

  return { preparing, print };
}
