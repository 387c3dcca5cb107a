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
  spellings: [banana shallot, eschalot]
  otherNames: [French shallot]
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
  spellings: [ginger root, root ginger, gingerroot]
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
  plural: celery root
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
  plural: rutabaga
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
  spellings: [potato, baking potato, floury potato, Idaho potato, Maris Piper potato, King Edward potato]
  otherNames: [spud]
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
  spellings: [yellow potato, gold potato]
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
  plural: eggplant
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
  spellings: [bell pepper, red pepper, red capsicum, sweet red pepper]
  otherNames: [capsicum, sweet pepper]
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
  spellings: [green pepper, green capsicum]
  otherNames: [capsicum, sweet pepper]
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
  spellings: [yellow pepper, yellow capsicum]
  otherNames: [capsicum, sweet pepper]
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
  spellings: [poblano pepper, poblano chili]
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
  spellings: [jalapeño pepper, jalapeño chili]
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
  plural: Brussels sprouts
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
  spellings: [pak choi, bok choi, pak choy]
  otherNames: [buk choy]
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
  spellings: [Tuscan kale, cavolo nero]
  otherNames: [black kale, dinosaur kale]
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
  spellings: [baby leaf spinach]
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
  spellings: [baby arugula, rocket, wild rocket]
  otherNames: [roquette]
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
  spellings: [romaine, cos lettuce]
  otherNames: [cos]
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
  spellings: [fennel]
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
  spellings: [mushroom, crimini mushroom, chestnut mushroom, baby bella mushroom]
  otherNames: [Swiss brown mushroom, baby bella]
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
  spellings: [button mushroom, white button mushroom]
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

- name: sweet onion
  id: sweet-onion
  plural: sweet onions
  spellings: [Vidalia onion, sweet yellow onion]
  short: [onion]
  aisle: Produce
  classes: none
  families: [onion]
  fodmap: high
  cup: 160 g
  each: 300 g

- name: pearl onion
  id: pearl-onion
  plural: pearl onions
  spellings: [baby onion, button onion, boiler onion]
  otherNames: [pickling onion]
  short: [onion]
  aisle: Produce
  classes: none
  families: [onion]
  fodmap: high
  cup: 130 g
  each: 10 g

- name: orange bell pepper
  id: orange-bell-pepper
  plural: orange bell peppers
  spellings: [orange pepper, orange capsicum]
  otherNames: [capsicum, sweet pepper]
  short: [pepper, bell pepper]
  aisle: Produce
  classes: [nightshade]
  families: [bell pepper]
  fodmap: 38 g
  fodmapTypes: [fructose]
  cup: 149 g
  each: 150 g

- name: mini sweet pepper
  id: mini-sweet-pepper
  plural: mini sweet peppers
  spellings: [mini bell pepper]
  otherNames: [baby capsicum, sweet pepper]
  short: [pepper]
  aisle: Produce
  classes: [nightshade]
  families: [bell pepper]
  fodmap: 38 g
  fodmapTypes: [fructose]
  cup: 149 g
  each: 28 g

- name: habanero
  id: habanero
  plural: habaneros
  spellings: [habanero pepper, habanero chili]
  otherNames: [chili, chilli, chile, hot pepper]
  short: [chili, pepper]
  aisle: Produce
  classes: [nightshade]
  families: [chili]
  fodmap: 10 g
  fodmapTypes: [oligosaccharides]
  cup: 150 g
  each: 9 g

- name: Scotch bonnet
  id: scotch-bonnet
  plural: Scotch bonnets
  spellings: [Scotch bonnet pepper, Scotch bonnet chili]
  otherNames: [chili, chilli, chile, hot pepper]
  short: [chili, pepper]
  aisle: Produce
  classes: [nightshade]
  families: [chili]
  fodmap: 10 g
  fodmapTypes: [oligosaccharides]
  cup: 150 g
  each: 10 g

- name: Anaheim chili
  id: anaheim-chili
  plural: Anaheim chilies
  spellings: [Anaheim pepper]
  otherNames: [chili, chilli, chile]
  short: [chili, pepper]
  aisle: Produce
  classes: [nightshade]
  families: [chili]
  fodmap: 28 g
  fodmapTypes: [oligosaccharides]
  cup: 140 g
  each: 60 g

- name: red potato
  id: red-potato
  plural: red potatoes
  spellings: [red-skinned potato, waxy potato]
  otherNames: [Desiree potato, spud]
  short: [potato]
  aisle: Produce
  classes: [nightshade]
  families: [potato]
  fodmap: low
  cup: 150 g
  each: 170 g

- name: fingerling potato
  id: fingerling-potato
  plural: fingerling potatoes
  otherNames: [kipfler potato, salad potato, spud]
  short: [potato, fingerling]
  aisle: Produce
  classes: [nightshade]
  families: [potato]
  fodmap: low
  cup: 150 g
  each: 45 g

- name: pumpkin
  id: pumpkin
  plural: pumpkin
  spellings: [sugar pumpkin, pie pumpkin, Hokkaido pumpkin]
  short: [squash]
  aisle: Produce
  classes: none
  families: [pumpkin, squash]
  fodmap: 45 g
  fodmapTypes: [oligosaccharides, polyols]
  cup: 116 g
  each: 1400 g
  buy: A small one for cooking, not for carving

- name: jicama
  id: jicama
  plural: jicama
  otherNames: [Mexican turnip]
  aisle: Produce
  classes: none
  families: [jicama]
  fodmap: 75 g
  fodmapTypes: [oligosaccharides]
  cup: 130 g
  each: 660 g

- name: kohlrabi
  id: kohlrabi
  plural: kohlrabi
  spellings: [kohlrabi bulb]
  otherNames: [German turnip]
  aisle: Produce
  classes: none
  families: [kohlrabi]
  fodmap: high
  cup: 135 g
  each: 250 g

- name: cassava root
  id: cassava-root
  plural: cassava roots
  spellings: [yuca, yuca root]
  otherNames: [manioc]
  short: [cassava]
  aisle: Produce
  classes: none
  families: [cassava]
  fodmap: 75 g
  fodmapTypes: [oligosaccharides]
  cup: 206 g
  each: 410 g
  buy: Sweet cassava, white all through
  caution: Raw cassava is poisonous. Peel it, boil it until soft, and pour the water away.

- name: taro root
  id: taro-root
  plural: taro roots
  spellings: [taro]
  otherNames: [dasheen, eddoe]
  aisle: Produce
  classes: none
  families: [taro]
  fodmap: 75 g
  fodmapTypes: [oligosaccharides]
  cup: 104 g
  each: 200 g
  caution: Raw taro burns the mouth. Cook it until soft.

- name: Jerusalem artichoke
  id: jerusalem-artichoke
  plural: Jerusalem artichokes
  spellings: [sunchoke]
  short: [artichoke]
  aisle: Produce
  classes: none
  families: [artichoke]
  fodmap: high
  cup: 150 g
  each: 60 g

- name: globe artichoke
  id: globe-artichoke
  plural: globe artichokes
  spellings: [artichoke]
  aisle: Produce
  classes: none
  families: [artichoke]
  fodmap: high
  each: 300 g

- name: fresh horseradish
  id: fresh-horseradish
  spellings: [horseradish root]
  short: [horseradish]
  aisle: Produce
  classes: none
  families: [horseradish]
  fodmap: 20 g
  fodmapTypes: [oligosaccharides]
  cup: 120 g

- name: okra
  id: okra
  otherNames: [lady's fingers, bhindi]
  aisle: Produce
  classes: none
  families: [okra]
  fodmap: 70 g
  fodmapTypes: [oligosaccharides]
  cup: 100 g
  each: 12 g

- name: broccolini
  id: broccolini
  spellings: [Tenderstem broccoli, sprouting broccoli, purple sprouting broccoli]
  short: [broccoli]
  aisle: Produce
  classes: none
  families: [broccoli]
  fodmap: 45 g
  fodmapTypes: [fructose]
  cup: 90 g
  each: 20 g

- name: broccoli rabe
  id: broccoli-rabe
  spellings: [rapini]
  short: [greens, rabe]
  aisle: Produce
  classes: none
  families: [broccoli, turnip]
  fodmap: high
  cup: 40 g

- name: savoy cabbage
  id: savoy-cabbage
  short: [cabbage]
  aisle: Produce
  classes: none
  families: [cabbage]
  fodmap: 40 g
  fodmapTypes: [oligosaccharides]
  cup: 70 g
  each: 800 g
  perishable: true

- name: cabbage leaf
  id: cabbage-leaf
  plural: cabbage leaves
  spellings: [green cabbage leaf]
  short: [cabbage, leaf]
  aisle: Produce
  classes: none
  families: [cabbage]
  fodmap: 75 g
  fodmapTypes: [polyols]
  cup: 70 g
  each: 30 g
  perishable: true

- name: coleslaw mix
  id: coleslaw-mix
  spellings: [slaw mix, cole slaw mix]
  short: [cabbage]
  aisle: Produce
  classes: none
  families: [cabbage, carrot]
  fodmap: 75 g
  fodmapTypes: [oligosaccharides, polyols]
  cup: 70 g
  perishable: true
  buy: Only shredded vegetables, with no dressing
  buyVital: true

- name: mixed salad greens
  id: mixed-salad-greens
  spellings: [mixed greens, salad greens, salad leaves, mixed salad leaves, spring mix, mesclun]
  short: [greens, lettuce]
  aisle: Produce
  classes: [mustard]
  families: [lettuce]
  hides: [arugula, chard, mustard, spinach]
  fodmap: low
  cup: 30 g
  perishable: true

- name: mustard greens
  id: mustard-greens
  short: [greens]
  aisle: Produce
  classes: [mustard]
  families: [mustard]
  fodmap: high
  cup: 56 g
  each: 340 g
  perishable: true

- name: microgreens
  id: microgreens
  short: [greens]
  aisle: Produce
  classes: [mustard]
  hides: [broccoli, mustard, radish]
  fodmap: 10 g
  fodmapTypes: [oligosaccharides]
  cup: 25 g
  perishable: true
  buy: With no pea, bean or wheat shoots
  buyVital: true

- name: Little Gem lettuce
  id: little-gem-lettuce
  spellings: [Little Gem, gem lettuce]
  otherNames: [baby cos]
  short: [lettuce]
  aisle: Produce
  classes: none
  families: [lettuce]
  fodmap: low
  cup: 47 g
  each: 130 g

- name: leaf lettuce
  id: leaf-lettuce
  spellings: [green leaf lettuce, red leaf lettuce]
  short: [lettuce]
  aisle: Produce
  classes: none
  families: [lettuce]
  fodmap: low
  cup: 36 g
  each: 340 g
  perishable: true

- name: romaine heart
  id: romaine-heart
  plural: romaine hearts
  otherNames: [cos heart]
  short: [romaine, lettuce]
  aisle: Produce
  classes: none
  families: [lettuce]
  fodmap: low
  cup: 47 g
  each: 200 g

- name: radicchio
  id: radicchio
  short: [greens]
  aisle: Produce
  classes: none
  families: [chicory]
  fodmap: 75 g
  fodmapTypes: [oligosaccharides]
  cup: 40 g
  each: 250 g

- name: Belgian endive
  id: belgian-endive
  plural: Belgian endives
  otherNames: [chicory, witloof]
  short: [endive]
  aisle: Produce
  classes: none
  families: [chicory]
  fodmap: 75 g
  fodmapTypes: [oligosaccharides]
  cup: 90 g
  each: 110 g

- name: escarole
  id: escarole
  short: [greens, endive]
  aisle: Produce
  classes: none
  families: [chicory]
  fodmap: 75 g
  fodmapTypes: [oligosaccharides]
  cup: 50 g
  each: 500 g
  perishable: true

- name: frisée
  id: frisee
  spellings: [curly endive, frisée lettuce]
  short: [greens, endive]
  aisle: Produce
  classes: none
  families: [chicory]
  fodmap: 75 g
  fodmapTypes: [oligosaccharides]
  cup: 50 g
  each: 200 g
  perishable: true

- name: portobello mushroom
  id: portobello-mushroom
  plural: portobello mushrooms
  spellings: [portobello, portobello mushroom cap, portabella mushroom]
  otherNames: [field mushroom, flat mushroom]
  short: [mushroom]
  aisle: Produce
  classes: none
  families: [mushroom]
  fodmap: high
  cup: 86 g
  each: 85 g

- name: mixed mushrooms
  id: mixed-mushrooms
  spellings: [wild mushrooms, mixed wild mushrooms]
  otherNames: [chanterelles, maitake, shimeji]
  short: [mushroom]
  aisle: Produce
  classes: none
  families: [mushroom]
  fodmap: high
  cup: 70 g

- name: frozen spinach
  id: frozen-spinach
  spellings: [frozen chopped spinach]
  short: [spinach]
  aisle: Frozen
  classes: none
  families: [spinach]
  fodmap: 75 g
  fodmapTypes: [oligosaccharides]
  cup: 156 g

- name: frozen cauliflower rice
  id: frozen-cauliflower-rice
  spellings: [frozen riced cauliflower]
  short: [cauliflower, cauliflower rice]
  aisle: Frozen
  classes: none
  families: [cauliflower]
  fodmap: high
  cup: 110 g
