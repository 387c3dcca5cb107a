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
  sold: weight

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
  sold: pack of 4 oz
  soldMetric: pack of 100 g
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
  sold: weight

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
  sold: weight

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
  sold: weight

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
  edible: 60%
  sold: weight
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
  sold: weight

- name: shrimp
  id: shrimp
  plural: shrimp
  spellings: [prawn, king prawn, tiger prawn]
  aisle: Meat & Seafood
  classes: [shellfish]
  families: [shellfish, shrimp, crustaceans]
  fodmap: low
  cup: 145 g
  each: 15 g
  sold: weight

- name: sea scallop
  id: sea-scallop
  plural: sea scallops
  spellings: [scallop]
  aisle: Meat & Seafood
  classes: [shellfish]
  families: [shellfish, mollusks]
  fodmap: low
  each: 35 g
  sold: weight
  buy: Dry-packed ones brown best

- name: mussels
  id: mussels
  plural: mussels
  otherNames: [moules]
  aisle: Meat & Seafood
  classes: [shellfish]
  families: [shellfish, mollusks]
  fodmap: low
  cup: 150 g
  each: 20 g
  edible: 30%
  sold: weight
  buy: Live and tightly shut; cook them within a day
  buyVital: true

- name: clams
  id: clams
  plural: clams
  spellings: [littleneck clams]
  otherNames: [vongole, pipis]
  aisle: Meat & Seafood
  classes: [shellfish]
  families: [shellfish, mollusks]
  fodmap: low
  cup: 150 g
  each: 45 g
  edible: 20%
  sold: weight

- name: crabmeat
  id: crabmeat
  spellings: [crab, crab meat, lump crabmeat, lump crab meat, white crabmeat, white crab meat]
  aisle: Meat & Seafood
  forms: [precooked]
  classes: [shellfish]
  families: [shellfish, crustaceans]
  fodmap: low
  cup: 135 g
  sold: weight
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
  sold: can of 5 oz
  soldMetric: can of 145 g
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
  sold: can of 4.25 oz
  soldMetric: can of 120 g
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
  sold: can of 2 oz
  soldMetric: can of 50 g
  buy: In olive oil

- name: fish sauce
  id: fish-sauce
  spellings: [Asian fish sauce]
  otherNames: [nam pla, nuoc mam]
  aisle: Canned & Jarred
  classes: [fish]
  families: [fish]
  hides: [anchovy]
  fodmap: 44 g
  fodmapTypes: [oligosaccharides, polyols]
  cup: 288 g
  liquid: true
  staple: true
  buy: Only anchovies and salt
  buyVital: true

- name: swordfish
  id: swordfish
  plural: swordfish
  spellings: [swordfish steak]
  otherNames: [fish]
  short: [fish, steak]
  aisle: Meat & Seafood
  forms: [boneless]
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 200 g
  sold: weight
  caution: Swordfish is high in mercury. It is not for children, or for anyone pregnant or breastfeeding.

- name: white fish fillet
  id: white-fish-fillet
  plural: white fish fillets
  spellings: [white fish, whitefish fillet]
  otherNames: [fish]
  short: [fish, fillet]
  aisle: Meat & Seafood
  forms: [boneless, unsalted]
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 170 g
  sold: weight
  buy: Cod, haddock, hake or pollock

- name: haddock fillet
  id: haddock-fillet
  plural: haddock fillets
  spellings: [haddock]
  otherNames: [white fish, fish]
  short: [fish, fillet]
  aisle: Meat & Seafood
  forms: [boneless]
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 170 g
  sold: weight

- name: tilapia fillet
  id: tilapia-fillet
  plural: tilapia fillets
  spellings: [tilapia]
  otherNames: [white fish, fish]
  short: [fish, fillet]
  aisle: Meat & Seafood
  forms: [boneless]
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 115 g
  sold: weight

- name: sea bass fillet
  id: sea-bass-fillet
  plural: sea bass fillets
  spellings: [sea bass]
  otherNames: [branzino, white fish, fish]
  short: [fish, fillet, bass]
  aisle: Meat & Seafood
  forms: [boneless]
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 140 g
  sold: weight

- name: sole fillet
  id: sole-fillet
  plural: sole fillets
  spellings: [flounder fillet]
  otherNames: [plaice, white fish, fish]
  short: [fish, fillet, sole, flounder]
  aisle: Meat & Seafood
  forms: [boneless]
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 115 g
  sold: weight

- name: mahi-mahi fillet
  id: mahi-mahi-fillet
  plural: mahi-mahi fillets
  spellings: [mahi-mahi]
  otherNames: [white fish, fish]
  short: [fish, fillet]
  aisle: Meat & Seafood
  forms: [boneless]
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 170 g
  sold: weight

- name: monkfish fillet
  id: monkfish-fillet
  plural: monkfish fillets
  spellings: [monkfish, monkfish tail]
  otherNames: [white fish, fish]
  short: [fish, fillet]
  aisle: Meat & Seafood
  forms: [boneless]
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 200 g
  sold: weight

- name: mackerel fillet
  id: mackerel-fillet
  plural: mackerel fillets
  otherNames: [fish]
  short: [mackerel, fish, fillet]
  aisle: Meat & Seafood
  forms: [boneless]
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 110 g
  sold: weight
  buy: Atlantic, not king mackerel

- name: trout fillet
  id: trout-fillet
  plural: trout fillets
  otherNames: [fish]
  short: [trout, fish, fillet]
  aisle: Meat & Seafood
  forms: [boneless]
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 140 g
  sold: weight

- name: fresh sardine
  id: fresh-sardine
  plural: fresh sardines
  otherNames: [pilchard, fish]
  short: [sardine, fish]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 70 g
  edible: 60%
  sold: weight

- name: squid
  id: squid
  spellings: [calamari, squid tubes]
  aisle: Meat & Seafood
  classes: [shellfish]
  families: [shellfish, mollusks]
  fodmap: low
  cup: 225 g
  sold: weight
  buy: Cleaned and plain, not breaded
  buyVital: true

- name: octopus
  id: octopus
  aisle: Meat & Seafood
  classes: [shellfish]
  families: [shellfish, mollusks]
  fodmap: low
  sold: weight

- name: oyster
  id: oyster
  plural: oysters
  aisle: Meat & Seafood
  classes: [shellfish]
  families: [shellfish, mollusks]
  fodmap: low
  cup: 248 g
  each: 80 g
  edible: 15%
  sold: weight
  caution: Raw oysters are not safe for young children, older adults, or anyone pregnant or with a weak immune system.

- name: lobster tail
  id: lobster-tail
  plural: lobster tails
  short: [lobster]
  aisle: Meat & Seafood
  classes: [shellfish]
  families: [shellfish, crustaceans]
  fodmap: low
  each: 140 g
  edible: 60%
  sold: weight

- name: whole lobster
  id: whole-lobster
  plural: whole lobsters
  spellings: [live lobster]
  short: [lobster]
  aisle: Meat & Seafood
  classes: [shellfish]
  families: [shellfish, crustaceans]
  fodmap: low
  each: 680 g
  edible: 25%
  sold: weight

- name: cooked shrimp
  id: cooked-shrimp
  plural: cooked shrimp
  spellings: [cooked prawn, precooked shrimp]
  short: [shrimp, prawn]
  aisle: Meat & Seafood
  classes: [shellfish]
  families: [shellfish, shrimp, crustaceans]
  fodmap: low
  cup: 145 g
  each: 10 g
  sold: weight

- name: canned salmon
  id: canned-salmon
  otherNames: [tinned salmon, fish]
  short: [salmon, fish]
  aisle: Canned & Jarred
  classes: [fish]
  families: [fish, salmon]
  fodmap: low
  cup: 170 g
  sold: can of 6 oz
  soldMetric: can of 170 g
  buy: Only salmon and salt
  buyVital: true

- name: clam juice
  id: clam-juice
  short: [juice]
  aisle: Canned & Jarred
  classes: [shellfish]
  families: [shellfish, mollusks]
  fodmap: low
  cup: 240 g
  liquid: true
  sold: bottle of 8 fl oz
  soldMetric: bottle of 240 ml
  perishable: true
  buy: Only clams, water and salt
  buyVital: true

- name: salmon steak
  id: salmon-steak
  plural: salmon steaks
  otherNames: [fish]
  short: [salmon, fish, steak]
  aisle: Meat & Seafood
  forms: [bone-in]
  classes: [fish]
  families: [fish, salmon]
  fodmap: low
  each: 225 g
  sold: weight

- name: hake fillet
  id: hake-fillet
  plural: hake fillets
  spellings: [hake]
  otherNames: [white fish, fish]
  short: [fish, fillet]
  aisle: Meat & Seafood
  forms: [boneless]
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 170 g
  sold: weight

- name: smoked haddock
  id: smoked-haddock
  otherNames: [fish]
  short: [haddock, fish]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  sold: weight
  buy: Undyed

- name: smoked mackerel fillet
  id: smoked-mackerel-fillet
  plural: smoked mackerel fillets
  spellings: [smoked mackerel]
  otherNames: [fish]
  short: [mackerel, fish, fillet]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  cup: 140 g
  each: 75 g
  sold: weight
  buy: Only fish and salt
  buyVital: true

- name: smoked trout
  id: smoked-trout
  otherNames: [fish]
  short: [trout, fish]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  cup: 140 g
  sold: weight
  buy: Only fish and salt
  buyVital: true

- name: langoustine
  id: langoustine
  plural: langoustines
  aisle: Meat & Seafood
  classes: [shellfish]
  families: [shellfish, crustaceans]
  fodmap: low
  each: 50 g
  sold: weight

- name: crayfish
  id: crayfish
  plural: crayfish
  spellings: [crawfish]
  aisle: Meat & Seafood
  classes: [shellfish]
  families: [shellfish, crustaceans]
  fodmap: low
  each: 30 g
  sold: weight
