import axios from 'axios';

import type { Files, PdfRenderer, TemporaryFile } from '../../../src/services';

function createFile(content: BlobPart, fileName: string, mimeType: string): TemporaryFile {
  return { uri: URL.createObjectURL(new Blob([content], { type: mimeType })), fileName, mimeType };
}

export const browserFiles: Files = {
  async writeFile({ fileName, mimeType, base64 }) {
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    return createFile(bytes, fileName, mimeType);
  },

  async downloadFile({ fileName, mimeType, url, headers, onProgress }) {
    const response = await axios.get<Blob>(url, {
      headers,
      responseType: 'blob',
      validateStatus: (status) => status === 200,
      onDownloadProgress: ({ loaded }) => onProgress(loaded),
    });
    return createFile(response.data, fileName, mimeType);
  },

  async deleteFile({ uri }) {
    URL.revokeObjectURL(uri);
  },
};

/** A browser applies `@page` margins only in print. The poster has none. */
const SCREEN_MARGINS = `<style media="screen">
  body { max-width: 174mm; margin: 18mm auto; }
  .suggestions { margin-top: 18mm; }
</style>`;

/** A page cannot write a PDF, so the result is the HTML, which the browser can print. */
export const browserPdfRenderer: PdfRenderer = {
  async renderPdf({ fileName, html }) {
    const content = fileName.startsWith('poster') ? html : html + SCREEN_MARGINS;
    return createFile(content, fileName.replace(/\.pdf$/, '.html'), 'text/html');
  },
};
