import { ATTENDEES, CONSOLE_EMAILS } from '../sample/testLogins.mjs';

const LABEL_WIDTH = 20;

/** Prints the addresses, test logins and API keys of a running development stack. */
export function printDevSummary({ apiPort, expoPort, startDate, databaseName, secrets }) {
  printSection('Congress Agenda, with a fictional sample congress', {
    'Browser preview': `http://localhost:${expoPort}`,
    Phone: "scan Expo's QR code, on the same network",
    'Organiser console': `http://localhost:${apiPort}/console`,
    API: `http://localhost:${apiPort}`,
    Database: databaseName,
    'Day 1': startDate,
  });
  printSection('App logins (sign-in codes are printed here)', {
    Confirmed: ATTENDEES.confirmed.email,
    'Checked in': ATTENDEES.checkedIn.email,
    'Payment pending': ATTENDEES.paymentPending.email,
    Cancelled: ATTENDEES.cancelled.email,
  });
  printSection('Console logins', {
    Organiser: CONSOLE_EMAILS.organiser,
    'Check-in staff': CONSOLE_EMAILS.checkInStaff,
  });
  printSection('API keys', {
    ADMIN_API_KEY: secrets.ADMIN_API_KEY,
    CHECK_IN_API_KEY: secrets.CHECK_IN_API_KEY,
  });
  console.log();
}

function printSection(title, valuesByLabel) {
  console.log(`\n${title}`);
  for (const [label, value] of Object.entries(valuesByLabel)) {
    console.log(`  ${label.padEnd(LABEL_WIDTH)}${value}`);
  }
}
