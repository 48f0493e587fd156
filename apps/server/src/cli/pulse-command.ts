import type { Command } from 'commander';

export function addPulseCommand(_program: Command): void {}
