- name: yellow onion
  plural: yellow onions
  spellings: [onion, brown onion]
  short: [onion]
  aisle: Produce
  families: [onion]
  fodmap: high
  cup: 160 g
  each: 150 g

- name: red onion
  plural: red onions
  short: [onion]
  aisle: Produce
  families: [onion]
  fodmap: high
  cup: 160 g
  each: 150 g

- name: white onion
  plural: white onions
  short: [onion]
  aisle: Produce
  families: [onion]
  fodmap: high
  cup: 160 g
  each: 150 g

- name: shallot
  plural: shallots
  aisle: Produce
  families: [onion]
  fodmap: high
  cup: 160 g
  each: 40 g

- name: scallion
  plural: scallions
  spellings: [green onion, spring onion]
  short: [scallion whites, scallion greens, greens]
  aisle: Produce
  families: [onion, scallion]
  fodmap: high
  cup: 100 g
  each: 15 g
  perishable: true

- name: scallion greens
  spellings: [green onion tops, scallion tops]
  short: [scallion, greens]
  aisle: Produce
  families: [onion, scallion]
  fodmap: 75 g
  cup: 70 g
  each: 8 g
  perishable: true
  buy: One bunch of scallions gives about ¾ cup of dark green tops

- name: leek
  plural: leeks
  aisle: Produce
  families: [leek, onion]
  fodmap: high
  cup: 89 g
  each: 180 g

- name: leek greens
  spellings: [leek tops, leek leaves]
  short: [leek, greens]
  aisle: Produce
  families: [leek, onion]
  fodmap: 54 g
  cup: 80 g
  perishable: true
  buy: Choose leeks with their dark green tops on

- name: garlic
  short: [garlic clove, clove]
  aisle: Produce
  families: [garlic]
  fodmap: high
  cup: 136 g
  each: 3 g

- name: fresh ginger
  spellings: [ginger root]
  short: [ginger]
  aisle: Produce
  families: [ginger]
  fodmap: low
  cup: 96 g

- name: fresh turmeric
  spellings: [turmeric root]
  short: [turmeric]
  aisle: Produce
  families: [turmeric]
  fodmap: low
  cup: 96 g

- name: galangal
  spellings: [fresh galangal]
  aisle: Produce
  families: [ginger]
  fodmap: low
  cup: 96 g

- name: lemongrass
  spellings: [lemon grass]
  aisle: Produce
  fodmap: low
  cup: 67 g
  each: 20 g

- name: carrot
  plural: carrots
  aisle: Produce
  families: [carrot]
  fodmap: low
  cup: 128 g
  each: 60 g

- name: parsnip
  plural: parsnips
  aisle: Produce
  families: [parsnip]
  fodmap: low
  cup: 133 g
  each: 115 g

- name: celery
  short: [celery stalk, celery rib]
  aisle: Produce
  classes: [celery]
  families: [celery]
  fodmap: 10 g
  cup: 101 g
  each: 40 g
  perishable: true

- name: celery root
  spellings: [celeriac]
  aisle: Produce
  classes: [celery]
  families: [celery]
  fodmap: 75 g
  cup: 156 g
  each: 550 g

- name: beet
  plural: beets
  spellings: [beetroot, red beet]
  aisle: Produce
  families: [beet]
  fodmap: 20 g
  cup: 136 g
  each: 110 g

- name: turnip
  plural: turnips
  aisle: Produce
  families: [turnip]
  fodmap: 75 g
  cup: 130 g
  each: 120 g

- name: rutabaga
  spellings: [swede]
  aisle: Produce
  families: [turnip]
  fodmap: 75 g
  cup: 140 g
  each: 390 g

- name: radish
  plural: radishes
  spellings: [red radish]
  aisle: Produce
  families: [radish]
  fodmap: low
  cup: 116 g
  each: 12 g
  perishable: true

- name: daikon
  plural: daikon
  spellings: [daikon radish]
  short: [radish, noodles, daikon noodles]
  aisle: Produce
  families: [radish]
  fodmap: 140 g
  cup: 116 g
  each: 340 g

- name: sweet potato
  plural: sweet potatoes
  short: [potato, fries]
  aisle: Produce
  families: [sweet potato]
  fodmap: 75 g
  cup: 133 g
  each: 225 g

- name: russet potato
  plural: russet potatoes
  spellings: [potato, baking potato]
  short: [potato, russet]
  aisle: Produce
  classes: [nightshade]
  families: [potato]
  fodmap: low
  cup: 150 g
  each: 250 g

- name: Yukon Gold potato
  plural: Yukon Gold potatoes
  spellings: [yellow potato]
  short: [potato]
  aisle: Produce
  classes: [nightshade]
  families: [potato]
  fodmap: low
  cup: 150 g
  each: 170 g

- name: new potato
  plural: new potatoes
  spellings: [baby potato]
  short: [potato]
  aisle: Produce
  classes: [nightshade]
  families: [potato]
  fodmap: low
  cup: 150 g
  each: 45 g

- name: butternut squash
  plural: butternut squash
  short: [squash, butternut]
  aisle: Produce
  families: [squash]
  fodmap: 45 g
  cup: 140 g
  each: 1100 g

- name: acorn squash
  plural: acorn squash
  short: [squash]
  aisle: Produce
  families: [squash]
  fodmap: 45 g
  cup: 140 g
  each: 680 g

- name: delicata squash
  plural: delicata squash
  short: [squash, delicata]
  aisle: Produce
  families: [squash]
  fodmap: 45 g
  cup: 130 g
  each: 450 g

- name: kabocha squash
  plural: kabocha squash
  spellings: [kabocha]
  short: [squash]
  aisle: Produce
  families: [squash]
  fodmap: 75 g
  cup: 120 g
  each: 1200 g

- name: spaghetti squash
  plural: spaghetti squash
  short: [squash, strands, noodles]
  aisle: Produce
  families: [squash]
  fodmap: 75 g
  cup: 155 g
  each: 1400 g

- name: zucchini
  plural: zucchini
  spellings: [courgette]
  short: [noodles, zucchini noodles]
  aisle: Produce
  families: [squash, zucchini]
  fodmap: 65 g
  cup: 124 g
  each: 200 g

- name: yellow squash
  plural: yellow squash
  spellings: [summer squash]
  short: [squash]
  aisle: Produce
  families: [squash]
  fodmap: 65 g
  cup: 113 g
  each: 200 g

- name: cucumber
  plural: cucumbers
  aisle: Produce
  families: [cucumber]
  fodmap: low
  cup: 120 g
  each: 300 g

- name: English cucumber
  plural: English cucumbers
  short: [cucumber]
  aisle: Produce
  families: [cucumber]
  fodmap: low
  cup: 120 g
  each: 350 g

- name: Persian cucumber
  plural: Persian cucumbers
  spellings: [mini cucumber]
  short: [cucumber]
  aisle: Produce
  families: [cucumber]
  fodmap: low
  cup: 120 g
  each: 85 g

- name: tomato
  plural: tomatoes
  aisle: Produce
  classes: [nightshade]
  families: [tomato]
  fodmap: 65 g
  cup: 180 g
  each: 125 g

- name: plum tomato
  plural: plum tomatoes
  spellings: [Roma tomato]
  short: [tomato]
  aisle: Produce
  classes: [nightshade]
  families: [tomato]
  fodmap: 48 g
  cup: 180 g
  each: 65 g

- name: cherry tomato
  plural: cherry tomatoes
  spellings: [grape tomato]
  short: [tomato]
  aisle: Produce
  classes: [nightshade]
  families: [tomato]
  fodmap: 45 g
  cup: 149 g
  each: 17 g

- name: tomatillo
  plural: tomatillos
  aisle: Produce
  classes: [nightshade]
  families: [tomatillo]
  fodmap: 65 g
  cup: 132 g
  each: 35 g

- name: eggplant
  spellings: [aubergine]
  aisle: Produce
  classes: [nightshade]
  families: [eggplant]
  fodmap: 75 g
  cup: 82 g
  each: 450 g

- name: red bell pepper
  plural: red bell peppers
  spellings: [bell pepper]
  short: [pepper, bell pepper, red pepper]
  aisle: Produce
  classes: [nightshade]
  families: [bell pepper]
  fodmap: 43 g
  cup: 149 g
  each: 150 g

- name: green bell pepper
  plural: green bell peppers
  short: [pepper, bell pepper, green pepper]
  aisle: Produce
  classes: [nightshade]
  families: [bell pepper]
  fodmap: 52 g
  cup: 149 g
  each: 150 g

- name: yellow bell pepper
  plural: yellow bell peppers
  short: [pepper, bell pepper, yellow pepper]
  aisle: Produce
  classes: [nightshade]
  families: [bell pepper]
  fodmap: 35 g
  cup: 149 g
  each: 150 g

- name: poblano
  plural: poblanos
  spellings: [poblano pepper]
  short: [pepper, chili, chile]
  aisle: Produce
  classes: [nightshade]
  families: [chili]
  fodmap: 28 g
  cup: 149 g
  each: 90 g

- name: jalapeño
  plural: jalapeños
  spellings: [jalapeño pepper]
  short: [chili, chile]
  aisle: Produce
  classes: [nightshade]
  families: [chili]
  fodmap: 28 g
  cup: 90 g
  each: 20 g

- name: serrano chili
  plural: serrano chilies
  spellings: [serrano, serrano chile, serrano pepper, green chili, green chile]
  short: [chili, chile]
  aisle: Produce
  classes: [nightshade]
  families: [chili]
  fodmap: 28 g
  cup: 105 g
  each: 7 g

- name: red chili
  plural: red chilies
  spellings: [red chile, Fresno chili, Fresno chile]
  short: [chili, chile]
  aisle: Produce
  classes: [nightshade]
  families: [chili]
  fodmap: 28 g
  cup: 105 g
  each: 15 g

- name: Thai chili
  plural: Thai chilies
  spellings: [Thai chile, bird's eye chili]
  short: [chili, chile]
  aisle: Produce
  classes: [nightshade]
  families: [chili]
  fodmap: 28 g
  cup: 105 g
  each: 2 g

- name: broccoli
  short: [florets]
  aisle: Produce
  families: [broccoli]
  fodmap: 75 g
  cup: 91 g
  each: 450 g

- name: broccoli florets
  short: [broccoli, florets]
  aisle: Produce
  families: [broccoli]
  fodmap: 75 g
  cup: 91 g

- name: cauliflower
  short: [florets, cauliflower rice]
  aisle: Produce
  families: [cauliflower]
  fodmap: high
  cup: 107 g
  each: 840 g

- name: cauliflower florets
  short: [cauliflower, florets]
  aisle: Produce
  families: [cauliflower]
  fodmap: high
  cup: 107 g

- name: cauliflower rice
  spellings: [riced cauliflower]
  short: [cauliflower]
  aisle: Produce
  families: [cauliflower]
  fodmap: high
  cup: 110 g

- name: Brussels sprouts
  short: [sprouts]
  aisle: Produce
  families: [brussels sprouts]
  fodmap: 38 g
  cup: 88 g
  each: 19 g

- name: green cabbage
  spellings: [cabbage, white cabbage]
  short: [cabbage]
  aisle: Produce
  families: [cabbage]
  fodmap: 75 g
  cup: 70 g
  each: 900 g

- name: red cabbage
  spellings: [purple cabbage]
  short: [cabbage]
  aisle: Produce
  families: [cabbage]
  fodmap: 75 g
  cup: 70 g
  each: 900 g

- name: napa cabbage
  short: [cabbage]
  aisle: Produce
  families: [cabbage]
  fodmap: 75 g
  cup: 76 g
  each: 900 g
  perishable: true

- name: bok choy
  spellings: [pak choi]
  short: [greens]
  aisle: Produce
  families: [bok choy, cabbage]
  fodmap: 75 g
  cup: 70 g
  each: 600 g

- name: baby bok choy
  plural: baby bok choy
  short: [bok choy, greens]
  aisle: Produce
  families: [bok choy, cabbage]
  fodmap: 75 g
  cup: 70 g
  each: 100 g

- name: kale
  spellings: [curly kale]
  short: [greens]
  aisle: Produce
  families: [kale]
  fodmap: 75 g
  cup: 25 g
  each: 225 g

- name: lacinato kale
  spellings: [Tuscan kale]
  short: [kale, greens]
  aisle: Produce
  families: [kale]
  fodmap: 75 g
  cup: 25 g
  each: 225 g

- name: Swiss chard
  spellings: [chard]
  short: [greens]
  aisle: Produce
  families: [chard]
  fodmap: 75 g
  cup: 36 g
  each: 340 g

- name: collard greens
  spellings: [collards]
  short: [greens]
  aisle: Produce
  families: [collard greens]
  fodmap: 75 g
  cup: 36 g
  each: 340 g

- name: spinach
  short: [greens]
  aisle: Produce
  families: [spinach]
  fodmap: low
  cup: 30 g
  each: 285 g
  buy: Full-grown leaves, sold in bunches

- name: baby spinach
  short: [spinach, greens]
  aisle: Produce
  families: [spinach]
  fodmap: 75 g
  cup: 30 g

- name: arugula
  spellings: [baby arugula]
  short: [greens]
  aisle: Produce
  families: [arugula]
  fodmap: low
  cup: 20 g

- name: watercress
  short: [cress, greens]
  aisle: Produce
  families: [watercress]
  fodmap: 80 g
  cup: 34 g
  each: 115 g

- name: butter lettuce
  spellings: [Bibb lettuce, Boston lettuce, butterhead lettuce]
  short: [lettuce, lettuce leaves]
  aisle: Produce
  families: [lettuce]
  fodmap: low
  cup: 55 g
  each: 165 g

- name: butter lettuce leaf
  plural: butter lettuce leaves
  short: [lettuce, lettuce leaves]
  aisle: Produce
  families: [lettuce]
  fodmap: low
  cup: 55 g
  each: 10 g
  perishable: true

- name: romaine lettuce
  spellings: [romaine]
  short: [lettuce]
  aisle: Produce
  families: [lettuce]
  fodmap: low
  cup: 47 g
  each: 600 g

- name: iceberg lettuce
  short: [lettuce, iceberg]
  aisle: Produce
  families: [lettuce]
  fodmap: low
  cup: 72 g
  each: 540 g

- name: fennel bulb
  plural: fennel bulbs
  short: [fennel, fronds, fennel fronds]
  aisle: Produce
  families: [fennel]
  fodmap: 48 g
  cup: 87 g
  each: 235 g

- name: asparagus
  short: [spears]
  aisle: Produce
  families: [asparagus]
  fodmap: high
  cup: 134 g
  each: 16 g

- name: cremini mushroom
  plural: cremini mushrooms
  spellings: [mushroom, crimini mushroom]
  short: [mushroom, cremini]
  aisle: Produce
  families: [mushroom]
  fodmap: high
  cup: 70 g
  each: 20 g

- name: white mushroom
  plural: white mushrooms
  spellings: [button mushroom]
  short: [mushroom]
  aisle: Produce
  families: [mushroom]
  fodmap: high
  cup: 70 g
  each: 18 g

- name: shiitake mushroom
  plural: shiitake mushrooms
  spellings: [shiitake]
  short: [mushroom]
  aisle: Produce
  families: [mushroom]
  fodmap: high
  cup: 70 g
  each: 19 g

- name: oyster mushroom
  plural: oyster mushrooms
  short: [mushroom]
  aisle: Produce
  families: [mushroom]
  fodmap: 75 g
  cup: 86 g
  each: 15 g
