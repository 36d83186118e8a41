export const RADIUS = {
  control: '12px',
  card: '14px',
  dialog: '16px',
  pill: '999px',
} as const;
