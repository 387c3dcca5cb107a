- name: yellow onion
  id: yellow-onion
  plural: yellow onions
  spellings: [onion, brown onion]
  otherNames: [cooking onion]
  short: [onion]
  aisle: Produce
  classes: none
  families: [onion]
  fodmap: high
  cup: 160 g
  each: 150 g

- name: red onion
  id: red-onion
  plural: red onions
  otherNames: [purple onion, Spanish onion]
  short: [onion]
  aisle: Produce
  classes: none
  families: [onion]
  fodmap: high
  cup: 160 g
  each: 150 g

- name: white onion
  id: white-onion
  plural: white onions
  short: [onion]
  aisle: Produce
  classes: none
  families: [onion]
  fodmap: high
  cup: 160 g
  each: 150 g

- name: shallot
  id: shallot
  plural: shallots
  otherNames: [eschalot, French shallot]
  aisle: Produce
  classes: none
  families: [onion]
  fodmap: high
  cup: 160 g
  each: 40 g

- name: scallion
  id: scallion
  plural: scallions
  spellings: [green onion, spring onion]
  otherNames: [salad onion]
  short: [scallion whites, scallion greens, greens]
  aisle: Produce
  classes: none
  families: [onion, scallion]
  fodmap: high
  cup: 100 g
  each: 15 g
  perishable: true

- name: scallion greens
  id: scallion-greens
  spellings: [green onion tops, scallion tops]
  otherNames: [green onion, spring onion, spring onion tops]
  short: [scallion, greens]
  aisle: Produce
  classes: none
  families: [onion, scallion]
  fodmap: 75 g
  fodmapTypes: [oligosaccharides]
  cup: 70 g
  each: 8 g
  perishable: true
  buy: One bunch of scallions gives about ¾ cup of dark green tops
  buyMetric: One bunch of spring onions gives about 50 g of dark green tops

- name: leek
  id: leek
  plural: leeks
  aisle: Produce
  classes: none
  families: [leek, onion]
  fodmap: high
  cup: 89 g
  each: 180 g

- name: leek greens
  id: leek-greens
  spellings: [leek tops, leek leaves]
  short: [leek, greens]
  aisle: Produce
  classes: none
  families: [leek, onion]
  fodmap: 54 g
  fodmapTypes: [oligosaccharides, polyols]
  cup: 80 g
  perishable: true
  buy: Choose leeks with their dark green tops on

- name: garlic
  id: garlic
  short: [garlic clove, clove]
  aisle: Produce
  classes: none
  families: [garlic]
  fodmap: high
  cup: 136 g
  each: 3 g

- name: fresh ginger
  id: fresh-ginger
  spellings: [ginger root]
  otherNames: [root ginger]
  short: [ginger]
  aisle: Produce
  classes: none
  families: [ginger]
  fodmap: low
  cup: 96 g

- name: fresh turmeric
  id: fresh-turmeric
  spellings: [turmeric root]
  short: [turmeric]
  aisle: Produce
  classes: none
  families: [turmeric]
  fodmap: low
  cup: 96 g

- name: galangal
  id: galangal
  spellings: [fresh galangal]
  otherNames: [Thai ginger]
  aisle: Produce
  classes: none
  families: [ginger]
  fodmap: low
  cup: 96 g

- name: lemongrass
  id: lemongrass
  spellings: [lemon grass]
  aisle: Produce
  classes: none
  families: [lemongrass]
  fodmap: low
  cup: 67 g
  each: 20 g

- name: carrot
  id: carrot
  plural: carrots
  aisle: Produce
  classes: none
  families: [carrot]
  fodmap: low
  cup: 128 g
  each: 60 g

- name: parsnip
  id: parsnip
  plural: parsnips
  aisle: Produce
  classes: none
  families: [parsnip]
  fodmap: low
  cup: 133 g
  each: 115 g

- name: celery
  id: celery
  otherNames: [celery sticks]
  short: [celery stalk, celery rib]
  aisle: Produce
  classes: [celery]
  families: [celery]
  fodmap: 10 g
  fodmapTypes: [polyols]
  cup: 101 g
  each: 40 g
  perishable: true

- name: celery root
  id: celery-root
  spellings: [celeriac]
  aisle: Produce
  classes: [celery]
  families: [celery]
  fodmap: 75 g
  fodmapTypes: [polyols]
  cup: 156 g
  each: 550 g

- name: beet
  id: beet
  plural: beets
  spellings: [beetroot, red beet]
  aisle: Produce
  classes: none
  families: [beet]
  fodmap: 20 g
  fodmapTypes: [oligosaccharides]
  cup: 136 g
  each: 110 g

- name: turnip
  id: turnip
  plural: turnips
  otherNames: [white turnip]
  aisle: Produce
  classes: none
  families: [turnip]
  fodmap: 75 g
  fodmapTypes: [oligosaccharides, polyols]
  cup: 130 g
  each: 120 g

- name: rutabaga
  id: rutabaga
  spellings: [swede]
  otherNames: [neeps]
  aisle: Produce
  classes: none
  families: [turnip]
  fodmap: 75 g
  fodmapTypes: [oligosaccharides]
  cup: 140 g
  each: 390 g

- name: radish
  id: radish
  plural: radishes
  spellings: [red radish]
  aisle: Produce
  classes: none
  families: [radish]
  fodmap: low
  cup: 116 g
  each: 12 g
  perishable: true

- name: daikon
  id: daikon
  plural: daikon
  spellings: [daikon radish]
  otherNames: [mooli, white radish]
  short: [radish, noodles, daikon noodles]
  aisle: Produce
  classes: none
  families: [radish]
  fodmap: 140 g
  fodmapTypes: [oligosaccharides]
  cup: 116 g
  each: 340 g

- name: sweet potato
  id: sweet-potato
  plural: sweet potatoes
  otherNames: [kumara, yam]
  short: [potato, fries]
  aisle: Produce
  classes: none
  families: [sweet potato]
  fodmap: 75 g
  fodmapTypes: [polyols]
  cup: 133 g
  each: 225 g

- name: russet potato
  id: russet-potato
  plural: russet potatoes
  spellings: [potato, baking potato]
  otherNames: [floury potato, spud]
  short: [potato, russet]
  aisle: Produce
  classes: [nightshade]
  families: [potato]
  fodmap: low
  cup: 150 g
  each: 250 g

- name: Yukon Gold potato
  id: yukon-gold-potato
  plural: Yukon Gold potatoes
  spellings: [yellow potato]
  otherNames: [all-purpose potato, spud]
  short: [potato]
  aisle: Produce
  classes: [nightshade]
  families: [potato]
  fodmap: low
  cup: 150 g
  each: 170 g

- name: new potato
  id: new-potato
  plural: new potatoes
  spellings: [baby potato]
  otherNames: [salad potato, chat potato, waxy potato, spud]
  short: [potato]
  aisle: Produce
  classes: [nightshade]
  families: [potato]
  fodmap: low
  cup: 150 g
  each: 45 g

- name: butternut squash
  id: butternut-squash
  plural: butternut squash
  otherNames: [butternut pumpkin, winter squash]
  short: [squash, butternut]
  aisle: Produce
  classes: none
  families: [squash]
  fodmap: 45 g
  fodmapTypes: [oligosaccharides, polyols]
  cup: 140 g
  each: 1100 g

- name: acorn squash
  id: acorn-squash
  plural: acorn squash
  otherNames: [winter squash]
  short: [squash]
  aisle: Produce
  classes: none
  families: [squash]
  fodmap: 45 g
  fodmapTypes: [oligosaccharides, polyols]
  cup: 140 g
  each: 680 g

- name: delicata squash
  id: delicata-squash
  plural: delicata squash
  otherNames: [winter squash]
  short: [squash, delicata]
  aisle: Produce
  classes: none
  families: [squash]
  fodmap: 45 g
  fodmapTypes: [oligosaccharides, polyols]
  cup: 130 g
  each: 450 g

- name: kabocha squash
  id: kabocha-squash
  plural: kabocha squash
  spellings: [kabocha]
  otherNames: [Japanese pumpkin, Kent pumpkin, winter squash]
  short: [squash]
  aisle: Produce
  classes: none
  families: [squash]
  fodmap: 75 g
  fodmapTypes: [oligosaccharides]
  cup: 120 g
  each: 1200 g

- name: spaghetti squash
  id: spaghetti-squash
  plural: spaghetti squash
  otherNames: [winter squash]
  short: [squash, strands, noodles]
  aisle: Produce
  classes: none
  families: [squash]
  fodmap: 75 g
  fodmapTypes: [oligosaccharides]
  cup: 155 g
  each: 1400 g

- name: zucchini
  id: zucchini
  plural: zucchini
  spellings: [courgette]
  otherNames: [baby marrow]
  short: [noodles, zucchini noodles]
  aisle: Produce
  classes: none
  families: [squash, zucchini]
  fodmap: 65 g
  fodmapTypes: [oligosaccharides]
  cup: 124 g
  each: 200 g

- name: yellow squash
  id: yellow-squash
  plural: yellow squash
  spellings: [summer squash]
  otherNames: [yellow courgette, yellow zucchini]
  short: [squash]
  aisle: Produce
  classes: none
  families: [squash]
  fodmap: 65 g
  fodmapTypes: [oligosaccharides]
  cup: 113 g
  each: 200 g

- name: cucumber
  id: cucumber
  plural: cucumbers
  aisle: Produce
  classes: none
  families: [cucumber]
  fodmap: low
  cup: 120 g
  each: 300 g

- name: English cucumber
  id: english-cucumber
  plural: English cucumbers
  otherNames: [continental cucumber, telegraph cucumber]
  short: [cucumber]
  aisle: Produce
  classes: none
  families: [cucumber]
  fodmap: low
  cup: 120 g
  each: 350 g

- name: Persian cucumber
  id: persian-cucumber
  plural: Persian cucumbers
  spellings: [mini cucumber]
  otherNames: [Lebanese cucumber, baby cucumber]
  short: [cucumber]
  aisle: Produce
  classes: none
  families: [cucumber]
  fodmap: low
  cup: 120 g
  each: 85 g

- name: tomato
  id: tomato
  plural: tomatoes
  aisle: Produce
  classes: [nightshade]
  families: [tomato]
  fodmap: 65 g
  fodmapTypes: [fructose]
  cup: 180 g
  each: 125 g

- name: plum tomato
  id: plum-tomato
  plural: plum tomatoes
  spellings: [Roma tomato]
  short: [tomato]
  aisle: Produce
  classes: [nightshade]
  families: [tomato]
  fodmap: 48 g
  fodmapTypes: [fructose]
  cup: 180 g
  each: 65 g

- name: cherry tomato
  id: cherry-tomato
  plural: cherry tomatoes
  spellings: [grape tomato]
  short: [tomato]
  aisle: Produce
  classes: [nightshade]
  families: [tomato]
  fodmap: 45 g
  fodmapTypes: [fructose]
  cup: 149 g
  each: 17 g

- name: tomatillo
  id: tomatillo
  plural: tomatillos
  otherNames: [husk tomato]
  aisle: Produce
  classes: [nightshade]
  families: [tomatillo]
  fodmap: 65 g
  fodmapTypes: [fructose]
  cup: 132 g
  each: 35 g

- name: eggplant
  id: eggplant
  spellings: [aubergine]
  otherNames: [brinjal]
  aisle: Produce
  classes: [nightshade]
  families: [eggplant]
  fodmap: 75 g
  fodmapTypes: [polyols]
  cup: 82 g
  each: 450 g

- name: red bell pepper
  id: red-bell-pepper
  plural: red bell peppers
  spellings: [bell pepper]
  otherNames: [capsicum, red capsicum, red pepper, sweet pepper]
  short: [pepper, bell pepper, red pepper]
  aisle: Produce
  classes: [nightshade]
  families: [bell pepper]
  fodmap: 43 g
  fodmapTypes: [fructose]
  cup: 149 g
  each: 150 g

- name: green bell pepper
  id: green-bell-pepper
  plural: green bell peppers
  otherNames: [capsicum, green capsicum, green pepper, sweet pepper]
  short: [pepper, bell pepper, green pepper]
  aisle: Produce
  classes: [nightshade]
  families: [bell pepper]
  fodmap: 52 g
  fodmapTypes: [oligosaccharides]
  cup: 149 g
  each: 150 g

- name: yellow bell pepper
  id: yellow-bell-pepper
  plural: yellow bell peppers
  otherNames: [capsicum, yellow capsicum, yellow pepper, sweet pepper]
  short: [pepper, bell pepper, yellow pepper]
  aisle: Produce
  classes: [nightshade]
  families: [bell pepper]
  fodmap: 35 g
  fodmapTypes: [fructose]
  cup: 149 g
  each: 150 g

- name: poblano
  id: poblano
  plural: poblanos
  spellings: [poblano pepper]
  otherNames: [chili, chilli, chile]
  short: [pepper, chili, chile]
  aisle: Produce
  classes: [nightshade]
  families: [chili]
  fodmap: 28 g
  fodmapTypes: [oligosaccharides, fructose]
  cup: 149 g
  each: 90 g

- name: jalapeño
  id: jalapeno
  plural: jalapeños
  spellings: [jalapeño pepper]
  otherNames: [chili, chilli, chile, green chilli, hot pepper]
  short: [chili, chile]
  aisle: Produce
  classes: [nightshade]
  families: [chili]
  fodmap: 28 g
  fodmapTypes: [fructose]
  cup: 90 g
  each: 20 g

- name: serrano chili
  id: serrano-chili
  plural: serrano chilies
  spellings: [serrano, serrano chile, serrano pepper, green chili, green chile]
  otherNames: [chilli, chile, green chilli, hot pepper]
  short: [chili, chile]
  aisle: Produce
  classes: [nightshade]
  families: [chili]
  fodmap: 28 g
  fodmapTypes: [oligosaccharides, fructose]
  cup: 105 g
  each: 7 g

- name: red chili
  id: red-chili
  plural: red chilies
  spellings: [red chile, Fresno chili, Fresno chile]
  otherNames: [chilli, chile, red chilli, hot pepper]
  short: [chili, chile]
  aisle: Produce
  classes: [nightshade]
  families: [chili]
  fodmap: 28 g
  fodmapTypes: [oligosaccharides, fructose]
  cup: 105 g
  each: 15 g

- name: Thai chili
  id: thai-chili
  plural: Thai chilies
  spellings: [Thai chile, bird's eye chili]
  otherNames: [chilli, chile, bird's eye chilli, hot pepper]
  short: [chili, chile]
  aisle: Produce
  classes: [nightshade]
  families: [chili]
  fodmap: 28 g
  fodmapTypes: [oligosaccharides, fructose]
  cup: 105 g
  each: 2 g

- name: broccoli
  id: broccoli
  otherNames: [calabrese]
  short: [florets]
  aisle: Produce
  classes: none
  families: [broccoli]
  fodmap: 75 g
  fodmapTypes: [oligosaccharides, fructose]
  cup: 91 g
  each: 450 g

- name: broccoli florets
  id: broccoli-florets
  short: [broccoli, florets]
  aisle: Produce
  classes: none
  families: [broccoli]
  fodmap: 75 g
  fodmapTypes: [oligosaccharides, fructose]
  cup: 91 g

- name: cauliflower
  id: cauliflower
  otherNames: [cauli]
  short: [florets, cauliflower rice]
  aisle: Produce
  classes: none
  families: [cauliflower]
  fodmap: high
  cup: 107 g
  each: 840 g

- name: cauliflower florets
  id: cauliflower-florets
  otherNames: [cauli]
  short: [cauliflower, florets]
  aisle: Produce
  classes: none
  families: [cauliflower]
  fodmap: high
  cup: 107 g

- name: cauliflower rice
  id: cauliflower-rice
  spellings: [riced cauliflower]
  short: [cauliflower]
  aisle: Produce
  classes: none
  families: [cauliflower]
  fodmap: high
  cup: 110 g

- name: Brussels sprouts
  id: brussels-sprouts
  short: [sprouts]
  aisle: Produce
  classes: none
  families: [brussels sprouts]
  fodmap: 38 g
  fodmapTypes: [oligosaccharides]
  cup: 88 g
  each: 19 g

- name: green cabbage
  id: green-cabbage
  spellings: [cabbage, white cabbage]
  short: [cabbage]
  aisle: Produce
  classes: none
  families: [cabbage]
  fodmap: 75 g
  fodmapTypes: [polyols]
  cup: 70 g
  each: 900 g

- name: red cabbage
  id: red-cabbage
  spellings: [purple cabbage]
  short: [cabbage]
  aisle: Produce
  classes: none
  families: [cabbage]
  fodmap: 75 g
  fodmapTypes: [oligosaccharides]
  cup: 70 g
  each: 900 g

- name: napa cabbage
  id: napa-cabbage
  otherNames: [Chinese cabbage, Chinese leaf, wombok]
  short: [cabbage]
  aisle: Produce
  classes: none
  families: [cabbage]
  fodmap: 75 g
  fodmapTypes: [oligosaccharides]
  cup: 76 g
  each: 900 g
  perishable: true

- name: bok choy
  id: bok-choy
  spellings: [pak choi]
  otherNames: [pak choy, buk choy, bok choi]
  short: [greens]
  aisle: Produce
  classes: none
  families: [bok choy, cabbage]
  fodmap: 75 g
  fodmapTypes: [polyols]
  cup: 70 g
  each: 600 g

- name: baby bok choy
  id: baby-bok-choy
  plural: baby bok choy
  otherNames: [pak choi, baby pak choi, buk choy]
  short: [bok choy, greens]
  aisle: Produce
  classes: none
  families: [bok choy, cabbage]
  fodmap: 75 g
  fodmapTypes: [polyols]
  cup: 70 g
  each: 100 g

- name: kale
  id: kale
  spellings: [curly kale]
  short: [greens]
  aisle: Produce
  classes: none
  families: [kale]
  fodmap: 75 g
  fodmapTypes: [oligosaccharides]
  cup: 25 g
  each: 225 g

- name: lacinato kale
  id: lacinato-kale
  spellings: [Tuscan kale]
  otherNames: [cavolo nero, black kale, dinosaur kale]
  short: [kale, greens]
  aisle: Produce
  classes: none
  families: [kale]
  fodmap: 75 g
  fodmapTypes: [oligosaccharides]
  cup: 25 g
  each: 225 g

- name: Swiss chard
  id: swiss-chard
  spellings: [chard]
  otherNames: [silverbeet]
  short: [greens]
  aisle: Produce
  classes: none
  families: [chard]
  fodmap: 75 g
  fodmapTypes: [oligosaccharides]
  cup: 36 g
  each: 340 g

- name: collard greens
  id: collard-greens
  spellings: [collards]
  otherNames: [spring greens]
  short: [greens]
  aisle: Produce
  classes: none
  families: [collard greens]
  fodmap: 75 g
  fodmapTypes: [oligosaccharides]
  cup: 36 g
  each: 340 g

- name: spinach
  id: spinach
  otherNames: [English spinach]
  short: [greens]
  aisle: Produce
  classes: none
  families: [spinach]
  fodmap: low
  cup: 30 g
  each: 285 g
  buy: Full-grown leaves, sold in bunches

- name: baby spinach
  id: baby-spinach
  otherNames: [young spinach]
  short: [spinach, greens]
  aisle: Produce
  classes: none
  families: [spinach]
  fodmap: 75 g
  fodmapTypes: [oligosaccharides]
  cup: 30 g

- name: arugula
  id: arugula
  spellings: [baby arugula]
  otherNames: [rocket, roquette]
  short: [greens]
  aisle: Produce
  classes: none
  families: [arugula]
  fodmap: low
  cup: 20 g

- name: watercress
  id: watercress
  otherNames: [cress]
  short: [cress, greens]
  aisle: Produce
  classes: none
  families: [watercress]
  fodmap: 80 g
  fodmapTypes: [oligosaccharides]
  cup: 34 g
  each: 115 g

- name: butter lettuce
  id: butter-lettuce
  spellings: [Bibb lettuce, Boston lettuce, butterhead lettuce]
  otherNames: [round lettuce]
  short: [lettuce, lettuce leaves]
  aisle: Produce
  classes: none
  families: [lettuce]
  fodmap: low
  cup: 55 g
  each: 165 g

- name: butter lettuce leaf
  id: butter-lettuce-leaf
  plural: butter lettuce leaves
  otherNames: [round lettuce]
  short: [lettuce, lettuce leaves]
  aisle: Produce
  classes: none
  families: [lettuce]
  fodmap: low
  cup: 55 g
  each: 10 g
  perishable: true

- name: romaine lettuce
  id: romaine-lettuce
  spellings: [romaine]
  otherNames: [cos, cos lettuce]
  short: [lettuce]
  aisle: Produce
  classes: none
  families: [lettuce]
  fodmap: low
  cup: 47 g
  each: 600 g

- name: iceberg lettuce
  id: iceberg-lettuce
  short: [lettuce, iceberg]
  aisle: Produce
  classes: none
  families: [lettuce]
  fodmap: low
  cup: 72 g
  each: 540 g

- name: fennel bulb
  id: fennel-bulb
  plural: fennel bulbs
  otherNames: [Florence fennel]
  short: [fennel, fronds, fennel fronds]
  aisle: Produce
  classes: none
  families: [fennel]
  fodmap: 48 g
  fodmapTypes: [oligosaccharides, polyols]
  cup: 87 g
  each: 235 g

- name: asparagus
  id: asparagus
  short: [spears]
  aisle: Produce
  classes: none
  families: [asparagus]
  fodmap: high
  cup: 134 g
  each: 16 g

- name: cremini mushroom
  id: cremini-mushroom
  plural: cremini mushrooms
  spellings: [mushroom, crimini mushroom]
  otherNames: [chestnut mushroom, Swiss brown mushroom, baby bella]
  short: [mushroom, cremini]
  aisle: Produce
  classes: none
  families: [mushroom]
  fodmap: high
  cup: 70 g
  each: 20 g

- name: white mushroom
  id: white-mushroom
  plural: white mushrooms
  spellings: [button mushroom]
  otherNames: [closed cup mushroom, champignon]
  short: [mushroom]
  aisle: Produce
  classes: none
  families: [mushroom]
  fodmap: high
  cup: 70 g
  each: 18 g

- name: shiitake mushroom
  id: shiitake-mushroom
  plural: shiitake mushrooms
  spellings: [shiitake]
  short: [mushroom]
  aisle: Produce
  classes: none
  families: [mushroom]
  fodmap: high
  cup: 70 g
  each: 19 g

- name: oyster mushroom
  id: oyster-mushroom
  plural: oyster mushrooms
  short: [mushroom]
  aisle: Produce
  classes: none
  families: [mushroom]
  fodmap: 75 g
  fodmapTypes: [polyols]
  cup: 86 g
  each: 15 g
