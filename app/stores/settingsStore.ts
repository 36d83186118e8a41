import { z } from 'zod';
import { create } from 'zustand';

import { openStoredValue } from '../services/storage/appStorage';

const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  /** Hides practice totals, counts and charts. */
  hideNumbers: z.boolean().default(false),
  crashReports: z.boolean().default(true),
});
export type Settings = z.infer<typeof settingsSchema>;

const storedSettings = openStoredValue('settings', settingsSchema);

export const useSettingsStore = create<Settings>(() => settingsSchema.parse({}));

export async function loadSettings(): Promise<void> {
  useSettingsStore.setState((await storedSettings.read()) ?? {});
}

/** Shows the change at once. A failed write takes it back and rejects. */
export async function updateSettings(changes: Partial<Settings>): Promise<void> {
  const previousSettings = useSettingsStore.getState();
  useSettingsStore.setState(changes);
  try {
    await storedSettings.write(useSettingsStore.getState());
  } catch (error) {
    useSettingsStore.setState(previousSettings);
    throw error;
  }
}
