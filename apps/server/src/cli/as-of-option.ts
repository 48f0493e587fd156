import { dayStart } from '@haabaan/core/calendar';
import { InvalidArgumentError, Option } from 'commander';
import { z } from 'zod';

function readMoment(text: string): string {
  if (z.iso.date().safeParse(text).success) return dayStart(text).toISOString();
  for (const candidate of [text, `${text}+07:00`]) {
    const whole = candidate.replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00');
    if (z.iso.datetime({ offset: true }).safeParse(whole).success) return new Date(whole).toISOString();
  }
  throw new InvalidArgumentError('Write it as 2027-01-04 or 2027-01-04T03:00:00+07:00.');
}

/** Gives an ISO time in UTC. A date or time with no offset is Bangkok's. */
export const asOfOption = (): Option =>
  new Option('--as-of <iso>', 'act as at this time; Bangkok time unless it has an offset').argParser(readMoment);
