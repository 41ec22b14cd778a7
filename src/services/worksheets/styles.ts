import { PAGE_MARGIN_POINTS } from '@/device/printer';
import { palette } from '@/theme/palette';

/** Separates a stem from its options, which would otherwise look like one more row of it. */
const DIVIDER = `2px dotted ${palette.outline}`;

/**
 * 670 px fits inside the margins of both A4 and Letter. Nothing depends on a background, which
 * printers omit, and the screen's pale frames are darkened to show in black and white.
 */
export const WORKSHEET_CSS = `
@page { margin: ${PAGE_MARGIN_POINTS}pt }
* { margin: 0; box-sizing: border-box }
body { width: 670px; margin: auto; font: 15px/1.3 system-ui, sans-serif; color: ${palette.text};
  -webkit-text-size-adjust: 100% }
header { padding-bottom: 6px; border-bottom: 2px solid }
header div { display: flex; justify-content: space-between; align-items: baseline; gap: 16px }
header span { font-size: 13px; white-space: nowrap }
h1 { font-size: 19px }
h2 { font-size: 15px; font-weight: 600; margin-bottom: 4px }
section { break-inside: avoid; padding: 9px 0; border-bottom: 1px solid ${palette.outline} }
svg { display: block; width: 100%; height: auto }
path[stroke="${palette.hairline}"] { stroke: ${palette.outline} }
.column { flex-direction: column }
.board { display: flex; align-items: center; gap: 8px }
.options { display: flex; justify-content: center; gap: 10px }
.column .stem + .options { width: 80%; padding-top: 9px; border-top: ${DIVIDER} }
.stem, .options { flex: none }
.row .stem { margin: auto }
.row .options { flex-wrap: wrap; width: 270px; padding-left: 16px;
  border-left: ${DIVIDER} }
.row .options[data-count="4"] { padding: 0 40px 0 56px }
figure { width: min-content; text-align: center; font-size: 13px }
.tile { box-sizing: content-box; flex: none; border: 1.5px solid; border-radius: 10px }
.key { break-before: page }
.key section { padding: 6px 0 }
.answer { display: flex; align-items: center; gap: 14px; font-size: 14px }
.answer b { flex: none; width: 3.4em; font-size: 16px }
`;
