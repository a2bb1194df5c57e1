/** Joins the parts that are present with middle dots: "Due Friday · Evening class". */
export function joinCaption(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
