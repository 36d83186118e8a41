import type { ColorRole } from '../../../constants/colors';

export const BUTTON_VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  soft: { background: 'accentSoft', foreground: 'accentText' },
  neutral: { background: 'sunken', foreground: 'text' },
  danger: { background: 'dangerSoft', foreground: 'danger' },
} as const satisfies Record<string, { background: ColorRole; foreground: ColorRole }>;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;
