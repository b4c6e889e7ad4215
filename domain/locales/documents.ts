export const documentsRefusals = {
  document_needs_file: {
    status: 403,
    en: 'A document is made by uploading its file to POST /documents.',
    hr: 'Dokument nastaje slanjem datoteke na POST /documents.',
  },
  document_too_large: {
    status: 413,
    en: 'The file is larger than {max} MB.',
    hr: 'Datoteka je veća od {max} MB.',
  },
  document_file_lost: {
    status: 404,
    en: 'The server no longer has the file of this document.',
    hr: 'Poslužitelj više nema datoteku ovog dokumenta.',
  },
} as const;
