import { markup, type Markup } from './markup';

export interface Density {
  tableLines: number;
  proseLines: number;
}

/** A Letter page, less its margins, rules and the room to sign in. */
const PAGE_POINTS = 670;
/** The header, headings, captions and footer. */
const FIXED_EMS = 28;

/** The largest type that fits one page. Below 6 points it would be misread, so the sheet runs on instead. */
function fit({ tableLines, proseLines }: Density): { points: string; padding: number } {
  const pointsAt = (padding: number): number =>
    PAGE_POINTS / (FIXED_EMS + proseLines * 1.4 + tableLines * (1.25 + 2 * padding));
  const padding = pointsAt(0.2) >= 8 ? 0.2 : 0.03;
  return { points: Math.max(6, Math.min(9, pointsAt(padding))).toFixed(1), padding };
}

/** Black on white with rules, since wards print without colour or backgrounds. */
export function reviewSheetStyle(density: Density): Markup {
  const { points, padding } = fit(density);
  return markup`<style>
@page { margin: 10mm 12mm; }
* { box-sizing: border-box; }
body { margin: 0; color: #0e1f24; background: #fff; overflow-wrap: anywhere;
  font: ${points}pt/1.22 'IBM Plex Sans', -apple-system, Roboto, Helvetica, Arial, sans-serif; font-variant-numeric: tabular-nums; }
header { display: flex; justify-content: space-between; align-items: flex-end; gap: 2em; padding-bottom: .5em; border-bottom: 1.5pt solid #0a5f67; }
h1 { margin: 0; font-size: 1.9em; }
h2 { margin: 1em 0 .3em; font-size: 1.1em; color: #0a5f67; break-after: avoid; }
p { margin: .25em 0; white-space: pre-line; }
small, dt, .quiet { color: #44585f; font-weight: normal; }
.code { flex: none; text-align: right; }
.code b { display: block; font-size: 1.7em; letter-spacing: .04em; }
.pair { display: grid; grid-template-columns: 1fr 1fr; gap: 0 2em; align-items: start; }
dl { display: grid; grid-template-columns: max-content 1fr; gap: .2em 1em; margin: 0; }
dd { margin: 0; white-space: pre-line; }
table { width: 100%; border-collapse: collapse; overflow-wrap: normal; }
th, td { padding: ${padding}em .4em; text-align: left; vertical-align: top; }
thead th { border-bottom: 1pt solid #0e1f24; vertical-align: bottom; }
tbody { border-bottom: .5pt solid #9fb0b5; break-inside: avoid; }
tbody th { white-space: nowrap; }
.within { font-weight: bold; }
.remark { font-style: italic; font-weight: normal; overflow-wrap: anywhere; }
.doses { white-space: nowrap; font-size: .94em; }
.figure { text-align: right; }
.signatures { break-inside: avoid; }
.signature { display: grid; grid-template-columns: 3fr 3fr 1.4fr; gap: 1.5em; margin-top: 22pt; }
.signature span { padding-top: .2em; border-top: .7pt solid #0e1f24; }
footer { margin-top: .8em; }
</style>`;
}
