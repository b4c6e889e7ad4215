export const libraryRefusals = {
  library_full: {
    status: 422,
    en: 'A library holds at most {max} items.',
    hr: 'Knjižnica može imati najviše {max} stavki.',
  },
  item_in_set: {
    status: 409,
    en: '“{name}” is part of the set “{set}”. Take it out of the set first, or archive it instead.',
    hr: 'Stavka „{name}” dio je sklopa „{set}”. Najprije je uklonite iz sklopa ili je arhivirajte.',
  },
} as const;
