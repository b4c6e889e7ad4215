export const libraryRefusals = {
  library_full: {
    status: 422,
    en: 'A library holds at most {max} items.',
    hr: 'Knjižnica može imati najviše {max} stavki.',
  },
} as const;
