export const invoicesRefusals = {
  invoice_issued: {
    status: 409,
    en: 'Invoice {number} is issued and cannot be changed. Reverse it instead.',
    hr: 'Račun {number} je izdan i ne može se mijenjati. Možete ga stornirati.',
  },
  invoice_not_issued: {
    status: 409,
    en: 'Only an issued invoice can be reversed. A draft can be deleted.',
    hr: 'Stornirati se može samo izdani račun. Nacrt možete izbrisati.',
  },
  invoice_is_reversal: {
    status: 409,
    en: 'A reversal cannot be reversed. Make a new invoice instead.',
    hr: 'Storno se ne može stornirati. Izradite novi račun.',
  },
  invoice_needs_approval: {
    status: 409,
    en: 'Certificate {number} must be approved before it is invoiced.',
    hr: '{number}. situacija mora biti ovjerena prije izdavanja računa.',
  },
  invoice_exists: {
    status: 409,
    en: 'Certificate {number} already has an invoice.',
    hr: 'Za {number}. situaciju već postoji račun.',
  },
  invoice_amount_differs: {
    status: 409,
    en: 'The lines must add up to the amount of certificate {number}. If the certificate has changed, delete this draft and create it again.',
    hr: 'Zbroj stavki mora biti jednak iznosu {number}. situacije. Ako se situacija promijenila, izbrišite ovaj nacrt i izradite ga ponovno.',
  },
  invoice_lines_outdated: {
    status: 409,
    en: 'These lines are not those of certificate {number}, which may have been approved again since.',
    hr: 'Ove stavke ne odgovaraju {number}. situaciji, koja je u međuvremenu možda ponovno ovjerena.',
  },
  project_has_invoices: {
    status: 409,
    en: '“{name}” cannot be deleted, because it has issued invoices. Close it instead.',
    hr: 'Projekt „{name}” ne može se izbrisati jer ima izdane račune. Možete mu postaviti status Završen.',
  },
  vat_mismatch: {
    status: 422,
    en: 'Category S takes a rate of 25, 13 or 5, and AE, E and Z take 0.',
    hr: 'Uz kategoriju S ide stopa 25, 13 ili 5, a uz AE, E i Z stopa 0.',
  },
  zero_rate_unclear: {
    status: 422,
    en: 'Line {line}: a rate of 0 needs a VAT category: AE for reverse charge, E for exempt, or Z for the zero rate.',
    hr: 'Stavka {line}: uz stopu 0 treba kategorija PDV-a: AE za prijenos porezne obveze, E za oslobođenje ili Z za nultu stopu.',
  },
  invalid_payment_ref: {
    status: 422,
    en: 'Use up to three groups of digits, at most 22 characters, after an optional model: HR00 5-2027.',
    hr: 'Upišite do tri skupine znamenki, najviše 22 znaka, po želji s modelom: HR00 5-2027.',
  },
  invoice_incomplete: {
    status: 422,
    en: 'The e-invoice is not complete. {problems}',
    hr: 'eRačun nije potpun. {problems}',
  },
  missing_issue_date: {
    status: 422,
    en: 'The number and issue date are missing. Issue the invoice to get them.',
    hr: 'Nedostaju broj i datum izdavanja. Račun ih dobiva kada ga izdate.',
  },
  missing_lines: {
    status: 422,
    en: 'The invoice needs at least one line.',
    hr: 'Račun mora imati barem jednu stavku.',
  },
  missing_kpd: {
    status: 422,
    en: '{where}: the classification code (KPD) is missing.',
    hr: '{where}: nedostaje KPD oznaka.',
  },
  unknown_kpd: {
    status: 422,
    en: '{where}: {kpd} is not a known classification code (KPD).',
    hr: '{where}: {kpd} nije poznata KPD oznaka.',
  },
  missing_unit_code: {
    status: 422,
    en: '{where}: the unit “{unit}” has no known e-invoice code. Choose another unit, or have an admin add it to the units list.',
    hr: '{where}: jedinica „{unit}” nema UN/ECE oznaku za eRačun. Odaberite drugu jedinicu ili neka je administrator doda u jedinice mjere.',
  },
  seller_outside_vat: {
    status: 422,
    en: '{where}: your company is outside the VAT system, so VAT must be set to exempt.',
    hr: '{where}: vaša tvrtka nije u sustavu PDV-a, pa odaberite oslobođenje od PDV-a.',
  },
  buyer_outside_vat: {
    status: 422,
    en: '{where}: reverse charge needs a buyer in the VAT system.',
    hr: '{where}: prijenos porezne obveze moguć je samo ako je kupac u sustavu PDV-a.',
  },
  implausible_due_date: {
    status: 422,
    en: 'Check the year of the due date.',
    hr: 'Provjerite godinu u datumu dospijeća.',
  },
  implausible_delivery_date: {
    status: 422,
    en: 'Check the year of the delivery date.',
    hr: 'Provjerite godinu u datumu isporuke.',
  },
  implausible_period: {
    status: 422,
    en: 'Check the years in the period of certificate {number}.',
    hr: 'Provjerite godine u razdoblju {number}. situacije.',
  },
  unknown_series: {
    status: 422,
    en: 'Series {series} is not on your company’s list. Choose one of: {listed}.',
    hr: 'Serija {series} nije na popisu vaše tvrtke. Odaberite jednu od: {listed}.',
  },
  missing_buyer: { status: 422, en: 'The buyer is missing.', hr: 'Nedostaje kupac.' },
  buyer_foreign: {
    status: 422,
    en: 'The buyer is abroad. This app issues e-invoices only to Croatian businesses.',
    hr: 'Kupac je iz inozemstva. Ova aplikacija izdaje eRačune samo hrvatskim poslovnim subjektima.',
  },
  buyer_private: {
    status: 422,
    en: 'The buyer is a private person. An e-invoice goes only to a business.',
    hr: 'Kupac je privatna osoba. eRačun se izdaje samo poslovnim subjektima.',
  },
  seller_foreign: {
    status: 422,
    en: 'Only a company in Croatia can issue these e-invoices.',
    hr: 'Ove eRačune može izdavati samo tvrtka sa sjedištem u Hrvatskoj.',
  },
  missing_buyer_oib: {
    status: 422,
    en: 'The buyer’s OIB is missing. An e-invoice goes only to a business, never to a private person.',
    hr: 'Nedostaje OIB kupca. eRačun se izdaje samo poslovnim subjektima, a ne građanima.',
  },
  missing_buyer_name: { status: 422, en: 'The buyer’s name is missing.', hr: 'Nedostaje naziv kupca.' },
  missing_buyer_address: { status: 422, en: 'The buyer’s street is missing.', hr: 'Nedostaje ulica kupca.' },
  missing_buyer_postal_code: {
    status: 422,
    en: 'The buyer’s postal code is missing.',
    hr: 'Nedostaje poštanski broj kupca.',
  },
  missing_buyer_city: { status: 422, en: 'The buyer’s city is missing.', hr: 'Nedostaje mjesto kupca.' },
  missing_seller_name: {
    status: 422,
    en: 'Your company’s name is missing.',
    hr: 'Nedostaje naziv vaše tvrtke.',
  },
  missing_seller_oib: { status: 422, en: 'Your company’s OIB is missing.', hr: 'Nedostaje OIB vaše tvrtke.' },
  missing_seller_address: {
    status: 422,
    en: 'Your company’s street is missing.',
    hr: 'Nedostaje ulica vaše tvrtke.',
  },
  missing_seller_postal_code: {
    status: 422,
    en: 'Your company’s postal code is missing.',
    hr: 'Nedostaje poštanski broj vaše tvrtke.',
  },
  missing_seller_city: {
    status: 422,
    en: 'Your company’s city is missing.',
    hr: 'Nedostaje mjesto vaše tvrtke.',
  },
  missing_seller_iban: {
    status: 422,
    en: 'Your company’s IBAN is missing.',
    hr: 'Nedostaje IBAN vaše tvrtke.',
  },
  missing_operator_name: {
    status: 422,
    en: 'Your own name is missing. An e-invoice names its operator.',
    hr: 'Nedostaje vaše ime i prezime. Na eRačunu se navodi operater.',
  },
  missing_operator_oib: {
    status: 422,
    en: 'Your own OIB is missing. An e-invoice names its operator.',
    hr: 'Nedostaje vaš osobni OIB. Na eRačunu se navodi operater.',
  },
} as const;
