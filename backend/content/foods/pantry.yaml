- name: coconut milk
  spellings: [full-fat coconut milk, canned coconut milk]
  aisle: Canned & Jarred
  classes: [coconut]
  families: [coconut]
  fodmap: 60 g
  cup: 226 g
  liquid: true
  perishable: true
  buy: Full-fat, with no guar gum; a can holds 1¾ cups

- name: coconut cream
  aisle: Canned & Jarred
  classes: [coconut]
  families: [coconut]
  fodmap: 60 g
  cup: 240 g
  liquid: true
  perishable: true
  buy: Unsweetened, with no guar gum

- name: coconut water
  aisle: Canned & Jarred
  classes: [coconut]
  families: [coconut]
  fodmap: 100 g
  cup: 240 g
  liquid: true
  perishable: true
  buy: Unsweetened

- name: almond milk
  spellings: [unsweetened almond milk]
  aisle: Canned & Jarred
  classes: [nut]
  families: [almonds]
  fodmap: 240 g
  cup: 240 g
  liquid: true
  perishable: true
  buy: Unsweetened, with no gums or soy lecithin

- name: chicken bone broth
  spellings: [chicken broth, chicken stock]
  short: [broth, stock]
  aisle: Canned & Jarred
  families: [carrot, celery, chicken, garlic, onion]
  fodmap: high
  cup: 240 g
  liquid: true
  perishable: true
  buy: No sugar, wheat, yeast extract or tomato

- name: onion-free chicken broth
  spellings: [low-FODMAP chicken broth, plain chicken broth]
  short: [broth, stock, chicken broth]
  aisle: Canned & Jarred
  families: [carrot, chicken]
  fodmap: low
  cup: 240 g
  liquid: true
  perishable: true
  buy: No onion, garlic, celery, sugar or tomato; homemade is surest

- name: beef bone broth
  spellings: [beef broth, beef stock]
  short: [broth, stock]
  aisle: Canned & Jarred
  families: [beef, carrot, celery, garlic, onion]
  fodmap: high
  cup: 240 g
  liquid: true
  perishable: true
  buy: No sugar, wheat, yeast extract or tomato

- name: vegetable broth
  spellings: [vegetable stock]
  short: [broth, stock]
  aisle: Canned & Jarred
  classes: [nightshade]
  families: [carrot, celery, garlic, mushroom, onion, tomato]
  fodmap: high
  cup: 240 g
  liquid: true
  perishable: true
  buy: No sugar, soy or yeast extract

- name: fish stock
  spellings: [fish broth]
  short: [broth, stock]
  aisle: Canned & Jarred
  classes: [fish]
  families: [carrot, celery, fish, garlic, onion]
  fodmap: high
  cup: 240 g
  liquid: true
  perishable: true
  buy: No shellfish, sugar, wheat or tomato

- name: crushed tomatoes
  spellings: [canned crushed tomatoes]
  short: [tomatoes]
  aisle: Canned & Jarred
  classes: [nightshade]
  families: [tomato]
  fodmap: 65 g
  cup: 242 g
  buy: Only tomatoes and salt

- name: canned whole tomatoes
  spellings: [whole peeled tomatoes, canned tomatoes]
  short: [tomatoes]
  aisle: Canned & Jarred
  classes: [nightshade]
  families: [tomato]
  fodmap: 65 g
  cup: 240 g
  buy: Only tomatoes and salt

- name: canned diced tomatoes
  short: [tomatoes]
  aisle: Canned & Jarred
  classes: [nightshade]
  families: [tomato]
  fodmap: 65 g
  cup: 240 g
  buy: Only tomatoes and salt

- name: tomato purée
  spellings: [passata]
  short: [tomatoes, purée]
  aisle: Canned & Jarred
  classes: [nightshade]
  families: [tomato]
  fodmap: 65 g
  cup: 250 g
  buy: Smooth and pourable, not paste; only tomatoes and salt

- name: tomato paste
  short: [paste]
  aisle: Canned & Jarred
  classes: [nightshade]
  families: [tomato]
  fodmap: 28 g
  cup: 262 g
  perishable: true
  buy: Only tomatoes and salt

- name: sun-dried tomato
  plural: sun-dried tomatoes
  short: [tomatoes]
  aisle: Canned & Jarred
  classes: [nightshade]
  families: [tomato]
  fodmap: 8 g
  cup: 54 g
  each: 2 g
  buy: Dry, or in olive oil

- name: roasted red pepper
  plural: roasted red peppers
  short: [pepper, red pepper]
  aisle: Canned & Jarred
  classes: [nightshade]
  families: [bell pepper]
  fodmap: 43 g
  cup: 180 g
  each: 85 g
  perishable: true
  buy: No sugar or white vinegar

- name: pumpkin purée
  spellings: [canned pumpkin]
  short: [pumpkin, purée]
  aisle: Canned & Jarred
  families: [pumpkin, squash]
  fodmap: 75 g
  cup: 245 g
  buy: Plain pumpkin, not pie filling

- name: applesauce
  spellings: [unsweetened applesauce]
  aisle: Canned & Jarred
  families: [apple]
  fodmap: high
  cup: 244 g
  perishable: true
  buy: Unsweetened

- name: apple juice
  spellings: [apple cider]
  short: [juice, cider]
  aisle: Canned & Jarred
  families: [apple]
  fodmap: high
  cup: 248 g
  liquid: true
  perishable: true
  buy: Unsweetened

- name: Dijon mustard
  spellings: [mustard]
  short: [Dijon]
  aisle: Canned & Jarred
  classes: [mustard]
  families: [mustard, vinegar]
  fodmap: 23 g
  cup: 250 g
  buy: No sugar, wheat, white vinegar, garlic or paprika

- name: coarse mustard
  spellings: [stone-ground mustard, whole-grain mustard]
  short: [mustard]
  aisle: Canned & Jarred
  classes: [mustard]
  families: [mustard, vinegar]
  fodmap: 23 g
  cup: 250 g
  buy: No sugar, wheat, white vinegar, garlic or paprika

- name: homemade mayonnaise
  spellings: [avocado oil mayonnaise]
  short: [mayonnaise]
  aisle: Canned & Jarred
  classes: [egg]
  families: [avocado, citrus, egg, lemon, mustard, vinegar]
  fodmap: low
  cup: 220 g
  perishable: true
  buy: "Make our Avocado Oil Mayonnaise: most jars hold soy or sugar"
  caution: Homemade mayonnaise holds raw egg, so make it with pasteurized eggs.

- name: capers
  aisle: Canned & Jarred
  families: [capers]
  fodmap: low
  cup: 138 g
  buy: In salt or plain brine

- name: Kalamata olive
  plural: Kalamata olives
  spellings: [black olive]
  short: [olive]
  aisle: Canned & Jarred
  families: [olive, vinegar]
  fodmap: 60 g
  cup: 135 g
  each: 4 g
  buy: Not marinated with garlic or chili

- name: Niçoise olive
  plural: Niçoise olives
  short: [olive]
  aisle: Canned & Jarred
  families: [olive]
  fodmap: 60 g
  cup: 135 g
  each: 2 g
  buy: Not marinated with garlic or chili

- name: green olive
  plural: green olives
  short: [olive]
  aisle: Canned & Jarred
  families: [olive]
  fodmap: 60 g
  cup: 135 g
  each: 4 g
  buy: Unstuffed, in plain brine

- name: sauerkraut
  short: [kraut]
  aisle: Canned & Jarred
  families: [cabbage]
  fodmap: 20 g
  cup: 142 g
  buy: "From the fridge case: only cabbage and salt"

- name: dill pickle
  plural: dill pickles
  short: [pickle]
  aisle: Canned & Jarred
  families: [cucumber, dill, garlic, mustard]
  fodmap: high
  cup: 155 g
  each: 65 g
  buy: Fermented in brine, with no sugar, vinegar or chili

- name: artichoke hearts
  short: [artichoke]
  aisle: Canned & Jarred
  families: [artichoke]
  fodmap: high
  cup: 168 g
  buy: In water, not marinated

- name: water chestnuts
  aisle: Canned & Jarred
  fodmap: 75 g
  cup: 140 g

- name: bamboo shoots
  aisle: Canned & Jarred
  fodmap: 75 g
  cup: 131 g

- name: apple cider vinegar
  spellings: [cider vinegar]
  short: [vinegar]
  aisle: Oils & Vinegars
  families: [apple, vinegar]
  fodmap: 42 g
  cup: 239 g
  liquid: true

- name: red wine vinegar
  short: [vinegar]
  aisle: Oils & Vinegars
  families: [grape, vinegar]
  fodmap: 42 g
  cup: 239 g
  liquid: true

- name: white wine vinegar
  short: [vinegar]
  aisle: Oils & Vinegars
  families: [grape, vinegar]
  fodmap: 42 g
  cup: 239 g
  liquid: true

- name: sherry vinegar
  short: [vinegar]
  aisle: Oils & Vinegars
  families: [grape, vinegar]
  fodmap: 21 g
  cup: 239 g
  liquid: true

- name: balsamic vinegar
  short: [vinegar, balsamic]
  aisle: Oils & Vinegars
  families: [grape, vinegar]
  fodmap: 21 g
  cup: 255 g
  liquid: true
  buy: No caramel or added sugar

- name: coconut aminos
  short: [aminos]
  aisle: Oils & Vinegars
  classes: [sweetener, coconut]
  families: [coconut]
  fodmap: 5 g
  cup: 255 g
  liquid: true
  buy: Only coconut sap and salt

- name: dried porcini
  spellings: [dried porcini mushrooms, dried mushrooms]
  short: [porcini, mushrooms]
  aisle: Other
  families: [mushroom]
  fodmap: high
  cup: 30 g

- name: nori
  short: [seaweed]
  aisle: Other
  families: [seaweed]
  fodmap: low
  cup: 20 g
  each: 3 g
  buy: Plain, with no oil or seasoning

- name: nutritional yeast
  short: [yeast]
  aisle: Other
  families: [yeast]
  fodmap: 16 g
  cup: 60 g

- name: dried hibiscus
  spellings: [dried hibiscus flowers, hibiscus flowers]
  short: [hibiscus, flowers]
  aisle: Other
  families: [hibiscus]
  fodmap: high
  cup: 40 g
  buy: Also sold as flor de Jamaica

- name: water
  spellings: [filtered water]
  aisle: Other
  fodmap: low
  cup: 237 g
  liquid: true
  neverBought: true

- name: ice
  spellings: [ice cubes]
  aisle: Other
  fodmap: low
  cup: 140 g
  neverBought: true

- name: sparkling water
  short: [water]
  aisle: Other
  fodmap: low
  cup: 237 g
  liquid: true
