- name: salmon fillet
  id: salmon-fillet
  plural: salmon fillets
  spellings: [salmon]
  sorts: [king salmon fillet, side of salmon, salmon side]
  otherNames: [fish]
  short: [fish, fillet]
  aisle: Meat & Seafood
  forms: [boneless]
  classes: [fish]
  families: [fish, salmon]
  fodmap: low
  cup: 225 g
  each: 170 g
  otherSizes: [side, whole]
  sold: weight

- name: smoked salmon
  id: smoked-salmon
  spellings: [cold-smoked salmon]
  sorts: [smoked salmon trimmings]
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

- name: hot-smoked salmon
  id: hot-smoked-salmon
  spellings: [kippered salmon]
  short: [salmon, fish]
  aisle: Meat & Seafood
  forms: [cured]
  classes: [fish]
  families: [fish, salmon]
  fodmap: low
  cup: 136 g
  sold: pack of 4 oz
  soldMetric: pack of 100 g
  buy: No sugar in the cure
  buyVital: true

- name: cod fillet
  id: cod-fillet
  plural: cod fillets
  spellings: [cod, codfish, codfish fillet]
  sorts: [cod loin, scrod fillet]
  otherNames: [white fish, fish]
  short: [fish, fillet]
  aisle: Meat & Seafood
  forms: [boneless, unsalted]
  classes: [fish]
  families: [fish]
  fodmap: low
  cup: 225 g
  each: 170 g
  otherSizes: [whole]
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
  sorts: [brook trout, brown trout]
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
  spellings: [fresh tuna, ahi tuna, raw tuna]
  sorts: [tuna loin]
  otherNames: [fish, yellowfin tuna]
  short: [tuna, fish, steak]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish, tuna]
  fodmap: low
  cup: 225 g
  each: 170 g
  otherSizes: [loin]
  sold: weight

- name: shrimp
  id: shrimp
  plural: shrimp
  spellings: [prawn]
  sorts: [king prawns, tiger prawns, spot prawns, rock shrimp, tiger shrimp]
  aisle: Meat & Seafood
  classes: [shellfish]
  families: [shellfish, shrimp, crustaceans]
  fodmap: low
  cup: 145 g
  each: 15 g
  otherSizes: [rock, Madagascan, 10 per pound, 12 per pound, head-on, with heads]
  sold: weight

- name: sea scallop
  id: sea-scallop
  plural: sea scallops
  spellings: [scallop, king scallop, diver scallop, dry sea scallop]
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
  spellings: [hard-shell clams, hard-shelled clams]
  sorts: [littleneck clams, cherrystone clams, Manila clams, chowder clams, surf clams, steamer clams, quahog clams, palourde clams, little neck clams]
  otherNames: [vongole, pipis]
  aisle: Meat & Seafood
  classes: [shellfish]
  families: [shellfish, mollusks]
  fodmap: low
  cup: 150 g
  each: 45 g
  otherSizes: [cherrystone, chowder, quahog, surf, Manila, palourde, vongole, large]
  edible: 20%
  sold: weight

- name: clam meat
  id: clam-meat
  spellings: [shucked clams, chopped clams, minced clams]
  aisle: Meat & Seafood
  classes: [shellfish]
  families: [shellfish, mollusks]
  fodmap: low
  cup: 225 g
  sold: weight

- name: crabmeat
  id: crabmeat
  spellings: [crab, crab meat]
  sorts: [lump crabmeat, lump crab meat, white crabmeat, white crab meat, brown crabmeat, brown crab meat, claw crabmeat, Dungeness crabmeat, spider crab meat, crab claw meat, blue crab meat, blue crabmeat, backfin crabmeat, king crab meat]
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
  spellings: [canned tuna steak]
  sorts: [tuna in olive oil]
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
  spellings: [anchovy, flat anchovy fillet, flat anchovy, flat fillet of anchovy]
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
  spellings: [Asian fish sauce, nam pla, nuoc mam]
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
  plural: swordfish steaks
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
  spellings: [white fish]
  sorts: [whitefish fillets]
  otherNames: [fish]
  short: [fish, fillet]
  aisle: Meat & Seafood
  forms: [boneless, unsalted]
  classes: [fish]
  families: [fish]
  fodmap: low
  cup: 225 g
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
  sorts: [lemon sole fillets, Dover sole fillets, gray sole fillets, petrale sole fillets]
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
  spellings: [mahi-mahi, mahimahi fillet]
  otherNames: [white fish, fish]
  short: [fish, fillet, mahi]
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
  spellings: [monkfish]
  sorts: [monkfish tail]
  otherNames: [white fish, fish]
  short: [fish, fillet]
  aisle: Meat & Seafood
  forms: [boneless]
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 200 g
  otherSizes: [tail]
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
  spellings: [rainbow trout fillet]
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
  plural: squid
  spellings: [calamari, squid bodies and tentacles]
  sorts: [squid tubes, squid bodies, calamari bodies]
  aisle: Meat & Seafood
  classes: [shellfish]
  families: [shellfish, mollusks]
  fodmap: low
  cup: 225 g
  each: 100 g
  otherSizes: [large]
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
  sorts: [rock oysters, Pacific oysters]
  aisle: Meat & Seafood
  classes: [shellfish]
  families: [shellfish, mollusks]
  fodmap: low
  cup: 248 g
  each: 80 g
  edible: 15%
  sold: weight
  caution: Raw oysters are not safe for young children, older adults, or anyone pregnant or with a weak immune system.

- name: shucked oyster
  id: shucked-oyster
  plural: shucked oysters
  spellings: [oyster meat]
  aisle: Meat & Seafood
  forms: [canned, shelled]
  classes: [shellfish]
  families: [shellfish, mollusks]
  fodmap: low
  cup: 250 g
  each: 14 g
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
  each: 225 g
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

- name: whole cooked lobster
  id: whole-cooked-lobster
  plural: whole cooked lobsters
  spellings: [cooked whole lobster]
  short: [lobster]
  aisle: Meat & Seafood
  forms: [precooked]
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
  buy: Plain, with no coating or marinade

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
  spellings: [clam broth]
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
  spellings: [smoked haddock fillet, finnan haddie]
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
  spellings: [smoked trout fillet]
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

- name: plaice fillet
  id: plaice-fillet
  plural: plaice fillets
  otherNames: [fish]
  short: [plaice, fish, fillet]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 140 g
  sold: weight

- name: turbot fillet
  id: turbot-fillet
  plural: turbot fillets
  otherNames: [fish]
  short: [turbot, fish, fillet]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 170 g
  sold: weight

- name: sea bream fillet
  id: sea-bream-fillet
  plural: sea bream fillets
  spellings: [bream fillet]
  otherNames: [fish]
  short: [bream, fish, fillet]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 140 g
  sold: weight

- name: red mullet fillet
  id: red-mullet-fillet
  plural: red mullet fillets
  spellings: [mullet fillet]
  otherNames: [fish]
  short: [mullet, fish, fillet]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 100 g
  sold: weight

- name: pollock fillet
  id: pollock-fillet
  plural: pollock fillets
  spellings: [pollack fillet]
  sorts: [coley fillets]
  otherNames: [fish]
  short: [pollock, fish, fillet]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 170 g
  sold: weight

- name: whiting fillet
  id: whiting-fillet
  plural: whiting fillets
  otherNames: [fish]
  short: [whiting, fish, fillet]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 120 g
  sold: weight

- name: catfish fillet
  id: catfish-fillet
  plural: catfish fillets
  otherNames: [fish]
  short: [catfish, fish, fillet]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 160 g
  sold: weight

- name: herring fillet
  id: herring-fillet
  plural: herring fillets
  otherNames: [fish]
  short: [herring, fish, fillet]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 90 g
  sold: weight

- name: striped bass fillet
  id: striped-bass-fillet
  plural: striped bass fillets
  otherNames: [fish]
  short: [bass, fish, fillet]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 160 g
  sold: weight

- name: black cod fillet
  id: black-cod-fillet
  plural: black cod fillets
  spellings: [sablefish fillet]
  otherNames: [fish]
  short: [cod, fish, fillet]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 170 g
  sold: weight

- name: Chilean sea bass fillet
  id: chilean-sea-bass-fillet
  plural: Chilean sea bass fillets
  spellings: [Chilean sea bass]
  short: [sea bass, bass, fish, fillet]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 170 g
  sold: weight

- name: Arctic char fillet
  id: arctic-char-fillet
  plural: Arctic char fillets
  otherNames: [fish]
  short: [fish, fillet]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 170 g
  sold: weight

- name: halibut steak
  id: halibut-steak
  plural: halibut steaks
  otherNames: [fish]
  short: [halibut, fish, steak]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 200 g
  sold: weight

- name: skate wing
  id: skate-wing
  plural: skate wings
  otherNames: [fish]
  short: [skate, fish, wing]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 300 g
  edible: 60%
  sold: weight

- name: whole mackerel
  id: whole-mackerel
  plural: whole mackerel
  otherNames: [fish]
  short: [mackerel, fish]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 350 g
  edible: 55%
  sold: weight

- name: whole sea bass
  id: whole-sea-bass
  plural: whole sea bass
  spellings: [whole branzino]
  otherNames: [fish]
  short: [sea bass, bass, fish]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 750 g
  edible: 45%
  sold: weight

- name: whole striped bass
  id: whole-striped-bass
  plural: whole striped bass
  short: [bass, fish]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 1100 g
  edible: 45%
  sold: weight

- name: whole sea bream
  id: whole-sea-bream
  plural: whole sea bream
  otherNames: [fish]
  short: [bream, fish]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 450 g
  edible: 45%
  sold: weight

- name: whole snapper
  id: whole-snapper
  plural: whole snappers
  spellings: [whole red snapper]
  otherNames: [fish]
  short: [snapper, fish]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 900 g
  edible: 45%
  sold: weight

- name: whole red mullet
  id: whole-red-mullet
  plural: whole red mullet
  otherNames: [fish]
  short: [mullet, fish]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 250 g
  edible: 50%
  sold: weight

- name: salt cod
  id: salt-cod
  spellings: [bacalao]
  otherNames: [fish]
  short: [cod, fish]
  aisle: Meat & Seafood
  forms: [dried, salted, cured]
  classes: [fish]
  families: [fish]
  fodmap: low
  sold: weight

- name: kipper
  id: kipper
  plural: kippers
  sorts: [kipper fillets]
  otherNames: [fish]
  short: [fish]
  aisle: Meat & Seafood
  forms: [smoked]
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 130 g
  sold: weight
  buy: Undyed, with only fish and salt
  buyVital: true

- name: fish bones
  id: fish-bones
  spellings: [white fish bones]
  otherNames: [fish]
  short: [bones]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  sold: weight

- name: salmon roe
  id: salmon-roe
  spellings: [salmon caviar, red caviar, red salmon caviar]
  otherNames: [fish]
  short: [roe]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  cup: 240 g
  sold: weight
  buy: Only roe and salt
  buyVital: true

- name: cockles
  id: cockles
  plural: cockles
  aisle: Meat & Seafood
  classes: [shellfish]
  families: [shellfish, mollusks]
  fodmap: low
  each: 8 g
  edible: 20%
  sold: weight

- name: razor clam
  id: razor-clam
  plural: razor clams
  short: [clam]
  aisle: Meat & Seafood
  classes: [shellfish]
  families: [shellfish, mollusks]
  fodmap: low
  each: 60 g
  edible: 50%
  sold: weight

- name: bay scallop
  id: bay-scallop
  plural: bay scallops
  spellings: [queen scallop, baby scallop, small scallop]
  short: [scallop]
  aisle: Meat & Seafood
  classes: [shellfish]
  families: [shellfish, mollusks]
  fodmap: low
  each: 6 g
  sold: weight

- name: cuttlefish
  id: cuttlefish
  aisle: Meat & Seafood
  classes: [shellfish]
  families: [shellfish, mollusks]
  fodmap: low
  sold: weight

- name: whole crab
  id: whole-crab
  plural: whole crabs
  sorts: [Dungeness crab, brown crab]
  short: [crab]
  aisle: Meat & Seafood
  forms: [precooked]
  classes: [shellfish]
  families: [shellfish, crustaceans]
  fodmap: low
  each: 900 g
  edible: 25%
  sold: weight

- name: brown shrimp
  id: brown-shrimp
  short: [shrimp]
  aisle: Meat & Seafood
  forms: [precooked]
  classes: [shellfish]
  families: [shellfish, crustaceans]
  fodmap: low
  cup: 145 g
  sold: weight

- name: dried shrimp
  id: dried-shrimp
  aisle: Other
  classes: [shellfish]
  families: [shellfish, crustaceans]
  fodmap: low
  cup: 90 g
  staple: true
  buy: Only shrimp and salt
  buyVital: true

- name: bonito flakes
  id: bonito-flakes
  spellings: [katsuobushi, katsuo bushi]
  aisle: Other
  forms: [dried]
  classes: [fish]
  families: [fish]
  fodmap: low
  cup: 12 g
  staple: true

- name: bluefish fillet
  id: bluefish-fillet
  plural: bluefish fillets
  otherNames: [fish]
  short: [bluefish, fish, fillet]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 300 g
  sold: weight

- name: grouper fillet
  id: grouper-fillet
  plural: grouper fillets
  otherNames: [fish]
  short: [grouper, fish, fillet]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 200 g
  sold: weight

- name: shad fillet
  id: shad-fillet
  plural: shad fillets
  otherNames: [fish]
  short: [shad, fish, fillet]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 350 g
  sold: weight

- name: caviar
  id: caviar
  spellings: [black caviar]
  sorts: [sevruga caviar, osetra caviar, beluga caviar]
  otherNames: [fish]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  cup: 256 g
  sold: weight
  buy: Only roe and salt
  buyVital: true

- name: whole sole
  id: whole-sole
  plural: whole sole
  sorts: [whole Dover sole, whole lemon sole]
  otherNames: [fish]
  short: [sole, fish]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 450 g
  edible: 50%
  sold: weight

- name: whole plaice
  id: whole-plaice
  plural: whole plaice
  otherNames: [fish]
  short: [plaice, fish]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 500 g
  edible: 50%
  sold: weight

- name: lumpfish roe
  id: lumpfish-roe
  spellings: [lumpfish caviar]
  otherNames: [fish]
  short: [roe]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  cup: 240 g
  sold: weight
  buy: Only roe and salt
  buyVital: true

- name: gray mullet fillet
  id: gray-mullet-fillet
  plural: gray mullet fillets
  spellings: [grey mullet fillet]
  otherNames: [fish]
  short: [mullet, fish, fillet]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 150 g
  sold: weight

- name: rockfish fillet
  id: rockfish-fillet
  plural: rockfish fillets
  spellings: [rock cod fillet]
  otherNames: [fish]
  short: [rockfish, fish, fillet]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 190 g
  sold: weight

- name: John Dory fillet
  id: john-dory-fillet
  plural: John Dory fillets
  otherNames: [fish]
  short: [fish, fillet]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 120 g
  sold: weight

- name: brill fillet
  id: brill-fillet
  plural: brill fillets
  otherNames: [fish]
  short: [brill, fish, fillet]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 150 g
  sold: weight

- name: perch fillet
  id: perch-fillet
  plural: perch fillets
  otherNames: [fish]
  short: [perch, fish, fillet]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 60 g
  sold: weight

- name: pike fillet
  id: pike-fillet
  plural: pike fillets
  otherNames: [fish]
  short: [pike, fish, fillet]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 200 g
  sold: weight

- name: gurnard fillet
  id: gurnard-fillet
  plural: gurnard fillets
  otherNames: [fish]
  short: [gurnard, fish, fillet]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 100 g
  sold: weight

- name: whitebait
  id: whitebait
  otherNames: [fish]
  short: [fish]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  sold: weight

- name: cooked lobster meat
  id: cooked-lobster-meat
  short: [lobster]
  aisle: Meat & Seafood
  forms: [precooked]
  classes: [shellfish]
  families: [shellfish, crustaceans]
  fodmap: low
  cup: 145 g
  sold: weight

- name: soft-shell crab
  id: soft-shell-crab
  plural: soft-shell crabs
  spellings: [softshell crab]
  short: [crab]
  aisle: Meat & Seafood
  classes: [shellfish]
  families: [shellfish, crustaceans]
  fodmap: low
  each: 85 g
  sold: weight

- name: carp fillet
  id: carp-fillet
  plural: carp fillets
  otherNames: [fish]
  short: [carp, fish, fillet]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 220 g
  sold: weight

- name: blue crab
  id: blue-crab
  plural: blue crabs
  short: [crab]
  aisle: Meat & Seafood
  classes: [shellfish]
  families: [shellfish, crustaceans]
  fodmap: low
  each: 150 g
  edible: 15%
  sold: weight

- name: crayfish tails
  id: crayfish-tails
  spellings: [crawfish tails, peeled crayfish, peeled crawfish]
  short: [crayfish]
  aisle: Meat & Seafood
  classes: [shellfish]
  families: [shellfish, crustaceans]
  fodmap: low
  cup: 145 g
  sold: weight
  buy: Plain, with no coating or marinade

- name: flounder fillet
  id: flounder-fillet
  plural: flounder fillets
  sorts: [fluke fillets]
  otherNames: [fish]
  short: [flounder, fish, fillet]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 160 g
  sold: weight
  buy: Plain, with no coating or marinade

- name: sea trout fillet
  id: sea-trout-fillet
  plural: sea trout fillets
  otherNames: [fish]
  short: [trout, fish, fillet]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 170 g
  sold: weight
  buy: Plain, with no coating or marinade

- name: barramundi fillet
  id: barramundi-fillet
  plural: barramundi fillets
  otherNames: [fish]
  short: [barramundi, fish, fillet]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 170 g
  sold: weight
  buy: Plain, with no coating or marinade

- name: orange roughy fillet
  id: orange-roughy-fillet
  plural: orange roughy fillets
  otherNames: [fish]
  short: [fish, fillet]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 170 g
  sold: weight
  buy: Plain, with no coating or marinade

- name: ling fillet
  id: ling-fillet
  plural: ling fillets
  otherNames: [fish]
  short: [fish, fillet]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 170 g
  sold: weight
  buy: Plain, with no coating or marinade

- name: cod steak
  id: cod-steak
  plural: cod steaks
  spellings: [codfish steak]
  otherNames: [fish]
  short: [cod, fish, steak]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 200 g
  edible: 85%
  sold: weight
  buy: Plain, with no coating or marinade

- name: cooked salmon
  id: cooked-salmon
  spellings: [poached salmon]
  otherNames: [fish]
  short: [salmon, fish]
  aisle: Meat & Seafood
  forms: [precooked]
  classes: [fish]
  families: [fish, salmon]
  fodmap: low
  cup: 140 g
  sold: weight
  buy: Plain, with no coating or marinade

- name: smoked eel
  id: smoked-eel
  otherNames: [fish]
  short: [eel, fish]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  sold: weight
  buy: Only fish and salt
  buyVital: true

- name: trout roe
  id: trout-roe
  otherNames: [fish]
  short: [roe]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  cup: 250 g
  sold: weight
  buy: Only roe and salt
  buyVital: true

- name: squid ink
  id: squid-ink
  spellings: [cuttlefish ink]
  aisle: Meat & Seafood
  classes: [shellfish]
  families: [shellfish, mollusks]
  fodmap: high
  cup: 250 g
  sold: weight
  buy: Only ink and salt, with no thickener
  buyVital: true

- name: whelk
  id: whelk
  plural: whelks
  aisle: Meat & Seafood
  classes: [shellfish]
  families: [mollusks]
  fodmap: low
  each: 30 g
  edible: 35%
  sold: weight

- name: canned clams
  id: canned-clams
  spellings: [canned minced clams, canned chopped clams]
  short: [clams]
  aisle: Canned & Jarred
  classes: [shellfish]
  families: [shellfish, mollusks]
  fodmap: low
  cup: 160 g
  sold: can of 6.5 oz
  buy: Only clams, their juice and salt
  buyVital: true

- name: fresh anchovy
  id: fresh-anchovy
  plural: fresh anchovies
  short: [anchovies, fish]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish, anchovy]
  fodmap: low
  each: 15 g
  edible: 60%
  sold: weight
  buy: Whole and unsalted

- name: walleye fillet
  id: walleye-fillet
  plural: walleye fillets
  otherNames: [fish]
  short: [walleye, fish, fillet]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 160 g
  sold: weight
  buy: Plain, with no coating or marinade

- name: hoki fillet
  id: hoki-fillet
  plural: hoki fillets
  otherNames: [fish]
  short: [hoki, fish, fillet]
  aisle: Meat & Seafood
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 160 g
  sold: weight
  buy: Plain, with no coating or marinade

- name: snail
  id: snail
  plural: snails
  spellings: [escargot]
  aisle: Meat & Seafood
  classes: [shellfish]
  families: [shellfish, mollusks]
  fodmap: low
  each: 5 g
  sold: weight
  buy: Plain, with no garlic butter

- name: crab claw
  id: crab-claw
  plural: crab claws
  short: [crab]
  aisle: Meat & Seafood
  forms: [precooked]
  classes: [shellfish]
  families: [shellfish, crustaceans, crab]
  fodmap: low
  each: 100 g
  edible: 35%
  sold: weight
  buy: Real crab, not surimi

- name: crab leg
  id: crab-leg
  plural: crab legs
  sorts: [king crab legs]
  short: [crab]
  aisle: Meat & Seafood
  forms: [precooked]
  classes: [shellfish]
  families: [shellfish, crustaceans, crab]
  fodmap: low
  each: 250 g
  edible: 55%
  sold: weight
  buy: Real crab, not surimi

- name: whole salmon
  id: whole-salmon
  plural: whole salmon
  otherNames: [fish]
  short: [salmon, fish]
  aisle: Meat & Seafood
  forms: [bone-in]
  classes: [fish]
  families: [fish, salmon]
  fodmap: low
  each: 3000 g
  edible: 65%
  sold: piece
  buy: Gutted and scaled

- name: whole turbot
  id: whole-turbot
  plural: whole turbot
  otherNames: [fish]
  short: [turbot, fish]
  aisle: Meat & Seafood
  forms: [bone-in]
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 1500 g
  edible: 50%
  sold: piece
  buy: Gutted and scaled

- name: whole brill
  id: whole-brill
  plural: whole brill
  otherNames: [fish]
  short: [brill, fish]
  aisle: Meat & Seafood
  forms: [bone-in]
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 1200 g
  edible: 50%
  sold: piece
  buy: Gutted and scaled

- name: whole herring
  id: whole-herring
  plural: whole herrings
  otherNames: [fish]
  short: [herring, fish]
  aisle: Meat & Seafood
  forms: [bone-in]
  classes: [fish]
  families: [fish]
  fodmap: low
  each: 200 g
  edible: 60%
  sold: piece
  buy: Gutted and scaled

- name: cooked mussels
  id: cooked-mussels
  plural: cooked mussels
  short: [mussels]
  aisle: Meat & Seafood
  forms: [precooked]
  classes: [shellfish]
  families: [shellfish, mollusks]
  fodmap: low
  cup: 150 g
  each: 5 g
  sold: weight
  buy: Plain, with no sauce
  buyVital: true
