export const boqRefusals = {
  boq_locked: {
    status: 409,
    en: 'This bill is locked, so its rows, quantities and prices cannot change.',
    hr: 'Troškovnik je zaključan pa se stavke, količine i cijene ne mogu mijenjati.',
  },
  unlock_needs_admin: {
    status: 403,
    en: 'Only an admin has permission to unlock a bill.',
    hr: 'Samo administrator može otključati troškovnik.',
  },
  price_forbidden: {
    status: 403,
    en: 'Your role does not have permission to change prices.',
    hr: 'Vaša uloga nema ovlasti za promjenu cijena.',
  },
  row_missing: {
    status: 404,
    en: 'This row is not in the bill. It may have been deleted.',
    hr: 'Ovog retka nema u troškovniku. Možda je izbrisan.',
  },
  section_missing: {
    status: 404,
    en: 'That section is not in the bill. It may have been deleted.',
    hr: 'Te grupe nema u troškovniku. Možda je izbrisana.',
  },
  row_exists: {
    status: 409,
    en: 'A row with this id already exists.',
    hr: 'Redak s ovim identifikatorom već postoji.',
  },
  parent_not_section: {
    status: 422,
    en: 'Rows go inside a section, not inside an item.',
    hr: 'Retci se dodaju u grupu, a ne u stavku.',
  },
  parent_not_in_batch: {
    status: 422,
    en: 'A row can name as its parent only an earlier section of the same batch.',
    hr: 'Redak kao nadređenu može navesti samo raniju grupu iz istog unosa.',
  },
  moved_into_itself: {
    status: 422,
    en: 'A section cannot be moved into itself.',
    hr: 'Grupa se ne može premjestiti u samu sebe.',
  },
  too_deep: {
    status: 422,
    en: 'Sections can nest {max} levels deep.',
    hr: 'Grupe mogu imati najviše {max} razina.',
  },
  boq_full: {
    status: 422,
    en: 'A bill holds at most {max} rows.',
    hr: 'Troškovnik može imati najviše {max} redaka.',
  },
  version_has_log: {
    status: 409,
    en: 'This bill has log book entries, so it cannot get a new version.',
    hr: 'Troškovnik ima upise u građevinskoj knjizi pa ne može dobiti novu verziju.',
  },
  classification_cycle: {
    status: 422,
    en: 'A classification cannot be placed under itself.',
    hr: 'Klasifikacija ne može biti podređena samoj sebi.',
  },
} as const;
