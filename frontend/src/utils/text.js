/** Joins the parts that are present: "VW Golf · 2018". */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** "MS" for "Müller & Söhne" */
export function getInitials(name) {
  const initials = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\d]/u) ?? []);
  return initials.slice(0, 2).join('');
}
