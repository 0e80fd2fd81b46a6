import { z } from 'zod';

/** The server keeps only a hash, so it gives the address once. */
export const calendarLink = z.object({ id: z.string(), url: z.string() });
export type CalendarLink = z.infer<typeof calendarLink>;

export const calendarLinkStatus = z.object({
  id: z.string().nullable().describe('Of the address that works now, if there is one'),
});
export type CalendarLinkStatus = z.infer<typeof calendarLinkStatus>;
