import { linePanelFamily } from './linePanel';
import { mirrorFamily } from './mirror';
import { movementFamily } from './movement';
import { notSharedFamily } from './notShared';
import { oneChangeFamily } from './oneChange';
import { oneOfEachFamily } from './oneOfEach';
import { oneRuleFamily } from './oneRule';
import { overlayFamily } from './overlay';
import { patternedPanelFamily } from './patternedPanel';
import { repeatingRowFamily } from './repeatingRow';
import { sharedFamily } from './shared';
import { sizeAndCountFamily } from './sizeAndCount';
import { takeAwayFamily } from './takeAway';
import { threeRulesFamily } from './threeRules';
import { turnFamily } from './turn';
import { twoChangesFamily } from './twoChanges';
import { twoRulesFamily } from './twoRules';

export const families = [
  repeatingRowFamily,
  patternedPanelFamily,
  linePanelFamily,
  oneChangeFamily,
  oneRuleFamily,
  sizeAndCountFamily,
  twoChangesFamily,
  twoRulesFamily,
  threeRulesFamily,
  turnFamily,
  mirrorFamily,
  movementFamily,
  oneOfEachFamily,
  overlayFamily,
  takeAwayFamily,
  sharedFamily,
  notSharedFamily,
];
