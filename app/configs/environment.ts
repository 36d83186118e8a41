import Constants from 'expo-constants';
import { z } from 'zod';

const environmentSchema = z.object({
  apiUrl: z.string(),
  /** The platforms for which the provider supplied a Firebase file. */
  firebasePlatforms: z.array(z.string()),
});

/** The settings that `app.config.ts` fixed when the app was built. */
export function readEnvironment(): z.infer<typeof environmentSchema> {
  return environmentSchema.parse(Constants.expoConfig?.extra);
}
