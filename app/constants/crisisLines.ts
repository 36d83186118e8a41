interface RegionalCrisisLine {
  name: string;
  phone: string;
  /** Where the same service takes text messages. */
  textNumber?: string;
}

interface RegionalHelp {
  emergencyPhone: string;
  /** Only lines that answer at every hour. */
  lines: RegionalCrisisLine[];
  /** A service that takes text messages but no calls. */
  textLine?: { keyword: string; number: string };
}

/** ISO 3166-1 codes, in the order in which the help screen offers them. */
export const HELP_REGIONS = ['AU', 'CA', 'IE', 'NZ', 'GB', 'US'] as const;
export type HelpRegion = (typeof HELP_REGIONS)[number];

export const HELPLINE_DIRECTORY_URL = 'https://findahelpline.com';

/** Numbers and hours change: check each against its operator's website before a release. */
export const REGIONAL_HELP: Record<HelpRegion, RegionalHelp> = {
  AU: {
    emergencyPhone: '000',
    lines: [{ name: 'Lifeline', phone: '13 11 14', textNumber: '0477 13 11 14' }],
  },
  CA: {
    emergencyPhone: '911',
    lines: [{ name: '9-8-8 Suicide Crisis Helpline', phone: '988', textNumber: '988' }],
  },
  IE: {
    emergencyPhone: '112',
    lines: [
      { name: 'Samaritans', phone: '116 123' },
      { name: 'Pieta', phone: '1800 247 247' },
    ],
    textLine: { keyword: 'HELLO', number: '50808' },
  },
  NZ: {
    emergencyPhone: '111',
    lines: [{ name: 'Need to talk?', phone: '1737', textNumber: '1737' }],
  },
  GB: {
    emergencyPhone: '999',
    lines: [{ name: 'Samaritans', phone: '116 123' }],
    textLine: { keyword: 'SHOUT', number: '85258' },
  },
  US: {
    emergencyPhone: '911',
    lines: [{ name: '988 Suicide & Crisis Lifeline', phone: '988', textNumber: '988' }],
  },
};
