/** Joins the parts that are present: "VW Golf · 2018". */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function getInitials(name) {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map((word) => [...word][0]).join('');
}
