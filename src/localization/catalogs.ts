import { en } from './en';
import type { Language } from './languages';
import type { Catalog } from './types';

export const catalogs: { [L in Language]?: Catalog<L> } = {
  en,
};
