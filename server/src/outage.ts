/** Another service has failed. No code of ours is at fault, so the log leaves out the stack. */
export class Outage extends Error {}
