# Test logins. Every person is fictional, and sign-in codes go to the local SMTP sink.

attendees:
  confirmed:
    registrationId: REG-20418
    fullName: Dr Nadia Hassan
    email: nadia@example.com
    category: Physician
    products: [congress, masterclass]
    status: confirmed

  checkedIn:
    registrationId: REG-20377
    fullName: Dr Tarek Aziz
    email: tarek@example.com
    category: Physician
    products: [congress, cadaveric_course]
    status: confirmed
    checkInTime: '08:42' # Day 1, Cairo time

  paymentPending:
    registrationId: REG-20562
    fullName: Dr Mona Ragab
    email: mona@example.com
    category: Resident
    products: [congress]
    status: pending_payment

  cancelled:
    registrationId: REG-20109
    fullName: Dr Elif Kaya
    email: elif@example.com
    category: Physician
    products: [congress]
    status: cancelled

console:
  organiser: organiser@example.com
  checkInStaff: door@example.com
