export const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  members: 500,
  boqRows: 50_000,
  sectionLevels: 20,
  libraryItems: 100_000,
  titleLength: 1000,
  descriptionLength: 200_000,
  importedBoqRows: 5000,
  importedLibraryRows: 50_000,
  spreadsheetBytes: 10 * MEGABYTE,
  unpackedSpreadsheetBytes: 200 * MEGABYTE,
  documentBytes: 25 * MEGABYTE,
  editBytes: 128 * MEGABYTE,
} as const;
