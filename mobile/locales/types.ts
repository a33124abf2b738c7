import type { catalogue } from './en';

type English = typeof catalogue;

/** One feature's strings. The other six languages have no singular, so they drop the `_one` forms. */
export type Strings<Feature extends keyof English> = {
  [Key in keyof English[Feature] as Key extends `${string}_one` ? never : Key]: string;
};

export type Catalogue = { [Feature in keyof English]: Strings<Feature> };

export interface LanguagePack {
  catalogue: Catalogue;
  dateLocale: string;
}
