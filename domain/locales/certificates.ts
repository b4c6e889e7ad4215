export const certificatesRefusals = {
  entry_needs_item: {
    status: 422,
    en: 'Work is measured on an item, not on a section.',
    hr: 'Količine se upisuju na stavku, a ne na grupu.',
  },
  period_closed: {
    status: 409,
    en: 'Work is certified up to {day}, so choose a later date. A correction is a negative entry in a later period.',
    hr: 'Radovi su ovjereni do {day} pa odaberite kasniji datum. Ispravak se upisuje kao negativna količina u kasnijem razdoblju.',
  },
  entry_certified: {
    status: 409,
    en: 'This entry is in an approved certificate and cannot change. Correct it with a negative entry in a later period.',
    hr: 'Upis je u ovjerenoj situaciji i ne može se mijenjati. Ispravite ga negativnim upisom u kasnijem razdoblju.',
  },
  sheet_certified: {
    status: 409,
    en: 'This proof sheet is used in an approved certificate and cannot change.',
    hr: 'Dokaznica je dio ovjerene situacije i ne može se mijenjati.',
  },
  item_certified: {
    status: 409,
    en: '“{name}” is in an approved certificate, so its unit and price cannot change.',
    hr: 'Stavka „{name}” je u ovjerenoj situaciji pa joj se jedinica i cijena ne mogu mijenjati.',
  },
  period_starts_early: {
    status: 409,
    en: 'Periods may not overlap or change order. Start after {day}, when certificate {number} ends.',
    hr: 'Razdoblja se ne smiju preklapati ni mijenjati redoslijed. Počnite nakon {day}, kada završava {number}. situacija.',
  },
  period_ends_late: {
    status: 409,
    en: 'Periods may not overlap or change order. End before {day}, when certificate {number} starts.',
    hr: 'Razdoblja se ne smiju preklapati ni mijenjati redoslijed. Završite prije {day}, kada počinje {number}. situacija.',
  },
  certificate_approved: {
    status: 409,
    en: 'This certificate is approved and cannot change.',
    hr: 'Situacija je ovjerena i ne može se mijenjati.',
  },
  certificate_not_last: {
    status: 409,
    en: 'Only the last draft certificate of a bill can be deleted.',
    hr: 'Izbrisati se može samo posljednji nacrt situacije.',
  },
  approve_in_order: {
    status: 409,
    en: 'Approve certificate {number} first.',
    hr: 'Najprije ovjerite {number}. situaciju.',
  },
  entry_unbilled: {
    status: 409,
    en: 'The entry of {day} for “{name}” is in no certificate. Start this period earlier, or change the date of the entry.',
    hr: 'Upis od {day} za stavku „{name}” nije ni u jednoj situaciji. Pomaknite početak razdoblja ili promijenite datum upisa.',
  },
  formula_blocks_approval: {
    status: 422,
    en: 'Invalid formula in the entry of {day} for “{name}”. Correct it before approving.',
    hr: 'Neispravna formula u upisu od {day} za stavku „{name}”. Ispravite je prije ovjere.',
  },
  certificate_changed: {
    status: 409,
    en: 'The amount has changed meanwhile. Check the certificate, then approve it again.',
    hr: 'Iznos se u međuvremenu promijenio. Provjerite situaciju pa je ponovno ovjerite.',
  },
  certificate_invoiced: {
    status: 409,
    en: 'This certificate has an invoice, so it cannot be reopened.',
    hr: 'Za situaciju postoji račun pa se ovjera ne može poništiti.',
  },
  reopen_not_latest: {
    status: 409,
    en: 'Only the latest approved certificate can be reopened.',
    hr: 'Ovjera se može poništiti samo posljednjoj ovjerenoj situaciji.',
  },
  project_certified: {
    status: 409,
    en: 'This project has approved certificates, so it cannot be deleted. Set its status to Closed instead.',
    hr: 'Projekt ima ovjerene situacije pa se ne može izbrisati. Možete mu postaviti status Završen.',
  },
} as const;
