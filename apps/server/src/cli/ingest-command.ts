import type { Command } from 'commander';

export function addIngestCommand(_program: Command): void {}
