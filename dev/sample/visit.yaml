# The venue, the hotels and the contacts are fictional; the phone numbers are in a range reserved
# for drama. The attractions are real. `illustration` names a file in illustrations/.

venue:
  id: museum-conference-centre
  name: Museum Conference Centre
  description: Enter by the east gate. Doors open at 08:00.
  lat: 30.0084
  lng: 31.2482
  mapsQuery: Museum Conference Centre, Fustat, Cairo

hotels:
  - id: garden-terrace
    name: Garden Terrace Hotel
    description: A quiet hotel around a palm courtyard, ten minutes on foot from the east gate. Breakfast starts at 06:30 on congress days.
    distanceKm: 0.8
    lat: 30.0133
    lng: 31.2421
    bookingUrl: https://example.com/hotels/garden-terrace

  - id: riverside-palace
    name: Riverside Palace
    description: The faculty hotel, with Nile views and a rooftop pool. A free shuttle leaves for the venue at 07:45 and 08:15.
    distanceKm: 2.4
    lat: 29.9962
    lng: 31.2277
    bookingUrl: https://example.com/hotels/riverside-palace

  - id: citadel-view
    name: Citadel View Guesthouse
    description: Twelve simple rooms in a restored townhouse, with a reduced rate for residents. Book through the organising team.
    distanceKm: 1.9
    lat: 30.0218
    lng: 31.2604

attractions:
  - id: giza-plateau
    name: Giza plateau
    description: The three pyramids and the Sphinx, about 40 minutes away by car. Go when the gates open, and allow half a day.
    illustration: giza-plateau.svg

  - id: nile-felucca
    name: Nile felucca
    description: An hour under sail from the Garden City corniche. The sun sets at about 17:00 in December, so bring a jacket.
    illustration: nile-felucca.svg

  - id: khan-el-khalili
    name: Khan el-Khalili
    description: Lanes of lanterns, copper and spices in a market that dates from the fourteenth century. It is liveliest after dark.
    illustration: khan-el-khalili.svg

  - id: citadel
    name: The Citadel
    description: Saladin's hilltop fortress and the alabaster Mosque of Muhammad Ali, with a view across the whole city.
    illustration: citadel.svg

  - id: cairo-tower
    name: Cairo Tower
    description: A 187-metre lattice shaped like a lotus, on Gezira island. On a clear evening you can see the pyramids from the top.
    illustration: cairo-tower.svg

  - id: coptic-cairo
    name: Coptic Cairo
    description: The Hanging Church, the Coptic Museum and the Roman fortress walls, a short taxi ride from the venue.

contactChannels:
  - kind: whatsapp
    value: '+447700900123'
    label: WhatsApp the organising team

  - kind: phone
    value: '+442079460123'
    label: Call the congress office

  - kind: email
    value: team@example.com
    label: Email the secretariat
