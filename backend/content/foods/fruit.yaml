- name: lemon
  plural: lemons
  short: [lemon juice, lemon zest, juice, zest, lemon wedge]
  aisle: Produce
  families: [citrus, lemon]
  fodmap: low
  cup: 212 g
  each: 85 g

- name: lemon juice
  spellings: [fresh lemon juice]
  short: [lemon, juice]
  aisle: Produce
  families: [citrus, lemon]
  fodmap: low
  cup: 244 g
  liquid: true
  buy: One lemon gives about 3 tbsp

- name: lemon zest
  short: [lemon, zest]
  aisle: Produce
  families: [citrus, lemon]
  fodmap: low
  cup: 96 g
  buy: One lemon gives about 1 tbsp

- name: lime
  plural: limes
  short: [lime juice, lime zest, juice, zest, lime wedge]
  aisle: Produce
  families: [citrus, lime]
  fodmap: low
  cup: 200 g
  each: 65 g

- name: lime juice
  spellings: [fresh lime juice]
  short: [lime, juice]
  aisle: Produce
  families: [citrus, lime]
  fodmap: low
  cup: 242 g
  liquid: true
  buy: One lime gives about 2 tbsp

- name: lime zest
  short: [lime, zest]
  aisle: Produce
  families: [citrus, lime]
  fodmap: low
  cup: 96 g
  buy: One lime gives about 2 tsp

- name: orange
  plural: oranges
  spellings: [navel orange]
  short: [orange juice, orange zest, juice, zest]
  aisle: Produce
  families: [citrus, orange]
  fodmap: 130 g
  cup: 180 g
  each: 140 g

- name: orange juice
  spellings: [fresh orange juice]
  short: [orange, juice]
  aisle: Produce
  families: [citrus, orange]
  fodmap: 72 g
  cup: 248 g
  liquid: true
  buy: One orange gives about 5 tbsp

- name: orange zest
  short: [orange, zest]
  aisle: Produce
  families: [citrus, orange]
  fodmap: low
  cup: 96 g
  buy: One orange gives about 1 tbsp

- name: grapefruit
  plural: grapefruits
  short: [juice]
  aisle: Produce
  families: [citrus, grapefruit]
  fodmap: 80 g
  cup: 230 g
  each: 250 g

- name: apple
  plural: apples
  short: [fruit]
  aisle: Produce
  families: [apple]
  fodmap: high
  cup: 125 g
  each: 180 g

- name: Granny Smith apple
  plural: Granny Smith apples
  spellings: [green apple]
  short: [apple, fruit]
  aisle: Produce
  families: [apple]
  fodmap: high
  cup: 125 g
  each: 180 g

- name: pear
  plural: pears
  short: [fruit]
  aisle: Produce
  families: [pear]
  fodmap: high
  cup: 140 g
  each: 180 g

- name: Bosc pear
  plural: Bosc pears
  short: [pear, fruit]
  aisle: Produce
  families: [pear]
  fodmap: high
  cup: 140 g
  each: 180 g

- name: peach
  plural: peaches
  short: [fruit]
  aisle: Produce
  families: [peach, stone fruit]
  fodmap: high
  cup: 154 g
  each: 150 g

- name: plum
  plural: plums
  short: [fruit]
  aisle: Produce
  families: [plum, stone fruit]
  fodmap: high
  cup: 165 g
  each: 65 g

- name: cherries
  spellings: [sweet cherries]
  short: [fruit]
  aisle: Produce
  families: [cherries, stone fruit]
  fodmap: high
  cup: 154 g

- name: banana
  plural: bananas
  short: [fruit]
  aisle: Produce
  families: [banana]
  fodmap: 35 g
  cup: 225 g
  each: 118 g

- name: green plantain
  plural: green plantains
  spellings: [plantain]
  short: [plantain]
  aisle: Produce
  families: [banana, plantain]
  fodmap: 150 g
  cup: 148 g
  each: 180 g

- name: yellow plantain
  plural: yellow plantains
  spellings: [ripe plantain]
  short: [plantain]
  aisle: Produce
  families: [banana, plantain]
  fodmap: 35 g
  cup: 148 g
  each: 180 g

- name: avocado
  plural: avocados
  aisle: Produce
  families: [avocado]
  fodmap: 30 g
  cup: 150 g
  each: 140 g

- name: mango
  plural: mangoes
  short: [fruit]
  aisle: Produce
  families: [mango]
  fodmap: high
  cup: 165 g
  each: 250 g

- name: pineapple
  short: [fruit]
  aisle: Produce
  families: [pineapple]
  fodmap: 140 g
  cup: 165 g
  each: 900 g

- name: kiwi
  plural: kiwis
  spellings: [kiwifruit, kiwi fruit]
  short: [fruit]
  aisle: Produce
  families: [kiwi]
  fodmap: 150 g
  cup: 180 g
  each: 70 g

- name: watermelon
  spellings: [seedless watermelon]
  short: [melon, fruit]
  aisle: Produce
  families: [melon]
  fodmap: high
  cup: 152 g
  perishable: true

- name: cantaloupe
  short: [melon, fruit]
  aisle: Produce
  families: [melon]
  fodmap: 120 g
  cup: 160 g
  each: 800 g
  perishable: true

- name: strawberries
  short: [berries, fruit]
  aisle: Produce
  families: [berries, strawberries]
  fodmap: 65 g
  cup: 166 g
  each: 12 g
  perishable: true

- name: blueberries
  short: [berries, fruit]
  aisle: Produce
  families: [berries, blueberries]
  fodmap: 40 g
  cup: 148 g
  perishable: true

- name: raspberries
  short: [berries, fruit]
  aisle: Produce
  families: [berries, raspberries]
  fodmap: 58 g
  cup: 123 g

- name: blackberries
  short: [berries, fruit]
  aisle: Produce
  families: [berries, blackberries]
  fodmap: high
  cup: 144 g

- name: cranberries
  spellings: [fresh cranberries]
  short: [berries, fruit]
  aisle: Produce
  families: [berries, cranberries]
  fodmap: 50 g
  cup: 100 g

- name: pomegranate seeds
  spellings: [pomegranate arils]
  short: [pomegranate, seeds, arils]
  aisle: Produce
  families: [pomegranate]
  fodmap: 45 g
  cup: 174 g
  perishable: true

- name: rhubarb
  short: [fruit]
  aisle: Produce
  families: [rhubarb]
  fodmap: 150 g
  cup: 122 g
  each: 50 g

- name: Medjool date
  plural: Medjool dates
  spellings: [date]
  short: [date]
  aisle: Produce
  families: [date]
  fodmap: high
  cup: 147 g
  each: 24 g

- name: raisins
  short: [fruit]
  aisle: Baking
  families: [grape, raisins]
  fodmap: high
  cup: 145 g

- name: golden raisins
  short: [raisins, fruit]
  aisle: Baking
  families: [grape, raisins]
  fodmap: high
  cup: 145 g

- name: dried apricot
  plural: dried apricots
  short: [apricot, fruit]
  aisle: Baking
  families: [apricot, stone fruit]
  fodmap: high
  cup: 130 g
  each: 8 g

- name: prune
  plural: prunes
  short: [fruit]
  aisle: Baking
  families: [plum, stone fruit]
  fodmap: high
  cup: 174 g
  each: 10 g

- name: dried fig
  plural: dried figs
  short: [fig, fruit]
  aisle: Baking
  families: [fig]
  fodmap: high
  cup: 149 g
  each: 10 g

- name: dried cranberries
  short: [cranberries, fruit]
  aisle: Baking
  families: [apple, berries, cranberries]
  fodmap: high
  cup: 120 g
  buy: Unsweetened, or sweetened only with apple juice

- name: frozen strawberries
  short: [strawberries, berries, fruit]
  aisle: Frozen
  families: [berries, strawberries]
  fodmap: 65 g
  cup: 149 g
  buy: Unsweetened

- name: frozen blueberries
  short: [blueberries, berries, fruit]
  aisle: Frozen
  families: [berries, blueberries]
  fodmap: 40 g
  cup: 155 g
  buy: Unsweetened

- name: frozen raspberries
  short: [raspberries, berries, fruit]
  aisle: Frozen
  families: [berries, raspberries]
  fodmap: 58 g
  cup: 140 g
  buy: Unsweetened

- name: frozen mango
  spellings: [frozen mango chunks]
  short: [mango, fruit]
  aisle: Frozen
  families: [mango]
  fodmap: high
  cup: 150 g
  buy: Unsweetened
