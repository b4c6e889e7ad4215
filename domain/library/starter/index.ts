// The three data files are model-written, and no estimator has reviewed them.
// The sample bill's prices and the sets' factors are examples.
import items from './items.json';
import sampleBill from './sample-bill.json';
import sets from './sets.json';

interface StarterItem {
  code: string;
  category: string;
  short_text: string;
  description: string;
  unit: string;
  /** KPD 2025. */
  classification_code: string;
}

interface StarterSet {
  name: string;
  unit: string;
  lines: { code: string; factor: string }[];
}

interface SampleSection {
  section: string;
  lines: { code: string; quantity: string; unit_price: string }[];
}

export const STARTER_ITEMS: StarterItem[] = items;
export const STARTER_SETS: StarterSet[] = sets;
/** A single-storey house of about 100 m², priced in euros. */
export const SAMPLE_BILL: SampleSection[] = sampleBill;
