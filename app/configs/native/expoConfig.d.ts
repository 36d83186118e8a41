import type { ExpoConfig } from 'expo/config';

export function createExpoConfig(projectRoot: string): ExpoConfig & { extra: { apiUrl?: string } };
