/** An option of a select, radio group or filter, in react-admin's shape. */
export interface Choice {
  id: string | number;
  name: string;
}

export function createChoices(labelsById: Record<string, string>): Choice[] {
  return Object.entries(labelsById).map(([id, name]) => ({ id, name }));
}
