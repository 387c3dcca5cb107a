- name: sea salt
  id: sea-salt
  spellings: [salt, fine sea salt, fine salt]
  aisle: Spices
  classes: none
  fodmap: low
  cup: 292 g
  buy: Fine, not coarse or flaky

- name: flaky sea salt
  id: flaky-sea-salt
  spellings: [flaky salt]
  otherNames: [sea salt flakes]
  short: [salt]
  aisle: Spices
  classes: none
  fodmap: low
  cup: 150 g

- name: coarse sea salt
  id: coarse-sea-salt
  spellings: [coarse salt]
  otherNames: [rock salt]
  short: [salt]
  aisle: Spices
  classes: none
  fodmap: low
  cup: 260 g

- name: non-iodized sea salt
  id: non-iodized-sea-salt
  spellings: [pickling salt, non-iodized salt]
  otherNames: [non-iodised salt]
  short: [salt, sea salt]
  aisle: Spices
  forms: [fine]
  classes: none
  fodmap: low
  cup: 292 g
  weighed: true
  buy: Fine, with no iodine; a spoonful of coarse salt is too little for a safe ferment
  buyMetric: With no iodine or anti-caking agent
  buyVital: true

- name: black pepper
  id: black-pepper
  spellings: [ground black pepper, freshly ground black pepper]
  short: [pepper]
  aisle: Spices
  classes: none
  families: [black pepper]
  fodmap: low
  cup: 110 g

- name: black peppercorns
  id: black-peppercorns
  spellings: [peppercorns, whole black peppercorns]
  short: [pepper]
  aisle: Spices
  classes: none
  families: [black pepper]
  fodmap: low
  cup: 140 g

- name: white pepper
  id: white-pepper
  spellings: [ground white pepper]
  short: [pepper]
  aisle: Spices
  classes: none
  families: [black pepper]
  fodmap: low
  cup: 114 g

- name: pink peppercorns
  id: pink-peppercorns
  spellings: [pink pepper]
  short: [peppercorns]
  aisle: Spices
  classes: [nut]
  families: [cashews, pink peppercorns]
  fodmap: low
  cup: 80 g

- name: paprika
  id: paprika
  spellings: [sweet paprika]
  aisle: Spices
  forms: [ground]
  classes: [nightshade]
  families: [bell pepper, chili, paprika]
  fodmap: low
  cup: 109 g

- name: smoked paprika
  id: smoked-paprika
  otherNames: [pimentón]
  short: [paprika]
  aisle: Spices
  forms: [ground]
  classes: [nightshade]
  families: [bell pepper, chili, paprika]
  fodmap: low
  cup: 109 g

- name: cayenne
  id: cayenne
  spellings: [cayenne pepper]
  otherNames: [ground red pepper]
  aisle: Spices
  forms: [ground]
  classes: [nightshade]
  families: [chili]
  fodmap: low
  cup: 85 g

- name: red pepper flakes
  id: red-pepper-flakes
  spellings: [chili flakes, chile flakes, crushed red pepper]
  otherNames: [chilli flakes, crushed chillies]
  short: [pepper flakes]
  aisle: Spices
  classes: [nightshade]
  families: [chili]
  fodmap: low
  cup: 85 g

- name: ground ancho chili
  id: ground-ancho-chili
  spellings: [ancho powder, ground ancho, ancho chili powder]
  otherNames: [ancho chilli powder, chilli powder]
  short: [ancho, chili]
  aisle: Spices
  classes: [nightshade]
  families: [chili]
  fodmap: 2 g
  fodmapTypes: [oligosaccharides, fructose]
  cup: 120 g
  buy: Pure ancho, not a blend
  buyVital: true

- name: ground chipotle
  id: ground-chipotle
  spellings: [chipotle powder]
  otherNames: [chipotle chilli powder, chilli powder]
  short: [chipotle, chili]
  aisle: Spices
  forms: [smoked]
  classes: [nightshade]
  families: [chili]
  fodmap: high
  cup: 120 g
  buy: Pure chipotle, not a blend
  buyVital: true

- name: Kashmiri chili powder
  id: kashmiri-chili-powder
  spellings: [ground Kashmiri chili]
  otherNames: [Kashmiri chilli powder, chilli powder]
  short: [chili, chili powder]
  aisle: Spices
  classes: [nightshade]
  families: [chili]
  fodmap: 2 g
  fodmapTypes: [oligosaccharides, fructose]
  cup: 110 g
  buy: Pure chili, not a blend
  buyVital: true

- name: garlic powder
  id: garlic-powder
  spellings: [granulated garlic]
  otherNames: [garlic granules]
  short: [garlic]
  aisle: Spices
  classes: none
  families: [garlic]
  fodmap: high
  cup: 155 g

- name: onion powder
  id: onion-powder
  otherNames: [onion granules]
  short: [onion]
  aisle: Spices
  classes: none
  families: [onion]
  fodmap: high
  cup: 110 g

- name: ground cumin
  id: ground-cumin
  spellings: [cumin]
  otherNames: [jeera]
  aisle: Spices
  classes: none
  families: [cumin]
  fodmap: low
  cup: 96 g

- name: cumin seeds
  id: cumin-seeds
  otherNames: [jeera]
  short: [cumin, seeds]
  aisle: Spices
  classes: none
  families: [cumin]
  fodmap: low
  cup: 96 g

- name: ground coriander
  id: ground-coriander
  spellings: [coriander]
  otherNames: [coriander powder]
  aisle: Spices
  classes: none
  families: [coriander]
  fodmap: low
  cup: 80 g

- name: coriander seeds
  id: coriander-seeds
  short: [coriander, seeds]
  aisle: Spices
  classes: none
  families: [coriander]
  fodmap: low
  cup: 80 g

- name: ground turmeric
  id: ground-turmeric
  otherNames: [haldi, turmeric powder]
  short: [turmeric]
  aisle: Spices
  classes: none
  families: [turmeric]
  fodmap: low
  cup: 150 g

- name: ground ginger
  id: ground-ginger
  otherNames: [ginger powder]
  short: [ginger]
  aisle: Spices
  classes: none
  families: [ginger]
  fodmap: low
  cup: 83 g

- name: ground cinnamon
  id: ground-cinnamon
  spellings: [cinnamon]
  aisle: Spices
  classes: none
  families: [cinnamon]
  fodmap: low
  cup: 125 g

- name: cinnamon stick
  id: cinnamon-stick
  plural: cinnamon sticks
  otherNames: [cinnamon quill]
  short: [cinnamon]
  aisle: Spices
  classes: none
  families: [cinnamon]
  fodmap: low
  each: 3 g

- name: ground nutmeg
  id: ground-nutmeg
  spellings: [nutmeg]
  aisle: Spices
  classes: none
  families: [nutmeg]
  fodmap: low
  cup: 112 g

- name: ground allspice
  id: ground-allspice
  spellings: [allspice]
  otherNames: [Jamaica pepper]
  aisle: Spices
  classes: none
  families: [allspice]
  fodmap: low
  cup: 96 g

- name: allspice berry
  id: allspice-berry
  plural: allspice berries
  spellings: [whole allspice]
  short: [allspice]
  aisle: Spices
  classes: none
  families: [allspice]
  fodmap: low
  cup: 90 g

- name: ground cloves
  id: ground-cloves
  otherNames: [clove powder]
  short: [cloves]
  aisle: Spices
  classes: none
  families: [clove]
  fodmap: low
  cup: 104 g

- name: whole clove
  id: whole-clove
  plural: whole cloves
  short: [cloves]
  aisle: Spices
  classes: none
  families: [clove]
  fodmap: low
  cup: 80 g

- name: ground cardamom
  id: ground-cardamom
  spellings: [cardamom]
  aisle: Spices
  classes: none
  families: [cardamom]
  fodmap: low
  cup: 93 g

- name: cardamom pod
  id: cardamom-pod
  plural: cardamom pods
  spellings: [green cardamom pod]
  short: [cardamom, pod]
  aisle: Spices
  classes: none
  families: [cardamom]
  fodmap: low
  cup: 90 g

- name: star anise
  id: star-anise
  plural: star anise
  short: [anise]
  aisle: Spices
  classes: none
  families: [anise]
  fodmap: low
  each: 1 g

- name: fennel seeds
  id: fennel-seeds
  short: [fennel, seeds]
  aisle: Spices
  classes: none
  families: [fennel]
  fodmap: low
  cup: 93 g

- name: caraway seeds
  id: caraway-seeds
  spellings: [caraway]
  short: [seeds]
  aisle: Spices
  classes: none
  families: [caraway]
  fodmap: low
  cup: 107 g

- name: celery seeds
  id: celery-seeds
  short: [seeds]
  aisle: Spices
  classes: [celery]
  families: [celery]
  fodmap: low
  cup: 104 g

- name: mustard seeds
  id: mustard-seeds
  spellings: [yellow mustard seeds]
  short: [seeds]
  aisle: Spices
  classes: [mustard]
  families: [mustard]
  fodmap: low
  cup: 176 g

- name: mustard powder
  id: mustard-powder
  spellings: [dry mustard, ground mustard]
  otherNames: [English mustard powder]
  short: [mustard]
  aisle: Spices
  classes: [mustard]
  families: [mustard]
  fodmap: low
  cup: 100 g
  buy: Pure mustard, with no wheat flour
  buyVital: true

- name: juniper berry
  id: juniper-berry
  plural: juniper berries
  short: [juniper]
  aisle: Spices
  classes: none
  families: [juniper]
  fodmap: low
  cup: 80 g

- name: saffron
  id: saffron
  spellings: [saffron threads]
  aisle: Spices
  classes: none
  families: [saffron]
  fodmap: low
  cup: 34 g

- name: ground sumac
  id: ground-sumac
  spellings: [sumac]
  aisle: Spices
  classes: none
  families: [sumac]
  fodmap: low
  cup: 130 g
  caution: Sumac is a relative of the cashew and the pistachio.
