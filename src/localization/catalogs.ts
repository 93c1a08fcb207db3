import { ar } from './ar';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { he } from './he';
import { it } from './it';
import type { Language } from './languages';
import type { Catalog } from './types';
import { zh } from './zh';

export const catalogs: { [L in Language]: Catalog<L> } = { ar, de, en, es, fr, he, it, zh };
