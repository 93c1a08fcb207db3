import type { en } from './en';
import type { Language } from './languages';

type English = typeof en;

type PluralCategory = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';

/** The CLDR categories, besides `other`, that a language must provide. */
type RequiredCategory<L extends Language> = L extends 'ar'
  ? 'zero' | 'one' | 'two' | 'few' | 'many'
  : L extends 'zh'
    ? never
    : 'one';

type EnglishPlural = { one: string; other: string };

type PlaceholderName<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}`
  ? Name | PlaceholderName<Rest>
  : never;

/** Any string that contains every placeholder of `Text`, in any order. */
type WithPlaceholders<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}`
  ? `${string}{{${Name}}}${string}` & WithPlaceholders<Rest>
  : string;

type Translated<Node, L extends Language> = Node extends string
  ? WithPlaceholders<Node>
  : Node extends EnglishPlural
    ? Partial<Record<PluralCategory, string>> &
        Record<RequiredCategory<L>, string> & { other: WithPlaceholders<Node['other']> }
    : { [Key in keyof Node]: Translated<Node[Key], L> };

/** All texts of language `L`: the keys and placeholders of English, with the plural forms of `L`. */
export type Catalog<L extends Language> = Translated<English, L>;

type Entry<Node, Path extends string> = Node extends string
  ? { key: Path; placeholder: PlaceholderName<Node> }
  : Node extends EnglishPlural
    ? { key: Path; placeholder: PlaceholderName<Node['other']> | 'count' }
    : { [Key in keyof Node & string]: Entry<Node[Key], `${Path}.${Key}`> }[keyof Node & string];

type EnglishEntry = { [Area in keyof English]: Entry<English[Area], Area> }[keyof English];

type PlaceholdersByKey = { [E in EnglishEntry as E['key']]: E['placeholder'] };

type TranslationKey = keyof PlaceholdersByKey;

/** A key whose text has no placeholder. */
export type PlainTranslationKey = Extract<EnglishEntry, { placeholder: never }>['key'];

export type Translate = <Key extends TranslationKey>(
  key: Key,
  ...values: [PlaceholdersByKey[Key]] extends [never]
    ? []
    : [{ [Name in PlaceholdersByKey[Key]]: Name extends 'count' ? number : string | number }]
) => string;
