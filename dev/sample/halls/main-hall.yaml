# Fictional programme. Times are Cairo's; `speakers` lists IDs from ../speakers/.

name: Main Hall
room: Auditorium, ground floor
sessions:
  - id: midface-anatomy
    title: Midface anatomy for safer injections
    type: lecture
    time: { day: 1, start: '09:00', end: '09:45' }
    speakers: [ines-moreau, karim-saleh]
    description: Layer by layer through the fat compartments, retaining ligaments and arteries of the midface, with the planes in which an injection is safest.

  - id: day-1-morning-coffee
    title: Coffee break
    type: break
    time: { day: 1, start: '09:45', end: '10:00' }

  - id: lip-rejuvenation
    title: Lip and perioral rejuvenation
    type: live_demo
    time: { day: 1, start: '10:00', end: '11:00' }
    speakers: [zoe-lindqvist]
    description: A full treatment on stage, from assessment at rest and in speech to the last 0.1 ml.

  - id: day-1-late-morning-break
    title: Short break
    type: break
    time: { day: 1, start: '11:00', end: '11:15' }

  - id: biostimulators
    title: 'Biostimulators: the evidence'
    type: lecture
    time: { day: 1, start: '11:15', end: '12:15' }
    speakers: [grace-whitfield, camila-munoz]
    description: What controlled trials show for poly-L-lactic acid and calcium hydroxylapatite, and what they leave open.

  - id: day-1-lunch
    title: Lunch and Friday prayer
    type: break
    time: { day: 1, start: '12:15', end: '13:00' }
    description: Lunch is served on the garden terrace. Prayer rooms are beside the east gate.

  - id: presidents-address
    title: "President's address: the next ten years"
    type: lecture
    time: { day: 1, start: '13:00', end: '13:30' }
    speakers: [mona-el-sayed]
    description: Training, regulation and research priorities for aesthetic medicine in the region.

  - id: ageing-skeleton
    title: How the facial skeleton ages
    type: lecture
    time: { day: 1, start: '13:30', end: '14:00' }
    speakers: [matteo-ricci]
    description: Bone loss at the orbit, maxilla and mandible, and what it means for soft tissue.

  - id: glabella
    title: 'Toxin in ten minutes: the glabella'
    type: lecture
    time: { day: 1, start: '14:00', end: '14:10' }
    speakers: [rania-zaki]
    description: Five contraction patterns and a dose for each.

  - id: forehead
    title: 'Toxin in ten minutes: the forehead'
    type: lecture
    time: { day: 1, start: '14:10', end: '14:20' }
    speakers: [hana-kim]
    description: Softening lines without dropping the brow.

  - id: crows-feet
    title: "Toxin in ten minutes: crow's feet"
    type: lecture
    time: { day: 1, start: '14:20', end: '14:30' }
    speakers: [youssef-kamel]
    description: Who needs a lower-lid point, and who must not have one.

  - id: gummy-smile
    title: 'Toxin in ten minutes: the gummy smile'
    type: lecture
    time: { day: 1, start: '14:30', end: '14:40' }
    speakers: [shahira-lamey]
    description: Telling muscular from dental causes before injecting.

  - id: masseter
    title: 'Toxin in ten minutes: the masseter'
    type: lecture
    time: { day: 1, start: '14:40', end: '14:50' }
    speakers: [omar-fathy]
    description: Depth, safe borders and paradoxical bulging.

  - id: platysma
    title: 'Toxin in ten minutes: the platysma'
    type: lecture
    time: { day: 1, start: '14:50', end: '15:00' }
    speakers: [lucia-diaz]
    description: Bands, jawline and the dose ceiling in the neck.

  - id: day-1-afternoon-coffee
    title: Coffee break
    type: break
    time: { day: 1, start: '15:00', end: '15:30' }

  - id: tear-trough
    title: 'The tear trough: fill, operate or leave'
    type: live_demo
    time: { day: 1, start: '15:30', end: '16:30' }
    speakers: [youssef-kamel, zoe-lindqvist]
    description: Three patients are assessed on stage. Only one is injected.

  - id: temple
    title: Temple volume in three planes
    type: lecture
    time: { day: 1, start: '16:30', end: '17:00' }
    speakers: [ines-moreau]
    description: Subcutaneous, interfascial and supraperiosteal techniques compared.

  - id: complications-board
    title: 'The complications board: twelve cases we would treat differently today'
    type: panel
    time: { day: 1, start: '17:00', end: '18:00' }
    speakers:
      [
        karim-saleh,
        layla-haddad,
        ines-moreau,
        joao-almeida,
        omar-fathy,
        salma-nour,
        zoe-lindqvist,
        lucia-diaz,
        lukasz-nowak,
        soren-madsen,
        ahmed-mansour,
        hisham-barakat,
      ]
    description: Each panellist brings one case that went wrong, and says what changed in their practice afterwards. Please do not photograph the slides.

  - id: filler-rheology
    title: Choosing a filler by its rheology
    type: lecture
    time: { day: 1, start: '18:00', end: '18:30' }
    speakers: [jurgen-weiss]
    description: Elasticity, cohesivity and swelling, matched to each facial layer.

  - id: welcome-reception
    title: Welcome reception
    type: break
    time: { day: 1, start: '18:30', end: '20:00' }
    description: Drinks and live oud music in the sculpture court. Your badge is your ticket.

  - id: toxin-pharmacology
    title: Why toxin units are not interchangeable
    type: lecture
    time: { day: 2, start: '09:00', end: '09:30' }
    speakers: [jurgen-weiss]
    description: Potency assays, spread and neutralising antibodies.

  - id: lower-face-toxin
    title: Toxin in the lower face and neck
    type: live_demo
    time: { day: 2, start: '09:30', end: '10:15' }
    speakers: [omar-fathy, zoe-lindqvist]
    description: Mapping and treating the depressors, chin and platysma while keeping the smile symmetrical.

  - id: day-2-morning-coffee
    title: Coffee break
    type: break
    time: { day: 2, start: '10:15', end: '10:45' }

  - id: jawline
    title: Jawline and chin in profile
    type: live_demo
    time: { day: 2, start: '10:45', end: '11:30' }
    speakers: [tamer-hegazy]
    description: Projection, width and angle in a male and a female patient.

  - id: liquid-rhinoplasty
    title: "Non-surgical rhinoplasty: a surgeon's warning"
    type: lecture
    time: { day: 2, start: '11:30', end: '12:00' }
    speakers: [emre-yilmaz, walid-shaker]
    description: The noses that should never be filled, and what surgeons find years later.

  - id: filler-or-facelift
    title: Filler or facelift?
    type: panel
    time: { day: 2, start: '12:00', end: '12:45' }
    speakers: [hisham-barakat, ines-moreau, rania-zaki]
    description: Two surgeons and an injector plan the same four faces.

  - id: day-2-lunch
    title: Lunch
    type: break
    time: { day: 2, start: '12:45', end: '13:45' }
    description: Lunch is served on the garden terrace.

  - id: weight-loss-face
    title: The face after weight-loss medication
    type: lecture
    time: { day: 2, start: '13:45', end: '14:30' }
    speakers: [eleni-pappas, lobna-tawfik]
    description: When to treat, when to wait, and how nutrition changes the result.

  - id: overfilled-face
    title: Recognising the overfilled face
    type: lecture
    time: { day: 2, start: '14:30', end: '15:00' }
    speakers: [tomas-dvorak]
    description: What MRI shows about how long filler stays and where it moves.

  - id: practice-marketing
    title: Practice marketing
    type: lecture
    time: { day: 2, start: '15:00', end: '15:20' }
    speakers: [ehab-sorour]
    description: Earning referrals without discounts or filtered photographs.

  - id: day-2-afternoon-coffee
    title: Coffee break
    type: break
    time: { day: 2, start: '15:20', end: '15:50' }

  - id: full-face-plan
    title: A full-face plan with four syringes
    type: live_demo
    time: { day: 2, start: '15:50', end: '16:45' }
    speakers: [joao-almeida, layla-haddad]
    description: Setting priorities when the budget is fixed.

  - id: ancient-cosmetics
    title: 'Kohl, oils and ochre: beauty in ancient Egypt'
    type: lecture
    time: { day: 2, start: '16:45', end: '17:15' }
    speakers: [adel-ramzy]
    description: What the medical papyri prescribed, and which recipes would have worked.

  - id: closing
    title: Awards and closing remarks
    type: panel
    time: { day: 2, start: '17:15', end: '17:45' }
    speakers: [mona-el-sayed, hisham-barakat]
