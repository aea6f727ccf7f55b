# Every person and institution is fictional. `portrait` holds the options of renderPortrait.mjs.

- id: karim-saleh
  fullName: Prof. Karim Saleh
  title: Professor of dermatology
  credentials: MD, PhD
  affiliation: Nile Valley Skin Institute, Cairo
  country: Egypt
  bio: Leads a clinic for filler complications and has taught facial anatomy for twenty years.

- id: omar-fathy
  fullName: Dr Omar Fathy
  title: Maxillofacial surgeon
  credentials: MD, FRCS
  affiliation: Zamalek Face and Jaw Centre, Cairo
  country: Egypt
  bio: Treats the jawline with both surgery and injectables, and has a special interest in bruxism.

- id: salma-nour
  fullName: Dr Salma Nour
  title: Laser dermatologist
  credentials: MD
  affiliation: Delta Laser Clinic, Mansoura
  country: Egypt
  bio: Studies laser settings for skin types IV to VI and keeps a registry of pigment changes after treatment.

- id: ahmed-mansour
  fullName: د. أحمد منصور
  title: Consultant dermatologist
  credentials: MD
  affiliation: Heliopolis Skin Centre, Cairo
  country: Egypt
  bio: استشاري الأمراض الجلدية، ويهتم بعلاج ندبات حب الشباب في البشرة الداكنة.
  portrait: { hair: short, color: black, skin: tan, background: teal, detail: beard }

- id: mona-el-sayed
  fullName: Prof. Mona El-Sayed
  title: Congress president
  credentials: MD
  affiliation: Nile Valley Skin Institute, Cairo
  country: Egypt
  bio: Founded the congress to give young Egyptian doctors independent training in aesthetic medicine.
  portrait: { hair: hijab, color: wine, skin: tan, background: sand, detail: glasses }

- id: hisham-barakat
  fullName: Prof. Hisham Barakat
  title: Professor of plastic surgery
  credentials: MD, FRCS
  affiliation: Garden City Surgical Hospital, Cairo
  country: Egypt
  bio: Chairs the scientific committee. His practice centres on deep-plane facelifts and fat grafting.
  portrait: { hair: short, color: grey, skin: tan, background: rose, detail: glasses }

- id: dina-shawky
  fullName: Dr Dina Shawky
  title: Dermatologist
  credentials: MD
  affiliation: Maadi Dermatology House, Cairo
  country: Egypt
  bio: Treats acne and rosacea, and builds skincare routines for a hot, dusty climate.
  portrait: { hair: curls, color: brown, skin: tan, background: teal }

- id: youssef-kamel
  fullName: Dr Youssef Kamel
  title: Oculoplastic surgeon
  credentials: MD
  affiliation: Corniche Eye Hospital, Alexandria
  country: Egypt
  bio: Set up an on-call pathway for visual loss after filler injection.

- id: rania-zaki
  fullName: Dr Rania Zaki
  title: Aesthetic physician
  credentials: MBBCh, MSc
  affiliation: New Cairo Aesthetic Studio
  country: Egypt
  bio: Mentors doctors through their first year of injecting.

- id: tamer-hegazy
  fullName: Dr Tamer Hegazy
  title: Plastic surgeon
  credentials: MD
  affiliation: Pyramids View Hospital, Giza
  country: Egypt
  bio: Works on facial and body contouring, with a largely male practice.

- id: heba-mostafa
  fullName: Prof. Heba Mostafa
  title: Professor of dermatology
  credentials: MD
  affiliation: Upper Egypt Skin Hospital, Assiut
  country: Egypt
  bio: Researches vitiligo, melasma and photoprotection under strong sun.

- id: sherif-adly
  fullName: Dr Sherif Adly
  title: Anaesthetist
  credentials: MD
  affiliation: Garden City Surgical Hospital, Cairo
  country: Egypt
  bio: Teaches facial nerve blocks and resuscitation for outpatient clinics.

- id: mariam-ghali
  fullName: Dr Mariam Ghali
  title: Dermatologist
  credentials: MD
  affiliation: Heliopolis Skin Centre, Cairo
  country: Egypt
  bio: Runs a hair clinic with an interest in scarring alopecia.

- id: khaled-nassar
  fullName: Dr Khaled Nassar
  title: Vascular surgeon
  credentials: MD
  affiliation: Canal Vein Clinic, Ismailia
  country: Egypt
  bio: Treats leg veins by sclerotherapy and laser.

- id: nermine-fouad
  fullName: Dr Nermine Fouad
  title: Medico-legal adviser
  credentials: MD, LLM
  affiliation: Cairo Clinical Governance Forum
  country: Egypt
  bio: Advises doctors on consent, advertising and complaints.

- id: amr-lotfy
  fullName: Dr Amr Lotfy
  title: Laser dermatologist
  credentials: MD
  affiliation: Delta Laser Clinic, Mansoura
  country: Egypt
  bio: Trains laser operators and audits device safety.
  portrait: { hair: short, color: black, skin: brown, background: sand }

- id: farida-sabry
  fullName: Dr Farida Sabry
  title: Dermatopathologist
  credentials: MD
  affiliation: Nile Valley Skin Institute, Cairo
  country: Egypt
  bio: Reads the biopsies of nodules that appear long after an injection.

- id: walid-shaker
  fullName: Dr Walid Shaker
  title: Ear, nose and throat surgeon
  credentials: MD
  affiliation: Corniche Facial Surgery, Alexandria
  country: Egypt

- id: aya-roshdy
  fullName: Dr Aya Roshdy
  title: Dermatology resident
  credentials: MBBCh
  affiliation: Upper Egypt Skin Hospital, Assiut
  country: Egypt
  portrait: { hair: hijab, color: green, skin: brown, background: violet }

- id: samira-abdelrahman
  fullName: د. سميرة عبد الرحمن
  title: Consultant dermatologist
  credentials: MD
  affiliation: Tanta Skin and Laser Clinic
  country: Egypt
  bio: Treats the side effects of steroid-containing lightening creams.

- id: mahmoud-gaber
  fullName: Dr Mahmoud Gaber
  title: Radiologist
  credentials: MD
  affiliation: Dokki Imaging Centre, Giza
  country: Egypt
  bio: Teaches facial Doppler ultrasound to doctors who have never held a probe.

- id: lobna-tawfik
  fullName: Dr Lobna Tawfik
  title: Clinical nutritionist
  credentials: MD, MSc
  affiliation: Maadi Metabolic Clinic, Cairo
  country: Egypt
  bio: Supports patients through medical weight loss and the year after it.

- id: ziad-helmy
  fullName: Dr Ziad Helmy
  title: Aesthetic physician
  credentials: MBBCh
  affiliation: Red Sea Aesthetics, Hurghada
  country: Egypt
  bio: Plans treatment for patients who travel and cannot easily return for review.

- id: inas-morsi
  fullName: Prof. Inas Morsi
  title: Professor of microbiology
  credentials: MD, PhD
  affiliation: Pharos Infection Laboratory, Alexandria
  country: Egypt
  bio: Studies biofilms and infection control in outpatient procedures.

- id: bassem-wahba
  fullName: Dr Bassem Wahba
  title: Hair restoration surgeon
  credentials: MD
  affiliation: Nasr City Hair Centre, Cairo
  country: Egypt
  bio: Performs scalp, beard and eyebrow transplants.

- id: reem-soliman
  fullName: Dr Reem Soliman
  title: Dermatologist
  credentials: MD
  affiliation: Luxor Skin Clinic
  country: Egypt
  bio: Uses peels and microneedling where lasers are out of reach.

- id: adel-ramzy
  fullName: Prof. Adel Ramzy
  title: Emeritus professor of anatomy
  credentials: MD, PhD
  affiliation: Bologna–Cairo Anatomy Programme
  country: Egypt
  bio: Writes on the history of medicine and cosmetics in ancient Egypt.

- id: shahira-lamey
  fullName: Dr Shahira Lamey
  title: Prosthodontist
  credentials: BDS, PhD
  affiliation: Zamalek Face and Jaw Centre, Cairo
  country: Egypt
  bio: Plans the teeth and the lips together.

- id: mostafa-darwish
  fullName: Dr Mostafa Darwish
  title: Dermatology resident
  credentials: MBBCh
  affiliation: Nile Valley Skin Institute, Cairo
  country: Egypt

- id: nada-sharaf
  fullName: Dr Nada Sharaf
  title: Research fellow
  credentials: MBBCh, MSc
  affiliation: Pharos Infection Laboratory, Alexandria
  country: Egypt

- id: ehab-sorour
  fullName: Dr Ehab Sorour
  title: Clinic director
  credentials: MD, MBA
  affiliation: New Cairo Aesthetic Studio
  country: Egypt
  bio: Has opened three clinics and talks frankly about the one that closed.

- id: malak-hosny
  fullName: Malak Hosny
  title: Medical photographer
  country: Egypt
  bio: Sets up repeatable clinical photography in small rooms.

- id: hoda-kassem
  fullName: Dr Hoda Kassem
  title: Clinical pharmacist
  credentials: PharmD
  affiliation: Cairo Clinical Governance Forum
  country: Egypt
  bio: Traces counterfeit injectables and teaches cold-chain handling.

- id: seif-badawi
  fullName: Dr Seif Badawi
  title: Plastic surgeon
  credentials: MD
  affiliation: Nubia Reconstructive Unit, Aswan
  country: Egypt
  bio: Reconstructs burns and uses fat grafting to soften scars.
