import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { describeFile, getExportDirectory } from './files.js';

// US Letter, in points.
const PORTRAIT_SIZE = { width: 612, height: 792 };
const LANDSCAPE_SIZE = { width: 792, height: 612 };
// iOS takes its margins from this option; Android takes them from the HTML's @page rule.
const MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

async function savePdf(name, { html, isLandscape }) {
  const pageSize = isLandscape ? LANDSCAPE_SIZE : PORTRAIT_SIZE;
  const { uri } = await printToFileAsync({ html, ...pageSize, margins: MARGINS });
  const savedFile = new File(getExportDirectory(), name);
  await new File(uri).move(savedFile, { overwrite: true });
  return describeFile(savedFile);
}

export const printing = { savePdf };
