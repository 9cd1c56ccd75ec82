import { withHat } from "./edits";
import { type HatChoice, MAX_LINEUP, type Mockup } from "./mockup";

export type MaybeHat = Pick<Mockup, keyof HatChoice>;

export const sameHat = (a: MaybeHat, b: MaybeHat): boolean =>
  a.hatModelId === b.hatModelId && a.colorwayId === b.colorwayId;

/** The lineup less the mockup's own hat, which the editor may have changed to one that is in it. */
export const furtherHats = (mockup: Mockup): HatChoice[] =>
  mockup.lineup.filter((hat) => !sameHat(hat, mockup));

export const isLineupFull = (mockup: Mockup): boolean => furtherHats(mockup).length >= MAX_LINEUP;

export const isInLineup = (mockup: Mockup, hat: HatChoice): boolean =>
  [mockup, ...mockup.lineup].some((other) => sameHat(other, hat));

export function withLineupHat(mockup: Mockup, { hatModelId, colorwayId }: HatChoice): Mockup {
  const hat = { hatModelId, colorwayId };
  if (isInLineup(mockup, hat) || isLineupFull(mockup)) return mockup;
  return { ...mockup, lineup: [...furtherHats(mockup), hat] };
}

export const withoutLineupHat = (mockup: Mockup, hat: HatChoice): Mockup => ({
  ...mockup,
  lineup: furtherHats(mockup).filter((other) => !sameHat(other, hat)),
});

/** Makes a hat of the lineup the one that the editor shows. The hat that was there takes its place. */
export function withMainHat(mockup: Mockup, hat: HatChoice): Mockup {
  const { hatModelId, colorwayId } = mockup;
  const former = hatModelId === null || colorwayId === null ? [] : { hatModelId, colorwayId };
  const lineup = furtherHats(mockup).flatMap((other) => (sameHat(other, hat) ? former : other));
  return { ...withHat(mockup, hat), lineup };
}
