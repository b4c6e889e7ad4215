import { wordSet } from './atoms';

/** Words that a query may hold and an item may lack. */
export const SMALL_WORDS = wordSet('i ili te u na za od do s sa iz o po uz kod kroz prema / x');

/** How most titles begin, before they say what the item is. */
export const OPENING_WORDS = new Set([
  ...SMALL_WORDS,
  ...wordSet('dobava nabava doprema dostava isporuka prijenos transport ugradnja ugradba montaža postava'),
  ...wordSet('postavljanje polaganje spajanje izrada izvedba materijala gradilište svog sveg potrebnog'),
]);

/** A title that begins so is about taking a thing away, which is seldom what its name is typed for. */
export const REMOVAL_WORDS = wordSet('demontaža rušenje uklanjanje otucanje razbijanje skidanje');
