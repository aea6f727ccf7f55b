# A fictional congress. Its dates come from the Day 1 date given to loadSampleContent.mjs.

id: cairo-aesthetic-medicine-congress
name: Cairo Aesthetic Medicine Congress
timeZone: Africa/Cairo

# Files in halls/, in display order.
halls: [main-hall, nile-hall, lotus-room, papyrus-room]

# `days` counts from the congress: 1 is Day 1, and 0 is the day before it.
products:
  - id: congress
    kind: congress
    title: Congress
    days: { first: 1, last: 2 }
    description: Both days in every hall, with the exhibition, lunch and coffee breaks.
    registrationUrl: https://example.com/register/congress

  - id: cadaveric-course
    kind: cadaveric_course
    title: Pre-congress cadaveric course
    days: { first: 0, last: 0 }
    description: Facial dissection and injection anatomy in small groups.
    registrationUrl: https://example.com/register/cadaveric-course

  - id: masterclass
    kind: masterclass
    title: Advanced masterclass
    days: { first: 3, last: 3 }
    description: Full-face assessment and live treatment with the international faculty.
    registrationUrl: https://example.com/register/masterclass
