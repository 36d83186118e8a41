import type { Command } from 'commander';

export function registerChangeSecretCommand(_program: Command): void {}
