- name: salmon fillet
  plural: salmon fillets
  spellings: [salmon]
  short: [fish, fillet]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish, salmon]
  fodmap: low
  each: 170 g

- name: smoked salmon
  spellings: [cold-smoked salmon]
  short: [salmon, fish]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish, salmon]
  fodmap: low
  cup: 136 g
  each: 20 g
  buy: No sugar in the cure

- name: cod fillet
  plural: cod fillets
  spellings: [cod]
  short: [fish, fillet]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 170 g

- name: halibut fillet
  plural: halibut fillets
  spellings: [halibut]
  short: [fish, fillet]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 170 g

- name: snapper fillet
  plural: snapper fillets
  spellings: [snapper, red snapper, red snapper fillet]
  short: [fish, fillet]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 170 g

- name: whole trout
  plural: whole trout
  spellings: [trout, rainbow trout]
  short: [fish]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 340 g
  buy: Ask for it scaled and gutted

- name: tuna steak
  plural: tuna steaks
  spellings: [fresh tuna, ahi tuna]
  short: [tuna, fish, steak]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish, tuna]
  fodmap: low
  each: 170 g

- name: shrimp
  plural: shrimp
  spellings: [prawn]
  aisle: Meat & Seafood
  classes: [shellfish]
  families: [shellfish, shrimp]
  fodmap: low
  cup: 145 g
  each: 15 g

- name: sea scallop
  plural: sea scallops
  spellings: [scallop]
  aisle: Meat & Seafood
  classes: [shellfish]
  families: [shellfish]
  fodmap: low
  each: 35 g
  buy: Dry-packed ones brown best

- name: mussels
  aisle: Meat & Seafood
  classes: [shellfish]
  families: [shellfish]
  fodmap: low
  cup: 150 g
  each: 20 g
  buy: Alive and tightly shut; cook them within a day

- name: clams
  spellings: [littleneck clams]
  aisle: Meat & Seafood
  classes: [shellfish]
  families: [shellfish]
  fodmap: low
  cup: 150 g
  each: 45 g

- name: crabmeat
  spellings: [crab, crab meat]
  aisle: Meat & Seafood
  classes: [shellfish]
  families: [shellfish]
  fodmap: low
  cup: 135 g
  buy: "Real crab: imitation holds wheat and sugar"

- name: canned tuna
  spellings: [tuna in olive oil]
  short: [tuna, fish]
  aisle: Canned & Jarred
  classes: [fish]
  families: [fish, tuna]
  fodmap: low
  cup: 154 g
  buy: In olive oil or water, with no soy or vegetable broth

- name: canned sardines
  spellings: [sardines]
  short: [fish]
  aisle: Canned & Jarred
  classes: [fish]
  families: [fish]
  fodmap: low
  cup: 149 g
  buy: In olive oil or water

- name: anchovy fillet
  plural: anchovy fillets
  spellings: [anchovy]
  aisle: Canned & Jarred
  classes: [fish]
  families: [anchovy, fish]
  fodmap: low
  cup: 135 g
  each: 4 g
  buy: In olive oil

- name: fish sauce
  aisle: Canned & Jarred
  classes: [fish]
  families: [anchovy, fish]
  fodmap: 44 g
  cup: 288 g
  liquid: true
  buy: Only anchovies and salt
