import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

type Split<Text extends string, By extends string> = Text extends `${infer First}${By}${infer Rest}`
  ? First | Split<Rest, By>
  : Text;
type PathOf<Pattern extends string> = Pattern extends `${infer Path}?${string}` ? Path : Pattern;
type QueryNames<Pattern extends string> = Pattern extends `${string}?${infer Query}`
  ? Split<Query, '&'>
  : never;
type NameIn<Segment> = Segment extends `:${infer Name}` ? Name : never;
type Filled<Path extends string> = Path extends `${infer Before}:${string}/${infer After}`
  ? `${Before}${string}/${Filled<After>}`
  : Path extends `${infer Before}:${string}`
    ? `${Before}${string}`
    : Path;

/** The props that a pattern gives its screen: `/plan/:id?tab` gives `{ id: string; tab?: string }`. */
type ParamsOf<Pattern extends string> = Record<NameIn<Split<PathOf<Pattern>, '/'>>, string> &
  Partial<Record<QueryNames<Pattern>, string>>;

export type AddressOf<Pattern extends string> = Pattern extends `${infer Path}?${string}`
  ? Filled<Path> | `${Filled<Path>}?${QueryNames<Pattern>}=${string}`
  : Filled<Pattern>;

export type Params = Record<string, string | undefined>;

export interface Route<Pattern extends string = string> {
  pattern: Pattern;
  path: string;
  pathParams: string[];
  queryParams: string[];
  options?: NativeStackNavigationOptions;
  /** Set once `load` has succeeded. */
  screen?: ComponentType<Params>;
  load(): Promise<void>;
}

/** An address pattern, and the screen that takes its parameters as props. */
export function route<Pattern extends string>(
  pattern: Pattern,
  importScreen: () => Promise<ComponentType<ParamsOf<NoInfer<Pattern>>>>,
  options?: NativeStackNavigationOptions,
): Route<Pattern> {
  const [path = '', query] = pattern.split('?');
  const entry: Route<Pattern> = {
    pattern,
    path,
    pathParams: path.split('/').flatMap((segment) => (segment.startsWith(':') ? segment.slice(1) : [])),
    queryParams: query?.split('&') ?? [],
    options,
    async load() {
      entry.screen ??= (await importScreen()) as ComponentType<Params>;
    },
  };
  return entry;
}
