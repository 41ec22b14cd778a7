import { amountSentences } from './amounts';
import { balanceSentences } from './balances';
import { hintSentences } from './hints';
import { relationSentences } from './relations';
import { seriesSentences } from './series';

export const quantitativeSentences = {
  ...amountSentences,
  ...balanceSentences,
  ...hintSentences,
  ...relationSentences,
  ...seriesSentences,
};
