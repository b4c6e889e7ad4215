export const tendersRefusals = {
  tender_awarded: {
    status: 409,
    en: 'The tender is awarded, so its bidders and offers cannot change. An admin can withdraw the award.',
    hr: 'Posao je dodijeljen, pa se ponuditelji i ponude više ne mogu mijenjati. Administrator može poništiti dodjelu.',
  },
  award_needs_winner: {
    status: 422,
    en: 'An awarded tender names its winner, and no other does. Send status and awarded_partner_id together.',
    hr: 'Odabranog ponuditelja ima samo dodijeljeni natječaj. Pošaljite zajedno status i awarded_partner_id.',
  },
  not_a_tender_item: {
    status: 422,
    en: 'This row is not an item of the tender.',
    hr: 'Ovaj redak nije stavka natječaja.',
  },
  no_prices_matched: {
    status: 422,
    en: 'The file has no unit price for any item of this tender. Check that it is the sheet which the bidder filled in.',
    hr: 'U datoteci nema jedinične cijene ni za jednu stavku ovog natječaja. Provjerite je li to troškovnik koji je ponuditelj ispunio.',
  },
} as const;

/** What to check in a row of a bidder's returned sheet. */
export const OFFER_REASONS = {
  unmatched: {
    en: 'It matches no item of the tender, so it is not counted.',
    hr: 'Ne odgovara nijednoj stavci natječaja, pa nije uračunat.',
  },
  quantity_changed: {
    en: 'The quantity is {theirs} instead of {ours}. The total uses {ours}.',
    hr: 'Količina je {theirs} umjesto {ours}. U zbroj ulazi {ours}.',
  },
  unit_changed: {
    en: 'The unit is {theirs} instead of {ours}, so the price was not taken.',
    hr: 'Jedinica mjere je {theirs} umjesto {ours}, pa cijena nije preuzeta.',
  },
  matched_by_order: {
    en: 'Several items read just like it and the sheet was sorted, so it was matched by order. Check its price.',
    hr: 'Više stavki glasi jednako, a tablica je presložena, pa je povezana po redoslijedu. Provjerite cijenu.',
  },
  text_changed: {
    en: 'The text is not that of the tender. Check what is offered.',
    hr: 'Opis se razlikuje od onoga u natječaju. Provjerite što je ponuđeno.',
  },
} as const;

export const BIDDERS_SHEET = {
  en: {
    name: 'Offer',
    deadline: 'Offers are due by',
    request: 'Fill in the unit prices, in EUR without VAT. Leave blank what you do not offer.',
    number: 'No.',
    description: 'Description',
    unit: 'Unit',
    quantity: 'Quantity',
    price: 'Unit price',
    amount: 'Amount',
    total: 'TOTAL',
  },
  hr: {
    name: 'Ponuda',
    deadline: 'Rok za dostavu ponuda:',
    request: 'Upišite jedinične cijene u eurima, bez PDV-a. Stavke koje ne nudite ostavite praznima.',
    number: 'R. br.',
    description: 'Opis stavke',
    unit: 'Jed. mjere',
    quantity: 'Količina',
    price: 'Jed. cijena',
    amount: 'Iznos',
    total: 'UKUPNO',
  },
} as const;
