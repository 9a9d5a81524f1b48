/** The style sheet of every printed page. Paper is always light, so it does not use the theme. */
export const PRINT_STYLES = `
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; color: #000; font: 9pt -apple-system, Roboto, Helvetica, Arial, sans-serif; }
  header { display: flex; justify-content: space-between; align-items: baseline; gap: 12pt;
    padding-bottom: 4pt; border-bottom: 1.5pt solid #092955; }
  h1 { margin: 0; color: #092955; font-size: 16pt; }
  h2 { margin: 12pt 0 4pt; color: #092955; font-size: 11pt; break-after: avoid; }
  p { margin: 4pt 0 0; color: #555; }
  small { color: #555; font-size: 8pt; }

  .figures { display: flex; gap: 6pt; margin-top: 10pt; }
  .figures > div { flex: 1; padding: 6pt; border-radius: 6pt; background: #F1F2F4; text-align: center; }
  .figures b { display: block; color: #092955; font-size: 15pt; }
  .figures small { display: block; }

  .chart { break-inside: avoid; }
  .chart-row { display: flex; align-items: center; gap: 6pt; margin: 2pt 0; }
  .chart-label { width: 90pt; }
  .chart-value { width: 120pt; }
  .track { position: relative; flex: 1; height: 10pt; }
  .bar { position: absolute; top: 0; bottom: 0; border-radius: 2pt; background: #092955; }
  .baseline { position: absolute; top: -2pt; bottom: -2pt; border-left: 0.5pt solid #555; }

  table { width: 100%; border-collapse: collapse; }
  table.dense { font-size: 7pt; }
  .dense .number, .dense .day { width: 1%; }
  tr { break-inside: avoid; }
  th, td { padding: 2.5pt 3pt; text-align: left; }
  th { background: #092955; color: #FFF; vertical-align: bottom; }
  tbody tr:nth-child(even) { background: #EEF0F3; }
  tbody tr.totals { background: #E0E0E0; font-weight: bold; }
  .number { text-align: right; font-variant-numeric: tabular-nums; }
  .number + .text, .number + .day { padding-left: 7pt; }
  td.day { white-space: nowrap; }
  td.text { max-width: 170pt; overflow-wrap: break-word; }

  table.write-in { margin-top: 8pt; }
  .write-in td { height: 24pt; border: 0.5pt solid #858C97; }
  .write-in td:first-child { font-size: 11pt; font-weight: bold; }
  .write-in th.blank { width: 9%; }
  .write-in th.blank:last-child { width: 20%; }
`;
