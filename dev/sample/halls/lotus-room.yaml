# Fictional programme. Times are Cairo's; `speakers` lists IDs from ../speakers/.

name: Lotus Room
room: Skills laboratory, first floor
sessions:
  - id: thread-lifting
    title: Thread lifting hands-on
    type: workshop
    time: { day: 1, start: '09:15', end: '10:45' }
    speakers: [lukasz-nowak]
    description: Vectors, entry points and depth, practised on silicone models.

  - id: clinical-photography
    title: Clinical photography
    type: workshop
    time: { day: 1, start: '11:00', end: '12:15' }
    speakers: [malak-hosny, siobhan-oconnell]
    description: Repeatable light, distance and pose. Bring the camera or phone that you use in clinic.

  - id: ultrasound-guided-filler
    title: Ultrasound-guided filler
    type: workshop
    time: { day: 1, start: '13:00', end: '14:30' }
    speakers: [joao-almeida]
    description: Find the facial artery, follow a cannula and inject under direct view on a phantom.

  - id: nerve-blocks
    title: Facial nerve blocks
    type: live_demo
    time: { day: 1, start: '14:30', end: '15:00' }
    speakers: [sherif-adly]
    description: Infraorbital and mental blocks, step by step.

  - id: earlobes
    title: Earlobes and other small areas
    type: live_demo
    time: { day: 1, start: '15:00', end: '15:30' }
    speakers: [rania-zaki]
    description: Small volumes that finish a result.

  - id: cannula
    title: Cannula technique for beginners
    type: workshop
    time: { day: 1, start: '15:30', end: '16:15' }
    speakers: [rania-zaki]
    description: Entry points and tissue planes in groups of six.

  - id: emergency-kit
    title: 'Emergency drill: anaphylaxis in the clinic'
    type: workshop
    time: { day: 1, start: '16:15', end: '17:00' }
    speakers: [sherif-adly, layla-haddad]
    description: A timed simulation, then a check of your own emergency kit list.

  - id: hands
    title: Rejuvenating the hands
    type: live_demo
    time: { day: 1, start: '17:00', end: '17:30' }
    speakers: [camila-munoz]
    description: Diluted biostimulator by cannula.

  - id: hyperhidrosis
    title: Toxin for hyperhidrosis
    type: live_demo
    time: { day: 1, start: '17:30', end: '18:00' }
    speakers: [ziad-helmy]
    description: Starch-iodine mapping and comfortable injection of the palms.

  - id: subcision
    title: Cannula subcision
    type: live_demo
    time: { day: 1, start: '18:00', end: '18:30' }
    speakers: [reem-soliman]
    description: Releasing tethered scars with less bruising.

  - id: breakfast-injectables
    title: 'Breakfast with the faculty: injectables'
    type: panel
    time: { day: 2, start: '08:15', end: '08:55' }
    speakers: [ines-moreau, joao-almeida]
    description: Bring a difficult case and discuss it over coffee.

  - id: chemical-peels
    title: Chemical peels for skin of colour
    type: workshop
    time: { day: 2, start: '09:00', end: '10:15' }
    speakers: [yasmine-benali, reem-soliman]
    description: Priming, endpoints and aftercare for superficial and medium peels.

  - id: intradermal-toxin
    title: Intradermal toxin for pores and oily skin
    type: live_demo
    time: { day: 2, start: '10:15', end: '10:45' }
    speakers: [hana-kim]
    description: Dilution and droplet spacing.

  - id: doppler
    title: Doppler mapping of the face
    type: workshop
    time: { day: 2, start: '10:45', end: '11:45' }
    speakers: [mahmoud-gaber, tomas-dvorak]
    description: Scan a colleague and record the course of their arteries.

  - id: hyaluronidase
    title: Hyaluronidase in practice
    type: workshop
    time: { day: 2, start: '11:45', end: '12:45' }
    speakers: [karim-saleh]
    description: Dilution and dosing for elective correction and for emergencies.

  - id: suturing
    title: Fine suturing for facial wounds
    type: workshop
    time: { day: 2, start: '13:00', end: '13:40' }
    speakers: [seif-badawi]
    description: Eversion and tension on practice pads.

  - id: trichoscopy
    title: Trichoscopy basics
    type: workshop
    time: { day: 2, start: '13:45', end: '14:30' }
    speakers: [priya-raman, mariam-ghali]
    description: Twenty patterns, seen through your own dermatoscope.

  - id: laser-safety
    title: Laser safety for the whole team
    type: workshop
    time: { day: 2, start: '14:30', end: '15:15' }
    speakers: [amr-lotfy, soren-madsen]
    description: Eyewear, plume, test spots and room checks.

  - id: neck-lines
    title: Horizontal neck lines
    type: live_demo
    time: { day: 2, start: '15:15', end: '15:45' }
    speakers: [camila-munoz]
    description: Superficial filler without visible ridges.

  - id: microneedling
    title: Microneedling for stretch marks
    type: live_demo
    time: { day: 2, start: '15:50', end: '16:30' }
    speakers: [reem-soliman]

  - id: thread-removal
    title: Correcting and removing threads
    type: workshop
    time: { day: 2, start: '16:30', end: '17:10' }
    speakers: [lukasz-nowak]
    description: Dimpling, extrusion and asymmetry.
