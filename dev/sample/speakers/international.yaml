# Every person and institution is fictional. `portrait` holds the options of renderPortrait.mjs.

- id: ines-moreau
  fullName: Dr Inès Moreau
  title: Plastic surgeon
  credentials: MD
  affiliation: Institut du Visage Rhône, Lyon
  country: France
  bio: Divides her week between facelift surgery and the dissection room, where she maps the arteries that injectors most need to avoid.

- id: joao-almeida
  fullName: Dr João Almeida
  title: Dermatologist
  credentials: MD, MSc
  affiliation: Clínica Horizonte da Pele, São Paulo
  country: Brazil
  bio: Has scanned every filler patient since 2018 and runs a referral service for ultrasound-guided dissolving.

- id: layla-haddad
  fullName: Dr Layla Haddad
  title: Aesthetic physician
  credentials: MD
  affiliation: Cedar Bay Clinic, Beirut
  country: Lebanon
  bio: A former emergency physician who now trains clinic teams to recognise and treat injection emergencies.

- id: zoe-lindqvist
  fullName: Dr Zoë Lindqvist
  title: Oculoplastic surgeon
  credentials: MD, PhD
  affiliation: Norrsken Eye and Face Clinic, Stockholm
  country: Sweden
  bio: Known for restrained results around the eyes and lips. Her doctorate examined how the perioral muscles age.

- id: lucia-diaz
  fullName: Dr Lucía Díaz
  title: Dermatologist
  credentials: MD, PhD
  affiliation: Instituto Dermatológico Alameda, Madrid
  country: Spain
  bio: Runs a pigment clinic and has led several split-face trials in melasma.
  portrait: { hair: long, color: brown, skin: light, background: teal }

- id: lukasz-nowak
  fullName: Dr Łukasz Nowak
  title: Aesthetic physician
  credentials: MD
  affiliation: Wisła Aesthetic Academy, Kraków
  country: Poland
  bio: Teaches thread lifting, and follows his patients for three years to learn what lasts.

- id: soren-madsen
  fullName: Prof. Søren Madsen
  title: Professor of photomedicine
  credentials: MD, DMSc
  affiliation: Øresund Light Laboratory, Copenhagen
  country: Denmark
  bio: A physicist before he was a dermatologist, he measures what energy devices really deliver to the skin.
  portrait: { hair: short, color: grey, skin: light, background: violet, detail: glasses }

- id: fiona-cairns
  fullName: Dr Fiona Cairns
  title: Consultant psychiatrist
  credentials: MBChB, MRCPsych
  affiliation: Forth Body Image Service, Edinburgh
  country: United Kingdom
  bio: Helps aesthetic clinics screen for body dysmorphic disorder and refer with care.
  portrait: { hair: bob, color: auburn, skin: light, background: teal, detail: glasses }

- id: matteo-ricci
  fullName: Prof. Matteo Ricci
  title: Professor of anatomy
  credentials: MD, PhD
  affiliation: Bologna–Cairo Anatomy Programme
  country: Italy
  bio: Directs the pre-congress cadaveric course and has prepared teaching dissections for thirty years.

- id: hana-kim
  fullName: Dr Hana Kim
  title: Dermatologist
  credentials: MD, PhD
  affiliation: Hangang Skin Research Clinic, Seoul
  country: South Korea
  bio: Works on skin quality, from intradermal toxin to polynucleotides.
  portrait: { hair: bob, color: black, skin: light, background: rose }

- id: amara-okafor
  fullName: Dr Amara Okafor
  title: Dermatologist
  credentials: MBBS, FWACP
  affiliation: Lagoon Dermatology, Lagos
  country: Nigeria
  bio: Treats keloids and hair loss in skin of colour, and campaigns against unregulated lightening creams.
  portrait: { hair: curls, color: black, skin: deep, background: sand }

- id: priya-raman
  fullName: Dr Priya Raman
  title: Trichologist
  credentials: MD
  affiliation: Marina Hair Institute, Chennai
  country: India
  bio: Uses trichoscopy to choose and monitor treatment for women with hair loss.
  portrait: { hair: long, color: black, skin: brown, background: violet }

- id: emre-yilmaz
  fullName: Dr Emre Yılmaz
  title: Facial plastic surgeon
  credentials: MD
  affiliation: Boğaz Rhinoplasty Centre, İstanbul
  country: Türkiye
  bio: A rhinoplasty surgeon who often operates on noses that were filled first.
  portrait: { hair: short, color: brown, skin: light, background: sand, detail: beard }

- id: jurgen-weiss
  fullName: Prof. Jürgen Weiß
  title: Professor of pharmacology
  credentials: MD, PhD
  affiliation: Elbe Neurotoxin Unit, Hamburg
  country: Germany
  bio: Investigates the potency, spread and immunogenicity of botulinum toxins.

- id: noura-al-harbi
  fullName: Dr Noura Al-Harbi
  title: Consultant dermatologist
  credentials: MD
  affiliation: Najd Skin Hospital, Riyadh
  country: Saudi Arabia
  bio: Heads a laser unit and writes safety standards for aesthetic clinics.
  portrait: { hair: hijab, color: navy, skin: tan, background: rose }

- id: rashid-al-marri
  fullName: Dr Rashid Al-Marri
  title: Plastic surgeon
  credentials: MD, FACS
  affiliation: Creekside Surgical Centre, Dubai
  country: United Arab Emirates
  bio: Focuses on body contouring after major weight loss.

- id: grace-whitfield
  fullName: Dr Grace Whitfield
  title: Dermatologic surgeon
  credentials: MD, FAAD
  affiliation: Lakeshore Dermatology, Chicago
  country: United States
  bio: Reviews the evidence for new injectables, and is happiest when a trial has a control group.

- id: thu-ha-nguyen
  fullName: Dr Nguyễn Thu Hà
  title: Laser dermatologist
  credentials: MD, MSc
  affiliation: West Lake Skin Clinic, Hanoi
  country: Vietnam
  bio: Specialises in picosecond lasers for dermal pigment and tattoos.

- id: eleni-pappas
  fullName: Dr Eleni Pappas
  title: Endocrinologist
  credentials: MD, PhD
  affiliation: Aegean Metabolic Clinic, Athens
  country: Greece
  bio: Studies how menopause and weight-loss medication change the skin.

- id: tomas-dvorak
  fullName: Dr Tomáš Dvořák
  title: Radiologist
  credentials: MD
  affiliation: Vltava Imaging Centre, Prague
  country: Czechia
  bio: Identifies old fillers and their complications on ultrasound and MRI.

- id: camila-munoz
  fullName: Dr Camila Muñoz
  title: Aesthetic physician
  credentials: MD
  affiliation: Clínica Cordillera, Bogotá
  country: Colombia
  bio: Combines biostimulators and devices for the neck, hands and body.

- id: yasmine-benali
  fullName: Dr Yasmine Benali
  title: Dermatologist
  credentials: MD
  affiliation: Cabinet Atlas Dermatologie, Casablanca
  country: Morocco
  bio: Has taught chemical peeling across North Africa for fifteen years.

- id: faris-khoury
  fullName: Dr Faris Khoury
  title: Hair restoration surgeon
  credentials: MD
  affiliation: Seven Hills Hair Clinic, Amman
  country: Jordan

- id: siobhan-oconnell
  fullName: Siobhán O'Connell
  title: Aesthetic nurse practitioner
  credentials: RN, MSc
  affiliation: Liffey Aesthetics, Dublin
  country: Ireland
  bio: Designs consent, photography and follow-up routines that busy clinics can keep to.

- id: kenji-morita
  fullName: Dr Kenji Morita
  title: Regenerative medicine researcher
  credentials: MD, PhD
  affiliation: Kamo River Cell Laboratory, Kyoto
  country: Japan
  bio: Tests what commercial exosome and platelet preparations actually contain.

- id: alexandra-van-der-merwe
  fullName: Dr Alexandra van der Merwe-Featherstone
  title: Consultant in aesthetic and reconstructive dermatology
  credentials: MBChB, FCDerm, MMed
  affiliation: Table Bay Centre for Dermatology and Reconstructive Laser Surgery, Cape Town
  country: South Africa
  bio: Rehabilitates burn and surgical scars with lasers and laser-assisted drug delivery.
  portrait: { hair: long, color: blond, skin: light, background: rose }
