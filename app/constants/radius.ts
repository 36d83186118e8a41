export const radius = {
  cover: 10,
  button: 12,
  card: 14,
  dialog: 16,
  sheet: 20,
  pill: 999,
} as const;
