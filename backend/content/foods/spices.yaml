- name: sea salt
  spellings: [salt, fine sea salt, fine salt]
  aisle: Spices
  fodmap: low
  cup: 292 g
  buy: Fine, not coarse or flaky

- name: flaky sea salt
  spellings: [flaky salt]
  short: [salt]
  aisle: Spices
  fodmap: low
  cup: 150 g

- name: coarse sea salt
  spellings: [coarse salt]
  short: [salt]
  aisle: Spices
  fodmap: low
  cup: 260 g

- name: black pepper
  spellings: [ground black pepper, freshly ground black pepper]
  short: [pepper]
  aisle: Spices
  families: [black pepper]
  fodmap: low
  cup: 110 g

- name: black peppercorns
  spellings: [peppercorns, whole black peppercorns]
  short: [pepper]
  aisle: Spices
  families: [black pepper]
  fodmap: low
  cup: 140 g

- name: white pepper
  spellings: [ground white pepper]
  short: [pepper]
  aisle: Spices
  families: [black pepper]
  fodmap: low
  cup: 114 g

- name: pink peppercorns
  spellings: [pink pepper]
  short: [peppercorns]
  aisle: Spices
  classes: [nut]
  families: [cashews, pink peppercorns]
  fodmap: low
  cup: 80 g

- name: paprika
  spellings: [sweet paprika]
  aisle: Spices
  classes: [nightshade]
  families: [bell pepper, chili, paprika]
  fodmap: low
  cup: 109 g

- name: smoked paprika
  short: [paprika]
  aisle: Spices
  classes: [nightshade]
  families: [bell pepper, chili, paprika]
  fodmap: low
  cup: 109 g

- name: cayenne
  spellings: [cayenne pepper]
  aisle: Spices
  classes: [nightshade]
  families: [chili]
  fodmap: low
  cup: 85 g

- name: red pepper flakes
  spellings: [chili flakes, chile flakes, crushed red pepper]
  short: [pepper flakes]
  aisle: Spices
  classes: [nightshade]
  families: [chili]
  fodmap: low
  cup: 85 g

- name: ground ancho chili
  spellings: [ancho powder, ground ancho, ancho chili powder]
  short: [ancho, chili]
  aisle: Spices
  classes: [nightshade]
  families: [chili]
  fodmap: 2 g
  cup: 120 g
  buy: Pure ancho, not a blend

- name: ground chipotle
  spellings: [chipotle powder]
  short: [chipotle, chili]
  aisle: Spices
  classes: [nightshade]
  families: [chili]
  fodmap: high
  cup: 120 g
  buy: Pure chipotle, not a blend

- name: Kashmiri chili powder
  spellings: [ground Kashmiri chili]
  short: [chili, chili powder]
  aisle: Spices
  classes: [nightshade]
  families: [chili]
  fodmap: 2 g
  cup: 110 g
  buy: Pure chili, not a blend

- name: garlic powder
  spellings: [granulated garlic]
  short: [garlic]
  aisle: Spices
  families: [garlic]
  fodmap: high
  cup: 155 g

- name: onion powder
  short: [onion]
  aisle: Spices
  families: [onion]
  fodmap: high
  cup: 110 g

- name: ground cumin
  spellings: [cumin]
  aisle: Spices
  families: [cumin]
  fodmap: low
  cup: 96 g

- name: cumin seeds
  short: [cumin, seeds]
  aisle: Spices
  families: [cumin]
  fodmap: low
  cup: 96 g

- name: ground coriander
  spellings: [coriander]
  aisle: Spices
  families: [coriander]
  fodmap: low
  cup: 80 g

- name: coriander seeds
  short: [coriander, seeds]
  aisle: Spices
  families: [coriander]
  fodmap: low
  cup: 80 g

- name: ground turmeric
  short: [turmeric]
  aisle: Spices
  families: [turmeric]
  fodmap: low
  cup: 150 g

- name: ground ginger
  short: [ginger]
  aisle: Spices
  families: [ginger]
  fodmap: low
  cup: 83 g

- name: ground cinnamon
  spellings: [cinnamon]
  aisle: Spices
  families: [cinnamon]
  fodmap: low
  cup: 125 g

- name: cinnamon stick
  plural: cinnamon sticks
  short: [cinnamon]
  aisle: Spices
  families: [cinnamon]
  fodmap: low
  each: 3 g

- name: ground nutmeg
  spellings: [nutmeg]
  aisle: Spices
  families: [nutmeg]
  fodmap: low
  cup: 112 g

- name: ground allspice
  spellings: [allspice]
  aisle: Spices
  families: [allspice]
  fodmap: low
  cup: 96 g

- name: allspice berry
  plural: allspice berries
  spellings: [whole allspice]
  short: [allspice]
  aisle: Spices
  families: [allspice]
  fodmap: low
  cup: 90 g

- name: ground cloves
  short: [cloves]
  aisle: Spices
  families: [clove]
  fodmap: low
  cup: 104 g

- name: whole clove
  plural: whole cloves
  short: [cloves]
  aisle: Spices
  families: [clove]
  fodmap: low
  cup: 80 g

- name: ground cardamom
  spellings: [cardamom]
  aisle: Spices
  families: [cardamom]
  fodmap: low
  cup: 93 g

- name: cardamom pod
  plural: cardamom pods
  spellings: [green cardamom pod]
  short: [cardamom, pod]
  aisle: Spices
  families: [cardamom]
  fodmap: low
  cup: 90 g

- name: star anise
  plural: star anise
  short: [anise]
  aisle: Spices
  families: [anise]
  fodmap: low
  each: 1 g

- name: fennel seeds
  short: [fennel, seeds]
  aisle: Spices
  families: [fennel]
  fodmap: low
  cup: 93 g

- name: caraway seeds
  spellings: [caraway]
  short: [seeds]
  aisle: Spices
  families: [caraway]
  fodmap: low
  cup: 107 g

- name: celery seeds
  short: [seeds]
  aisle: Spices
  classes: [celery]
  families: [celery]
  fodmap: low
  cup: 104 g

- name: mustard seeds
  spellings: [yellow mustard seeds]
  short: [seeds]
  aisle: Spices
  classes: [mustard]
  families: [mustard]
  fodmap: low
  cup: 176 g

- name: mustard powder
  spellings: [dry mustard, ground mustard]
  short: [mustard]
  aisle: Spices
  classes: [mustard]
  families: [mustard]
  fodmap: low
  cup: 100 g
  buy: Pure mustard, with no wheat flour

- name: juniper berry
  plural: juniper berries
  short: [juniper]
  aisle: Spices
  fodmap: low
  cup: 80 g

- name: saffron
  spellings: [saffron threads]
  aisle: Spices
  fodmap: low
  cup: 34 g

- name: ground sumac
  spellings: [sumac]
  aisle: Spices
  families: [sumac]
  fodmap: low
  cup: 130 g
  caution: Sumac is a relative of the cashew and the pistachio.
