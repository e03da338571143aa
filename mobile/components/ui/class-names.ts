/** Joins the truthy values. Never pass two classes for one property: their order has no effect. */
export function joinClassNames(...classNames: (string | false | null | undefined)[]): string {
  return classNames.filter(Boolean).join(' ');
}
