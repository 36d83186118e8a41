import type { Command } from 'commander';

export function registerCreateOwnerCommand(_program: Command): void {}
