import type { AppServices } from '../types/services';

let installedServices: AppServices | undefined;

export function installServices(services: AppServices): void {
  installedServices = services;
}

/** The services that the entry point handed to the app. Call it on use, not on import. */
export function getServices(): AppServices {
  if (!installedServices) {
    throw new Error('getServices() was called before installServices()');
  }
  return installedServices;
}
