# Fictional programme. Times are Cairo's; `speakers` lists IDs from ../speakers/.

name: Nile Hall
room: First floor, west wing
sessions:
  - id: lasers-darker-skin
    title: Lasers in darker skin types
    type: lecture
    time: { day: 1, start: '09:00', end: '10:00' }
    speakers: [salma-nour]
    description: Choosing wavelength, pulse duration and cooling for skin types IV to VI.

  - id: post-inflammatory-pigment
    title: Preventing post-inflammatory pigmentation
    type: lecture
    time: { day: 1, start: '10:00', end: '10:20' }
    speakers: [reem-soliman]
    description: Priming and aftercare that lower the risk.

  - id: vascular-occlusion
    title: Managing vascular occlusion
    type: panel
    time: { day: 1, start: '10:30', end: '11:30' }
    speakers: [karim-saleh, layla-haddad]
    description: 'The first hour, minute by minute: recognition, hyaluronidase dosing and when to refer.'

  - id: melasma
    title: Melasma update
    type: lecture
    time: { day: 1, start: '11:40', end: '12:25' }
    speakers: [lucia-diaz, heba-mostafa]
    description: Tranexamic acid, visible-light protection and long-term maintenance.

  - id: day-1-exhibition
    title: Exhibition visit
    type: break
    time: { day: 1, start: '12:25', end: '13:00' }

  - id: laser-physics
    title: Laser physics that changes your settings
    type: lecture
    time: { day: 1, start: '13:00', end: '13:30' }
    speakers: [soren-madsen]
    description: Fluence, spot size and thermal relaxation, with no equations.

  - id: picosecond
    title: Picosecond lasers for pigment
    type: lecture
    time: { day: 1, start: '13:30', end: '14:00' }
    speakers: [thu-ha-nguyen]
    description: Where shorter pulses help, and where Q-switched devices do as well.

  - id: acne-scars
    title: 'Acne scars: subcision and fractional laser'
    type: live_demo
    time: { day: 1, start: '14:00', end: '14:45' }
    speakers: [ahmed-mansour]
    description: Scar-by-scar mapping and a combined treatment in one visit.

  - id: hair-removal
    title: Paradoxical growth after laser hair removal
    type: lecture
    time: { day: 1, start: '14:45', end: '15:05' }
    speakers: [noura-al-harbi]
    description: Risk factors, hormonal work-up and next steps.

  - id: day-1-poster-walk
    title: Poster walk
    type: break
    time: { day: 1, start: '15:05', end: '15:30' }
    description: Authors stand by their posters in the west wing gallery.

  - id: radiofrequency
    title: Radiofrequency microneedling
    type: lecture
    time: { day: 1, start: '15:30', end: '16:00' }
    speakers: [amr-lotfy]
    description: Depth and energy by facial zone, and how to avoid fat loss.

  - id: focused-ultrasound
    title: 'Focused ultrasound: choosing the patient'
    type: lecture
    time: { day: 1, start: '16:00', end: '16:30' }
    speakers: [hana-kim]
    description: Predictors of a visible lift.

  - id: burn-scars
    title: Laser rehabilitation of burn scars
    type: lecture
    time: { day: 1, start: '16:30', end: '17:00' }
    speakers: [alexandra-van-der-merwe, seif-badawi]
    description: Restoring movement and texture with fractional laser and fat grafting.

  - id: keloids
    title: 'Keloids: a stepwise approach'
    type: lecture
    time: { day: 1, start: '17:00', end: '17:30' }
    speakers: [amara-okafor]
    description: From intralesional therapy to excision with adjuvant treatment.

  - id: rosacea
    title: Rosacea and facial redness
    type: lecture
    time: { day: 1, start: '17:30', end: '18:00' }
    speakers: [dina-shawky]
    description: Combining medical treatment with vascular lasers.

  - id: intense-pulsed-light
    title: Intense pulsed light for sun damage
    type: live_demo
    time: { day: 1, start: '18:00', end: '18:30' }
    speakers: [noura-al-harbi]
    description: Filters, passes and endpoints.

  - id: breakfast-devices
    title: 'Breakfast with the faculty: devices'
    type: panel
    time: { day: 2, start: '08:15', end: '08:55' }
    speakers: [salma-nour, thu-ha-nguyen]
    description: Bring a difficult case and discuss it over coffee.

  - id: female-hair-loss
    title: Hair loss in women
    type: lecture
    time: { day: 2, start: '09:00', end: '09:30' }
    speakers: [priya-raman]
    description: A work-up that fits into one consultation.

  - id: scarring-alopecia
    title: 'Scarring alopecia: do not miss it'
    type: lecture
    time: { day: 2, start: '09:30', end: '10:00' }
    speakers: [mariam-ghali, amara-okafor]
    description: Early signs at the hairline and crown.

  - id: hair-transplant
    title: Planning a hairline that ages well
    type: lecture
    time: { day: 2, start: '10:00', end: '10:30' }
    speakers: [faris-khoury, bassem-wahba]
    description: Donor limits and design for young patients.

  - id: platelet-rich-plasma
    title: 'Platelet-rich plasma: what is in the tube'
    type: lecture
    time: { day: 2, start: '10:45', end: '11:15' }
    speakers: [kenji-morita]
    description: Why preparation systems differ, and how that explains conflicting trials.

  - id: polynucleotides
    title: Polynucleotides and skin boosters
    type: lecture
    time: { day: 2, start: '11:15', end: '11:45' }
    speakers: [hana-kim]
    description: Measuring skin quality before and after treatment.

  - id: regenerative-claims
    title: 'Regenerative aesthetics: promise and proof'
    type: panel
    time: { day: 2, start: '11:45', end: '12:45' }
    speakers: [kenji-morita, grace-whitfield, hoda-kassem]
    description: A researcher, a clinician and a pharmacist examine five popular claims.

  - id: cryolipolysis
    title: Cryolipolysis and its complications
    type: lecture
    time: { day: 2, start: '13:15', end: '13:45' }
    speakers: [tamer-hegazy]
    description: Patient selection and paradoxical adipose hyperplasia.

  - id: fat-grafting
    title: Microfat and nanofat grafting
    type: lecture
    time: { day: 2, start: '13:45', end: '14:15' }
    speakers: [hisham-barakat]
    description: Harvesting, processing and realistic retention.

  - id: body-contouring
    title: Body contouring after major weight loss
    type: lecture
    time: { day: 2, start: '14:15', end: '14:45' }
    speakers: [rashid-al-marri]
    description: Where devices end and surgery begins.

  - id: leg-veins
    title: 'Leg veins: sclerotherapy or laser'
    type: lecture
    time: { day: 2, start: '14:45', end: '15:15' }
    speakers: [khaled-nassar]

  - id: day-2-poster-walk
    title: Poster walk
    type: break
    time: { day: 2, start: '15:15', end: '15:50' }
    description: The jury visits the shortlisted posters.

  - id: menopause
    title: Skin through the menopause
    type: lecture
    time: { day: 2, start: '15:50', end: '16:20' }
    speakers: [eleni-pappas]
    description: Collagen, dryness and what hormone therapy changes.

  - id: lightening-creams
    title: Damage from skin-lightening creams
    type: lecture
    time: { day: 2, start: '16:20', end: '16:50' }
    speakers: [samira-abdelrahman]
    description: Recognising steroid dependence and exogenous ochronosis.

  - id: photoprotection
    title: Sunscreen under the Egyptian sun
    type: lecture
    time: { day: 2, start: '16:50', end: '17:10' }
    speakers: [heba-mostafa]
