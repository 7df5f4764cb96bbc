/** Joins the parts that are there, as in "4 Nov · Comète". */
export const dotted = (...parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(' · ');
