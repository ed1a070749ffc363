import { generatePDF } from 'react-native-html-to-pdf';

import type { PdfRenderer } from '../services';
import { moveToTemporaryFile } from './files';

const A4_SIZE_IN_POINTS = { width: 595, height: 842 };

export const pdfRenderer: PdfRenderer = {
  async renderPdf({ fileName, html }) {
    const { filePath } = await generatePDF({
      html,
      ...A4_SIZE_IN_POINTS,
      // The iOS defaults are a grey page with 10 pt of padding and no CSS backgrounds.
      bgColor: '#FFFFFF',
      padding: 0,
      shouldPrintBackgrounds: true,
    });
    // The library's `fileName` option is not used, because Android appends random digits to it.
    return moveToTemporaryFile(filePath, { fileName, mimeType: 'application/pdf' });
  },
};
