import type { ComponentType } from 'react';

/** A screen gets its route's params as props. `link` is the path that opens it from a notification or `licol://`. */
export type ScreenTable<Params> = {
  [Name in keyof Params]: { screen: ComponentType<PropsFrom<Params[Name]>>; link?: string };
};

type PropsFrom<Params> = [Params] extends [undefined] ? object : NonNullable<Params>;
