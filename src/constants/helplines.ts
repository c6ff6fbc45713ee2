import type { HabitCategory } from '@/domain/schemas';

export interface Helpline {
  name: string;
  purpose: string;
  phoneNumber: string;
  isFree: boolean;
  /** The habit categories for which SOS prefers this line to the region's first. */
  categories: readonly HabitCategory[];
}

export interface HelplineRegion {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: string;
  helplines: readonly [Helpline, ...Helpline[]];
}

// docs/release-checklist.md requires a person to confirm every number before a release.
export const HELPLINE_REGIONS: readonly HelplineRegion[] = [
  {
    code: 'AU',
    name: 'Australia',
    helplines: [
      {
        name: 'National Alcohol and Other Drug Hotline',
        purpose: 'Alcohol and drugs',
        phoneNumber: '1800 250 015',
        isFree: true,
        categories: [],
      },
    ],
  },
  {
    code: 'CA',
    name: 'Canada',
    helplines: [
      { name: 'Crisis helpline', purpose: 'In a crisis', phoneNumber: '988', isFree: true, categories: [] },
      { name: 'Quitline', purpose: 'Nicotine', phoneNumber: '1-866-366-3667', isFree: true, categories: ['nicotine'] },
    ],
  },
  {
    code: 'DE',
    name: 'Germany',
    helplines: [
      {
        name: 'TelefonSeelsorge',
        purpose: 'Any distress',
        phoneNumber: '0800 111 0 111',
        isFree: true,
        categories: [],
      },
    ],
  },
  {
    code: 'IN',
    name: 'India',
    helplines: [
      {
        name: 'National de-addiction helpline',
        purpose: 'Addiction',
        phoneNumber: '14446',
        isFree: true,
        categories: [],
      },
    ],
  },
  {
    code: 'IE',
    name: 'Ireland',
    helplines: [
      {
        name: 'HSE Drugs and Alcohol Helpline',
        purpose: 'Weekdays',
        phoneNumber: '1800 459 459',
        isFree: true,
        categories: [],
      },
    ],
  },
  {
    code: 'NZ',
    name: 'New Zealand',
    helplines: [
      {
        name: 'Alcohol Drug Helpline',
        purpose: 'Alcohol and drugs',
        phoneNumber: '0800 787 797',
        isFree: true,
        categories: [],
      },
    ],
  },
  {
    code: 'ZA',
    name: 'South Africa',
    helplines: [
      { name: 'Substance Abuse Helpline', purpose: '24/7', phoneNumber: '0800 12 13 14', isFree: true, categories: [] },
    ],
  },
  {
    code: 'GB',
    name: 'United Kingdom',
    helplines: [
      { name: 'Samaritans', purpose: 'Any distress', phoneNumber: '116 123', isFree: true, categories: [] },
      { name: 'FRANK', purpose: 'Drugs, 24/7', phoneNumber: '0300 123 6600', isFree: false, categories: ['cannabis'] },
      { name: 'Drinkline', purpose: 'Alcohol', phoneNumber: '0300 123 1110', isFree: false, categories: ['alcohol'] },
    ],
  },
  {
    code: 'US',
    name: 'United States',
    helplines: [
      {
        name: 'SAMHSA National Helpline',
        purpose: '24/7',
        phoneNumber: '1-800-662-4357',
        isFree: true,
        categories: [],
      },
      { name: 'Crisis line', purpose: 'In a crisis', phoneNumber: '988', isFree: true, categories: [] },
      { name: 'Quitline', purpose: 'Nicotine', phoneNumber: '1-800-784-8669', isFree: true, categories: ['nicotine'] },
    ],
  },
];

export function findHelplineRegion(regionCode: string | null): HelplineRegion | null {
  return HELPLINE_REGIONS.find(({ code }) => code === regionCode) ?? null;
}

/** Returns the region's line for `category`, else its first, or null in an unlisted region. */
export function findHelpline(regionCode: string | null, category: HabitCategory): Helpline | null {
  const helplines = findHelplineRegion(regionCode)?.helplines;
  if (!helplines) return null;
  return helplines.find(({ categories }) => categories.includes(category)) ?? helplines[0];
}
