type Croatian<Keys extends string> = Record<Keys, string> & Record<`${string}_few`, string>;

/** One feature's texts. A counted text has `_one` and `_other` forms, and in Croatian `_few` too. */
export const defineTexts = <En extends Record<string, string>>(texts: {
  en: En;
  hr: Croatian<NoInfer<keyof En & string>>;
}): { en: En; hr: Record<string, string> } => texts;
