- name: coconut milk
  id: coconut-milk
  spellings: [full-fat coconut milk, canned coconut milk]
  otherNames: [tinned coconut milk]
  aisle: Canned & Jarred
  classes: [coconut]
  families: [coconut]
  fodmap: 60 g
  fodmapTypes: [polyols]
  cup: 226 g
  liquid: true
  perishable: true
  buy: Full-fat, with no guar gum or inulin; a can holds 1¾ cups
  buyMetric: Full-fat, with no guar gum or inulin; a can holds 400 ml
  buyVital: true

- name: coconut cream
  id: coconut-cream
  aisle: Canned & Jarred
  forms: [full-fat]
  classes: [coconut]
  families: [coconut]
  fodmap: 60 g
  fodmapTypes: [oligosaccharides, polyols]
  cup: 240 g
  liquid: true
  perishable: true
  buy: Unsweetened, with no guar gum or inulin
  buyVital: true

- name: coconut water
  id: coconut-water
  aisle: Canned & Jarred
  classes: [coconut]
  families: [coconut]
  fodmap: 100 g
  fodmapTypes: [oligosaccharides, polyols]
  cup: 240 g
  liquid: true
  perishable: true
  buy: Unsweetened
  buyVital: true

- name: almond milk
  id: almond-milk
  spellings: [unsweetened almond milk]
  aisle: Canned & Jarred
  classes: [nut]
  families: [almonds]
  fodmap: 240 g
  fodmapTypes: [oligosaccharides]
  cup: 240 g
  liquid: true
  perishable: true
  buy: Unsweetened, with no gums or soy lecithin
  buyVital: true

- name: chicken bone broth
  id: chicken-bone-broth
  spellings: [chicken broth, chicken stock]
  otherNames: [stock]
  short: [broth, stock]
  aisle: Canned & Jarred
  forms: [unsalted]
  classes: [celery]
  families: [chicken]
  hides: [carrot, celery, garlic, onion]
  fodmap: high
  cup: 240 g
  liquid: true
  perishable: true
  buy: Unsalted, with no sugar, wheat, yeast extract or tomato
  buyVital: true

- name: onion-free chicken broth
  id: onion-free-chicken-broth
  spellings: [low-FODMAP chicken broth, plain chicken broth]
  otherNames: [stock, chicken stock]
  short: [broth, stock, chicken broth]
  aisle: Canned & Jarred
  forms: [unsalted]
  classes: none
  families: [chicken]
  hides: [carrot]
  fodmap: low
  cup: 240 g
  liquid: true
  perishable: true
  buy: Unsalted, with no onion, garlic, celery, sugar or tomato; homemade is surest
  buyVital: true

- name: beef bone broth
  id: beef-bone-broth
  spellings: [beef broth, beef stock]
  otherNames: [stock]
  short: [broth, stock]
  aisle: Canned & Jarred
  forms: [unsalted]
  classes: [celery]
  families: [beef]
  hides: [carrot, celery, garlic, onion]
  fodmap: high
  cup: 240 g
  liquid: true
  perishable: true
  buy: Unsalted, with no sugar, wheat, yeast extract or tomato
  buyVital: true

- name: vegetable broth
  id: vegetable-broth
  spellings: [vegetable stock]
  otherNames: [stock, veggie stock]
  short: [broth, stock]
  aisle: Canned & Jarred
  forms: [unsalted]
  classes: [nightshade, celery]
  hides: [carrot, celery, garlic, mushroom, onion, tomato]
  fodmap: high
  cup: 240 g
  liquid: true
  perishable: true
  buy: Unsalted, with no sugar, soy or yeast extract
  buyVital: true

- name: fish stock
  id: fish-stock
  spellings: [fish broth]
  short: [broth, stock]
  aisle: Canned & Jarred
  forms: [unsalted]
  classes: [fish, celery]
  families: [fish]
  hides: [carrot, celery, garlic, onion]
  fodmap: high
  cup: 240 g
  liquid: true
  perishable: true
  buy: Unsalted, with no shellfish, sugar, wheat or tomato
  buyVital: true

- name: crushed tomatoes
  id: crushed-tomatoes
  spellings: [canned crushed tomatoes]
  otherNames: [canned tomatoes, tinned tomatoes, chopped tomatoes]
  short: [tomatoes]
  aisle: Canned & Jarred
  classes: [nightshade]
  families: [tomato]
  fodmap: 65 g
  fodmapTypes: [fructose]
  cup: 242 g
  buy: Only tomatoes and salt

- name: canned whole tomatoes
  id: canned-whole-tomatoes
  spellings: [whole peeled tomatoes, canned tomatoes]
  otherNames: [tinned tomatoes, tinned plum tomatoes]
  short: [tomatoes]
  aisle: Canned & Jarred
  classes: [nightshade]
  families: [tomato]
  fodmap: 65 g
  fodmapTypes: [fructose]
  cup: 240 g
  buy: Only tomatoes and salt

- name: canned diced tomatoes
  id: canned-diced-tomatoes
  otherNames: [tinned tomatoes, chopped tomatoes]
  short: [tomatoes]
  aisle: Canned & Jarred
  classes: [nightshade]
  families: [tomato]
  fodmap: 65 g
  fodmapTypes: [fructose]
  cup: 240 g
  buy: Only tomatoes and salt

- name: tomato purée
  id: tomato-puree
  spellings: [passata]
  otherNames: [sieved tomatoes, strained tomatoes]
  short: [tomatoes, purée]
  aisle: Canned & Jarred
  classes: [nightshade]
  families: [tomato]
  fodmap: 65 g
  fodmapTypes: [fructose]
  cup: 250 g
  buy: Smooth and pourable, not paste; only tomatoes and salt
  buyMetric: Passata, not the concentrate; only tomatoes and salt

- name: tomato paste
  id: tomato-paste
  otherNames: [tomato purée, tomato concentrate]
  short: [paste]
  aisle: Canned & Jarred
  classes: [nightshade]
  families: [tomato]
  fodmap: 28 g
  fodmapTypes: [oligosaccharides, fructose]
  cup: 262 g
  perishable: true
  buy: Only tomatoes and salt
  buyMetric: The thick concentrate, called tomato purée in the UK; only tomatoes and salt

- name: sun-dried tomato
  id: sun-dried-tomato
  plural: sun-dried tomatoes
  otherNames: [sundried tomato]
  short: [tomatoes]
  aisle: Canned & Jarred
  classes: [nightshade]
  families: [tomato]
  fodmap: 8 g
  fodmapTypes: [fructose]
  cup: 54 g
  each: 2 g
  buy: Dry, or in olive oil

- name: roasted red pepper
  id: roasted-red-pepper
  plural: roasted red peppers
  otherNames: [roasted capsicum, capsicum, pimiento]
  short: [pepper, red pepper]
  aisle: Canned & Jarred
  classes: [nightshade]
  families: [bell pepper]
  fodmap: 43 g
  fodmapTypes: [fructose]
  cup: 180 g
  each: 85 g
  perishable: true
  buy: No sugar or white vinegar
  buyVital: true

- name: pumpkin purée
  id: pumpkin-puree
  spellings: [canned pumpkin]
  otherNames: [tinned pumpkin, mashed pumpkin]
  short: [pumpkin, purée]
  aisle: Canned & Jarred
  classes: none
  families: [pumpkin, squash]
  fodmap: 75 g
  fodmapTypes: [oligosaccharides]
  cup: 245 g
  buy: Plain pumpkin, not pie filling
  buyVital: true

- name: applesauce
  id: applesauce
  spellings: [unsweetened applesauce]
  otherNames: [apple sauce, apple purée]
  aisle: Canned & Jarred
  classes: none
  families: [apple]
  fodmap: high
  cup: 244 g
  perishable: true
  buy: Unsweetened
  buyVital: true

- name: apple juice
  id: apple-juice
  spellings: [apple cider]
  short: [juice, cider]
  aisle: Canned & Jarred
  classes: none
  families: [apple]
  fodmap: high
  cup: 248 g
  liquid: true
  perishable: true
  buy: Unsweetened

- name: Dijon mustard
  id: dijon-mustard
  spellings: [mustard]
  otherNames: [French mustard]
  short: [Dijon]
  aisle: Canned & Jarred
  classes: [mustard]
  families: [mustard]
  hides: [vinegar]
  fodmap: 23 g
  fodmapTypes: [oligosaccharides]
  cup: 250 g
  buy: No sugar, wheat, white vinegar, garlic or paprika
  buyVital: true

- name: coarse mustard
  id: coarse-mustard
  spellings: [stone-ground mustard, whole-grain mustard]
  otherNames: [wholegrain mustard, seeded mustard]
  short: [mustard]
  aisle: Canned & Jarred
  classes: [mustard]
  families: [mustard]
  hides: [vinegar]
  fodmap: 23 g
  fodmapTypes: [oligosaccharides]
  cup: 250 g
  buy: No sugar, wheat, white vinegar, garlic or paprika
  buyVital: true

- name: homemade mayonnaise
  id: homemade-mayonnaise
  spellings: [avocado oil mayonnaise]
  otherNames: [mayo]
  short: [mayonnaise]
  aisle: Canned & Jarred
  classes: [egg, mustard]
  hides: [avocado, citrus, egg, lemon, mustard, vinegar]
  fodmap: low
  cup: 220 g
  perishable: true
  recipe: avocado-oil-mayonnaise
  buy: "Make our Avocado Oil Mayonnaise: most jars hold soy or sugar"
  buyVital: true
  caution: Homemade mayonnaise holds raw egg, so make it with pasteurized eggs.

- name: capers
  id: capers
  aisle: Canned & Jarred
  forms: [pickled]
  classes: none
  families: [capers]
  fodmap: low
  cup: 138 g
  buy: In salt or plain brine

- name: Kalamata olive
  id: kalamata-olive
  plural: Kalamata olives
  spellings: [black olive]
  short: [olive]
  aisle: Canned & Jarred
  forms: [cured]
  classes: none
  families: [olive]
  hides: [vinegar]
  fodmap: 60 g
  fodmapTypes: [polyols]
  cup: 135 g
  each: 4 g
  buy: Not marinated with garlic or chili
  buyVital: true

- name: Niçoise olive
  id: nicoise-olive
  plural: Niçoise olives
  otherNames: [black olive]
  short: [olive]
  aisle: Canned & Jarred
  forms: [cured]
  classes: none
  families: [olive]
  fodmap: 60 g
  fodmapTypes: [polyols]
  cup: 135 g
  each: 2 g
  buy: Not marinated with garlic or chili
  buyVital: true

- name: green olive
  id: green-olive
  plural: green olives
  short: [olive]
  aisle: Canned & Jarred
  forms: [cured]
  classes: none
  families: [olive]
  fodmap: 60 g
  fodmapTypes: [polyols]
  cup: 135 g
  each: 4 g
  buy: Unstuffed, in plain brine
  buyVital: true

- name: sauerkraut
  id: sauerkraut
  otherNames: [kraut, fermented cabbage]
  short: [kraut]
  aisle: Canned & Jarred
  forms: [fresh, raw, pickled]
  classes: none
  families: [cabbage]
  fodmap: 20 g
  fodmapTypes: [polyols]
  cup: 142 g
  buy: "From the fridge case: only cabbage and salt"
  buyVital: true

- name: dill pickle
  id: dill-pickle
  plural: dill pickles
  otherNames: [gherkin, pickled cucumber]
  short: [pickle]
  aisle: Canned & Jarred
  forms: [fresh, raw, pickled]
  classes: [mustard]
  families: [cucumber, dill]
  hides: [garlic, mustard]
  fodmap: high
  cup: 155 g
  each: 65 g
  buy: Fermented in brine, with no sugar, vinegar or chili
  buyVital: true

- name: artichoke hearts
  id: artichoke-hearts
  otherNames: [globe artichokes]
  short: [artichoke]
  aisle: Canned & Jarred
  classes: none
  families: [artichoke]
  fodmap: high
  cup: 168 g
  buy: In water, not marinated

- name: water chestnuts
  id: water-chestnuts
  aisle: Canned & Jarred
  classes: none
  families: [water chestnuts]
  fodmap: 75 g
  fodmapTypes: [oligosaccharides]
  cup: 140 g

- name: bamboo shoots
  id: bamboo-shoots
  aisle: Canned & Jarred
  classes: none
  families: [bamboo]
  fodmap: 75 g
  fodmapTypes: [oligosaccharides]
  cup: 131 g

- name: apple cider vinegar
  id: apple-cider-vinegar
  spellings: [cider vinegar]
  otherNames: [ACV]
  short: [vinegar]
  aisle: Oils & Vinegars
  classes: none
  families: [apple, vinegar]
  fodmap: 42 g
  fodmapTypes: [fructose]
  cup: 239 g
  liquid: true

- name: red wine vinegar
  id: red-wine-vinegar
  short: [vinegar]
  aisle: Oils & Vinegars
  classes: none
  families: [grape, vinegar]
  fodmap: 42 g
  fodmapTypes: [fructose]
  cup: 239 g
  liquid: true

- name: white wine vinegar
  id: white-wine-vinegar
  short: [vinegar]
  aisle: Oils & Vinegars
  classes: none
  families: [grape, vinegar]
  fodmap: 42 g
  fodmapTypes: [fructose]
  cup: 239 g
  liquid: true

- name: sherry vinegar
  id: sherry-vinegar
  short: [vinegar]
  aisle: Oils & Vinegars
  classes: none
  families: [grape, vinegar]
  fodmap: 21 g
  fodmapTypes: [fructose]
  cup: 239 g
  liquid: true

- name: balsamic vinegar
  id: balsamic-vinegar
  short: [vinegar, balsamic]
  aisle: Oils & Vinegars
  classes: none
  families: [grape, vinegar]
  fodmap: 21 g
  fodmapTypes: [fructose]
  cup: 255 g
  liquid: true
  buy: No caramel or added sugar
  buyVital: true

- name: coconut aminos
  id: coconut-aminos
  otherNames: [coconut amino sauce]
  short: [aminos]
  aisle: Oils & Vinegars
  classes: [sweetener, coconut]
  families: [coconut]
  fodmap: 5 g
  fodmapTypes: [oligosaccharides]
  cup: 255 g
  liquid: true
  buy: Only coconut sap and salt
  buyVital: true

- name: dried porcini
  id: dried-porcini
  spellings: [dried porcini mushrooms, dried mushrooms]
  otherNames: [ceps, mushrooms]
  short: [porcini, mushrooms]
  aisle: Other
  classes: none
  families: [mushroom]
  fodmap: high
  cup: 30 g

- name: nori
  id: nori
  otherNames: [seaweed, laver]
  short: [seaweed]
  aisle: Other
  forms: [dried]
  classes: none
  families: [seaweed]
  fodmap: low
  cup: 20 g
  each: 3 g
  buy: Plain, with no oil or seasoning
  buyVital: true

- name: nutritional yeast
  id: nutritional-yeast
  otherNames: [nooch, yeast flakes, savoury yeast flakes]
  short: [yeast]
  aisle: Other
  forms: [dried]
  classes: none
  families: [yeast]
  fodmap: 16 g
  fodmapTypes: [oligosaccharides]
  cup: 60 g

- name: dried hibiscus
  id: dried-hibiscus
  spellings: [dried hibiscus flowers, hibiscus flowers]
  otherNames: [flor de Jamaica, rosella]
  short: [hibiscus, flowers]
  aisle: Other
  classes: none
  families: [hibiscus]
  fodmap: high
  cup: 40 g
  buy: Also sold as flor de Jamaica

- name: water
  id: water
  spellings: [filtered water]
  aisle: Other
  classes: none
  fodmap: low
  cup: 237 g
  liquid: true
  neverBought: true

- name: ice
  id: ice
  spellings: [ice cubes]
  aisle: Other
  classes: none
  fodmap: low
  cup: 140 g
  neverBought: true

- name: sparkling water
  id: sparkling-water
  otherNames: [soda water, fizzy water, seltzer, club soda]
  short: [water]
  aisle: Other
  classes: none
  fodmap: low
  cup: 237 g
  liquid: true
