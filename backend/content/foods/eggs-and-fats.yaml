- name: egg
  plural: eggs
  spellings: [whole egg]
  short: [yolk, egg yolk, egg white]
  aisle: Eggs & Dairy
  classes: [egg]
  families: [egg]
  fodmap: low
  cup: 243 g
  each: 50 g
  whole: true

- name: egg yolk
  plural: egg yolks
  spellings: [yolk]
  short: [egg]
  aisle: Eggs & Dairy
  classes: [egg]
  families: [egg]
  fodmap: low
  cup: 243 g
  each: 17 g
  whole: true

- name: egg white
  plural: egg whites
  short: [egg, whites]
  aisle: Eggs & Dairy
  classes: [egg]
  families: [egg]
  fodmap: low
  cup: 243 g
  each: 33 g
  whole: true

- name: butter
  spellings: [unsalted butter]
  aisle: Eggs & Dairy
  classes: [dairy]
  families: [dairy]
  fodmap: low
  cup: 227 g
  buy: Unsalted

- name: ghee
  spellings: [clarified butter]
  aisle: Eggs & Dairy
  classes: [dairy]
  families: [dairy]
  fodmap: low
  cup: 205 g

- name: olive oil
  spellings: [extra-virgin olive oil]
  short: [oil]
  aisle: Oils & Vinegars
  families: [olive]
  fodmap: low
  cup: 216 g
  liquid: true

- name: garlic-infused olive oil
  spellings: [garlic-infused oil, garlic oil]
  short: [oil, olive oil]
  aisle: Oils & Vinegars
  families: [garlic, olive]
  fodmap: low
  cup: 216 g
  liquid: true
  buy: Clear oil, with no pieces of garlic in it

- name: avocado oil
  short: [oil]
  aisle: Oils & Vinegars
  families: [avocado]
  fodmap: low
  cup: 218 g
  liquid: true

- name: coconut oil
  spellings: [virgin coconut oil]
  short: [oil]
  aisle: Oils & Vinegars
  classes: [coconut]
  families: [coconut]
  fodmap: low
  cup: 218 g

- name: refined coconut oil
  short: [oil, coconut oil]
  aisle: Oils & Vinegars
  classes: [coconut]
  families: [coconut]
  fodmap: low
  cup: 218 g

- name: toasted sesame oil
  spellings: [sesame oil]
  short: [oil]
  aisle: Oils & Vinegars
  classes: [sesame]
  families: [sesame]
  fodmap: low
  cup: 218 g
  liquid: true

- name: walnut oil
  short: [oil]
  aisle: Oils & Vinegars
  classes: [nut]
  families: [walnuts]
  fodmap: low
  cup: 218 g
  liquid: true

- name: macadamia oil
  spellings: [macadamia nut oil]
  short: [oil]
  aisle: Oils & Vinegars
  classes: [nut]
  families: [macadamia nuts]
  fodmap: low
  cup: 218 g
  liquid: true

- name: lard
  short: [fat]
  aisle: Oils & Vinegars
  families: [pork]
  fodmap: low
  cup: 205 g
  buy: Not hydrogenated

- name: bacon fat
  spellings: [bacon drippings]
  short: [fat]
  aisle: Oils & Vinegars
  families: [pork]
  fodmap: low
  cup: 205 g
  buy: Save it from bacon with no sugar in the cure

- name: beef tallow
  spellings: [tallow]
  short: [fat]
  aisle: Oils & Vinegars
  families: [beef]
  fodmap: low
  cup: 205 g

- name: duck fat
  short: [fat]
  aisle: Oils & Vinegars
  families: [duck]
  fodmap: low
  cup: 205 g

- name: chicken fat
  short: [fat]
  aisle: Oils & Vinegars
  families: [chicken]
  fodmap: low
  cup: 205 g
  buy: Rendered without onion

- name: palm shortening
  short: [shortening, fat]
  aisle: Oils & Vinegars
  families: [palm]
  fodmap: low
  cup: 192 g
  buy: Only palm oil, not hydrogenated
