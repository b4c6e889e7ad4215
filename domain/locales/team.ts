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
} as const;
