- name: coconut milk
  id: coconut-milk
  spellings: [full-fat coconut milk, canned coconut milk]
  otherNames: [tinned coconut milk]
  aisle: Canned & Jarred
  forms: [fresh]
  classes: [coconut]
  families: [coconut]
  fodmap: 60 g
  fodmapTypes: [polyols]
  cup: 226 g
  liquid: true
  sold: can of 13.5 fl oz
  soldMetric: can of 400 ml
  perishable: true
  buy: Full-fat, with no guar gum or inulin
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
  sold: can of 13.5 fl oz
  soldMetric: can of 400 ml
  perishable: true
  buy: Unsweetened, with no guar gum or inulin
  buyVital: true

- name: coconut water
  id: coconut-water
  aisle: Canned & Jarred
  forms: [fresh]
  classes: [coconut]
  families: [coconut]
  fodmap: 100 g
  fodmapTypes: [oligosaccharides, polyols]
  cup: 240 g
  liquid: true
  sold: carton of 32 fl oz
  soldMetric: carton of 1 l
  perishable: true
  buy: Unsweetened
  buyVital: true

- name: almond milk
  id: almond-milk
  spellings: [unsweetened almond milk, almondmilk]
  aisle: Canned & Jarred
  classes: [nut]
  families: [almonds]
  fodmap: 240 g
  fodmapTypes: [oligosaccharides]
  cup: 240 g
  liquid: true
  sold: carton of 32 fl oz
  soldMetric: carton of 1 l
  perishable: true
  buy: Unsweetened, with no gums or soy lecithin
  buyVital: true

- name: chicken bone broth
  id: chicken-bone-broth
  spellings: [chicken broth, chicken stock, clear chicken stock]
  sorts: [brown chicken stock, white chicken stock, dark chicken stock, brown chicken broth]
  otherNames: [stock]
  short: [broth, stock]
  aisle: Canned & Jarred
  forms: [fresh, unsalted]
  classes: [celery]
  families: [chicken]
  hides: [carrot, celery, garlic, onion]
  fodmap: high
  cup: 240 g
  liquid: true
  sold: carton of 32 fl oz
  soldMetric: carton of 500 ml
  perishable: true
  recipe: chicken-bone-broth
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
  sold: carton of 32 fl oz
  soldMetric: carton of 500 ml
  perishable: true
  buy: Unsalted, with no onion, garlic, celery, sugar or tomato; homemade is surest
  buyVital: true

- name: beef bone broth
  id: beef-bone-broth
  spellings: [beef broth, beef stock]
  sorts: [dark beef stock, brown beef stock]
  otherNames: [stock]
  short: [broth, stock]
  aisle: Canned & Jarred
  forms: [fresh, unsalted]
  classes: [celery]
  families: [beef]
  hides: [carrot, celery, garlic, onion]
  fodmap: high
  cup: 240 g
  liquid: true
  sold: carton of 32 fl oz
  soldMetric: carton of 500 ml
  perishable: true
  buy: Unsalted, with no sugar, wheat, yeast extract or tomato
  buyVital: true

- name: vegetable broth
  id: vegetable-broth
  spellings: [vegetable stock, veg stock, veggie broth, veg broth]
  otherNames: [stock, veggie stock]
  short: [broth, stock]
  aisle: Canned & Jarred
  forms: [fresh, unsalted]
  classes: [nightshade, celery]
  hides: [carrot, celery, garlic, mushroom, onion, tomato]
  fodmap: high
  cup: 240 g
  liquid: true
  sold: carton of 32 fl oz
  soldMetric: carton of 500 ml
  perishable: true
  buy: Unsalted, with no sugar, soy or yeast extract
  buyVital: true

- name: fish stock
  id: fish-stock
  spellings: [fish broth, fish fumet, white fish stock]
  short: [broth, stock]
  aisle: Canned & Jarred
  forms: [fresh, unsalted]
  classes: [fish, celery]
  families: [fish]
  hides: [carrot, celery, garlic, onion]
  fodmap: high
  cup: 240 g
  liquid: true
  sold: carton of 32 fl oz
  soldMetric: carton of 500 ml
  perishable: true
  buy: Unsalted, with no shellfish, sugar, wheat or tomato
  buyVital: true

- name: crushed tomatoes
  id: crushed-tomatoes
  spellings: [canned crushed tomatoes, canned crushed plum tomatoes]
  otherNames: [canned tomatoes, tinned tomatoes, chopped tomatoes]
  short: [tomatoes]
  aisle: Canned & Jarred
  classes: [nightshade]
  families: [tomato]
  fodmap: 65 g
  fodmapTypes: [fructose]
  cup: 242 g
  sold: can of 14.5 oz
  soldMetric: can of 400 g
  buy: Only tomatoes and salt

- name: canned whole tomatoes
  id: canned-whole-tomatoes
  spellings: [whole peeled tomatoes, canned tomatoes, canned plum tomatoes, canned Italian tomatoes]
  sorts: [canned San Marzano tomatoes]
  otherNames: [tinned tomatoes, tinned plum tomatoes]
  short: [tomatoes]
  aisle: Canned & Jarred
  classes: [nightshade]
  families: [tomato]
  fodmap: 65 g
  fodmapTypes: [fructose]
  cup: 240 g
  each: 80 g
  sold: can of 14.5 oz
  soldMetric: can of 400 g
  buy: Only tomatoes and salt

- name: canned diced tomatoes
  id: canned-diced-tomatoes
  spellings: [canned chopped tomatoes, canned ready-cut tomatoes, canned petite tomatoes, canned cut tomatoes, canned chopped plum tomatoes, canned diced plum tomatoes]
  otherNames: [tinned tomatoes, chopped tomatoes]
  short: [tomatoes]
  aisle: Canned & Jarred
  classes: [nightshade]
  families: [tomato]
  fodmap: 65 g
  fodmapTypes: [fructose]
  cup: 240 g
  sold: can of 14.5 oz
  soldMetric: can of 400 g
  buy: Only tomatoes and salt

- name: tomato purée
  id: tomato-puree
  spellings: [passata, tomato passata, strained tomatoes, sieved tomatoes, canned puréed tomatoes]
  short: [tomatoes, purée]
  aisle: Canned & Jarred
  forms: [fresh]
  classes: [nightshade]
  families: [tomato]
  fodmap: 65 g
  fodmapTypes: [fructose]
  cup: 250 g
  sold: jar of 24 oz
  soldMetric: jar of 700 g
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
  sold: can of 6 oz
  soldMetric: tube of 200 g
  perishable: true
  buy: Only tomatoes and salt
  buyMetric: The thick concentrate, called tomato purée in the UK; only tomatoes and salt

- name: sun-dried tomato
  id: sun-dried-tomato
  plural: sun-dried tomatoes
  spellings: [sundried tomato, dried tomato]
  short: [tomatoes]
  aisle: Canned & Jarred
  forms: [pickled]
  classes: [nightshade]
  families: [tomato]
  fodmap: 8 g
  fodmapTypes: [fructose]
  cup: 54 g
  each: 2 g
  sold: jar of 8 oz
  soldMetric: jar of 220 g
  buy: Dry, or in olive oil

- name: semi-dried tomato
  id: semi-dried-tomato
  plural: semi-dried tomatoes
  spellings: [sun-blushed tomato, sunblush tomato, sun-blush tomato, sunblushed tomato]
  short: [tomatoes]
  aisle: Canned & Jarred
  forms: [pickled]
  classes: [nightshade]
  families: [tomato]
  fodmap: 8 g
  fodmapTypes: [fructose]
  cup: 160 g
  each: 6 g
  sold: jar of 8 oz
  soldMetric: jar of 220 g
  buy: In olive oil

- name: roasted red pepper
  id: roasted-red-pepper
  plural: roasted red peppers
  spellings: [roasted red bell pepper]
  otherNames: [roasted capsicum, capsicum, pimiento]
  short: [pepper, red pepper]
  aisle: Canned & Jarred
  classes: [nightshade]
  families: [bell pepper]
  fodmap: 43 g
  fodmapTypes: [fructose]
  cup: 180 g
  each: 85 g
  sold: jar of 8 oz
  soldMetric: jar of 220 g
  perishable: true
  buy: No sugar or white vinegar
  buyVital: true

- name: pumpkin purée
  id: pumpkin-puree
  spellings: [canned pumpkin, puréed pumpkin, solid pack pumpkin purée, solid-pack pumpkin]
  otherNames: [tinned pumpkin, mashed pumpkin]
  short: [pumpkin, purée]
  aisle: Canned & Jarred
  forms: [fresh]
  classes: none
  families: [pumpkin, squash]
  fodmap: 75 g
  fodmapTypes: [oligosaccharides]
  cup: 245 g
  sold: can of 15 oz
  soldMetric: can of 425 g
  buy: Plain pumpkin, not pie filling
  buyVital: true

- name: applesauce
  id: applesauce
  spellings: [unsweetened applesauce, apple sauce, apple purée]
  aisle: Canned & Jarred
  classes: none
  families: [apple]
  fodmap: high
  cup: 244 g
  sold: jar of 24 oz
  soldMetric: jar of 360 g
  perishable: true
  buy: Unsweetened
  buyVital: true

- name: apple juice
  id: apple-juice
  spellings: [clear apple juice]
  sorts: [apple cider]
  short: [juice, cider]
  aisle: Canned & Jarred
  forms: [fresh]
  classes: none
  families: [apple]
  fodmap: high
  cup: 248 g
  liquid: true
  sold: bottle of 32 fl oz
  soldMetric: carton of 1 l
  perishable: true
  buy: Unsweetened

- name: Dijon mustard
  id: dijon-mustard
  spellings: [mustard, Dijon-style mustard, French Dijon mustard, Dijon]
  otherNames: [French mustard]
  aisle: Canned & Jarred
  classes: [mustard]
  families: [mustard]
  hides: [vinegar]
  fodmap: 23 g
  fodmapTypes: [oligosaccharides]
  cup: 250 g
  staple: true
  buy: No sugar, wheat, white vinegar, garlic or paprika
  buyVital: true

- name: coarse mustard
  id: coarse-mustard
  spellings: [stone-ground mustard, whole-grain mustard, wholegrain mustard, grainy mustard, whole-grain Dijon mustard, coarse-grain mustard, grain mustard, grainy Dijon mustard, grained mustard, coarse-grained mustard, Pommery mustard, coarse Dijon mustard, coarse-grained Dijon mustard, coarse-grain Dijon mustard, country-style Dijon mustard, country Dijon mustard, coarse-ground mustard, Meaux mustard, stoneground mustard]
  otherNames: [seeded mustard]
  short: [mustard]
  aisle: Canned & Jarred
  classes: [mustard]
  families: [mustard]
  hides: [vinegar]
  fodmap: 23 g
  fodmapTypes: [oligosaccharides]
  cup: 250 g
  staple: true
  buy: No sugar, wheat, white vinegar, garlic or paprika
  buyVital: true

- name: homemade mayonnaise
  id: homemade-mayonnaise
  spellings: [avocado oil mayonnaise, mayonnaise, mayo, mayonaise]
  short: [mayonnaise]
  aisle: Canned & Jarred
  forms: [fresh]
  classes: [egg, mustard]
  hides: [avocado, citrus, egg, lemon, mustard, vinegar]
  fodmap: low
  cup: 220 g
  staple: true
  perishable: true
  recipe: avocado-oil-mayonnaise
  buy: "Make our Avocado Oil Mayonnaise: most jars hold soy or sugar"
  buyVital: true
  caution: Homemade mayonnaise holds raw egg, so make it with pasteurized eggs.

- name: capers
  id: capers
  plural: capers
  spellings: [non-pareil capers, nonpareille capers]
  sorts: [Lilliput capers, salt-cured capers]
  aisle: Canned & Jarred
  forms: [pickled]
  classes: none
  families: [capers]
  fodmap: low
  cup: 138 g
  each: 0.3 g
  staple: true
  buy: In salt or plain brine

- name: Kalamata olive
  id: kalamata-olive
  plural: Kalamata olives
  spellings: [black Kalamata olive, Calamata olive, Kalamata black olive]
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
  sold: jar of 6 oz
  soldMetric: jar of 160 g
  buy: Not marinated with garlic or chili
  buyVital: true

- name: Niçoise olive
  id: nicoise-olive
  plural: Niçoise olives
  spellings: [black Niçoise olive, Niçois olive]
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
  sold: jar of 6 oz
  soldMetric: jar of 160 g
  buy: Not marinated with garlic or chili
  buyVital: true

- name: green olive
  id: green-olive
  plural: green olives
  sorts: [Castelvetrano olives, Picholine olives, manzanilla olives, Cerignola olives]
  short: [olive]
  aisle: Canned & Jarred
  forms: [cured]
  classes: none
  families: [olive]
  fodmap: 60 g
  fodmapTypes: [polyols]
  cup: 135 g
  each: 4 g
  otherSizes: [Cerignola]
  sold: jar of 6 oz
  soldMetric: jar of 160 g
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
  sold: jar of 16 oz
  soldMetric: jar of 500 g
  recipe: caraway-sauerkraut
  buy: "From the fridge case: only cabbage and salt"
  buyVital: true

- name: dill pickle
  id: dill-pickle
  plural: dill pickles
  sorts: [sour pickles]
  otherNames: [gherkin, pickled cucumber]
  short: [pickle]
  aisle: Canned & Jarred
  forms: [fresh, raw, pickled, kosher]
  classes: [mustard]
  families: [cucumber, dill]
  hides: [garlic, mustard]
  fodmap: high
  cup: 155 g
  each: 65 g
  sold: jar of 16 oz
  soldMetric: jar of 300 g
  buy: Fermented in brine, with no sugar, vinegar or chili
  buyVital: true

- name: dill pickle brine
  id: dill-pickle-brine
  spellings: [pickle brine, pickle juice, dill pickle juice]
  aisle: Canned & Jarred
  forms: [pickled]
  classes: [mustard]
  families: [cucumber, dill]
  hides: [garlic, mustard]
  fodmap: high
  cup: 240 g
  liquid: true
  buy: From pickles fermented in brine, with no sugar, vinegar or chili
  buyVital: true

- name: artichoke hearts
  id: artichoke-hearts
  plural: artichoke hearts
  spellings: [canned artichokes]
  otherNames: [globe artichokes]
  short: [artichoke]
  aisle: Canned & Jarred
  classes: none
  families: [artichoke]
  fodmap: high
  cup: 168 g
  each: 30 g
  sold: can of 14 oz
  soldMetric: can of 400 g
  buy: In water, not marinated

- name: marinated artichoke hearts
  id: marinated-artichoke-hearts
  plural: marinated artichoke hearts
  spellings: [marinated artichokes]
  short: [artichoke]
  aisle: Canned & Jarred
  classes: [nightshade]
  families: [artichoke]
  hides: [garlic, onion]
  fodmap: high
  cup: 168 g
  each: 30 g
  sold: jar of 6 oz
  buy: In olive oil, with no sugar or other oil
  buyVital: true

- name: artichoke bottoms
  id: artichoke-bottoms
  plural: artichoke bottoms
  short: [artichoke]
  aisle: Canned & Jarred
  classes: none
  families: [artichoke]
  fodmap: high
  cup: 168 g
  each: 30 g
  sold: can of 14 oz
  soldMetric: can of 400 g
  buy: In water, not marinated

- name: frozen artichoke hearts
  id: frozen-artichoke-hearts
  plural: frozen artichoke hearts
  short: [artichoke]
  aisle: Frozen
  classes: none
  families: [artichoke]
  fodmap: high
  cup: 168 g
  each: 30 g
  sold: bag of 9 oz

- name: water chestnuts
  id: water-chestnuts
  plural: water chestnuts
  aisle: Canned & Jarred
  classes: none
  families: [water chestnuts]
  fodmap: 75 g
  fodmapTypes: [oligosaccharides]
  cup: 140 g
  each: 7 g
  sold: can of 8 oz
  soldMetric: can of 225 g
  buy: Packed in water

- name: fresh water chestnuts
  id: fresh-water-chestnuts
  plural: fresh water chestnuts
  aisle: Produce
  classes: none
  families: [water chestnuts]
  fodmap: 75 g
  fodmapTypes: [oligosaccharides]
  cup: 140 g
  each: 12 g
  edible: 77%
  sold: weight

- name: bamboo shoots
  id: bamboo-shoots
  aisle: Canned & Jarred
  classes: none
  families: [bamboo]
  fodmap: 75 g
  fodmapTypes: [oligosaccharides]
  cup: 131 g
  sold: can of 8 oz
  soldMetric: can of 225 g
  buy: Packed in water

- name: apple cider vinegar
  id: apple-cider-vinegar
  spellings: [cider vinegar, apple vinegar]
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
  sorts: [Cabernet Sauvignon vinegar]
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
  sorts: [Chardonnay vinegar]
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
  spellings: [sherry wine vinegar, Jerez vinegar]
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
  spellings: [dried porcini mushrooms, dried ceps, dried cepes, dry porcini, dry porcini mushrooms]
  otherNames: [ceps, mushrooms]
  short: [porcini, mushrooms, dried mushrooms]
  aisle: Other
  classes: none
  families: [mushroom]
  fodmap: high
  cup: 30 g
  sold: pack of 1 oz
  soldMetric: pack of 30 g

- name: mushroom powder
  id: mushroom-powder
  spellings: [porcini powder, dried mushroom powder]
  aisle: Spices
  classes: none
  families: [mushroom]
  fodmap: high
  cup: 100 g

- name: nori
  id: nori
  spellings: [nori seaweed]
  otherNames: [seaweed, laver]
  short: [seaweed]
  aisle: Other
  forms: [dried]
  classes: none
  families: [seaweed]
  fodmap: low
  cup: 20 g
  each: 3 g
  staple: true
  buy: Plain, with no oil or seasoning
  buyVital: true

- name: nutritional yeast
  id: nutritional-yeast
  spellings: [nutritional yeast flakes]
  otherNames: [nooch, yeast flakes, savoury yeast flakes]
  short: [yeast]
  aisle: Other
  forms: [dried]
  classes: none
  families: [yeast]
  fodmap: 16 g
  fodmapTypes: [oligosaccharides]
  cup: 60 g
  staple: true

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
  staple: true
  buy: Also sold as flor de Jamaica

- name: water
  id: water
  spellings: [filtered water, tap water, still water]
  sorts: [mineral water, distilled water, spring water]
  aisle: Other
  classes: none
  fodmap: low
  cup: 237 g
  liquid: true
  neverBought: true

- name: ice
  id: ice
  aisle: Other
  classes: none
  fodmap: low
  cup: 140 g
  neverBought: true

- name: ice cube
  id: ice-cube
  plural: ice cubes
  spellings: [cube ice]
  short: [ice]
  aisle: Other
  classes: none
  fodmap: low
  cup: 140 g
  each: 25 g
  neverBought: true

- name: sparkling water
  id: sparkling-water
  spellings: [soda water, club soda, seltzer, fizzy water, sparkling mineral water, seltzer water, carbonated mineral water, carbonated water]
  short: [water]
  aisle: Other
  forms: [canned]
  classes: none
  fodmap: low
  cup: 237 g
  liquid: true
  sold: bottle of 1 l

- name: canned tomato sauce
  id: canned-tomato-sauce
  otherNames: [tomato sauce]
  short: [tomato, sauce]
  aisle: Canned & Jarred
  classes: [nightshade]
  families: [tomato]
  hides: [bell pepper, garlic, onion]
  fodmap: high
  cup: 245 g
  sold: can of 15 oz
  soldMetric: can of 425 g
  perishable: true
  buy: The plain cooking sauce, with no sugar or starch. Not ketchup
  buyVital: true

- name: marinara sauce
  id: marinara-sauce
  short: [marinara, sauce]
  aisle: Canned & Jarred
  classes: [nightshade, celery]
  families: [tomato]
  hides: [basil, carrot, celery, garlic, olive, onion, oregano]
  fodmap: high
  cup: 250 g
  sold: jar of 24 oz
  soldMetric: jar of 500 g
  perishable: true
  buy: No sugar, cheese, soybean oil or starch
  buyVital: true

- name: fire-roasted tomatoes
  id: fire-roasted-tomatoes
  spellings: [fire-roasted diced tomatoes]
  sorts: [fire-roasted crushed tomatoes]
  otherNames: [tinned tomatoes]
  short: [tomatoes]
  aisle: Canned & Jarred
  classes: [nightshade]
  families: [tomato]
  hides: [garlic, onion]
  fodmap: high
  cup: 240 g
  sold: can of 14.5 oz
  soldMetric: can of 400 g
  buy: No sugar
  buyVital: true

- name: tomato juice
  id: tomato-juice
  short: [juice]
  aisle: Canned & Jarred
  forms: [fresh]
  classes: [nightshade]
  families: [tomato]
  fodmap: high
  cup: 243 g
  liquid: true
  sold: bottle of 32 fl oz
  soldMetric: carton of 1 l
  perishable: true
  buy: Only tomatoes and salt
  buyVital: true

- name: canned green chilies
  id: canned-green-chilies
  short: [chilies, chiles, green chilies, green chiles]
  aisle: Canned & Jarred
  classes: [nightshade]
  families: [chili]
  fodmap: 28 g
  fodmapTypes: [oligosaccharides]
  cup: 240 g
  sold: can of 4 oz
  soldMetric: can of 115 g
  buy: With no added sugar

- name: tomato salsa
  id: tomato-salsa
  spellings: [salsa]
  sorts: [pico de gallo]
  aisle: Canned & Jarred
  forms: [fresh]
  classes: [nightshade]
  families: [tomato]
  hides: [bell pepper, chili, cilantro, garlic, lime, onion, vinegar]
  fodmap: high
  cup: 260 g
  sold: jar of 16 oz
  soldMetric: jar of 300 g
  perishable: true
  buy: No sugar, corn, beans, starch or white vinegar
  buyVital: true

- name: tomatillo salsa
  id: tomatillo-salsa
  otherNames: [salsa verde]
  short: [salsa]
  aisle: Canned & Jarred
  classes: [nightshade]
  families: [tomatillo]
  hides: [chili, cilantro, garlic, lime, onion]
  fodmap: high
  cup: 250 g
  sold: jar of 16 oz
  soldMetric: jar of 300 g
  perishable: true
  buy: No sugar, starch, gum or white vinegar
  buyVital: true

- name: hot sauce
  id: hot-sauce
  spellings: [hot pepper sauce, red pepper sauce]
  sorts: [Tabasco, Tabasco sauce, Louisiana hot sauce, Tabasco red pepper sauce, Louisiana-style hot sauce, Tabasco brand pepper sauce, Tabasco pepper sauce, cayenne pepper sauce]
  otherNames: [chilli sauce]
  aisle: Canned & Jarred
  classes: [nightshade]
  families: [chili]
  hides: [garlic, vinegar]
  fodmap: high
  cup: 240 g
  liquid: true
  staple: true
  buy: Made with cider or wine vinegar, and no sugar or xanthan gum
  buyVital: true

- name: harissa
  id: harissa
  spellings: [harissa paste]
  aisle: Canned & Jarred
  classes: [nightshade]
  families: [chili]
  hides: [bell pepper, caraway, coriander, cumin, garlic, lemon, tomato]
  fodmap: high
  cup: 250 g
  staple: true
  buy: No sugar, starch or soybean oil
  buyVital: true

- name: Thai red curry paste
  id: thai-red-curry-paste
  spellings: [red curry paste]
  short: [curry paste, paste]
  aisle: Canned & Jarred
  classes: [nightshade, shellfish, fish]
  families: [chili]
  hides: [coriander, crustaceans, cumin, fish, garlic, lemongrass, lime, onion, shallot, shrimp]
  fodmap: high
  cup: 250 g
  staple: true
  buy: No sugar, soy, peanuts or starch
  buyVital: true

- name: Thai yellow curry paste
  id: thai-yellow-curry-paste
  spellings: [yellow curry paste]
  short: [curry paste, paste]
  aisle: Canned & Jarred
  classes: [nightshade, shellfish, fish, mustard, celery]
  families: [chili]
  hides: [celery, coriander, crustaceans, cumin, fish, garlic, lemongrass, lime, mustard, onion, shallot, shrimp, turmeric]
  fodmap: high
  cup: 250 g
  staple: true
  buy: No sugar, soy, peanuts or starch
  buyVital: true

- name: Thai green curry paste
  id: thai-green-curry-paste
  spellings: [green curry paste]
  short: [curry paste, paste]
  aisle: Canned & Jarred
  classes: [nightshade, shellfish, fish]
  families: [chili]
  hides: [basil, coriander, crustaceans, cumin, fish, garlic, lemongrass, lime, onion, shallot, shrimp]
  fodmap: high
  cup: 250 g
  staple: true
  buy: No sugar, soy, peanuts or starch
  buyVital: true

- name: kimchi
  id: kimchi
  spellings: [cabbage kimchi, napa cabbage kimchi]
  aisle: Canned & Jarred
  forms: [pickled]
  classes: [nightshade, fish, shellfish, sesame]
  families: [cabbage]
  hides: [anchovy, chili, crustaceans, garlic, ginger, onion, radish, scallion, sesame, shrimp]
  fodmap: high
  cup: 150 g
  sold: jar of 16 oz
  soldMetric: jar of 500 g
  buy: No rice flour, wheat, soy or sugar, which most jars hold
  buyVital: true

- name: yellow mustard
  id: yellow-mustard
  spellings: [American mustard, prepared mustard, prepared yellow mustard]
  short: [mustard]
  aisle: Canned & Jarred
  classes: [mustard, nightshade]
  families: [mustard]
  hides: [garlic, paprika, turmeric, vinegar]
  fodmap: high
  cup: 250 g
  staple: true
  buy: Made with cider vinegar, and no sugar or wheat
  buyVital: true

- name: prepared horseradish
  id: prepared-horseradish
  spellings: [bottled horseradish, white horseradish]
  short: [horseradish]
  aisle: Canned & Jarred
  classes: [mustard]
  families: [horseradish]
  hides: [mustard, vinegar]
  fodmap: 20 g
  fodmapTypes: [oligosaccharides]
  cup: 240 g
  staple: true
  buy: No cream, egg, sugar, soybean oil or white vinegar
  buyVital: true

- name: cornichon
  id: cornichon
  plural: cornichons
  short: [pickle, gherkin]
  aisle: Canned & Jarred
  forms: [pickled]
  classes: [mustard]
  families: [cucumber]
  hides: [mustard, onion, tarragon, vinegar]
  fodmap: high
  cup: 155 g
  each: 7 g
  staple: true
  buy: In wine or cider vinegar, with no sugar or chili
  buyVital: true

- name: pickled jalapeños
  id: pickled-jalapenos
  plural: pickled jalapeños
  short: [jalapeños]
  aisle: Canned & Jarred
  classes: [nightshade]
  families: [chili]
  hides: [carrot, garlic, onion, vinegar]
  fodmap: high
  cup: 130 g
  each: 20 g
  staple: true
  buy: No sugar, soybean oil or white vinegar
  buyVital: true

- name: preserved lemon
  id: preserved-lemon
  plural: preserved lemons
  short: [lemon]
  aisle: Canned & Jarred
  classes: none
  families: [lemon]
  fodmap: 15 g
  fodmapTypes: [oligosaccharides]
  cup: 200 g
  each: 60 g
  staple: true
  buy: Only lemons and salt
  buyVital: true

- name: hearts of palm
  id: hearts-of-palm
  spellings: [palm hearts]
  aisle: Canned & Jarred
  classes: none
  families: [palm]
  fodmap: 75 g
  fodmapTypes: [polyols]
  cup: 146 g
  sold: can of 14 oz
  soldMetric: can of 400 g
  buy: In water or brine

- name: canned pineapple
  id: canned-pineapple
  otherNames: [tinned pineapple]
  short: [pineapple]
  aisle: Canned & Jarred
  classes: none
  families: [pineapple]
  fodmap: 65 g
  fodmapTypes: [oligosaccharides]
  cup: 245 g
  each: 47 g
  sold: can of 20 oz
  soldMetric: can of 430 g
  buy: In its own juice, not syrup
  buyVital: true

- name: crushed pineapple
  id: crushed-pineapple
  spellings: [canned crushed pineapple]
  short: [pineapple]
  aisle: Canned & Jarred
  classes: none
  families: [pineapple]
  fodmap: 65 g
  fodmapTypes: [oligosaccharides]
  cup: 245 g
  sold: can of 20 oz
  soldMetric: can of 430 g
  buy: In its own juice, not syrup
  buyVital: true

- name: pineapple juice
  id: pineapple-juice
  short: [juice]
  aisle: Canned & Jarred
  forms: [fresh]
  classes: none
  families: [pineapple]
  fodmap: high
  cup: 250 g
  liquid: true
  sold: bottle of 32 fl oz
  soldMetric: carton of 1 l
  perishable: true
  buy: Unsweetened
  buyVital: true

- name: pomegranate juice
  id: pomegranate-juice
  short: [juice]
  aisle: Canned & Jarred
  forms: [fresh]
  classes: none
  families: [pomegranate]
  fodmap: high
  cup: 249 g
  liquid: true
  sold: bottle of 32 fl oz
  soldMetric: carton of 1 l
  perishable: true
  buy: Unsweetened
  buyVital: true

- name: pomegranate concentrate
  id: pomegranate-concentrate
  sorts: [pomegranate molasses]
  aisle: Canned & Jarred
  classes: none
  families: [pomegranate]
  fodmap: high
  cup: 320 g
  liquid: true
  staple: true
  buy: Sold as pomegranate molasses. Only pomegranate juice, with no sugar
  buyVital: true

- name: light coconut milk
  id: light-coconut-milk
  spellings: [lite coconut milk, low-fat coconut milk, reduced-fat coconut milk]
  short: [coconut milk]
  aisle: Canned & Jarred
  classes: [coconut]
  families: [coconut]
  fodmap: 60 g
  fodmapTypes: [polyols]
  cup: 240 g
  liquid: true
  sold: can of 13.5 fl oz
  soldMetric: can of 400 ml
  perishable: true
  buy: Canned, with no guar gum or sugar
  buyVital: true

- name: cashew milk
  id: cashew-milk
  aisle: Canned & Jarred
  classes: [nut]
  families: [cashews]
  fodmap: high
  cup: 240 g
  liquid: true
  sold: carton of 32 fl oz
  soldMetric: carton of 1 l
  perishable: true
  buy: Unsweetened, with no gums, oats or soy
  buyVital: true

- name: homemade ketchup
  id: homemade-ketchup
  spellings: [ketchup, homemade tomato ketchup]
  otherNames: [catsup]
  aisle: Canned & Jarred
  classes: [nightshade, sweetener]
  families: [tomato]
  hides: [allspice, apple, cinnamon, clove, maple, olive, onion, vinegar]
  fodmap: high
  cup: 250 g
  staple: true
  recipe: tomato-ketchup
  buy: "Make our Tomato Ketchup: most bottles hold sugar and white vinegar"
  buyVital: true

- name: homemade pesto
  id: homemade-pesto
  spellings: [pesto, homemade basil pesto]
  aisle: Canned & Jarred
  forms: [fresh]
  classes: [nut]
  families: [basil]
  hides: [capers, garlic, lemon, olive, pine nuts, vinegar]
  fodmap: high
  cup: 240 g
  staple: true
  perishable: true
  recipe: basil-pesto
  buy: "Make our Basil Pesto: most jars hold cheese"
  buyVital: true

- name: homemade ranch dressing
  id: homemade-ranch-dressing
  short: [ranch, dressing]
  aisle: Canned & Jarred
  classes: [egg, coconut]
  hides: [apple, avocado, black pepper, chives, coconut, dill, egg, garlic, lemon, onion, parsley, vinegar]
  fodmap: high
  cup: 235 g
  liquid: true
  staple: true
  perishable: true
  recipe: ranch-dressing
  buy: "Make our Ranch Dressing: most bottles hold milk, soy and sugar"
  buyVital: true
  caution: Homemade ranch dressing holds raw egg, so make it with pasteurized eggs.

- name: homemade barbecue sauce
  id: homemade-barbecue-sauce
  spellings: [barbecue sauce]
  aisle: Canned & Jarred
  classes: [nightshade, sweetener, coconut]
  families: [tomato]
  hides: [allspice, apple, bell pepper, black pepper, chili, coconut, garlic, olive, onion, paprika, vinegar]
  fodmap: high
  cup: 280 g
  staple: true
  recipe: barbecue-sauce
  buy: "Make our Smoky Barbecue Sauce: most bottles hold sugar or corn syrup"
  buyVital: true

- name: homemade Caesar dressing
  id: homemade-caesar-dressing
  spellings: [Caesar dressing]
  short: [dressing]
  aisle: Canned & Jarred
  classes: [egg, fish, mustard]
  hides: [anchovy, avocado, black pepper, egg, fish, garlic, lemon, mustard, vinegar, yeast]
  fodmap: high
  cup: 250 g
  liquid: true
  staple: true
  perishable: true
  recipe: caesar-dressing
  buy: "Make our Caesar Dressing: most bottles hold cheese, soy and sugar"
  buyVital: true
  caution: Homemade mayonnaise holds raw egg, so make it with pasteurized eggs.

- name: homemade cassava bun
  id: homemade-cassava-bun
  plural: homemade cassava buns
  spellings: [grain-free bun]
  aisle: Other
  classes: [egg, sesame, sweetener]
  families: [cassava]
  hides: [arrowroot, egg, maple, olive, psyllium, sesame, yeast]
  fodmap: high
  each: 110 g
  sold: piece
  recipe: burger-buns
  buy: "Make our Cassava Burger Buns: even gluten-free ones hold rice or corn"
  buyVital: true

- name: Champagne vinegar
  id: champagne-vinegar
  short: [vinegar]
  aisle: Oils & Vinegars
  classes: none
  families: [grape, vinegar]
  fodmap: 42 g
  fodmapTypes: [fructose]
  cup: 239 g
  liquid: true

- name: white balsamic vinegar
  id: white-balsamic-vinegar
  short: [vinegar]
  aisle: Oils & Vinegars
  classes: none
  families: [grape, vinegar]
  fodmap: 21 g
  fodmapTypes: [fructose]
  cup: 255 g
  liquid: true
  buy: No sugar
  buyVital: true

- name: coconut vinegar
  id: coconut-vinegar
  short: [vinegar]
  aisle: Oils & Vinegars
  classes: [coconut]
  families: [coconut, vinegar]
  fodmap: 15 g
  fodmapTypes: [oligosaccharides]
  cup: 239 g
  liquid: true

- name: homemade cassava tortilla
  id: homemade-cassava-tortilla
  plural: homemade cassava tortillas
  spellings: [cassava flour tortilla, grain-free tortilla]
  aisle: Other
  classes: none
  families: [cassava]
  hides: [pork]
  fodmap: high
  each: 40 g
  sold: piece
  recipe: cassava-tortillas
  buy: "Make our Cassava Tortillas: most packs hold wheat, corn or gums"
  buyVital: true

- name: red wine
  id: red-wine
  spellings: [dry red wine, full-bodied red wine, hearty red wine]
  sorts: [claret, Cabernet Sauvignon, Pinot Noir, Chianti, Cabernet, Merlot, Rioja, Shiraz, red Burgundy, Burgundy wine, red Zinfandel]
  short: [wine]
  aisle: Other
  classes: none
  families: [wine, alcohol, grape]
  fodmap: 150 g
  fodmapTypes: [fructose]
  cup: 235 g
  liquid: true
  sold: bottle of 750 ml
  perishable: true
  buy: Dry, and marked vegan, since others may be fined with egg, milk or fish
  buyVital: true

- name: white wine
  id: white-wine
  spellings: [dry white wine]
  sorts: [Chardonnay, Sauvignon Blanc, Riesling, Gewürztraminer, Pinot Grigio, Pinot Gris, Chablis, Muscadet, white Burgundy]
  short: [wine]
  aisle: Other
  classes: none
  families: [wine, alcohol, grape]
  fodmap: 150 g
  fodmapTypes: [fructose]
  cup: 235 g
  liquid: true
  sold: bottle of 750 ml
  perishable: true
  buy: Dry, and marked vegan, since others may be fined with egg, milk or fish
  buyVital: true

- name: dry sherry
  id: dry-sherry
  spellings: [sherry, dry sherry wine]
  sorts: [fino sherry, amontillado sherry, dry oloroso sherry, manzanilla sherry, oloroso sherry, medium-dry sherry]
  aisle: Other
  classes: none
  families: [wine, alcohol, grape]
  fodmap: high
  cup: 235 g
  liquid: true
  staple: true
  buy: Dry, and marked vegan, since others may be fined with egg, milk or fish
  buyVital: true

- name: brandy
  id: brandy
  sorts: [cognac, Armagnac]
  aisle: Other
  classes: none
  families: [alcohol, grape]
  fodmap: high
  cup: 222 g
  liquid: true
  staple: true
  buy: No added sugar or caramel
  buyVital: true

- name: brewed coffee
  id: brewed-coffee
  spellings: [black coffee, strong coffee, hot coffee, cold coffee, fresh coffee, brewed black coffee]
  sorts: [cold brew coffee]
  short: [coffee]
  aisle: Other
  classes: none
  families: [coffee]
  fodmap: 180 g
  fodmapTypes: [oligosaccharides]
  cup: 237 g
  liquid: true
  staple: true

- name: brewed espresso
  id: brewed-espresso
  spellings: [espresso, espresso coffee, hot espresso, fresh espresso, strong espresso]
  short: [coffee]
  aisle: Other
  classes: none
  families: [coffee]
  fodmap: 180 g
  fodmapTypes: [oligosaccharides]
  cup: 237 g
  liquid: true
  staple: true

- name: kombu
  id: kombu
  spellings: [dried kelp, konbu, kombu seaweed]
  otherNames: [seaweed]
  short: [kelp]
  aisle: Other
  classes: none
  families: [seaweed]
  fodmap: high
  each: 5 g
  staple: true

- name: probiotic capsule
  id: probiotic-capsule
  plural: probiotic capsules
  otherNames: [probiotic starter]
  short: [capsule]
  aisle: Other
  classes: none
  families: [probiotics]
  fodmap: low
  exact: true
  each: 0.5 g
  whole: true
  staple: true
  buy: Live Lactobacillus cultures, with no milk, soy, inulin or maltodextrin
  buyVital: true

- name: lamb stock
  id: lamb-stock
  spellings: [lamb broth, brown lamb stock]
  otherNames: [stock]
  short: [broth, stock]
  aisle: Canned & Jarred
  forms: [fresh, unsalted]
  classes: [celery]
  families: [lamb]
  hides: [carrot, celery, garlic, onion]
  fodmap: high
  cup: 240 g
  liquid: true
  sold: carton of 500 ml
  perishable: true
  buy: Unsalted, with no sugar, wheat, yeast extract or tomato
  buyVital: true

- name: veal stock
  id: veal-stock
  spellings: [veal broth]
  sorts: [brown veal stock, dark veal stock]
  otherNames: [stock]
  short: [broth, stock]
  aisle: Canned & Jarred
  forms: [fresh, unsalted]
  classes: [celery, nightshade]
  families: [veal, beef]
  hides: [carrot, celery, garlic, onion, tomato]
  fodmap: high
  cup: 240 g
  liquid: true
  sold: carton of 500 ml
  perishable: true
  buy: Unsalted, with no sugar, wheat or yeast extract
  buyVital: true

- name: turkey stock
  id: turkey-stock
  spellings: [turkey broth]
  otherNames: [stock]
  short: [broth, stock]
  aisle: Canned & Jarred
  forms: [unsalted]
  classes: [celery]
  families: [turkey]
  hides: [carrot, celery, chicken, garlic, onion]
  fodmap: high
  cup: 240 g
  liquid: true
  sold: carton of 32 fl oz
  perishable: true
  buy: Unsalted, with no sugar, wheat, yeast extract or tomato
  buyVital: true

- name: ginger paste
  id: ginger-paste
  short: [ginger, paste]
  aisle: Canned & Jarred
  forms: [fresh]
  classes: none
  families: [ginger]
  hides: [vinegar]
  fodmap: low
  cup: 240 g
  staple: true
  buy: No sugar, gum, garlic or soybean oil
  buyVital: true

- name: garlic paste
  id: garlic-paste
  spellings: [garlic purée]
  short: [garlic, paste]
  aisle: Canned & Jarred
  forms: [fresh]
  classes: none
  families: [garlic]
  hides: [vinegar]
  fodmap: high
  cup: 240 g
  staple: true
  buy: No sugar, gum, whey or soybean oil
  buyVital: true

- name: anchovy paste
  id: anchovy-paste
  short: [anchovy, paste]
  aisle: Canned & Jarred
  classes: [fish]
  families: [fish, anchovy]
  hides: [olive]
  fodmap: low
  cup: 240 g
  staple: true
  buy: Only anchovies, salt and olive oil
  buyVital: true

- name: shrimp paste
  id: shrimp-paste
  spellings: [belacan, blachan]
  short: [paste]
  aisle: Canned & Jarred
  classes: [shellfish, fish]
  families: [shellfish, shrimp, crustaceans]
  fodmap: 10 g
  fodmapTypes: [oligosaccharides]
  cup: 250 g
  staple: true
  buy: Only shrimp and salt
  buyVital: true

- name: sambal oelek
  id: sambal-oelek
  spellings: [sambal]
  short: [sambal]
  aisle: Canned & Jarred
  classes: [nightshade]
  families: [chili]
  hides: [garlic, vinegar]
  fodmap: high
  cup: 240 g
  staple: true
  buy: No sugar, gum, shrimp or white vinegar
  buyVital: true

- name: cranberry juice
  id: cranberry-juice
  short: [juice]
  aisle: Canned & Jarred
  classes: none
  families: [cranberries]
  fodmap: 200 g
  fodmapTypes: [fructose]
  cup: 253 g
  liquid: true
  sold: bottle of 32 fl oz
  perishable: true
  buy: Only cranberries, unsweetened
  buyVital: true

- name: raspberry vinegar
  id: raspberry-vinegar
  short: [vinegar]
  aisle: Oils & Vinegars
  classes: none
  families: [raspberries, vinegar]
  hides: [grape]
  fodmap: 21 g
  fodmapTypes: [fructose]
  cup: 239 g
  liquid: true
  buy: Made from wine vinegar, with no sugar
  buyVital: true

- name: truffle oil
  id: truffle-oil
  sorts: [white truffle oil, black truffle oil]
  short: [oil]
  aisle: Oils & Vinegars
  classes: none
  families: [olive]
  hides: [mushroom]
  fodmap: low
  cup: 216 g
  liquid: true
  buy: Made with olive oil
  buyVital: true

- name: rum
  id: rum
  sorts: [dark rum, white rum, light rum, amber rum, gold rum, golden rum]
  aisle: Other
  classes: none
  families: [alcohol]
  fodmap: high
  cup: 222 g
  liquid: true
  staple: true
  buy: Not spiced, and with no added sugar
  buyVital: true

- name: tequila
  id: tequila
  sorts: [silver tequila, blanco tequila, reposado tequila, white tequila, gold tequila, tequila blanco]
  aisle: Other
  classes: none
  families: [alcohol]
  fodmap: high
  cup: 222 g
  liquid: true
  staple: true
  buy: Unflavored, and with no added sugar
  buyVital: true

- name: port wine
  id: port-wine
  spellings: [port, red port]
  sorts: [ruby port, tawny port, white port]
  aisle: Other
  classes: none
  families: [wine, alcohol, grape]
  fodmap: high
  cup: 240 g
  liquid: true
  staple: true
  buy: Marked vegan, since others may be fined with egg, milk or fish
  buyVital: true

- name: dry Marsala
  id: dry-marsala
  spellings: [Marsala, Marsala wine]
  aisle: Other
  classes: none
  families: [wine, alcohol, grape]
  fodmap: high
  cup: 240 g
  liquid: true
  staple: true
  buy: Dry, and marked vegan, since others may hold egg
  buyVital: true

- name: Madeira
  id: madeira
  spellings: [Madeira wine]
  sorts: [dry Madeira, Sercial Madeira]
  aisle: Other
  classes: none
  families: [wine, alcohol, grape]
  fodmap: high
  cup: 240 g
  liquid: true
  staple: true
  buy: Marked vegan, since others may be fined with egg, milk or fish
  buyVital: true

- name: hard cider
  id: hard-cider
  spellings: [dry cider, hard apple cider]
  otherNames: [cider]
  short: [cider]
  aisle: Other
  classes: none
  families: [apple, alcohol]
  fodmap: high
  cup: 237 g
  liquid: true
  sold: bottle of 500 ml
  perishable: true
  buy: Dry, with no added sugar
  buyVital: true

- name: safflower oil
  id: safflower-oil
  short: [oil]
  aisle: Oils & Vinegars
  classes: none
  families: [safflower]
  fodmap: low
  cup: 218 g
  liquid: true

- name: flaxseed oil
  id: flaxseed-oil
  spellings: [linseed oil, flax oil]
  short: [oil]
  aisle: Oils & Vinegars
  classes: none
  families: [flax]
  fodmap: low
  cup: 218 g
  liquid: true

- name: almond oil
  id: almond-oil
  short: [oil]
  aisle: Oils & Vinegars
  classes: [nut]
  families: [almonds]
  fodmap: low
  cup: 218 g
  liquid: true

- name: pumpkin seed oil
  id: pumpkin-seed-oil
  spellings: [pumpkinseed oil]
  short: [oil]
  aisle: Oils & Vinegars
  classes: none
  families: [pumpkin seeds]
  fodmap: low
  cup: 218 g
  liquid: true

- name: red palm oil
  id: red-palm-oil
  spellings: [palm oil]
  short: [oil]
  aisle: Oils & Vinegars
  classes: none
  families: [palm]
  fodmap: low
  cup: 216 g
  liquid: true

- name: mustard oil
  id: mustard-oil
  short: [oil]
  aisle: Oils & Vinegars
  classes: [mustard]
  families: [mustard]
  fodmap: low
  cup: 218 g
  liquid: true

- name: chili oil
  id: chili-oil
  short: [oil]
  aisle: Oils & Vinegars
  classes: [nightshade, sesame]
  families: [chili]
  hides: [garlic, sesame]
  fodmap: high
  cup: 218 g
  liquid: true
  buy: Made with olive or sesame oil, and no soy or peanuts
  buyVital: true

- name: tarragon vinegar
  id: tarragon-vinegar
  short: [vinegar]
  aisle: Oils & Vinegars
  classes: none
  families: [vinegar, tarragon, grape]
  fodmap: high
  cup: 239 g
  liquid: true
  buy: Made with wine vinegar
  buyVital: true

- name: piquillo pepper
  id: piquillo-pepper
  plural: piquillo peppers
  short: [pepper]
  aisle: Canned & Jarred
  classes: [nightshade]
  families: [bell pepper]
  fodmap: high
  cup: 190 g
  each: 25 g
  sold: jar of 220 g
  buy: With no added sugar
  buyVital: true

- name: pepperoncini
  id: pepperoncini
  plural: pepperoncini
  spellings: [peperoncini, pepperoncini pepper]
  aisle: Canned & Jarred
  forms: [pickled]
  classes: [nightshade]
  families: [chili]
  fodmap: high
  cup: 120 g
  each: 10 g
  sold: jar of 340 g
  buy: In wine or cider vinegar, with no sugar
  buyVital: true

- name: canned cherry tomatoes
  id: canned-cherry-tomatoes
  short: [tomatoes]
  aisle: Canned & Jarred
  classes: [nightshade]
  families: [tomato]
  fodmap: high
  cup: 240 g
  sold: can of 14 oz
  soldMetric: can of 400 g
  buy: With no added sugar

- name: sun-dried tomato paste
  id: sun-dried-tomato-paste
  spellings: [sundried tomato paste, sun-dried tomato purée]
  short: [paste]
  aisle: Canned & Jarred
  classes: [nightshade]
  families: [tomato]
  hides: [garlic]
  fodmap: high
  cup: 250 g
  sold: jar of 190 g
  buy: With no sugar, nuts or cheese
  buyVital: true

- name: caper berry
  id: caper-berry
  plural: caper berries
  spellings: [caperberry]
  aisle: Canned & Jarred
  forms: [pickled]
  classes: none
  families: [capers]
  fodmap: high
  cup: 140 g
  each: 5 g
  staple: true
  buy: In brine or wine vinegar
  buyVital: true

- name: oil-cured olive
  id: oil-cured-olive
  plural: oil-cured olives
  spellings: [oil-cured black olive, salt-cured black olive, salt-cured olive, dry-cured black olive, black oil-cured olive, dry-cured olive, dry-cured ripe olive]
  short: [olive]
  aisle: Canned & Jarred
  classes: none
  families: [olive]
  fodmap: low
  cup: 135 g
  each: 3 g
  staple: true

- name: grape leaf
  id: grape-leaf
  plural: grape leaves
  spellings: [vine leaf]
  aisle: Canned & Jarred
  classes: none
  families: [grape]
  fodmap: high
  each: 4 g
  sold: jar of 230 g

- name: straw mushrooms
  id: straw-mushrooms
  short: [mushroom]
  aisle: Canned & Jarred
  classes: none
  families: [mushroom]
  fodmap: high
  cup: 182 g
  sold: can of 15 oz
  soldMetric: can of 425 g
  buy: Packed in water

- name: canned crabmeat
  id: canned-crabmeat
  spellings: [canned white crab meat, canned crab meat]
  short: [crab, crabmeat]
  aisle: Canned & Jarred
  classes: [shellfish]
  families: [shellfish, crustaceans]
  fodmap: low
  cup: 135 g
  sold: can of 6 oz
  soldMetric: can of 170 g
  buy: With no added sugar
  buyVital: true

- name: spicy brown mustard
  id: spicy-brown-mustard
  spellings: [brown mustard, spicy mustard]
  sorts: [Creole mustard]
  short: [mustard]
  aisle: Canned & Jarred
  classes: [mustard, nightshade]
  families: [mustard]
  hides: [garlic, paprika, vinegar]
  fodmap: high
  cup: 250 g
  staple: true
  buy: Made with cider or wine vinegar, and no sugar or flour
  buyVital: true

- name: carrot juice
  id: carrot-juice
  short: [juice]
  aisle: Other
  classes: none
  families: [carrot]
  fodmap: high
  cup: 240 g
  liquid: true
  sold: bottle of 1 l
  buy: With no added sugar

- name: grape juice
  id: grape-juice
  sorts: [white grape juice]
  short: [juice]
  aisle: Other
  classes: none
  families: [grape]
  fodmap: high
  cup: 240 g
  liquid: true
  sold: bottle of 1 l
  buy: With no added sugar
  buyVital: true

- name: yuzu juice
  id: yuzu-juice
  short: [juice]
  aisle: Other
  classes: none
  families: [yuzu, citrus]
  fodmap: high
  cup: 240 g
  liquid: true
  staple: true
  buy: With no added sugar
  buyVital: true

- name: verjuice
  id: verjuice
  spellings: [verjus]
  aisle: Other
  classes: none
  families: [grape]
  fodmap: high
  cup: 240 g
  liquid: true
  staple: true

- name: dashi
  id: dashi
  spellings: [dashi stock]
  aisle: Other
  classes: [fish]
  families: [fish, seaweed]
  hides: [mushroom]
  fodmap: high
  cup: 240 g
  liquid: true
  buy: Only kombu, bonito and shiitake. Instant kinds hold sugar or soy
  buyVital: true

- name: shellfish stock
  id: shellfish-stock
  sorts: [prawn stock, shrimp stock, lobster stock, shrimp broth, crab stock]
  short: [stock, broth]
  aisle: Other
  classes: [shellfish, fish, celery, nightshade]
  families: [shellfish, crustaceans]
  hides: [carrot, celery, fish, garlic, onion, tomato]
  fodmap: high
  cup: 240 g
  liquid: true
  sold: carton of 32 fl oz
  soldMetric: carton of 1 l
  buy: With no sugar, starch, soy or dairy
  buyVital: true

- name: rosé wine
  id: rose-wine
  spellings: [dry rosé wine]
  short: [wine]
  aisle: Other
  classes: none
  families: [wine, alcohol, grape]
  fodmap: high
  cup: 240 g
  liquid: true
  sold: bottle of 750 ml
  buy: Marked vegan, since others may be fined with egg, milk or fish
  buyVital: true

- name: sparkling wine
  id: sparkling-wine
  spellings: [dry sparkling wine, sparkling white wine]
  sorts: [Champagne, prosecco, cava, brut Champagne]
  short: [wine]
  aisle: Other
  classes: none
  families: [wine, alcohol, grape]
  fodmap: high
  cup: 240 g
  liquid: true
  sold: bottle of 750 ml
  buy: Brut nature, which has no added sugar, and marked vegan
  buyVital: true

- name: Calvados
  id: calvados
  sorts: [apple brandy, cider brandy]
  short: [brandy]
  aisle: Other
  classes: none
  families: [alcohol, apple]
  fodmap: high
  cup: 240 g
  liquid: true
  staple: true
  buy: No added sugar or caramel
  buyVital: true

- name: kirsch
  id: kirsch
  spellings: [kirschwasser]
  short: [clear cherry brandy]
  aisle: Other
  classes: none
  families: [alcohol, cherries]
  fodmap: high
  cup: 240 g
  liquid: true
  staple: true
  buy: The clear spirit, with no added sugar
  buyVital: true

- name: mezcal
  id: mezcal
  aisle: Other
  classes: none
  families: [alcohol]
  fodmap: high
  cup: 240 g
  liquid: true
  staple: true
  buy: With no added sugar
  buyVital: true

- name: matcha
  id: matcha
  spellings: [matcha powder, green tea powder, matcha green tea powder]
  aisle: Other
  forms: [dried]
  classes: none
  families: [tea]
  fodmap: high
  cup: 96 g
  staple: true
  buy: Only green tea
  buyVital: true

- name: black tea leaves
  id: black-tea-leaves
  sorts: [Earl Grey tea leaves]
  aisle: Other
  forms: [dried]
  classes: none
  families: [tea]
  fodmap: high
  cup: 64 g
  staple: true

- name: wakame
  id: wakame
  spellings: [wakame seaweed]
  short: [seaweed]
  aisle: Other
  forms: [dried]
  classes: none
  families: [seaweed]
  fodmap: high
  cup: 40 g
  staple: true

- name: dulse
  id: dulse
  spellings: [dulse flakes]
  short: [seaweed]
  aisle: Other
  forms: [dried]
  classes: none
  families: [seaweed]
  fodmap: high
  cup: 40 g
  staple: true

- name: dried shiitake mushroom
  id: dried-shiitake-mushroom
  plural: dried shiitake mushrooms
  spellings: [dried shiitake, dried Chinese mushroom, dried black mushroom, dried Chinese black mushroom, Chinese dried black mushroom]
  short: [mushroom]
  aisle: Other
  forms: [dried]
  classes: none
  families: [mushroom]
  fodmap: high
  cup: 30 g
  each: 3.6 g
  staple: true

- name: dried morels
  id: dried-morels
  spellings: [dried morel mushrooms]
  short: [mushroom]
  aisle: Other
  forms: [dried]
  classes: none
  families: [mushroom]
  fodmap: high
  cup: 25 g
  staple: true
  caution: Morels are poisonous raw. Cook them through.

- name: ground coffee
  id: ground-coffee
  sorts: [ground espresso, ground espresso coffee]
  short: [coffee]
  aisle: Other
  forms: [dried]
  classes: none
  families: [coffee]
  fodmap: high
  cup: 85 g
  staple: true

- name: ginger juice
  id: ginger-juice
  short: [juice]
  aisle: Other
  classes: none
  families: [ginger]
  fodmap: high
  cup: 240 g
  liquid: true
  staple: true
  buy: Only ginger
  buyVital: true

- name: cherry juice
  id: cherry-juice
  short: [juice]
  aisle: Other
  classes: none
  families: [cherries]
  fodmap: high
  cup: 240 g
  liquid: true
  sold: bottle of 1 l
  buy: With no added sugar
  buyVital: true

- name: prune juice
  id: prune-juice
  short: [juice]
  aisle: Other
  classes: none
  families: [plum]
  fodmap: high
  cup: 240 g
  liquid: true
  sold: bottle of 1 l
  buy: With no added sugar
  buyVital: true

- name: pork stock
  id: pork-stock
  short: [stock, broth]
  aisle: Other
  classes: [celery]
  families: [pork]
  hides: [carrot, celery, garlic, onion]
  fodmap: high
  cup: 240 g
  liquid: true
  sold: carton of 32 fl oz
  soldMetric: carton of 1 l
  buy: With no sugar, starch, soy or tomato
  buyVital: true

- name: duck stock
  id: duck-stock
  short: [stock, broth]
  aisle: Other
  classes: [celery]
  families: [duck]
  hides: [carrot, celery, garlic, onion]
  fodmap: high
  cup: 240 g
  liquid: true
  sold: carton of 32 fl oz
  soldMetric: carton of 1 l
  buy: With no sugar, starch, soy or tomato
  buyVital: true

- name: mushroom broth
  id: mushroom-broth
  spellings: [mushroom stock]
  short: [stock, broth]
  aisle: Other
  classes: [celery, nightshade]
  families: [mushroom]
  hides: [carrot, celery, garlic, onion, tomato]
  fodmap: high
  cup: 240 g
  liquid: true
  sold: carton of 32 fl oz
  soldMetric: carton of 1 l
  buy: With no sugar, starch or soy
  buyVital: true

- name: liquid smoke
  id: liquid-smoke
  spellings: [liquid smoke flavoring]
  aisle: Other
  classes: none
  fodmap: low
  cup: 240 g
  liquid: true
  staple: true
  buy: Only water and smoke
  buyVital: true

- name: pisco
  id: pisco
  aisle: Other
  classes: none
  families: [alcohol, grape]
  fodmap: high
  cup: 240 g
  liquid: true
  staple: true
  buy: With no added sugar
  buyVital: true

- name: grappa
  id: grappa
  aisle: Other
  classes: none
  families: [alcohol, grape]
  fodmap: high
  cup: 240 g
  liquid: true
  staple: true
  buy: With no added sugar
  buyVital: true

- name: pimento
  id: pimento
  plural: pimentos
  spellings: [pimiento]
  aisle: Canned & Jarred
  classes: [nightshade]
  families: [bell pepper]
  fodmap: high
  cup: 192 g
  each: 66 g
  sold: jar of 4 oz
  soldMetric: jar of 110 g
  buy: With no added sugar
  buyVital: true

- name: pickled chili
  id: pickled-chili
  plural: pickled chilies
  sorts: [pickled serrano chilies]
  short: [chili, chile]
  aisle: Canned & Jarred
  classes: [nightshade]
  families: [chili]
  fodmap: high
  cup: 136 g
  each: 10 g
  sold: jar of 340 g
  buy: In wine or cider vinegar, with no sugar
  buyVital: true

- name: mango purée
  id: mango-puree
  spellings: [mango pulp]
  aisle: Other
  classes: none
  families: [mango]
  fodmap: high
  cup: 250 g
  liquid: true
  buy: Only fruit, with no added sugar
  buyVital: true

- name: strawberry purée
  id: strawberry-puree
  aisle: Other
  classes: none
  families: [strawberries]
  fodmap: high
  cup: 250 g
  liquid: true
  buy: Only fruit, with no added sugar
  buyVital: true

- name: raspberry purée
  id: raspberry-puree
  aisle: Other
  classes: none
  families: [raspberries]
  fodmap: high
  cup: 250 g
  liquid: true
  buy: Only fruit, with no added sugar
  buyVital: true

- name: mango juice
  id: mango-juice
  short: [juice]
  aisle: Other
  classes: none
  families: [mango]
  fodmap: high
  cup: 250 g
  liquid: true
  buy: Only fruit, with no added sugar
  buyVital: true

- name: passion fruit juice
  id: passion-fruit-juice
  short: [juice]
  aisle: Other
  classes: none
  families: [passion fruit]
  fodmap: high
  cup: 250 g
  liquid: true
  buy: Only fruit, with no added sugar
  buyVital: true

- name: tangerine juice
  id: tangerine-juice
  sorts: [clementine juice, mandarin juice]
  short: [juice]
  aisle: Other
  classes: none
  families: [orange]
  fodmap: high
  cup: 250 g
  liquid: true
  buy: Only fruit, with no added sugar
  buyVital: true

- name: beet juice
  id: beet-juice
  spellings: [beetroot juice]
  short: [juice]
  aisle: Other
  classes: none
  families: [beet]
  fodmap: high
  cup: 250 g
  liquid: true
  buy: Only beets
  buyVital: true

- name: celery juice
  id: celery-juice
  short: [juice]
  aisle: Other
  classes: [celery]
  families: [celery]
  fodmap: high
  cup: 240 g
  liquid: true
  buy: Only celery
  buyVital: true

- name: watermelon juice
  id: watermelon-juice
  short: [juice]
  aisle: Other
  classes: none
  families: [watermelon]
  fodmap: high
  cup: 240 g
  liquid: true
  buy: Only fruit, with no added sugar
  buyVital: true

- name: cucumber juice
  id: cucumber-juice
  short: [juice]
  aisle: Other
  classes: none
  families: [cucumber]
  fodmap: high
  cup: 240 g
  liquid: true

- name: passion fruit purée
  id: passion-fruit-puree
  aisle: Other
  classes: none
  families: [passion fruit]
  fodmap: high
  cup: 240 g
  liquid: true
  buy: Only fruit, with no added sugar
  buyVital: true

- name: pistachio oil
  id: pistachio-oil
  short: [oil]
  aisle: Oils & Vinegars
  classes: [nut]
  families: [pistachios]
  fodmap: high
  cup: 218 g
  liquid: true

- name: canned peaches
  id: canned-peaches
  short: [peaches]
  aisle: Canned & Jarred
  classes: none
  families: [peach]
  hides: [apple, grape, pear]
  fodmap: high
  cup: 250 g
  sold: can of 15 oz
  soldMetric: can of 410 g
  buy: In juice, not syrup
  buyVital: true

- name: canned pears
  id: canned-pears
  short: [pears]
  aisle: Canned & Jarred
  classes: none
  families: [pear]
  hides: [apple, grape]
  fodmap: high
  cup: 248 g
  sold: can of 15 oz
  soldMetric: can of 410 g
  buy: In juice, not syrup
  buyVital: true

- name: canned apricots
  id: canned-apricots
  short: [apricots]
  aisle: Canned & Jarred
  classes: none
  families: [apricot]
  hides: [apple, grape, pear]
  fodmap: high
  cup: 244 g
  sold: can of 15 oz
  soldMetric: can of 410 g
  buy: In juice, not syrup
  buyVital: true

- name: canned mandarins
  id: canned-mandarins
  spellings: [canned mandarin oranges]
  short: [mandarins]
  aisle: Canned & Jarred
  classes: none
  families: [mandarin]
  hides: [apple, grape, pear]
  fodmap: high
  cup: 249 g
  sold: can of 15 oz
  soldMetric: can of 410 g
  buy: In juice, not syrup
  buyVital: true

- name: canned cherries
  id: canned-cherries
  short: [cherries]
  aisle: Canned & Jarred
  classes: none
  families: [cherries]
  hides: [apple, grape, pear]
  fodmap: high
  cup: 250 g
  sold: can of 15 oz
  soldMetric: can of 410 g
  buy: In juice, not syrup
  buyVital: true

- name: black olive
  id: black-olive
  plural: black olives
  spellings: [black pitted olive, ripe olive]
  sorts: [Gaeta olives]
  short: [olive]
  aisle: Canned & Jarred
  forms: [cured]
  classes: none
  families: [olive]
  hides: [vinegar]
  fodmap: 60 g
  cup: 135 g
  each: 4 g
  staple: true
  buy: In brine or olive oil

- name: mixed olive
  id: mixed-olive
  plural: mixed olives
  spellings: [olive]
  aisle: Canned & Jarred
  forms: [cured]
  classes: none
  families: [olive]
  hides: [vinegar]
  fodmap: 60 g
  cup: 135 g
  each: 4 g
  staple: true
  buy: In brine or olive oil, with no stuffing or marinade
  buyVital: true

- name: olive brine
  id: olive-brine
  spellings: [olive juice]
  aisle: Canned & Jarred
  classes: none
  families: [olive]
  hides: [vinegar]
  fodmap: 60 g
  cup: 240 g
  liquid: true
  staple: true
  buy: From a jar of plain olives
  buyVital: true

- name: pimento-stuffed olive
  id: pimento-stuffed-olive
  plural: pimento-stuffed olives
  spellings: [pimento-stuffed green olive, pimiento-stuffed olive, pimiento-stuffed green olive]
  short: [olive]
  aisle: Canned & Jarred
  forms: [cured]
  classes: [nightshade]
  families: [olive, bell pepper]
  hides: [vinegar]
  fodmap: 60 g
  cup: 135 g
  each: 4 g
  staple: true
  buy: Stuffed with real pepper, not a paste set with guar gum
  buyVital: true

- name: gherkin
  id: gherkin
  plural: gherkins
  spellings: [pickled gherkin]
  aisle: Canned & Jarred
  forms: [pickled]
  classes: [mustard]
  families: [cucumber]
  hides: [dill, garlic, mustard, onion, vinegar]
  fodmap: high
  cup: 155 g
  each: 30 g
  staple: true
  buy: No sugar, and no white or malt vinegar
  buyVital: true

- name: canned mushrooms
  id: canned-mushrooms
  short: [mushrooms]
  aisle: Canned & Jarred
  classes: none
  families: [mushroom]
  fodmap: high
  cup: 156 g
  staple: true
  buy: Only mushrooms, water and salt

- name: canned beets
  id: canned-beets
  sorts: [canned baby beets]
  short: [beets]
  aisle: Canned & Jarred
  classes: none
  families: [beet]
  fodmap: high
  cup: 170 g
  staple: true
  buy: Only beets, water and salt
  buyVital: true

- name: English mustard
  id: english-mustard
  short: [mustard]
  aisle: Canned & Jarred
  classes: [mustard]
  families: [mustard]
  hides: [turmeric, vinegar]
  fodmap: high
  cup: 250 g
  staple: true
  buy: Most jars hold wheat and sugar, so mix pure mustard powder with water
  buyVital: true

- name: ginger-garlic paste
  id: ginger-garlic-paste
  spellings: [ginger and garlic paste, garlic and ginger paste]
  short: [paste]
  aisle: Canned & Jarred
  classes: none
  families: [ginger, garlic]
  hides: [vinegar]
  fodmap: high
  cup: 240 g
  staple: true
  buy: No sugar, gum or soybean oil
  buyVital: true

- name: chili paste
  id: chili-paste
  spellings: [red chili paste]
  short: [paste]
  aisle: Canned & Jarred
  classes: [nightshade]
  families: [chili]
  hides: [garlic, vinegar]
  fodmap: high
  cup: 240 g
  staple: true
  buy: No sugar, soy, shrimp, beans or white vinegar
  buyVital: true

- name: chestnut purée
  id: chestnut-puree
  short: [purée]
  aisle: Canned & Jarred
  classes: [nut]
  families: [chestnuts]
  fodmap: high
  cup: 250 g
  staple: true
  buy: Unsweetened
  buyVital: true

- name: hazelnut butter
  id: hazelnut-butter
  spellings: [hazelnut paste]
  aisle: Nuts & Seeds
  classes: [nut]
  families: [hazelnuts]
  fodmap: high
  cup: 256 g
  staple: true
  buy: Only hazelnuts
  buyVital: true

- name: pistachio butter
  id: pistachio-butter
  spellings: [pistachio paste]
  aisle: Nuts & Seeds
  classes: [nut]
  families: [pistachios]
  fodmap: high
  cup: 256 g
  staple: true
  buy: Only pistachios
  buyVital: true

- name: umeboshi paste
  id: umeboshi-paste
  spellings: [umeboshi plum paste]
  aisle: Canned & Jarred
  classes: none
  families: [plum]
  fodmap: high
  cup: 270 g
  staple: true
  buy: Only plums, salt and shiso
  buyVital: true

- name: wine vinegar
  id: wine-vinegar
  sorts: [Moscatel vinegar, muscatel vinegar]
  short: [vinegar]
  aisle: Oils & Vinegars
  classes: none
  families: [vinegar, grape]
  fodmap: 21 g
  cup: 239 g
  liquid: true
  buy: With no added sugar

- name: basil oil
  id: basil-oil
  short: [oil]
  aisle: Oils & Vinegars
  classes: none
  families: [olive, basil]
  fodmap: low
  cup: 216 g
  liquid: true
  buy: Only olive oil and basil
  buyVital: true

- name: ham stock
  id: ham-stock
  short: [stock, broth]
  aisle: Other
  classes: [celery]
  families: [pork]
  hides: [carrot, celery, garlic, onion]
  fodmap: high
  cup: 240 g
  liquid: true
  sold: carton of 32 fl oz
  soldMetric: carton of 1 l
  buy: With no sugar, starch, soy or tomato
  buyVital: true

- name: venison stock
  id: venison-stock
  short: [stock, broth]
  aisle: Other
  classes: [celery]
  families: [venison]
  hides: [beef, carrot, celery, garlic, onion]
  fodmap: high
  cup: 240 g
  liquid: true
  sold: carton of 32 fl oz
  soldMetric: carton of 1 l
  buy: With no sugar, starch, soy or tomato
  buyVital: true

- name: dessert wine
  id: dessert-wine
  spellings: [sweet dessert wine]
  sorts: [Sauternes, Vin Santo, Muscat wine, sweet white wine]
  short: [wine]
  aisle: Other
  classes: none
  families: [wine, alcohol, grape]
  fodmap: high
  cup: 240 g
  liquid: true
  sold: bottle of 375 ml
  buy: With no added sugar, and marked vegan, since others may be fined with egg, milk or fish
  buyVital: true

- name: perry
  id: perry
  aisle: Other
  classes: none
  families: [pear, alcohol]
  fodmap: high
  cup: 240 g
  liquid: true
  sold: bottle of 500 ml
  buy: Dry, with no added sugar
  buyVital: true

- name: brewed tea
  id: brewed-tea
  spellings: [brewed black tea]
  aisle: Other
  classes: none
  families: [tea]
  fodmap: high
  cup: 237 g
  liquid: true
  staple: true
  buy: Unflavored

- name: pear juice
  id: pear-juice
  aisle: Other
  classes: none
  families: [pear]
  fodmap: high
  cup: 248 g
  liquid: true
  sold: bottle of 32 fl oz
  soldMetric: bottle of 1 l
  buy: With no added sugar
  buyVital: true

- name: dried mushrooms
  id: dried-mushrooms
  spellings: [dried wild mushrooms, dried mixed mushrooms]
  short: [mushrooms]
  aisle: Other
  classes: none
  families: [mushroom]
  fodmap: high
  cup: 30 g
  sold: pack of 1 oz
  soldMetric: pack of 30 g
  buy: Only mushrooms

- name: dried wood ear mushrooms
  id: dried-wood-ear-mushrooms
  spellings: [dried cloud ear mushrooms]
  short: [mushrooms]
  aisle: Other
  classes: none
  families: [mushroom]
  fodmap: high
  cup: 28 g
  sold: pack of 1 oz
  soldMetric: pack of 30 g
  buy: Only mushrooms

- name: apricot juice
  id: apricot-juice
  aisle: Other
  classes: none
  families: [apricot]
  fodmap: high
  cup: 250 g
  liquid: true
  buy: Only fruit, with no added sugar
  buyVital: true

- name: apricot purée
  id: apricot-puree
  aisle: Other
  classes: none
  families: [apricot]
  fodmap: high
  cup: 250 g
  liquid: true
  buy: Only fruit, with no added sugar
  buyVital: true

- name: peach juice
  id: peach-juice
  aisle: Other
  classes: none
  families: [peach]
  fodmap: high
  cup: 250 g
  liquid: true
  buy: Only fruit, with no added sugar
  buyVital: true

- name: blackcurrant purée
  id: blackcurrant-puree
  aisle: Other
  classes: none
  families: [blackcurrants]
  fodmap: high
  cup: 250 g
  liquid: true
  buy: Only fruit, with no added sugar
  buyVital: true

- name: sweet potato purée
  id: sweet-potato-puree
  aisle: Canned & Jarred
  classes: none
  families: [sweet potato]
  fodmap: 75 g
  cup: 255 g
  staple: true
  buy: Only sweet potato
  buyVital: true

- name: rose harissa
  id: rose-harissa
  spellings: [rose harissa paste]
  short: [harissa]
  aisle: Canned & Jarred
  classes: [nightshade]
  families: [chili]
  hides: [caraway, coriander, cumin, garlic, paprika, tomato, vinegar]
  fodmap: high
  cup: 250 g
  staple: true
  buy: No sugar, starch or soybean oil
  buyVital: true

- name: chive oil
  id: chive-oil
  short: [oil]
  aisle: Oils & Vinegars
  classes: none
  families: [olive, chives]
  fodmap: low
  cup: 216 g
  liquid: true
  buy: Only olive oil and chives
  buyVital: true

- name: olive paste
  id: olive-paste
  sorts: [black olive paste]
  short: [paste]
  aisle: Canned & Jarred
  classes: [fish]
  families: [olive]
  hides: [anchovy, garlic, vinegar]
  fodmap: high
  cup: 240 g
  staple: true
  buy: No sugar, starch, nuts or soybean oil
  buyVital: true

- name: sweet sherry
  id: sweet-sherry
  sorts: [Pedro Ximénez sherry, Pedro Ximénez]
  short: [sherry]
  aisle: Other
  classes: none
  families: [wine, alcohol, grape]
  fodmap: high
  cup: 245 g
  liquid: true
  staple: true
  buy: With no added sugar, and marked vegan, since others may be fined with egg, milk or fish
  buyVital: true

- name: onion juice
  id: onion-juice
  aisle: Other
  classes: none
  families: [onion]
  fodmap: high
  cup: 240 g
  liquid: true
  buy: Pressed from grated onion
