export const teamRefusals = {
  last_admin: {
    status: 409,
    en: 'A company must keep at least one admin.',
    hr: 'Tvrtka mora imati barem jednog administratora.',
  },
  already_member: {
    status: 409,
    en: 'This address is already a member.',
    hr: 'Ova je adresa već član tvrtke.',
  },
  too_many_members: {
    status: 409,
    en: 'A company can have at most {max} members.',
    hr: 'Tvrtka može imati najviše {max} članova.',
  },
  name_taken: { status: 409, en: '“{name}” is already on the list.', hr: '„{name}” već je na popisu.' },
  invalid_series: {
    status: 422,
    en: 'Use only digits and the letters A to Z, without spaces.',
    hr: 'Upišite samo znamenke i slova od A do Z, bez kvačica i razmaka.',
  },
  last_series: {
    status: 409,
    en: 'A company must keep at least one invoice series.',
    hr: 'Tvrtka mora imati barem jednu seriju računa.',
  },
} as const;
