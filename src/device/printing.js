import { printToFileAsync } from 'expo-print';

// US Letter, in points.
const PORTRAIT_SIZE = { width: 612, height: 792 };
const LANDSCAPE_SIZE = { width: 792, height: 612 };
// iOS takes its margins from this option; Android takes them from the HTML's @page rule.
const MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

export function createPrinting(files) {
  async function savePdf(name, { html, isLandscape }) {
    const pageSize = isLandscape ? LANDSCAPE_SIZE : PORTRAIT_SIZE;
    const { uri } = await printToFileAsync({ html, ...pageSize, margins: MARGINS });
    return files.moveToSavedFiles(name, uri);
  }

  return { savePdf };
}
