# Fictional programme. Times are Cairo's; `speakers` lists IDs from ../speakers/.

name: Papyrus Room
room: Library, second floor
sessions:
  - id: newcomers
    title: Welcome for first-time delegates
    type: lecture
    time: { day: 1, start: '09:00', end: '09:30' }
    speakers: [mona-el-sayed]
    description: How to plan your two days.

  - id: first-consultation
    title: The first consultation
    type: lecture
    time: { day: 1, start: '09:30', end: '10:00' }
    speakers: [siobhan-oconnell]
    description: Listening for the concern behind the request.

  - id: body-dysmorphia
    title: Screening for body dysmorphic disorder
    type: lecture
    time: { day: 1, start: '10:00', end: '10:30' }
    speakers: [fiona-cairns]
    description: Short questionnaires, warning signs and a kind way to decline.

  - id: consent
    title: Consent that protects patient and doctor
    type: lecture
    time: { day: 1, start: '10:45', end: '11:15' }
    speakers: [nermine-fouad]
    description: What to say, what to write and how long to wait.

  - id: counterfeits
    title: Spotting counterfeit injectables
    type: lecture
    time: { day: 1, start: '11:15', end: '11:45' }
    speakers: [hoda-kassem]
    description: Packaging, batch checks and the cold chain.

  - id: asepsis
    title: Asepsis and biofilms
    type: lecture
    time: { day: 1, start: '11:45', end: '12:15' }
    speakers: [inas-morsi]
    description: Skin preparation that holds up in the laboratory.

  - id: late-nodules
    title: Late nodules under the microscope
    type: lecture
    time: { day: 1, start: '13:00', end: '13:30' }
    speakers: [farida-sabry]
    description: Granuloma, infection or misplaced product.

  - id: visual-loss
    title: Visual loss after filler
    type: lecture
    time: { day: 1, start: '13:30', end: '14:00' }
    speakers: [youssef-kamel]
    description: Building a referral pathway before you need it.

  - id: toxin-resistance
    title: When toxin stops working
    type: lecture
    time: { day: 1, start: '14:00', end: '14:30' }
    speakers: [jurgen-weiss]
    description: Separating immunity from underdosing.

  - id: male-patient
    title: Treating the male patient
    type: lecture
    time: { day: 1, start: '14:30', end: '15:00' }
    speakers: [tamer-hegazy]
    description: Proportions, doses and expectations.

  - id: bruising
    title: Bruising and anticoagulants
    type: lecture
    time: { day: 1, start: '15:00', end: '15:30' }
    speakers: [khaled-nassar]
    description: What to stop, what never to stop, and what helps afterwards.

  - id: social-media
    title: Social media and medical ethics
    type: panel
    time: { day: 1, start: '15:30', end: '16:15' }
    speakers: [nermine-fouad, fiona-cairns, ehab-sorour]
    description: Before-and-after pictures, influencers and young patients.

  - id: isotretinoin
    title: Procedures during isotretinoin
    type: lecture
    time: { day: 1, start: '16:15', end: '16:45' }
    speakers: [ahmed-mansour]
    description: Which treatments need to wait, and which do not.

  - id: reading-trials
    title: How to read an industry trial
    type: lecture
    time: { day: 1, start: '16:45', end: '17:15' }
    speakers: [grace-whitfield]
    description: Endpoints, blinding and what the abstract leaves out.

  - id: skincare
    title: A three-product skincare routine
    type: lecture
    time: { day: 1, start: '17:15', end: '17:45' }
    speakers: [yasmine-benali]

  - id: vitiligo
    title: Cosmetic procedures in vitiligo
    type: lecture
    time: { day: 1, start: '17:45', end: '18:00' }
    speakers: [heba-mostafa]

  - id: artificial-intelligence
    title: 'Automated skin analysis: useful or a sales tool?'
    type: lecture
    time: { day: 1, start: '18:00', end: '18:30' }
    speakers: [aya-roshdy]
    description: How well the software performs on darker skin.

  - id: paper-pigmentation
    title: 'Free paper: pigmentation after fractional laser'
    type: lecture
    time: { day: 2, start: '09:00', end: '09:15' }
    speakers: [aya-roshdy]
    description: A prospective series from Upper Egypt.

  - id: paper-emergency-kits
    title: 'Free paper: are clinics ready for an occlusion?'
    type: lecture
    time: { day: 2, start: '09:15', end: '09:30' }
    speakers: [mostafa-darwish]
    description: A survey of emergency kits and protocols.

  - id: paper-syringes
    title: 'Free paper: contamination of stored syringes'
    type: lecture
    time: { day: 2, start: '09:30', end: '09:45' }
    speakers: [nada-sharaf]
    description: Culture results from partly used filler.

  - id: paper-discussion
    title: 'Free papers: questions from the jury'
    type: panel
    time: { day: 2, start: '09:45', end: '10:15' }
    speakers: [heba-mostafa, inas-morsi, mona-el-sayed]

  - id: first-paper
    title: Publishing your first paper
    type: lecture
    time: { day: 2, start: '10:15', end: '10:45' }
    speakers: [farida-sabry]
    description: From a case in clinic to an accepted manuscript.

  - id: first-clinic
    title: Opening your first clinic
    type: lecture
    time: { day: 2, start: '10:45', end: '11:15' }
    speakers: [ehab-sorour]
    description: Licensing, staff and which device to buy last.

  - id: travelling-patients
    title: Caring for patients who travel
    type: lecture
    time: { day: 2, start: '11:15', end: '11:45' }
    speakers: [ziad-helmy]
    description: Timing, records and follow-up across borders.

  - id: pregnancy
    title: Aesthetic care in pregnancy and breastfeeding
    type: lecture
    time: { day: 2, start: '11:45', end: '12:15' }
    speakers: [dina-shawky]
    description: What to continue, pause and postpone.

  - id: smile-design
    title: Teeth, lips and the smile
    type: lecture
    time: { day: 2, start: '12:15', end: '12:45' }
    speakers: [shahira-lamey]
    description: When a dentist should treat first.

  - id: local-anaesthetic
    title: Local anaesthetic toxicity
    type: lecture
    time: { day: 2, start: '12:45', end: '13:15' }
    speakers: [sherif-adly]
    description: Safe limits for numbing creams over large areas.

  - id: septum
    title: 'The nose after filler: breathing and blood supply'
    type: lecture
    time: { day: 2, start: '13:15', end: '13:45' }
    speakers: [walid-shaker]

  - id: unhappy-patient
    title: The unhappy patient
    type: lecture
    time: { day: 2, start: '13:45', end: '14:15' }
    speakers: [fiona-cairns, nermine-fouad]
    description: Responding to a complaint in the first 48 hours.

  - id: dark-circles
    title: 'Dark circles: pigment, vessel or shadow'
    type: lecture
    time: { day: 2, start: '14:15', end: '14:45' }
    speakers: [noura-al-harbi]
    description: A bedside classification that guides treatment.

  - id: tattoo-removal
    title: Removing tattoos and permanent make-up
    type: lecture
    time: { day: 2, start: '14:45', end: '15:15' }
    speakers: [thu-ha-nguyen]
    description: Ink colours, test spots and paradoxical darkening.

  - id: supplements
    title: 'Collagen supplements: worth recommending?'
    type: lecture
    time: { day: 2, start: '15:15', end: '15:45' }
    speakers: [lobna-tawfik]
    description: The trials, their sponsors and a practical answer.

  - id: eyebrow-transplant
    title: Eyebrow and beard transplants
    type: lecture
    time: { day: 2, start: '15:50', end: '16:20' }
    speakers: [bassem-wahba]

  - id: careers
    title: 'Ask the faculty: building a career'
    type: panel
    time: { day: 2, start: '16:20', end: '17:05' }
    speakers: [rania-zaki, amara-okafor, matteo-ricci]
    description: An open hour for residents and early-career doctors.
