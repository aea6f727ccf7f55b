import { readSampleYaml } from './readSampleFile.mjs';

const logins = readSampleYaml('logins.yaml');

/** Registrations by state: `confirmed`, `checkedIn`, `paymentPending` and `cancelled`. */
export const ATTENDEES = logins.attendees;

/** Console email addresses by role: `organiser` and `checkInStaff`. */
export const CONSOLE_EMAILS = logins.console;
