import type { Language } from '../language';
import type { Resource } from '../models';

/** What each resource is called in a message, such as the one that says what uses a row. */
export const RESOURCE_NAMES: Record<Resource, Record<Language, string>> = {
  companies: { en: 'company', hr: 'tvrtka' },
  members: { en: 'members', hr: 'članovi' },
  units: { en: 'units', hr: 'jedinice mjere' },
  'invoice-series': { en: 'invoice series', hr: 'serije računa' },
  classifications: { en: 'classifications', hr: 'klasifikacije' },
  projects: { en: 'projects', hr: 'projekti' },
  partners: { en: 'partners', hr: 'partneri' },
  boqs: { en: 'bills of quantities', hr: 'troškovnici' },
  'boq-nodes': { en: 'bill rows', hr: 'retci troškovnika' },
  'library-items': { en: 'library items', hr: 'stavke knjižnice' },
  'library-sets': { en: 'sets', hr: 'sklopovi' },
  'library-favourites': { en: 'favourites', hr: 'favoriti' },
  tenders: { en: 'tenders', hr: 'natječaji' },
  'tender-bidders': { en: 'bidders in tenders', hr: 'ponuditelji u natječajima' },
  offers: { en: 'offers', hr: 'ponude' },
  'proof-sheets': { en: 'proof sheets', hr: 'dokaznice mjera' },
  'log-entries': { en: 'log book entries', hr: 'upisi u građevinsku knjigu' },
  certificates: { en: 'certificates', hr: 'situacije' },
  invoices: { en: 'invoices', hr: 'računi' },
  workers: { en: 'workers', hr: 'radnici' },
  machines: { en: 'machines', hr: 'strojevi' },
  'time-entries': { en: 'timesheet entries', hr: 'sati rada' },
  'machine-entries': { en: 'machine hours', hr: 'sati strojeva' },
  'material-entries': { en: 'materials used', hr: 'utrošak materijala' },
  materials: { en: 'materials', hr: 'materijali' },
  stores: { en: 'stores', hr: 'skladišta' },
  'stock-docs': { en: 'stock documents', hr: 'skladišni dokumenti' },
  documents: { en: 'documents', hr: 'dokumenti' },
};
