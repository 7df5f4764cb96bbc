import { colors } from '../constants/tokens';
import { PAGE } from '../device/sharing';

const cssText = (text: string) =>
  `"${[...text].map((each) => `\\${each.codePointAt(0)!.toString(16)}`).join('')}"`;

export const printStyle = (runningTitle: string) => `
@page {
  size: A4; margin: ${PAGE.margin}pt;
  @bottom-left { content: ${cssText(runningTitle)}; font: 8pt sans-serif; color: ${colors.subtle}; }
  @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; color: ${colors.subtle}; }
}
@media screen { html { max-width: ${PAGE.width}pt; margin: auto; padding: ${PAGE.margin}pt; } }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { padding: 0 1pt; font: 9.5pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${colors.ink}; overflow-wrap: break-word; }
header { display: flex; align-items: center; gap: 14pt; padding-bottom: 12pt; border-bottom: 3pt solid ${colors.brand}; }
header div { flex: 1; min-width: 0; }
header img { width: 68pt; height: 68pt; border-radius: 20pt; object-fit: cover; }
header aside { max-width: 30%; text-align: right; color: ${colors.subtle}; font-size: 8.5pt; }
header aside b { display: block; font-size: 15pt; font-weight: 900; font-style: italic; color: ${colors.ink}; }
h1 { font-size: 24pt; line-height: 1.15; font-weight: 900; letter-spacing: -0.4pt; }
h2 { margin: 16pt 0 5pt; font-size: 12.5pt; font-weight: 900; break-after: avoid; }
.label, dt, th { font-size: 7pt; font-weight: 800; letter-spacing: 0.7pt; text-transform: uppercase; color: ${colors.subtle}; }
header .label { font-size: 9pt; letter-spacing: 1.4pt; }
small { display: block; font-size: 8.5pt; font-weight: 400; color: ${colors.subtle}; }
dl { display: flex; flex-wrap: wrap; gap: 8pt 20pt; margin-top: 12pt; }
dd { font-size: 10.5pt; font-weight: 700; }
.contacts dl { gap: 8pt; margin: 0; }
.contacts dl div { flex: 1 1 30%; min-width: 0; padding: 8pt 10pt; border: 0.75pt solid ${colors.skeleton}; border-radius: 10pt; }
.contacts dd { font-size: 13pt; font-weight: 900; }
.blank { display: block; height: 18pt; border-bottom: 0.75pt dotted ${colors.faint}; }
.alert { margin-top: 12pt; padding: 8pt 12pt; border: 1pt solid ${colors.danger}; border-radius: 10pt; background: ${colors['danger-tint']}; font-weight: 700; break-inside: avoid; }
.alert .label { color: ${colors.danger}; }
.text { font-size: 10.5pt; }
.columns { columns: 2; column-gap: 20pt; }
.text, td { white-space: pre-line; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th, td { padding: 4.5pt 6pt; text-align: left; vertical-align: top; }
th { background: ${colors.hairline}; }
td { border-bottom: 0.5pt solid ${colors.skeleton}; }
td:first-child { font-weight: 700; }
.ration dl { margin: 0; }
.warning { font-weight: 700; color: ${colors.danger}; }
.chores td, .chores th { padding: 3pt 6pt; vertical-align: middle; }
.chores .day { width: 30pt; padding: 3pt 0; text-align: center; letter-spacing: 0; }
.chores .day b { display: block; font-size: 11pt; color: ${colors.ink}; }
.chores .round { break-after: avoid; }
.chores .round td { padding-top: 7pt; border-bottom: 1.5pt solid ${colors.brand}; font-size: 11pt; font-weight: 900; }
.chores .off { text-align: center; color: ${colors.subtle}; }
.box { display: block; width: 15pt; height: 15pt; margin: auto; border: 1pt solid ${colors.ink}; border-radius: 4pt; text-align: center; line-height: 13pt; font-weight: 900; }
tr, footer, .week { break-inside: avoid; }
footer { margin-top: 14pt; font-size: 8pt; color: ${colors.subtle}; break-before: avoid; }
`;
