export const diaryRefusals = {
  over_24_hours: {
    status: 422,
    en: 'A worker cannot have more than 24 hours in one day.',
    hr: 'Radnik ne može imati više od 24 sata u jednom danu.',
  },
  day_full: {
    status: 422,
    en: '{worker} would have {hours} hours on {day}. The limit is 24 a day, over all projects.',
    hr: '{worker}: zbroj sati za {day} bio bi {hours}. Dnevno su dopuštena najviše 24 sata, na svim projektima zajedno.',
  },
} as const;
