import { range } from 'es-toolkit/math';

/** Three to five round values, lowest first, that enclose `low` to `high`. None is closer than `finestStep`. */
export function axisTicks(low: number, high: number, finestStep: number): number[] {
  const roughStep = Math.max(finestStep, (high - low) / 3);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = [1, 2, 5, 10].map((factor) => factor * magnitude).find((each) => each >= roughStep)!;
  const first = Math.max(0, Math.ceil(low / step) - 1);
  return range(first, Math.max(first + 2, Math.ceil(high / step)) + 1).map((index) => index * step);
}
