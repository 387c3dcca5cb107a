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
  each: 165 g
  otherSizes: [bulb]
  edible: 90%
  sold: piece

- name: red onion
  id: red-onion
  plural: red onions
  spellings: [purple onion, Bermuda onion]
  otherNames: [Spanish onion]
  short: [onion]
  aisle: Produce
  classes: none
  families: [onion]
  fodmap: high
  cup: 160 g
  each: 165 g
  edible: 90%
  sold: piece

- name: white onion
  id: white-onion
  plural: white onions
  short: [onion]
  aisle: Produce
  classes: none
  families: [onion]
  fodmap: high
  cup: 160 g
  each: 165 g
  edible: 90%
  sold: piece

- name: shallot
  id: shallot
  plural: shallots
  spellings: [eschalot]
  sorts: [banana shallots]
  otherNames: [French shallot]
  aisle: Produce
  classes: none
  families: [onion]
  fodmap: high
  cup: 160 g
  each: 45 g
  otherSizes: [Thai, lobe]
  edible: 88%
  sold: piece

- name: scallion
  id: scallion
  plural: scallions
  spellings: [green onion, spring onion, salad onion]
  short: [scallion whites, scallion greens, greens]
  aisle: Produce
  classes: none
  families: [onion, scallion]
  fodmap: high
  cup: 100 g
  each: 16 g
  otherSizes: [bulb]
  edible: 96%
  sold: bunch of 7
  perishable: true

- name: scallion greens
  id: scallion-greens
  spellings: [green onion tops, scallion tops, spring onion greens]
  otherNames: [green onion, spring onion, spring onion tops]
  short: [scallion, greens]
  aisle: Produce
  classes: none
  families: [onion, scallion]
  fodmap: 75 g
  fodmapTypes: [oligosaccharides]
  cup: 70 g
  each: 8 g
  partOf: scallion
  yield: 8 g
  perishable: true

- name: leek
  id: leek
  plural: leeks
  aisle: Produce
  classes: none
  families: [leek, onion]
  fodmap: high
  cup: 89 g
  each: 200 g
  edible: 44%
  sold: piece

- name: baby leek
  id: baby-leek
  plural: baby leeks
  short: [leek]
  aisle: Produce
  classes: none
  families: [leek, onion]
  fodmap: high
  cup: 89 g
  each: 30 g
  edible: 80%
  sold: weight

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
  partOf: leek
  yield: 80 g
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
  each: 3.5 g
  edible: 87%
  sold: head of 10 cloves

- name: fresh ginger
  id: fresh-ginger
  spellings: [ginger root, root ginger, gingerroot]
  short: [ginger]
  aisle: Produce
  classes: none
  families: [ginger]
  fodmap: low
  cup: 96 g
  each: 5 g
  edible: 93%
  sold: knob of 2 oz
  soldMetric: knob of 60 g

- name: fresh turmeric
  id: fresh-turmeric
  spellings: [turmeric root, root turmeric]
  short: [turmeric]
  aisle: Produce
  classes: none
  families: [turmeric]
  fodmap: low
  cup: 96 g
  sold: knob of 1 oz
  soldMetric: knob of 30 g

- name: galangal
  id: galangal
  spellings: [fresh galangal, Siamese ginger]
  otherNames: [Thai ginger]
  aisle: Produce
  classes: none
  families: [ginger]
  fodmap: low
  cup: 96 g
  each: 5 g
  sold: knob of 2 oz
  soldMetric: knob of 60 g

- name: lemongrass
  id: lemongrass
  spellings: [lemon grass]
  aisle: Produce
  classes: none
  families: [lemongrass]
  fodmap: low
  cup: 67 g
  each: 20 g
  edible: 65%
  sold: stalk

- name: carrot
  id: carrot
  plural: carrots
  aisle: Produce
  classes: none
  families: [carrot]
  fodmap: low
  cup: 128 g
  each: 68 g
  otherSizes: [jumbo]
  edible: 89%
  sold: weight

- name: baby carrot
  id: baby-carrot
  plural: baby carrots
  short: [carrot]
  aisle: Produce
  classes: none
  families: [carrot]
  fodmap: low
  cup: 128 g
  each: 12 g
  edible: 89%
  sold: weight

- name: parsnip
  id: parsnip
  plural: parsnips
  aisle: Produce
  classes: none
  families: [parsnip]
  fodmap: low
  cup: 133 g
  each: 135 g
  edible: 85%
  sold: weight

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
  each: 45 g
  edible: 89%
  sold: bunch of 9 stalks
  soldMetric: head of 9 stalks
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
  each: 640 g
  edible: 86%
  sold: piece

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
  each: 120 g
  edible: 67%
  sold: weight

- name: cooked beet
  id: cooked-beet
  plural: cooked beets
  spellings: [cooked beetroot, ready-cooked beetroot, vacuum-packed beetroot, vacuum-packed cooked beetroot]
  sorts: [cooked baby beets, cooked baby beetroot]
  aisle: Produce
  forms: [precooked]
  classes: none
  families: [beet]
  fodmap: 20 g
  fodmapTypes: [oligosaccharides]
  cup: 136 g
  each: 80 g
  sold: weight
  buy: With no vinegar or sugar
  buyVital: true

- name: baby beet
  id: baby-beet
  plural: baby beets
  spellings: [baby beetroot]
  short: [beet, beetroot]
  aisle: Produce
  classes: none
  families: [beet]
  fodmap: 20 g
  fodmapTypes: [oligosaccharides]
  cup: 136 g
  each: 40 g
  edible: 67%
  sold: weight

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
  each: 150 g
  edible: 81%
  sold: weight

- name: baby turnip
  id: baby-turnip
  plural: baby turnips
  short: [turnip]
  aisle: Produce
  classes: none
  families: [turnip]
  fodmap: 75 g
  fodmapTypes: [oligosaccharides, polyols]
  cup: 130 g
  each: 35 g
  edible: 81%
  sold: weight

- name: rutabaga
  id: rutabaga
  plural: rutabaga
  spellings: [swede, yellow turnip]
  otherNames: [neeps]
  aisle: Produce
  classes: none
  families: [turnip]
  fodmap: 75 g
  fodmapTypes: [oligosaccharides]
  cup: 140 g
  each: 455 g
  edible: 85%
  sold: piece

- name: radish
  id: radish
  plural: radishes
  spellings: [red radish]
  aisle: Produce
  classes: none
  families: [radish]
  fodmap: low
  cup: 116 g
  each: 20 g
  edible: 90%
  sold: bunch of 8 oz
  soldMetric: bunch of 240 g
  perishable: true

- name: watermelon radish
  id: watermelon-radish
  plural: watermelon radishes
  aisle: Produce
  classes: none
  families: [radish]
  fodmap: low
  cup: 116 g
  each: 180 g
  edible: 90%
  sold: piece
  perishable: true

- name: black radish
  id: black-radish
  plural: black radishes
  aisle: Produce
  classes: none
  families: [radish]
  fodmap: low
  cup: 116 g
  each: 250 g
  edible: 90%
  sold: piece
  perishable: true

- name: daikon
  id: daikon
  plural: daikon
  spellings: [daikon radish, mooli, mooli radish, mouli, Japanese radish, Asian radish, white radish]
  short: [radish, noodles, daikon noodles]
  aisle: Produce
  classes: none
  families: [radish]
  fodmap: 140 g
  fodmapTypes: [oligosaccharides]
  cup: 116 g
  each: 430 g
  edible: 79%
  sold: piece

- name: sweet potato
  id: sweet-potato
  plural: sweet potatoes
  spellings: [kumara, orange sweet potato]
  sorts: [garnet yams, jewel yams, red-skinned sweet potatoes]
  otherNames: [yam]
  short: [potato, fries]
  aisle: Produce
  classes: none
  families: [sweet potato]
  fodmap: 75 g
  fodmapTypes: [polyols]
  cup: 133 g
  each: 180 g
  edible: 72%
  sold: weight

- name: russet potato
  id: russet-potato
  plural: russet potatoes
  spellings: [potato, baking potato, floury potato, Idaho potato, jacket potato, Idaho baking potato, starchy potato, mashing potato, Idaho russet potato, russet baking potato, white russet potato]
  sorts: [Maris Piper potatoes, King Edward potatoes, Sebago potatoes]
  otherNames: [spud]
  short: [potato, russet]
  aisle: Produce
  classes: [nightshade]
  families: [potato]
  fodmap: low
  cup: 150 g
  each: 285 g
  edible: 75%
  sold: weight

- name: Yukon Gold potato
  id: yukon-gold-potato
  plural: Yukon Gold potatoes
  spellings: [yellow potato, gold potato, yellow-fleshed potato, Yukon potato, yellow flesh potato, golden potato]
  sorts: [boiling potatoes, all-purpose potatoes, Yellow Finn potatoes]
  otherNames: [spud]
  short: [potato]
  aisle: Produce
  classes: [nightshade]
  families: [potato]
  fodmap: low
  cup: 150 g
  each: 170 g
  otherSizes: [small]
  sold: weight

- name: new potato
  id: new-potato
  plural: new potatoes
  spellings: [baby potato, waxy new potato, baby white potato, petite potato, chat potato]
  sorts: [Jersey Royal potatoes, salad potatoes, Anya potatoes, Charlotte potatoes, Jersey potatoes, Jersey Royals, Maris Peer potatoes]
  otherNames: [waxy potato, spud]
  short: [potato]
  aisle: Produce
  classes: [nightshade]
  families: [potato]
  fodmap: low
  cup: 150 g
  each: 45 g
  sold: weight

- name: butternut squash
  id: butternut-squash
  plural: butternut squash
  spellings: [butternut pumpkin]
  otherNames: [winter squash]
  short: [squash, butternut]
  aisle: Produce
  classes: none
  families: [squash]
  fodmap: 45 g
  fodmapTypes: [oligosaccharides, polyols]
  cup: 140 g
  each: 1100 g
  edible: 84%
  sold: piece

- name: honeynut squash
  id: honeynut-squash
  plural: honeynut squash
  short: [squash]
  aisle: Produce
  classes: none
  families: [squash]
  fodmap: 45 g
  fodmapTypes: [oligosaccharides, polyols]
  cup: 140 g
  each: 400 g
  edible: 84%
  sold: piece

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
  each: 570 g
  edible: 76%
  sold: piece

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
  edible: 71%
  sold: piece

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
  edible: 71%
  sold: piece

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
  edible: 71%
  sold: piece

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
  each: 205 g
  edible: 95%
  sold: weight

- name: baby zucchini
  id: baby-zucchini
  plural: baby zucchini
  spellings: [baby courgette]
  short: [zucchini, courgette]
  aisle: Produce
  classes: none
  families: [squash, zucchini]
  fodmap: 65 g
  fodmapTypes: [oligosaccharides]
  cup: 124 g
  each: 20 g
  edible: 95%
  sold: weight

- name: yellow squash
  id: yellow-squash
  plural: yellow squash
  spellings: [summer squash]
  sorts: [yellow courgettes, yellow zucchini, crookneck squash]
  short: [squash]
  aisle: Produce
  classes: none
  families: [squash]
  fodmap: 65 g
  fodmapTypes: [oligosaccharides]
  cup: 113 g
  each: 200 g
  sold: weight

- name: cucumber
  id: cucumber
  plural: cucumbers
  aisle: Produce
  classes: none
  families: [cucumber]
  fodmap: low
  cup: 120 g
  each: 310 g
  edible: 97%
  sold: piece

- name: pickling cucumber
  id: pickling-cucumber
  plural: pickling cucumbers
  spellings: [Kirby cucumber, Kirby pickling cucumber]
  short: [cucumber]
  aisle: Produce
  classes: none
  families: [cucumber]
  fodmap: low
  cup: 120 g
  each: 100 g
  edible: 97%
  sold: weight

- name: English cucumber
  id: english-cucumber
  plural: English cucumbers
  spellings: [European cucumber, hothouse cucumber, seedless cucumber]
  otherNames: [continental cucumber, telegraph cucumber]
  short: [cucumber]
  aisle: Produce
  classes: none
  families: [cucumber]
  fodmap: low
  cup: 120 g
  each: 350 g
  edible: 97%
  sold: piece

- name: Persian cucumber
  id: persian-cucumber
  plural: Persian cucumbers
  spellings: [mini cucumber, baby cucumber, Lebanese cucumber]
  short: [cucumber]
  aisle: Produce
  classes: none
  families: [cucumber]
  fodmap: low
  cup: 120 g
  each: 85 g
  edible: 97%
  sold: piece

- name: Japanese cucumber
  id: japanese-cucumber
  plural: Japanese cucumbers
  short: [cucumber]
  aisle: Produce
  classes: none
  families: [cucumber]
  fodmap: low
  cup: 120 g
  each: 150 g
  edible: 97%
  sold: piece

- name: tomato
  id: tomato
  plural: tomatoes
  aisle: Produce
  classes: [nightshade]
  families: [tomato]
  fodmap: 65 g
  fodmapTypes: [fructose]
  cup: 180 g
  each: 135 g
  edible: 91%
  sold: weight

- name: beefsteak tomato
  id: beefsteak-tomato
  plural: beefsteak tomatoes
  spellings: [beef tomato]
  aisle: Produce
  classes: [nightshade]
  families: [tomato]
  fodmap: 65 g
  fodmapTypes: [fructose]
  cup: 180 g
  each: 280 g
  edible: 91%
  sold: weight

- name: green tomato
  id: green-tomato
  plural: green tomatoes
  aisle: Produce
  classes: [nightshade]
  families: [tomato]
  fodmap: 65 g
  fodmapTypes: [fructose]
  cup: 180 g
  each: 135 g
  edible: 91%
  sold: weight

- name: plum tomato
  id: plum-tomato
  plural: plum tomatoes
  spellings: [Roma tomato, Italian tomato]
  short: [tomato]
  aisle: Produce
  classes: [nightshade]
  families: [tomato]
  fodmap: 48 g
  fodmapTypes: [fructose]
  cup: 180 g
  each: 68 g
  edible: 91%
  sold: weight

- name: cherry tomato
  id: cherry-tomato
  plural: cherry tomatoes
  spellings: [baby tomato]
  sorts: [baby plum tomatoes, teardrop tomatoes, datterini tomatoes, Sungold tomatoes]
  short: [tomato]
  aisle: Produce
  classes: [nightshade]
  families: [tomato]
  fodmap: 45 g
  fodmapTypes: [fructose]
  cup: 149 g
  each: 17 g
  sold: pack of 10 oz
  soldMetric: pack of 300 g

- name: grape tomato
  id: grape-tomato
  plural: grape tomatoes
  short: [tomato]
  aisle: Produce
  classes: [nightshade]
  families: [tomato]
  fodmap: 45 g
  fodmapTypes: [fructose]
  cup: 149 g
  each: 9 g
  sold: pack of 10 oz
  soldMetric: pack of 300 g

- name: tomatillo
  id: tomatillo
  plural: tomatillos
  spellings: [tomate verde]
  otherNames: [husk tomato]
  aisle: Produce
  classes: [nightshade]
  families: [tomatillo]
  fodmap: 65 g
  fodmapTypes: [fructose]
  cup: 132 g
  each: 35 g
  sold: weight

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
  each: 560 g
  otherSizes: [long, thin, slender, Italian]
  edible: 81%
  sold: piece

- name: Japanese eggplant
  id: japanese-eggplant
  plural: Japanese eggplant
  spellings: [Asian eggplant, Japanese aubergine]
  sorts: [Chinese eggplants]
  short: [eggplant, aubergine]
  aisle: Produce
  classes: [nightshade]
  families: [eggplant]
  fodmap: 75 g
  fodmapTypes: [polyols]
  cup: 82 g
  each: 140 g
  edible: 81%
  sold: piece

- name: baby eggplant
  id: baby-eggplant
  plural: baby eggplant
  spellings: [baby aubergine]
  short: [eggplant, aubergine]
  aisle: Produce
  classes: [nightshade]
  families: [eggplant]
  fodmap: 75 g
  fodmapTypes: [polyols]
  cup: 82 g
  each: 110 g
  edible: 81%
  sold: piece

- name: red bell pepper
  id: red-bell-pepper
  plural: red bell peppers
  spellings: [bell pepper, red pepper, red capsicum, sweet red pepper]
  otherNames: [capsicum, sweet pepper]
  short: [pepper, bell pepper, red pepper, capsicum]
  aisle: Produce
  classes: [nightshade]
  families: [bell pepper]
  fodmap: 43 g
  fodmapTypes: [fructose]
  cup: 149 g
  each: 180 g
  edible: 82%
  sold: piece

- name: mixed bell pepper
  id: mixed-bell-pepper
  plural: mixed bell peppers
  spellings: [mixed sweet pepper]
  short: [pepper, bell pepper, capsicum]
  aisle: Produce
  classes: [nightshade]
  families: [bell pepper]
  fodmap: 43 g
  cup: 149 g
  each: 180 g
  edible: 82%
  sold: piece

- name: green bell pepper
  id: green-bell-pepper
  plural: green bell peppers
  spellings: [green pepper, green capsicum]
  otherNames: [capsicum, sweet pepper]
  short: [pepper, bell pepper, green pepper, capsicum]
  aisle: Produce
  classes: [nightshade]
  families: [bell pepper]
  fodmap: 52 g
  fodmapTypes: [oligosaccharides]
  cup: 149 g
  each: 180 g
  edible: 82%
  sold: piece

- name: yellow bell pepper
  id: yellow-bell-pepper
  plural: yellow bell peppers
  spellings: [yellow pepper, yellow capsicum]
  otherNames: [capsicum, sweet pepper]
  short: [pepper, bell pepper, yellow pepper, capsicum]
  aisle: Produce
  classes: [nightshade]
  families: [bell pepper]
  fodmap: 35 g
  fodmapTypes: [fructose]
  cup: 149 g
  each: 180 g
  edible: 82%
  sold: piece

- name: poblano
  id: poblano
  plural: poblanos
  spellings: [poblano pepper, poblano chili, chili poblano]
  otherNames: [chili, chilli, chile]
  short: [pepper, chili, chile]
  aisle: Produce
  classes: [nightshade]
  families: [chili]
  fodmap: 28 g
  fodmapTypes: [oligosaccharides, fructose]
  cup: 149 g
  each: 110 g
  edible: 82%
  sold: piece

- name: jalapeño
  id: jalapeno
  plural: jalapeños
  spellings: [jalapeño pepper, jalapeño chili, green jalapeño, chili jalapeño]
  sorts: [red jalapeños]
  otherNames: [chili, chilli, chile, green chilli, hot pepper]
  short: [chili, chile]
  aisle: Produce
  classes: [nightshade]
  families: [chili]
  fodmap: 28 g
  fodmapTypes: [fructose]
  cup: 90 g
  each: 15 g
  edible: 92%
  sold: piece

- name: serrano chili
  id: serrano-chili
  plural: serrano chilies
  spellings: [serrano, serrano chile, serrano pepper, green chili, green chile, chile serrano]
  otherNames: [chilli, chile, green chilli, hot pepper]
  short: [chili, chile]
  aisle: Produce
  classes: [nightshade]
  families: [chili]
  fodmap: 28 g
  fodmapTypes: [oligosaccharides, fructose]
  cup: 105 g
  each: 8 g
  edible: 97%
  sold: piece

- name: long green chili
  id: long-green-chili
  plural: long green chilies
  short: [chili, chile]
  aisle: Produce
  classes: [nightshade]
  families: [chili]
  fodmap: 28 g
  fodmapTypes: [oligosaccharides, fructose]
  cup: 105 g
  each: 20 g
  edible: 97%
  sold: piece

- name: red chili
  id: red-chili
  plural: red chilies
  spellings: [red chile, red chili pepper]
  otherNames: [chilli, chile, red chilli, hot pepper]
  short: [chili, chile]
  aisle: Produce
  classes: [nightshade]
  families: [chili]
  fodmap: 28 g
  fodmapTypes: [oligosaccharides, fructose]
  cup: 105 g
  each: 15 g
  edible: 73%
  sold: piece

- name: Fresno chili
  id: fresno-chili
  plural: Fresno chilies
  spellings: [Fresno chile, Fresno pepper, red Fresno chili, red Fresno chile]
  short: [chili, chile]
  aisle: Produce
  classes: [nightshade]
  families: [chili]
  fodmap: 28 g
  fodmapTypes: [oligosaccharides, fructose]
  cup: 105 g
  each: 15 g
  edible: 73%
  sold: piece

- name: Thai chili
  id: thai-chili
  plural: Thai chilies
  spellings: [Thai chile, bird's eye chili, bird chili, birdseye chili]
  sorts: [Thai green chilies, Thai red chilies, green Thai chilies, red Thai chilies, bird's-eye red chilies]
  otherNames: [chilli, chile, bird's eye chilli, hot pepper]
  short: [chili, chile]
  aisle: Produce
  classes: [nightshade]
  families: [chili]
  fodmap: 28 g
  fodmapTypes: [oligosaccharides, fructose]
  cup: 105 g
  each: 2 g
  sold: piece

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
  each: 600 g
  edible: 61%
  sold: weight

- name: broccoli florets
  id: broccoli-florets
  plural: broccoli florets
  spellings: [broccoli flowerets]
  short: [broccoli, florets]
  aisle: Produce
  classes: none
  families: [broccoli]
  fodmap: 75 g
  fodmapTypes: [oligosaccharides, fructose]
  cup: 91 g
  each: 11 g
  sold: weight

- name: cauliflower
  id: cauliflower
  otherNames: [cauli]
  short: [florets, cauliflower rice]
  aisle: Produce
  classes: none
  families: [cauliflower]
  fodmap: high
  cup: 107 g
  each: 900 g
  edible: 65%
  sold: head

- name: cauliflower florets
  id: cauliflower-florets
  plural: cauliflower florets
  spellings: [cauliflowerets]
  otherNames: [cauli]
  short: [cauliflower, florets]
  aisle: Produce
  classes: none
  families: [cauliflower]
  fodmap: high
  cup: 107 g
  each: 13 g
  sold: weight

- name: cauliflower rice
  id: cauliflower-rice
  spellings: [riced cauliflower]
  short: [cauliflower]
  aisle: Produce
  classes: none
  families: [cauliflower]
  fodmap: high
  cup: 110 g
  sold: weight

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
  each: 21 g
  edible: 90%
  sold: weight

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
  each: 1135 g
  edible: 80%
  sold: head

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
  each: 1050 g
  edible: 80%
  sold: head

- name: napa cabbage
  id: napa-cabbage
  spellings: [Chinese cabbage, Chinese leaf, wombok]
  short: [cabbage]
  aisle: Produce
  classes: none
  families: [cabbage]
  fodmap: 75 g
  fodmapTypes: [oligosaccharides]
  cup: 76 g
  each: 970 g
  edible: 93%
  sold: head
  perishable: true

- name: bok choy
  id: bok-choy
  spellings: [pak choi, bok choi, pak choy, buk choy]
  short: [greens]
  aisle: Produce
  classes: none
  families: [bok choy, cabbage]
  fodmap: 75 g
  fodmapTypes: [polyols]
  cup: 70 g
  each: 950 g
  otherSizes: [small, pak choi, pak choy, bok choi]
  edible: 88%
  sold: weight

- name: baby bok choy
  id: baby-bok-choy
  plural: baby bok choy
  spellings: [baby pak choi, baby pak choy, baby bok choi, baby buk choy]
  sorts: [Shanghai bok choy]
  otherNames: [buk choy]
  short: [bok choy, greens]
  aisle: Produce
  classes: none
  families: [bok choy, cabbage]
  fodmap: 75 g
  fodmapTypes: [polyols]
  cup: 70 g
  each: 115 g
  edible: 88%
  sold: weight

- name: kale
  id: kale
  spellings: [curly kale]
  sorts: [red Russian kale]
  short: [greens]
  aisle: Produce
  classes: none
  families: [kale]
  fodmap: 75 g
  fodmapTypes: [oligosaccharides]
  cup: 25 g
  each: 20 g
  edible: 72%
  sold: bunch of 8 oz
  soldMetric: bag of 200 g

- name: baby kale
  id: baby-kale
  short: [greens]
  aisle: Produce
  classes: none
  families: [kale]
  fodmap: 75 g
  fodmapTypes: [oligosaccharides]
  cup: 25 g
  each: 1 g
  sold: bag of 5 oz

- name: lacinato kale
  id: lacinato-kale
  spellings: [Tuscan kale, cavolo nero, black kale, dinosaur kale, cavalo nero]
  short: [kale, greens]
  aisle: Produce
  classes: none
  families: [kale]
  fodmap: 75 g
  fodmapTypes: [oligosaccharides]
  cup: 25 g
  each: 15 g
  edible: 72%
  sold: bunch of 8 oz
  soldMetric: bag of 200 g

- name: Swiss chard
  id: swiss-chard
  spellings: [chard, silverbeet, silver beet]
  sorts: [red chard, rainbow chard]
  short: [greens]
  aisle: Produce
  classes: none
  families: [chard]
  fodmap: 75 g
  fodmapTypes: [oligosaccharides]
  cup: 36 g
  each: 48 g
  edible: 92%
  sold: bunch of 12 oz
  soldMetric: weight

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
  each: 36 g
  edible: 57%
  sold: bunch of 12 oz
  soldMetric: weight

- name: spinach
  id: spinach
  otherNames: [English spinach]
  short: [greens]
  aisle: Produce
  classes: none
  families: [spinach]
  fodmap: low
  cup: 30 g
  each: 10 g
  edible: 72%
  sold: bunch of 12 oz
  soldMetric: weight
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
  each: 1 g
  sold: bag of 5 oz
  soldMetric: bag of 200 g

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
  each: 2 g
  sold: bag of 5 oz
  soldMetric: bag of 120 g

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
  each: 2.5 g
  edible: 92%
  sold: bunch of 4 oz
  soldMetric: bag of 100 g

- name: butter lettuce
  id: butter-lettuce
  spellings: [Bibb lettuce, Boston lettuce, butterhead lettuce, round lettuce]
  short: [lettuce, lettuce leaves]
  aisle: Produce
  classes: none
  families: [lettuce]
  fodmap: low
  cup: 55 g
  each: 220 g
  edible: 74%
  sold: head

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
  partOf: butter-lettuce
  yield: 12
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
  each: 665 g
  edible: 94%
  sold: head

- name: iceberg lettuce
  id: iceberg-lettuce
  short: [lettuce, iceberg]
  aisle: Produce
  classes: none
  families: [lettuce]
  fodmap: low
  cup: 72 g
  each: 570 g
  edible: 95%
  sold: head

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
  each: 325 g
  edible: 72%
  sold: piece

- name: baby fennel bulb
  id: baby-fennel-bulb
  plural: baby fennel bulbs
  spellings: [baby fennel]
  short: [fennel, fronds, fennel fronds]
  aisle: Produce
  classes: none
  families: [fennel]
  fodmap: 48 g
  fodmapTypes: [oligosaccharides, polyols]
  cup: 87 g
  each: 60 g
  edible: 72%
  sold: piece

- name: asparagus
  id: asparagus
  sorts: [asparagus tips]
  short: [spears]
  aisle: Produce
  classes: none
  families: [asparagus]
  fodmap: high
  cup: 134 g
  each: 20 g
  otherSizes: [tip]
  edible: 53%
  sold: bunch of 1 lb
  soldMetric: weight

- name: cremini mushroom
  id: cremini-mushroom
  plural: cremini mushrooms
  spellings: [mushroom, crimini mushroom, chestnut mushroom, baby bella mushroom, brown mushroom, portabellini mushroom, button chestnut mushroom, brown chestnut mushroom, brown cap mushroom, baby portobello mushroom, portobellini mushroom, baby bella, Swiss brown mushroom]
  short: [mushroom, cremini]
  aisle: Produce
  classes: none
  families: [mushroom]
  fodmap: high
  cup: 70 g
  each: 20 g
  sold: weight

- name: white mushroom
  id: white-mushroom
  plural: white mushrooms
  spellings: [button mushroom, white button mushroom, closed-cup mushroom, cup mushroom, closed-cap mushroom]
  otherNames: [champignon]
  short: [mushroom]
  aisle: Produce
  classes: none
  families: [mushroom]
  fodmap: high
  cup: 70 g
  each: 18 g
  sold: weight

- name: shiitake mushroom
  id: shiitake-mushroom
  plural: shiitake mushrooms
  spellings: [shiitake, shitake mushroom]
  short: [mushroom]
  aisle: Produce
  classes: none
  families: [mushroom]
  fodmap: high
  cup: 70 g
  each: 19 g
  sold: weight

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
  sold: weight

- name: sweet onion
  id: sweet-onion
  plural: sweet onions
  spellings: [sweet yellow onion]
  sorts: [Vidalia onions, Walla Walla onions, Maui onions, sweet white onions]
  short: [onion]
  aisle: Produce
  classes: none
  families: [onion]
  fodmap: high
  cup: 160 g
  each: 280 g
  edible: 90%
  sold: piece

- name: pearl onion
  id: pearl-onion
  plural: pearl onions
  spellings: [baby onion, button onion, baby brown onion]
  sorts: [boiler onions, pickling onions, boiling onions]
  short: [onion]
  aisle: Produce
  classes: none
  families: [onion]
  fodmap: high
  cup: 130 g
  each: 10 g
  otherSizes: [boiling, boiler, pickling]
  sold: weight

- name: frozen pearl onions
  id: frozen-pearl-onions
  spellings: [frozen small onions]
  short: [onions, pearl onions]
  aisle: Frozen
  classes: none
  families: [onion]
  fodmap: high
  cup: 130 g
  sold: weight
  buy: Plain, with no sauce or seasoning

- name: cipollini onion
  id: cipollini-onion
  plural: cipollini onions
  spellings: [cipolline onion]
  short: [onion]
  aisle: Produce
  classes: none
  families: [onion]
  fodmap: high
  cup: 130 g
  each: 35 g
  sold: weight

- name: orange bell pepper
  id: orange-bell-pepper
  plural: orange bell peppers
  spellings: [orange pepper, orange capsicum]
  otherNames: [capsicum, sweet pepper]
  short: [pepper, bell pepper, capsicum]
  aisle: Produce
  classes: [nightshade]
  families: [bell pepper]
  fodmap: 38 g
  fodmapTypes: [fructose]
  cup: 149 g
  each: 180 g
  edible: 82%
  sold: piece

- name: mini sweet pepper
  id: mini-sweet-pepper
  plural: mini sweet peppers
  spellings: [baby bell pepper, mini bell pepper]
  otherNames: [baby capsicum, sweet pepper]
  short: [pepper]
  aisle: Produce
  classes: [nightshade]
  families: [bell pepper]
  fodmap: 38 g
  fodmapTypes: [fructose]
  cup: 149 g
  each: 28 g
  sold: weight

- name: habanero
  id: habanero
  plural: habaneros
  spellings: [habanero pepper, habanero chili, habanera chili]
  otherNames: [chili, chilli, chile, hot pepper]
  short: [chili, pepper]
  aisle: Produce
  classes: [nightshade]
  families: [chili]
  fodmap: 10 g
  fodmapTypes: [oligosaccharides]
  cup: 150 g
  each: 9 g
  sold: piece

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
  sold: piece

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
  sold: piece

- name: red potato
  id: red-potato
  plural: red potatoes
  spellings: [red-skinned potato, Red Bliss potato, red boiling potato, red skin potato]
  sorts: [Desiree potatoes, Rooster potatoes]
  otherNames: [spud]
  short: [potato]
  aisle: Produce
  classes: [nightshade]
  families: [potato]
  fodmap: low
  cup: 150 g
  each: 170 g
  otherSizes: [small, new]
  sold: weight

- name: baby red potato
  id: baby-red-potato
  plural: baby red potatoes
  spellings: [small red potato, red new potato, small red-skinned potato, red-skinned new potato, small Red Bliss potato, new red potato, petite red potato, red baby potato]
  short: [potato]
  aisle: Produce
  classes: [nightshade]
  families: [potato]
  fodmap: low
  cup: 150 g
  each: 60 g
  sold: weight

- name: baby gold potato
  id: baby-gold-potato
  plural: baby gold potatoes
  spellings: [baby yellow potato, baby Yukon Gold potato, baby Yukon potato, petite gold potato, petite Yukon Gold potato, yellow baby potato, gold baby potato]
  short: [potato]
  aisle: Produce
  classes: [nightshade]
  families: [potato]
  fodmap: low
  cup: 150 g
  each: 50 g
  sold: weight

- name: fingerling potato
  id: fingerling-potato
  plural: fingerling potatoes
  sorts: [Pink Fir Apple potatoes, Ratte potatoes, kipfler potatoes]
  otherNames: [salad potato, spud]
  short: [potato, fingerling]
  aisle: Produce
  classes: [nightshade]
  families: [potato]
  fodmap: low
  cup: 150 g
  each: 45 g
  sold: weight

- name: pumpkin
  id: pumpkin
  plural: pumpkin
  spellings: [sugar pumpkin, pie pumpkin]
  sorts: [Hokkaido pumpkin]
  short: [squash]
  aisle: Produce
  classes: none
  families: [pumpkin, squash]
  fodmap: 45 g
  fodmapTypes: [oligosaccharides, polyols]
  cup: 116 g
  each: 1400 g
  otherSizes: [large, inch]
  edible: 70%
  sold: piece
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
  each: 720 g
  edible: 92%
  sold: piece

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
  each: 280 g
  edible: 60%
  sold: piece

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
  each: 490 g
  edible: 84%
  sold: weight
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
  each: 230 g
  otherSizes: [large]
  edible: 86%
  sold: weight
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
  sold: weight

- name: globe artichoke
  id: globe-artichoke
  plural: globe artichokes
  spellings: [artichoke]
  aisle: Produce
  classes: none
  families: [artichoke]
  fodmap: high
  each: 320 g
  otherSizes: [small, young, purple]
  edible: 40%
  sold: piece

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
  sold: weight

- name: okra
  id: okra
  plural: okra
  otherNames: [lady's fingers, bhindi, ladies' fingers]
  aisle: Produce
  classes: none
  families: [okra]
  fodmap: 70 g
  fodmapTypes: [oligosaccharides]
  cup: 100 g
  each: 12 g
  sold: weight

- name: broccolini
  id: broccolini
  spellings: [Tenderstem broccoli, Tenderstem, long-stem broccoli, baby broccoli]
  short: [broccoli]
  aisle: Produce
  classes: none
  families: [broccoli]
  fodmap: 45 g
  fodmapTypes: [fructose]
  cup: 90 g
  each: 20 g
  sold: bunch of 8 oz
  soldMetric: pack of 200 g

- name: broccoli rabe
  id: broccoli-rabe
  spellings: [rapini, broccoli raab]
  short: [greens, rabe]
  aisle: Produce
  classes: none
  families: [broccoli, turnip]
  fodmap: high
  cup: 40 g
  sold: bunch of 1 lb
  soldMetric: weight

- name: savoy cabbage
  id: savoy-cabbage
  sorts: [January King cabbage]
  short: [cabbage]
  aisle: Produce
  classes: none
  families: [cabbage]
  fodmap: 40 g
  fodmapTypes: [oligosaccharides]
  cup: 70 g
  each: 1000 g
  edible: 80%
  sold: head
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
  partOf: green-cabbage
  yield: 12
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
  sold: bag of 14 oz
  soldMetric: bag of 400 g
  perishable: true
  buy: Only shredded vegetables, with no dressing
  buyVital: true

- name: mixed salad greens
  id: mixed-salad-greens
  spellings: [mixed greens, salad greens, salad leaves, mixed salad leaves, spring mix, mesclun, mixed salad, mesclun greens, mixed baby salad leaves, field greens, mixed spring greens, mixed lettuces, baby lettuces, mixed baby lettuces, mixed leaves, mixed lettuce leaves, spring mix lettuce]
  short: [greens, lettuce]
  aisle: Produce
  classes: [mustard]
  families: [lettuce]
  hides: [arugula, chard, mustard, spinach]
  fodmap: low
  cup: 30 g
  sold: bag of 5 oz
  soldMetric: bag of 120 g
  perishable: true

- name: mustard greens
  id: mustard-greens
  short: [greens]
  aisle: Produce
  classes: [mustard]
  families: [mustard]
  fodmap: high
  cup: 56 g
  each: 25 g
  sold: bunch of 12 oz
  soldMetric: weight
  perishable: true

- name: microgreens
  id: microgreens
  spellings: [micro greens, micro salad]
  sorts: [micro cress, micro herbs, micro radish, micro arugula, micro basil, micro watercress, micro coriander, micro cilantro, coriander cress, basil cress, shiso cress]
  short: [greens]
  aisle: Produce
  classes: [mustard]
  hides: [broccoli, mustard, radish]
  fodmap: 10 g
  fodmapTypes: [oligosaccharides]
  cup: 25 g
  sold: pack of 2 oz
  soldMetric: pack of 50 g
  perishable: true
  buy: With no pea, bean or wheat shoots
  buyVital: true

- name: Little Gem lettuce
  id: little-gem-lettuce
  spellings: [Little Gem, gem lettuce, baby gem lettuce, baby gem]
  otherNames: [baby cos]
  short: [lettuce]
  aisle: Produce
  classes: none
  families: [lettuce]
  fodmap: low
  cup: 47 g
  each: 130 g
  sold: head

- name: leaf lettuce
  id: leaf-lettuce
  spellings: [loose-leaf lettuce, greenleaf lettuce]
  sorts: [green leaf lettuce, red leaf lettuce, oak-leaf lettuce, lollo rossa lettuce, lollo rosso lettuce, lollo rosso]
  short: [lettuce]
  aisle: Produce
  classes: none
  families: [lettuce]
  fodmap: low
  cup: 36 g
  each: 340 g
  sold: head
  perishable: true

- name: romaine heart
  id: romaine-heart
  plural: romaine hearts
  spellings: [romaine lettuce heart]
  otherNames: [cos heart]
  short: [romaine, lettuce]
  aisle: Produce
  classes: none
  families: [lettuce]
  fodmap: low
  cup: 47 g
  each: 200 g
  sold: piece

- name: radicchio
  id: radicchio
  sorts: [Treviso radicchio, Treviso chicory]
  short: [greens]
  aisle: Produce
  classes: none
  families: [chicory]
  fodmap: 75 g
  fodmapTypes: [oligosaccharides]
  cup: 40 g
  each: 250 g
  sold: head

- name: Belgian endive
  id: belgian-endive
  plural: Belgian endives
  spellings: [yellow chicory, white chicory]
  sorts: [red chicory]
  otherNames: [chicory, witloof]
  short: [endive]
  aisle: Produce
  classes: none
  families: [chicory]
  fodmap: 75 g
  fodmapTypes: [oligosaccharides]
  cup: 90 g
  each: 110 g
  sold: piece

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
  sold: head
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
  each: 280 g
  sold: head
  perishable: true

- name: portobello mushroom
  id: portobello-mushroom
  plural: portobello mushrooms
  spellings: [portobello, portobello mushroom cap, portabella mushroom, field mushroom, flat mushroom, portabello mushroom, flat field mushroom, portobella mushroom]
  short: [mushroom]
  aisle: Produce
  classes: none
  families: [mushroom]
  fodmap: high
  cup: 86 g
  each: 85 g
  sold: piece

- name: mixed mushrooms
  id: mixed-mushrooms
  spellings: [assorted mushrooms]
  sorts: [wild mushrooms, mixed wild mushrooms, exotic mushrooms]
  otherNames: [shimeji]
  short: [mushroom]
  aisle: Produce
  classes: none
  families: [mushroom]
  fodmap: high
  cup: 70 g
  sold: weight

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
  sold: bag of 10 oz
  soldMetric: bag of 500 g
  buy: Plain, with no sauce or seasoning

- name: frozen cauliflower rice
  id: frozen-cauliflower-rice
  spellings: [frozen riced cauliflower]
  short: [cauliflower, cauliflower rice]
  aisle: Frozen
  classes: none
  families: [cauliflower]
  fodmap: high
  cup: 110 g
  sold: bag of 12 oz
  soldMetric: bag of 400 g
  buy: Plain, with no sauce or seasoning

- name: frozen cauliflower
  id: frozen-cauliflower
  spellings: [frozen cauliflower florets]
  short: [cauliflower]
  aisle: Frozen
  classes: none
  families: [cauliflower]
  fodmap: high
  cup: 132 g
  sold: bag of 12 oz
  soldMetric: bag of 400 g
  buy: Plain, with no sauce or seasoning

- name: samphire
  id: samphire
  spellings: [marsh samphire]
  otherNames: [sea asparagus]
  aisle: Produce
  classes: none
  families: [samphire]
  fodmap: high
  cup: 90 g
  sold: pack of 90 g

- name: sorrel
  id: sorrel
  short: [herbs, greens]
  aisle: Produce
  classes: none
  families: [sorrel]
  fodmap: 30 g
  fodmapTypes: [oligosaccharides]
  cup: 30 g
  each: 2 g
  sold: bag of 50 g
  perishable: true

- name: mizuna
  id: mizuna
  short: [greens]
  aisle: Produce
  classes: [mustard]
  families: [mustard]
  fodmap: 75 g
  fodmapTypes: [oligosaccharides]
  cup: 25 g
  sold: bag of 100 g
  perishable: true

- name: dandelion greens
  id: dandelion-greens
  spellings: [dandelion leaves]
  short: [greens]
  aisle: Produce
  classes: none
  families: [dandelion]
  fodmap: high
  cup: 55 g
  sold: bunch of 225 g
  perishable: true

- name: beet greens
  id: beet-greens
  short: [greens]
  aisle: Produce
  classes: none
  families: [beet]
  fodmap: 75 g
  fodmapTypes: [oligosaccharides]
  cup: 38 g
  sold: bunch of 225 g
  perishable: true

- name: shishito pepper
  id: shishito-pepper
  plural: shishito peppers
  short: [pepper]
  aisle: Produce
  classes: [nightshade]
  families: [bell pepper, chili]
  fodmap: 38 g
  fodmapTypes: [oligosaccharides]
  cup: 60 g
  each: 8 g
  sold: weight

- name: Padrón pepper
  id: padron-pepper
  plural: Padrón peppers
  short: [pepper]
  aisle: Produce
  classes: [nightshade]
  families: [bell pepper, chili]
  fodmap: 38 g
  fodmapTypes: [oligosaccharides]
  cup: 60 g
  each: 8 g
  sold: weight

- name: maitake mushrooms
  id: maitake-mushrooms
  short: [mushroom]
  aisle: Produce
  classes: none
  families: [mushroom]
  fodmap: high
  cup: 70 g
  sold: weight

- name: chanterelle mushrooms
  id: chanterelle-mushrooms
  plural: chanterelle mushrooms
  spellings: [chanterelles, girolles, girolle mushrooms]
  short: [mushroom]
  aisle: Produce
  classes: none
  families: [mushroom]
  fodmap: high
  cup: 54 g
  each: 5 g
  sold: weight

- name: enoki mushrooms
  id: enoki-mushrooms
  spellings: [enoki, enokitake mushrooms]
  short: [mushroom]
  aisle: Produce
  classes: none
  families: [mushroom]
  fodmap: high
  cup: 65 g
  sold: weight

- name: chayote
  id: chayote
  plural: chayotes
  spellings: [cho cho, chocho, christophine]
  aisle: Produce
  classes: none
  families: [chayote]
  fodmap: high
  cup: 132 g
  each: 200 g
  sold: weight

- name: lotus root
  id: lotus-root
  aisle: Produce
  classes: none
  families: [lotus root]
  fodmap: high
  cup: 120 g
  edible: 79%
  sold: weight

- name: green papaya
  id: green-papaya
  plural: green papayas
  short: [papaya]
  aisle: Produce
  classes: none
  families: [papaya]
  fodmap: high
  cup: 140 g
  each: 700 g
  edible: 70%
  sold: weight

- name: baby artichoke
  id: baby-artichoke
  plural: baby artichokes
  spellings: [violet artichoke]
  short: [artichoke]
  aisle: Produce
  classes: none
  families: [artichoke]
  fodmap: high
  each: 60 g
  edible: 55%
  sold: weight

- name: pointed cabbage
  id: pointed-cabbage
  spellings: [hispi cabbage, sweetheart cabbage]
  short: [cabbage]
  aisle: Produce
  classes: none
  families: [cabbage]
  fodmap: high
  cup: 89 g
  each: 600 g
  edible: 80%
  sold: head

- name: turnip greens
  id: turnip-greens
  spellings: [turnip tops]
  short: [greens]
  aisle: Produce
  classes: none
  families: [turnip]
  fodmap: high
  cup: 55 g
  sold: bunch of 300 g

- name: lamb's lettuce
  id: lambs-lettuce
  spellings: [mâche]
  short: [lettuce, greens]
  aisle: Produce
  classes: none
  families: [lettuce]
  fodmap: low
  cup: 56 g
  sold: weight

- name: garden cress
  id: garden-cress
  spellings: [mustard cress]
  short: [cress, greens]
  aisle: Produce
  classes: [mustard]
  families: [watercress]
  fodmap: high
  cup: 50 g
  sold: weight

- name: purslane
  id: purslane
  short: [greens]
  aisle: Produce
  classes: none
  families: [purslane]
  fodmap: high
  cup: 43 g
  sold: weight

- name: water spinach
  id: water-spinach
  spellings: [morning glory]
  short: [greens]
  aisle: Produce
  classes: none
  families: [water spinach]
  fodmap: high
  cup: 56 g
  sold: weight

- name: celery leaves
  id: celery-leaves
  short: [leaves]
  aisle: Produce
  classes: [celery]
  families: [celery]
  fodmap: high
  cup: 30 g
  sold: weight

- name: ramps
  id: ramps
  spellings: [wild leeks]
  aisle: Produce
  classes: none
  families: [garlic, leek]
  fodmap: high
  cup: 50 g
  sold: bunch of 100 g

- name: zucchini blossom
  id: zucchini-blossom
  plural: zucchini blossoms
  spellings: [courgette flower,  zucchini flower]
  aisle: Produce
  classes: none
  families: [zucchini]
  fodmap: high
  each: 5 g
  sold: piece

- name: morel mushroom
  id: morel-mushroom
  plural: morel mushrooms
  spellings: [morel]
  short: [mushroom]
  aisle: Produce
  classes: none
  families: [mushroom]
  fodmap: high
  cup: 66 g
  each: 13 g
  sold: weight
  caution: Morels are poisonous raw. Cook them through.

- name: shimeji mushrooms
  id: shimeji-mushrooms
  spellings: [beech mushrooms]
  short: [mushroom]
  aisle: Produce
  classes: none
  families: [mushroom]
  fodmap: high
  cup: 70 g
  sold: weight

- name: banana pepper
  id: banana-pepper
  plural: banana peppers
  short: [pepper]
  aisle: Produce
  classes: [nightshade]
  families: [chili]
  fodmap: high
  cup: 124 g
  each: 46 g
  sold: weight

- name: frozen broccoli
  id: frozen-broccoli
  spellings: [frozen broccoli florets]
  short: [broccoli]
  aisle: Frozen
  classes: none
  families: [broccoli]
  fodmap: high
  cup: 156 g
  sold: weight
  buy: Plain, with no sauce or seasoning

- name: frozen okra
  id: frozen-okra
  short: [okra]
  aisle: Frozen
  classes: none
  families: [okra]
  fodmap: high
  cup: 130 g
  sold: weight
  buy: Plain, with no sauce or seasoning

- name: parsley root
  id: parsley-root
  plural: parsley roots
  aisle: Produce
  classes: none
  families: [parsley]
  fodmap: high
  cup: 133 g
  each: 90 g
  edible: 85%
  sold: weight

- name: pattypan squash
  id: pattypan-squash
  plural: pattypan squash
  spellings: [patty pan squash]
  short: [squash]
  aisle: Produce
  classes: none
  families: [zucchini, squash]
  fodmap: high
  cup: 130 g
  each: 80 g
  otherSizes: [large]
  sold: weight

- name: garlic scape
  id: garlic-scape
  plural: garlic scapes
  short: [scape]
  aisle: Produce
  classes: none
  families: [garlic]
  fodmap: high
  cup: 100 g
  each: 12 g
  sold: weight

- name: fresh porcini
  id: fresh-porcini
  plural: fresh porcini
  spellings: [fresh porcini mushrooms, fresh ceps, cep mushrooms]
  short: [mushroom]
  aisle: Produce
  classes: none
  families: [mushroom]
  fodmap: high
  cup: 70 g
  each: 50 g
  sold: weight

- name: black truffle
  id: black-truffle
  plural: black truffles
  sorts: [winter truffle, black winter truffle, black summer truffle, summer truffle]
  aisle: Produce
  classes: none
  families: [mushroom]
  fodmap: high
  each: 25 g
  sold: weight

- name: cherry pepper
  id: cherry-pepper
  plural: cherry peppers
  short: [pepper]
  aisle: Produce
  classes: [nightshade]
  families: [chili]
  fodmap: high
  each: 20 g
  sold: weight

- name: gai lan
  id: gai-lan
  spellings: [kai lan, Chinese broccoli]
  short: [greens]
  aisle: Produce
  classes: none
  families: [broccoli]
  fodmap: high
  cup: 88 g
  sold: weight

- name: spring greens
  id: spring-greens
  spellings: [spring cabbage]
  short: [greens]
  aisle: Produce
  classes: none
  families: [cabbage]
  fodmap: high
  cup: 36 g
  each: 350 g
  sold: weight

- name: king oyster mushroom
  id: king-oyster-mushroom
  plural: king oyster mushrooms
  spellings: [king trumpet mushroom, eryngii mushroom]
  short: [mushroom]
  aisle: Produce
  classes: none
  families: [mushroom]
  fodmap: high
  cup: 86 g
  each: 80 g
  sold: weight

- name: black garlic
  id: black-garlic
  aisle: Produce
  classes: none
  families: [garlic]
  fodmap: high
  cup: 140 g
  each: 3 g
  sold: weight

- name: Chinese celery
  id: chinese-celery
  short: [celery]
  aisle: Produce
  classes: [celery]
  families: [celery]
  fodmap: high
  cup: 100 g
  each: 15 g
  sold: weight

- name: choy sum
  id: choy-sum
  spellings: [choi sum]
  short: [greens]
  aisle: Produce
  classes: none
  families: [cabbage]
  fodmap: high
  cup: 70 g
  sold: weight

- name: tatsoi
  id: tatsoi
  short: [greens]
  aisle: Produce
  classes: none
  families: [cabbage]
  fodmap: high
  cup: 30 g
  sold: weight

- name: cilantro root
  id: cilantro-root
  plural: cilantro roots
  spellings: [coriander root]
  aisle: Produce
  classes: none
  families: [cilantro]
  fodmap: high
  cup: 90 g
  each: 4 g
  sold: weight

- name: bitter melon
  id: bitter-melon
  plural: bitter melons
  spellings: [bitter gourd, karela]
  aisle: Produce
  classes: none
  families: [bitter melon]
  fodmap: high
  cup: 93 g
  each: 125 g
  sold: weight

- name: celery heart
  id: celery-heart
  plural: celery hearts
  short: [celery]
  aisle: Produce
  classes: [celery]
  families: [celery]
  fodmap: high
  cup: 100 g
  each: 200 g
  sold: piece

- name: pandan leaf
  id: pandan-leaf
  plural: pandan leaves
  aisle: Produce
  classes: none
  families: [pandan]
  fodmap: high
  each: 5 g
  sold: weight

- name: romanesco
  id: romanesco
  spellings: [romanesco broccoli, romanesco cauliflower]
  aisle: Produce
  classes: none
  families: [cauliflower]
  fodmap: high
  cup: 107 g
  each: 600 g
  sold: weight

- name: winter melon
  id: winter-melon
  aisle: Produce
  classes: none
  families: [winter melon]
  fodmap: high
  cup: 132 g
  sold: weight

- name: black trumpet mushrooms
  id: black-trumpet-mushrooms
  spellings: [trompette mushrooms, trompettes de la mort]
  short: [mushroom]
  aisle: Produce
  classes: none
  families: [mushroom]
  fodmap: high
  cup: 54 g
  sold: weight

- name: white truffle
  id: white-truffle
  plural: white truffles
  short: [truffle]
  aisle: Produce
  classes: none
  families: [mushroom]
  fodmap: high
  cup: 100 g
  each: 30 g
  sold: weight

- name: wild garlic
  id: wild-garlic
  spellings: [wild garlic leaves, ramsons]
  aisle: Produce
  classes: none
  families: [garlic]
  fodmap: high
  cup: 40 g
  sold: weight

- name: green garlic
  id: green-garlic
  spellings: [wet garlic, spring garlic]
  aisle: Produce
  classes: none
  families: [garlic]
  fodmap: high
  cup: 100 g
  each: 25 g
  otherSizes: [clove]
  sold: weight

- name: elephant garlic
  id: elephant-garlic
  short: [garlic]
  aisle: Produce
  classes: none
  families: [garlic, leek]
  fodmap: high
  cup: 136 g
  each: 30 g
  sold: weight

- name: smoked garlic
  id: smoked-garlic
  short: [garlic]
  aisle: Produce
  forms: [fresh]
  classes: none
  families: [garlic]
  fodmap: high
  cup: 136 g
  each: 4 g
  sold: head of 10 cloves

- name: fennel fronds
  id: fennel-fronds
  spellings: [fennel tops, fennel leaves, fennel herb]
  short: [fronds]
  aisle: Produce
  classes: none
  families: [fennel]
  fodmap: 48 g
  cup: 20 g
  each: 2 g
  sold: bunch of 30 g

- name: sprouting broccoli
  id: sprouting-broccoli
  sorts: [purple sprouting broccoli]
  short: [broccoli]
  aisle: Produce
  classes: none
  families: [broccoli]
  fodmap: 45 g
  cup: 90 g
  each: 20 g
  sold: weight

- name: Romano pepper
  id: romano-pepper
  plural: Romano peppers
  spellings: [Romero pepper, Ramiro pepper]
  short: [pepper]
  aisle: Produce
  classes: [nightshade]
  families: [bell pepper]
  fodmap: 43 g
  cup: 150 g
  each: 100 g
  edible: 85%
  sold: piece

- name: Cubanelle pepper
  id: cubanelle-pepper
  plural: Cubanelle peppers
  spellings: [Italian frying pepper]
  short: [pepper]
  aisle: Produce
  classes: [nightshade]
  families: [bell pepper]
  fodmap: 43 g
  cup: 150 g
  each: 100 g
  edible: 85%
  sold: piece

- name: fresh chili
  id: fresh-chili
  plural: fresh chilies
  short: [chili, chilli, chile]
  aisle: Produce
  classes: [nightshade]
  families: [chili]
  fodmap: 11 g
  cup: 150 g
  each: 15 g
  sold: piece

- name: finger chili
  id: finger-chili
  plural: finger chilies
  sorts: [cayenne chilies]
  short: [chili, chilli, chile]
  aisle: Produce
  classes: [nightshade]
  families: [chili]
  fodmap: 11 g
  cup: 150 g
  each: 5 g
  sold: piece

- name: lettuce
  id: lettuce
  aisle: Produce
  classes: none
  families: [lettuce]
  fodmap: low
  cup: 47 g
  each: 400 g
  edible: 85%
  sold: head
  perishable: true

- name: winter squash
  id: winter-squash
  plural: winter squash
  sorts: [onion squash, Hubbard squash, red kuri squash, buttercup squash, calabaza squash, calabaza]
  short: [squash]
  aisle: Produce
  classes: none
  families: [squash]
  fodmap: 45 g
  cup: 116 g
  each: 1200 g
  otherSizes: [Hubbard, calabaza, small]
  edible: 71%
  sold: piece

- name: salsify
  id: salsify
  plural: salsify
  spellings: [scorzonera]
  aisle: Produce
  classes: none
  families: [salsify]
  fodmap: high
  cup: 133 g
  each: 100 g
  edible: 87%
  sold: weight

- name: burdock root
  id: burdock-root
  plural: burdock roots
  aisle: Produce
  classes: none
  families: [burdock]
  fodmap: high
  cup: 118 g
  each: 200 g
  edible: 75%
  sold: weight

- name: fiddleheads
  id: fiddleheads
  spellings: [fiddlehead ferns]
  aisle: Produce
  classes: none
  families: [fiddleheads]
  fodmap: high
  cup: 100 g
  sold: weight
  caution: Fiddleheads are unsafe raw. Boil them for 15 minutes first.

- name: nettles
  id: nettles
  spellings: [stinging nettles, nettle leaves, nettle tops]
  aisle: Produce
  classes: none
  families: [nettles]
  fodmap: high
  cup: 30 g
  sold: weight

- name: sea purslane
  id: sea-purslane
  aisle: Produce
  classes: none
  families: [sea purslane]
  fodmap: high
  cup: 43 g
  sold: weight

- name: sea aster
  id: sea-aster
  aisle: Produce
  classes: none
  families: [sea aster]
  fodmap: high
  cup: 30 g
  sold: weight

- name: nasturtium leaf
  id: nasturtium-leaf
  plural: nasturtium leaves
  aisle: Produce
  classes: none
  families: [nasturtium]
  fodmap: high
  cup: 30 g
  each: 1 g
  sold: pack of 20 g

- name: edible flower
  id: edible-flower
  plural: edible flowers
  sorts: [nasturtium flowers, borage flowers, edible pansy]
  aisle: Produce
  classes: none
  families: [edible flowers]
  fodmap: high
  cup: 15 g
  each: 0.5 g
  sold: pack of 10 g
  buy: Grown for eating, and not sugared
  buyVital: true

- name: carrot tops
  id: carrot-tops
  spellings: [carrot greens]
  aisle: Produce
  classes: none
  families: [carrot]
  fodmap: high
  cup: 30 g
  sold: bunch of 60 g

- name: radish sprouts
  id: radish-sprouts
  spellings: [daikon sprouts, daikon radish sprouts]
  aisle: Produce
  classes: none
  families: [radish]
  fodmap: high
  cup: 38 g
  sold: weight

- name: cardoon
  id: cardoon
  plural: cardoons
  aisle: Produce
  classes: none
  families: [artichoke]
  fodmap: high
  cup: 178 g
  each: 900 g
  edible: 49%
  sold: weight

- name: waxy potato
  id: waxy-potato
  plural: waxy potatoes
  spellings: [white boiling potato, thin-skinned potato, white-skinned potato, round white potato, thin-skinned white potato]
  short: [potato]
  aisle: Produce
  classes: [nightshade]
  families: [potato]
  fodmap: low
  cup: 150 g
  each: 150 g
  edible: 90%
  sold: weight

- name: white potato
  id: white-potato
  plural: white potatoes
  short: [potato]
  aisle: Produce
  classes: [nightshade]
  families: [potato]
  fodmap: low
  cup: 150 g
  each: 210 g
  edible: 90%
  sold: weight

- name: squash blossom
  id: squash-blossom
  plural: squash blossoms
  short: [blossom]
  aisle: Produce
  classes: none
  families: [squash, zucchini]
  fodmap: high
  cup: 33 g
  each: 2 g
  sold: piece

- name: vegetable marrow
  id: vegetable-marrow
  plural: vegetable marrows
  aisle: Produce
  classes: none
  families: [zucchini]
  fodmap: 65 g
  cup: 125 g
  each: 1200 g
  edible: 75%
  sold: piece

- name: elderflower
  id: elderflower
  plural: elderflowers
  aisle: Produce
  classes: none
  families: [elderflower]
  fodmap: high
  cup: 20 g
  each: 5 g
  sold: head
