- name: salmon fillet
  id: salmon-fillet
  plural: salmon fillets
  spellings: [salmon]
  otherNames: [fish]
  short: [fish, fillet]
  aisle: Meat & Seafood
  forms: [boneless]
  classes: [fish]
  families: [fish, salmon]
  fodmap: low
  each: 170 g

- name: smoked salmon
  id: smoked-salmon
  spellings: [cold-smoked salmon]
  otherNames: [lox, fish]
  short: [salmon, fish]
  aisle: Meat & Seafood
  forms: [cured]
  classes: [fish]
  families: [fish, salmon]
  fodmap: low
  cup: 136 g
  each: 20 g
  buy: No sugar in the cure
  buyVital: true

- name: cod fillet
  id: cod-fillet
  plural: cod fillets
  spellings: [cod]
  otherNames: [white fish, fish]
  short: [fish, fillet]
  aisle: Meat & Seafood
  forms: [boneless, unsalted]
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 170 g

- name: halibut fillet
  id: halibut-fillet
  plural: halibut fillets
  spellings: [halibut]
  otherNames: [white fish, fish]
  short: [fish, fillet]
  aisle: Meat & Seafood
  forms: [boneless]
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 170 g

- name: snapper fillet
  id: snapper-fillet
  plural: snapper fillets
  spellings: [snapper, red snapper, red snapper fillet]
  otherNames: [white fish, fish]
  short: [fish, fillet]
  aisle: Meat & Seafood
  forms: [boneless]
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 170 g

- name: whole trout
  id: whole-trout
  plural: whole trout
  spellings: [trout, rainbow trout]
  otherNames: [fish]
  short: [fish]
  aisle: Meat & Seafood
  forms: [bone-in]
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 340 g
  buy: Ask for it scaled and gutted

- name: tuna steak
  id: tuna-steak
  plural: tuna steaks
  spellings: [fresh tuna, ahi tuna]
  otherNames: [fish, yellowfin tuna]
  short: [tuna, fish, steak]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish, tuna]
  fodmap: low
  each: 170 g

- name: shrimp
  id: shrimp
  plural: shrimp
  spellings: [prawn]
  otherNames: [king prawn]
  aisle: Meat & Seafood
  classes: [shellfish]
  families: [shellfish, shrimp, crustaceans]
  fodmap: low
  cup: 145 g
  each: 15 g

- name: sea scallop
  id: sea-scallop
  plural: sea scallops
  spellings: [scallop]
  aisle: Meat & Seafood
  classes: [shellfish]
  families: [shellfish, mollusks]
  fodmap: low
  each: 35 g
  buy: Dry-packed ones brown best

- name: mussels
  id: mussels
  otherNames: [moules]
  aisle: Meat & Seafood
  classes: [shellfish]
  families: [shellfish, mollusks]
  fodmap: low
  cup: 150 g
  each: 20 g
  buy: Alive and tightly shut; cook them within a day
  buyVital: true

- name: clams
  id: clams
  spellings: [littleneck clams]
  otherNames: [vongole, pipis]
  aisle: Meat & Seafood
  classes: [shellfish]
  families: [shellfish, mollusks]
  fodmap: low
  cup: 150 g
  each: 45 g

- name: crabmeat
  id: crabmeat
  spellings: [crab, crab meat]
  aisle: Meat & Seafood
  forms: [precooked]
  classes: [shellfish]
  families: [shellfish, crustaceans]
  fodmap: low
  cup: 135 g
  buy: "Real crab: imitation holds wheat and sugar"
  buyVital: true

- name: canned tuna
  id: canned-tuna
  spellings: [tuna in olive oil]
  otherNames: [tinned tuna, tuna fish, fish]
  short: [tuna, fish]
  aisle: Canned & Jarred
  classes: [fish]
  families: [fish, tuna]
  fodmap: low
  cup: 154 g
  buy: In olive oil or water, with no soy or vegetable broth
  buyVital: true

- name: canned sardines
  id: canned-sardines
  spellings: [sardines]
  otherNames: [tinned sardines, pilchards, fish]
  short: [fish]
  aisle: Canned & Jarred
  classes: [fish]
  families: [fish]
  fodmap: low
  cup: 149 g
  buy: In olive oil or water

- name: anchovy fillet
  id: anchovy-fillet
  plural: anchovy fillets
  spellings: [anchovy]
  aisle: Canned & Jarred
  forms: [cured]
  classes: [fish]
  families: [anchovy, fish]
  fodmap: low
  cup: 135 g
  each: 4 g
  buy: In olive oil

- name: fish sauce
  id: fish-sauce
  otherNames: [nam pla, nuoc mam]
  aisle: Canned & Jarred
  classes: [fish]
  families: [fish]
  hides: [anchovy]
  fodmap: 44 g
  fodmapTypes: [oligosaccharides, polyols]
  cup: 288 g
  liquid: true
  buy: Only anchovies and salt
  buyVital: true
