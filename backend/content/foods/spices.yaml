- name: sea salt
  id: sea-salt
  spellings: [salt, fine sea salt, fine salt, table salt, pink sea salt, fine-grain sea salt, fine-grain salt, fine-grained sea salt]
  aisle: Spices
  classes: none
  fodmap: low
  cup: 292 g
  buy: Fine, not coarse or flaky

- name: flaky sea salt
  id: flaky-sea-salt
  spellings: [flaky salt, sea salt flakes, flaked sea salt, salt flakes, Maldon salt, Maldon sea salt, finishing salt, flakey salt, flakey sea salt, flake salt, flake sea salt, Malden salt]
  sorts: [fleur de sel]
  short: [salt]
  aisle: Spices
  classes: none
  fodmap: low
  cup: 150 g

- name: coarse sea salt
  id: coarse-sea-salt
  spellings: [coarse salt, sea salt crystals, coarse-grain salt, coarse-grain sea salt, coarse-grained sea salt, rock sea salt, coarse-grained salt, course sea salt]
  sorts: [rock salt]
  short: [salt]
  aisle: Spices
  classes: none
  fodmap: low
  cup: 260 g

- name: non-iodized sea salt
  id: non-iodized-sea-salt
  spellings: [pickling salt, non-iodized salt, canning salt]
  otherNames: [non-iodised salt]
  short: [salt, sea salt]
  aisle: Spices
  forms: [fine]
  classes: none
  fodmap: low
  exact: true
  cup: 292 g
  weighed: true
  buy: Fine, with no iodine; a spoonful of coarse salt is too little for a safe ferment
  buyMetric: With no iodine or anti-caking agent
  buyVital: true

- name: black pepper
  id: black-pepper
  spellings: [ground black pepper, freshly ground black pepper, ground pepper, cracked pepper, black pepper powder, black ground pepper]
  short: [pepper]
  aisle: Spices
  classes: none
  families: [black pepper]
  fodmap: low
  cup: 110 g

- name: black peppercorns
  id: black-peppercorns
  plural: black peppercorns
  spellings: [peppercorns, whole black peppercorns, pepper corns, black pepper corns, Tellicherry peppercorns]
  short: [pepper]
  aisle: Spices
  classes: none
  families: [black pepper]
  fodmap: low
  cup: 140 g
  each: 0.05 g

- name: white pepper
  id: white-pepper
  spellings: [ground white pepper, white pepper powder]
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
  spellings: [sweet paprika, paprika powder, sweet Hungarian paprika, sweet Spanish paprika]
  aisle: Spices
  forms: [ground]
  classes: [nightshade]
  families: [bell pepper, chili, paprika]
  fodmap: low
  cup: 109 g

- name: smoked paprika
  id: smoked-paprika
  spellings: [pimentón de la Vera, smoked Spanish paprika, pimentón, pimentón dulce]
  sorts: [sweet smoked paprika, smoked sweet paprika, smoked hot paprika, hot smoked paprika]
  short: [paprika]
  aisle: Spices
  forms: [ground]
  classes: [nightshade]
  families: [bell pepper, chili, paprika]
  fodmap: low
  cup: 109 g

- name: cayenne
  id: cayenne
  spellings: [cayenne pepper, ground red pepper, cayenne powder, red cayenne pepper]
  aisle: Spices
  forms: [ground]
  classes: [nightshade]
  families: [chili]
  fodmap: low
  cup: 85 g

- name: red pepper flakes
  id: red-pepper-flakes
  spellings: [chili flakes, chile flakes, crushed red pepper, red chili flakes, crushed red pepper flakes, hot red pepper flakes, chili pepper flakes, crushed dried chili, dried crushed chili, peperoncino flakes, dried red pepper flakes, hot pepper flakes, red chili pepper flakes, crushed red chili, crushed dried red chili, dried flaked chili]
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
  short: [ancho, chili, chili powder]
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
  spellings: [chipotle powder, chipotle chili powder, chipotle pepper powder, ground dried chipotle, powdered chipotle chili]
  otherNames: [chipotle chilli powder, chilli powder]
  short: [chipotle, chili, chili powder]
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
  spellings: [ground Kashmiri chili, Kashmiri red chili powder]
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
  spellings: [granulated garlic, garlic granules]
  short: [garlic]
  aisle: Spices
  classes: none
  families: [garlic]
  fodmap: high
  cup: 155 g

- name: onion powder
  id: onion-powder
  spellings: [granulated onion, onion granules]
  short: [onion]
  aisle: Spices
  classes: none
  families: [onion]
  fodmap: high
  cup: 110 g

- name: ground cumin
  id: ground-cumin
  spellings: [cumin, cumin powder]
  otherNames: [jeera]
  aisle: Spices
  classes: none
  families: [cumin]
  fodmap: low
  cup: 96 g

- name: cumin seeds
  id: cumin-seeds
  plural: cumin seeds
  spellings: [white cumin seeds, cuminseed, jeera]
  short: [cumin, seeds]
  aisle: Spices
  classes: none
  families: [cumin]
  fodmap: low
  cup: 96 g
  each: 0.01 g

- name: ground coriander
  id: ground-coriander
  spellings: [coriander, coriander powder]
  aisle: Spices
  classes: none
  families: [coriander]
  fodmap: low
  cup: 80 g

- name: coriander seeds
  id: coriander-seeds
  plural: coriander seeds
  spellings: [whole coriander]
  short: [coriander, seeds]
  aisle: Spices
  classes: none
  families: [coriander]
  fodmap: low
  cup: 80 g
  each: 0.01 g

- name: ground turmeric
  id: ground-turmeric
  spellings: [turmeric powder, powdered turmeric, tumeric, ground tumeric]
  otherNames: [haldi]
  short: [turmeric]
  aisle: Spices
  classes: none
  families: [turmeric]
  fodmap: low
  cup: 150 g

- name: ground ginger
  id: ground-ginger
  spellings: [ginger powder, powdered ginger]
  short: [ginger]
  aisle: Spices
  classes: none
  families: [ginger]
  fodmap: low
  cup: 83 g

- name: ground cinnamon
  id: ground-cinnamon
  spellings: [cinnamon, cinnamon powder]
  aisle: Spices
  classes: none
  families: [cinnamon]
  fodmap: low
  cup: 125 g

- name: cinnamon stick
  id: cinnamon-stick
  plural: cinnamon sticks
  spellings: [cinnamon bark]
  sorts: [cassia bark, canela sticks]
  otherNames: [cinnamon quill]
  short: [cinnamon]
  aisle: Spices
  classes: none
  families: [cinnamon]
  fodmap: low
  each: 3 g

- name: ground nutmeg
  id: ground-nutmeg
  spellings: [nutmeg, nutmeg powder]
  aisle: Spices
  classes: none
  families: [nutmeg]
  fodmap: low
  cup: 112 g

- name: ground allspice
  id: ground-allspice
  spellings: [allspice, all-spice]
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
  each: 0.1 g

- name: ground cloves
  id: ground-cloves
  spellings: [clove powder]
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
  each: 0.1 g

- name: ground cardamom
  id: ground-cardamom
  spellings: [cardamom, cardamom powder, green cardamom powder, ground green cardamom]
  aisle: Spices
  classes: none
  families: [cardamom]
  fodmap: low
  cup: 93 g

- name: cardamom pod
  id: cardamom-pod
  plural: cardamom pods
  spellings: [green cardamom pod, cardamon pod, green cardamon pod]
  short: [cardamom, pod]
  aisle: Spices
  classes: none
  families: [cardamom]
  fodmap: low
  cup: 90 g
  each: 0.2 g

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
  plural: fennel seeds
  short: [fennel, seeds]
  aisle: Spices
  classes: none
  families: [fennel]
  fodmap: low
  cup: 93 g
  each: 0.01 g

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
  spellings: [yellow mustard seeds, golden mustard seeds, white mustard seeds]
  short: [seeds]
  aisle: Spices
  classes: [mustard]
  families: [mustard]
  fodmap: low
  cup: 176 g

- name: mustard powder
  id: mustard-powder
  spellings: [dry mustard, ground mustard, powdered mustard, English mustard powder, dry English mustard, English-style dry mustard, dried mustard]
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
  each: 0.1 g

- name: saffron
  id: saffron
  spellings: [saffron threads, saffron strands, strands of saffron, strands saffron, saffron stamens]
  aisle: Spices
  classes: none
  families: [saffron]
  fodmap: low
  cup: 34 g

- name: ground sumac
  id: ground-sumac
  spellings: [sumac, sumac powder]
  aisle: Spices
  classes: none
  families: [sumac]
  fodmap: low
  cup: 130 g
  caution: Sumac is a relative of the cashew and the pistachio.

- name: kosher salt
  id: kosher-salt
  spellings: [coarse kosher salt, kosher sea salt, cooking salt]
  short: [salt]
  aisle: Spices
  forms: [coarse, fine]
  classes: none
  fodmap: low
  cup: 190 g
  buy: Brands differ by the spoon, and all are lighter than fine salt. If you use fine salt, take half to two-thirds as much

- name: garlic salt
  id: garlic-salt
  aisle: Spices
  classes: none
  families: [garlic]
  fodmap: high
  cup: 240 g
  buy: Only salt and garlic, with no sugar or starch
  buyVital: true

- name: celery salt
  id: celery-salt
  aisle: Spices
  classes: [celery]
  families: [celery]
  fodmap: low
  cup: 240 g
  buy: Only salt and celery seed
  buyVital: true

- name: chili powder blend
  id: chili-powder-blend
  spellings: [American chili powder, US chili powder, dark chili powder]
  otherNames: [chili powder, chilli powder, ground chili powder]
  short: [chili powder, chilli powder, chile powder]
  aisle: Spices
  classes: [nightshade]
  families: [chili]
  hides: [cumin, garlic, onion, oregano, paprika]
  fodmap: high
  cup: 128 g
  buy: No cornmeal, flour or sugar
  buyVital: true

- name: pure ground chili
  id: pure-ground-chili
  spellings: [ground chili, pure chili powder, red chili powder, ground red chili, ground dried chili, ground dried red chili]
  sorts: [hot chili powder, New Mexico chili powder, guajillo chili powder]
  otherNames: [chili powder, chilli powder, ground chili powder]
  short: [chili powder, chilli powder, chile powder, chili]
  aisle: Spices
  classes: [nightshade]
  families: [chili]
  fodmap: 2 g
  fodmapTypes: [oligosaccharides]
  cup: 120 g
  buy: Only chilies, with no garlic or other spices
  buyVital: true

- name: hot paprika
  id: hot-paprika
  short: [paprika]
  aisle: Spices
  forms: [ground]
  classes: [nightshade]
  families: [paprika, chili]
  fodmap: 2 g
  fodmapTypes: [fructose]
  cup: 109 g

- name: Aleppo pepper
  id: aleppo-pepper
  spellings: [Aleppo pepper flakes, pul biber, Aleppo chili flakes, Aleppo-style pepper]
  short: [pepper flakes]
  aisle: Spices
  classes: [nightshade]
  families: [chili]
  fodmap: 2 g
  fodmapTypes: [oligosaccharides]
  cup: 100 g

- name: gochugaru
  id: gochugaru
  spellings: [Korean chili flakes, Korean red pepper flakes, Korean red chili powder, Korean chili powder]
  short: [chili flakes]
  aisle: Spices
  classes: [nightshade]
  families: [chili]
  fodmap: 2 g
  fodmapTypes: [oligosaccharides]
  cup: 100 g

- name: dried red chili
  id: dried-red-chili
  plural: dried red chilies
  spellings: [dried chili]
  sorts: [chili de árbol, árbol chilies, dried Thai chilies]
  short: [chili, chilli, chile]
  aisle: Spices
  classes: [nightshade]
  families: [chili]
  fodmap: 2 g
  fodmapTypes: [oligosaccharides]
  cup: 37 g
  each: 0.6 g
  otherSizes: [mild, large, long]

- name: dried Kashmiri chili
  id: dried-kashmiri-chili
  plural: dried Kashmiri chilies
  spellings: [Kashmiri chili, Kashmiri red chili, red Kashmiri chili]
  short: [chili, chilli, chile]
  aisle: Spices
  classes: [nightshade]
  families: [chili]
  fodmap: 2 g
  fodmapTypes: [oligosaccharides]
  cup: 37 g
  each: 2 g

- name: dried ancho chili
  id: dried-ancho-chili
  plural: dried ancho chilies
  spellings: [ancho chili, chili ancho]
  short: [ancho, chili, chile]
  aisle: Spices
  classes: [nightshade]
  families: [chili]
  fodmap: high
  each: 17 g

- name: dried mulato chili
  id: dried-mulato-chili
  plural: dried mulato chilies
  spellings: [mulato chili]
  short: [ancho, chili, chile]
  aisle: Spices
  classes: [nightshade]
  families: [chili]
  fodmap: high
  each: 17 g

- name: dried guajillo chili
  id: dried-guajillo-chili
  plural: dried guajillo chilies
  spellings: [guajillo chili, chili guajillo]
  short: [guajillo, chili, chile]
  aisle: Spices
  classes: [nightshade]
  families: [chili]
  fodmap: high
  each: 6 g

- name: curry powder
  id: curry-powder
  spellings: [yellow curry powder]
  sorts: [Madras curry powder, Madras-style curry powder]
  aisle: Spices
  classes: [nightshade, mustard, celery]
  hides: [black pepper, celery, chili, cinnamon, coriander, cumin, fennel, fenugreek, garlic, ginger, mustard, onion, turmeric]
  fodmap: high
  cup: 100 g
  buy: Only spices and salt, with no flour, starch or sugar
  buyVital: true

- name: garam masala
  id: garam-masala
  aisle: Spices
  forms: [ground]
  classes: [nightshade, mustard]
  hides: [black pepper, cardamom, chili, cinnamon, clove, coriander, cumin, fennel, ginger, mustard, nutmeg]
  fodmap: 2 g
  fodmapTypes: [oligosaccharides]
  cup: 100 g
  buy: Only spices, with no flour, garlic or onion
  buyVital: true

- name: five-spice powder
  id: five-spice-powder
  spellings: [Chinese five-spice powder, Chinese five-spice, five-spice]
  aisle: Spices
  classes: none
  hides: [anise, black pepper, cinnamon, clove, fennel, ginger]
  fodmap: 2 g
  fodmapTypes: [oligosaccharides]
  cup: 100 g
  buy: Only spices, with no sugar, garlic, onion or chili
  buyVital: true

- name: pumpkin pie spice
  id: pumpkin-pie-spice
  spellings: [pumpkin spice]
  aisle: Spices
  forms: [ground]
  classes: none
  hides: [allspice, cinnamon, clove, coriander, ginger, nutmeg]
  fodmap: low
  cup: 90 g
  buy: Only spices, with no sugar
  buyVital: true

- name: mixed spice
  id: mixed-spice
  aisle: Spices
  forms: [ground]
  classes: none
  hides: [allspice, cinnamon, clove, coriander, ginger, nutmeg]
  fodmap: low
  cup: 90 g
  buy: Only spices, with no sugar
  buyVital: true

- name: Cajun seasoning
  id: cajun-seasoning
  spellings: [Cajun spice, Cajun spice mix]
  sorts: [Creole seasoning]
  short: [seasoning]
  aisle: Spices
  forms: [ground]
  classes: [nightshade, mustard, celery]
  hides: [black pepper, celery, chili, garlic, mustard, onion, oregano, paprika, thyme]
  fodmap: high
  cup: 150 g
  buy: No sugar, flour or starch
  buyVital: true

- name: steak seasoning
  id: steak-seasoning
  spellings: [steak spice]
  sorts: [Montreal steak seasoning]
  short: [seasoning]
  aisle: Spices
  forms: [ground]
  classes: [nightshade, mustard, celery]
  hides: [black pepper, celery, chili, coriander, dill, garlic, mustard, onion, paprika]
  fodmap: high
  cup: 150 g
  buy: No sugar, flour or starch
  buyVital: true

- name: Old Bay seasoning
  id: old-bay-seasoning
  spellings: [Old Bay]
  short: [seasoning]
  aisle: Spices
  forms: [ground]
  classes: [nightshade, mustard, celery]
  hides: [bay, black pepper, celery, chili, mustard, paprika]
  fodmap: high
  cup: 150 g
  buy: No sugar, flour or starch
  buyVital: true

- name: ras el hanout
  id: ras-el-hanout
  spellings: [ras el hanout spice mix]
  aisle: Spices
  forms: [ground]
  classes: [nightshade, mustard]
  hides: [black pepper, cardamom, chili, cinnamon, clove, coriander, cumin, garlic, ginger, mustard, nutmeg, paprika, turmeric]
  fodmap: high
  cup: 100 g
  buy: Only spices, with no flour or sugar
  buyVital: true

- name: za'atar
  id: zaatar
  aisle: Spices
  classes: [sesame]
  hides: [oregano, sesame, sumac, thyme]
  fodmap: 4 g
  fodmapTypes: [oligosaccharides]
  cup: 110 g
  buy: No wheat, chickpeas or nuts, which many blends hold
  buyVital: true

- name: everything seasoning
  id: everything-seasoning
  spellings: [everything bagel seasoning, everything but the bagel seasoning]
  short: [seasoning]
  aisle: Spices
  classes: [sesame]
  hides: [garlic, onion, poppy seeds, sesame]
  fodmap: high
  cup: 150 g
  buy: Only seeds, garlic, onion and salt
  buyVital: true

- name: poultry seasoning
  id: poultry-seasoning
  short: [seasoning, herbs]
  aisle: Spices
  forms: [ground]
  classes: [celery]
  families: [sage]
  hides: [black pepper, celery, marjoram, nutmeg, onion, rosemary, thyme]
  fodmap: high
  cup: 70 g
  buy: Only herbs and spices, with no starch or red pepper
  buyVital: true

- name: ground mace
  id: ground-mace
  spellings: [mace]
  aisle: Spices
  classes: none
  families: [nutmeg]
  fodmap: low
  cup: 85 g

- name: ground fennel
  id: ground-fennel
  spellings: [fennel powder]
  short: [fennel]
  aisle: Spices
  classes: none
  families: [fennel]
  fodmap: low
  cup: 93 g

- name: anise seeds
  id: anise-seeds
  spellings: [aniseed]
  short: [anise, seeds]
  aisle: Spices
  classes: none
  families: [anise]
  fodmap: 2 g
  fodmapTypes: [oligosaccharides]
  cup: 107 g

- name: ground anise
  id: ground-anise
  short: [anise, seeds]
  aisle: Spices
  classes: none
  families: [anise]
  fodmap: 2 g
  fodmapTypes: [oligosaccharides]
  cup: 107 g

- name: nigella seeds
  id: nigella-seeds
  spellings: [kalonji, black onion seeds, onion seeds]
  short: [nigella, seeds]
  aisle: Spices
  classes: none
  families: [nigella]
  fodmap: 2 g
  fodmapTypes: [oligosaccharides]
  cup: 130 g

- name: black mustard seeds
  id: black-mustard-seeds
  spellings: [brown mustard seeds]
  short: [mustard seeds, seeds]
  aisle: Spices
  classes: [mustard]
  families: [mustard]
  fodmap: low
  cup: 160 g

- name: black cardamom pod
  id: black-cardamom-pod
  plural: black cardamom pods
  spellings: [black cardamom, brown cardamom pod]
  short: [cardamom, pod]
  aisle: Spices
  classes: none
  families: [cardamom]
  fodmap: low
  each: 1 g

- name: Sichuan peppercorns
  id: sichuan-peppercorns
  plural: Sichuan peppercorns
  spellings: [Szechuan peppercorns, Sichuan pepper, Szechuan pepper, Sichuanese peppercorns, Szechwan peppercorns]
  short: [peppercorns]
  aisle: Spices
  classes: none
  families: [sichuan pepper, citrus]
  fodmap: 2 g
  fodmapTypes: [oligosaccharides]
  cup: 70 g
  each: 0.02 g

- name: white peppercorns
  id: white-peppercorns
  plural: white peppercorns
  short: [pepper, peppercorns]
  aisle: Spices
  classes: none
  families: [black pepper]
  fodmap: low
  cup: 140 g
  each: 0.05 g

- name: ground star anise
  id: ground-star-anise
  short: [anise]
  aisle: Spices
  classes: none
  families: [anise]
  fodmap: low
  cup: 100 g

- name: amchur
  id: amchur
  spellings: [amchoor, amchur powder, mango powder, dried mango powder]
  aisle: Spices
  classes: none
  families: [mango]
  fodmap: high
  cup: 120 g
  buy: Only mango
  buyVital: true

- name: lemon pepper
  id: lemon-pepper
  spellings: [lemon pepper seasoning]
  short: [seasoning]
  aisle: Spices
  forms: [ground]
  classes: [celery]
  families: [black pepper]
  hides: [celery, garlic, lemon, onion]
  fodmap: high
  cup: 140 g
  buy: No sugar, starch or maltodextrin
  buyVital: true

- name: tandoori masala
  id: tandoori-masala
  spellings: [tandoori spice, tandoori masala powder]
  aisle: Spices
  forms: [ground]
  classes: [nightshade, mustard, celery]
  hides: [black pepper, celery, chili, cinnamon, clove, coriander, cumin, fenugreek, garlic, ginger, mustard, onion, paprika]
  fodmap: high
  cup: 110 g
  buy: Only spices and salt, with no flour or sugar
  buyVital: true

- name: shichimi togarashi
  id: shichimi-togarashi
  spellings: [togarashi, shichimi, shichimi pepper]
  aisle: Spices
  forms: [ground]
  classes: [nightshade, sesame]
  families: [chili]
  hides: [ginger, hemp, orange, poppy seeds, seaweed, sesame]
  fodmap: 2 g
  fodmapTypes: [oligosaccharides]
  cup: 100 g
  buy: Only spices, seeds, peel and seaweed
  buyVital: true

- name: smoked sea salt
  id: smoked-sea-salt
  spellings: [smoked salt]
  short: [salt]
  aisle: Spices
  classes: none
  fodmap: low
  cup: 260 g

- name: dried pasilla chili
  id: dried-pasilla-chili
  plural: dried pasilla chilies
  spellings: [pasilla chili]
  short: [pasilla, chili, chile]
  aisle: Spices
  classes: [nightshade]
  families: [chili]
  fodmap: high
  each: 7 g

- name: whole nutmeg
  id: whole-nutmeg
  plural: whole nutmeg
  spellings: [fresh nutmeg]
  short: [nutmeg]
  aisle: Spices
  classes: none
  families: [nutmeg]
  fodmap: low
  cup: 112 g
  each: 5 g

- name: mace blade
  id: mace-blade
  plural: mace blades
  spellings: [blade mace, blade of mace]
  short: [mace]
  aisle: Spices
  classes: none
  families: [mace]
  fodmap: low
  each: 0.5 g

- name: cardamom seeds
  id: cardamom-seeds
  plural: cardamom seeds
  spellings: [decorticated cardamom, green cardamom seeds]
  short: [cardamom, seeds]
  aisle: Spices
  classes: none
  families: [cardamom]
  fodmap: low
  cup: 110 g
  each: 0.01 g

- name: green peppercorns
  id: green-peppercorns
  short: [peppercorns]
  aisle: Spices
  classes: none
  families: [black pepper]
  fodmap: low
  cup: 100 g

- name: brined green peppercorns
  id: brined-green-peppercorns
  spellings: [green peppercorns in brine, canned green peppercorns, brine-packed green peppercorns]
  short: [peppercorns]
  aisle: Canned & Jarred
  forms: [pickled]
  classes: none
  families: [black pepper]
  fodmap: low
  cup: 150 g

- name: ajwain seeds
  id: ajwain-seeds
  spellings: [ajwain, carom seeds, ajowan seeds]
  aisle: Spices
  classes: none
  families: [ajwain]
  fodmap: high
  cup: 100 g

- name: dill seeds
  id: dill-seeds
  aisle: Spices
  classes: none
  families: [dill]
  fodmap: low
  cup: 105 g

- name: fennel pollen
  id: fennel-pollen
  aisle: Spices
  classes: none
  families: [fennel]
  fodmap: high
  cup: 80 g

- name: annatto seeds
  id: annatto-seeds
  spellings: [achiote seeds]
  aisle: Spices
  classes: none
  families: [annatto]
  fodmap: high
  cup: 160 g

- name: grains of paradise
  id: grains-of-paradise
  aisle: Spices
  classes: none
  families: [grains of paradise]
  fodmap: high
  cup: 130 g

- name: bouquet garni
  id: bouquet-garni
  plural: bouquets garnis
  spellings: [herb bouquet]
  aisle: Spices
  forms: [fresh]
  classes: [celery]
  families: [bay leaf, parsley, thyme]
  hides: [celery, leek]
  fodmap: high
  each: 3 g

- name: dried orange peel
  id: dried-orange-peel
  aisle: Spices
  classes: none
  families: [orange]
  fodmap: high
  cup: 96 g

- name: onion flakes
  id: onion-flakes
  spellings: [dried onion, dried minced onion, dehydrated onion flakes, dehydrated onion, kibbled onion]
  short: [onion]
  aisle: Spices
  classes: none
  families: [onion]
  fodmap: high
  cup: 80 g

- name: garlic flakes
  id: garlic-flakes
  short: [garlic]
  aisle: Spices
  classes: none
  families: [garlic]
  fodmap: high
  cup: 80 g

- name: Urfa pepper
  id: urfa-pepper
  spellings: [Urfa biber, Urfa chile flakes]
  aisle: Spices
  forms: [ground]
  classes: [nightshade]
  families: [chili]
  fodmap: high
  cup: 110 g

- name: Espelette pepper
  id: espelette-pepper
  spellings: [piment d'Espelette]
  aisle: Spices
  forms: [ground]
  classes: [nightshade]
  families: [chili]
  fodmap: high
  cup: 110 g

- name: dried chipotle chili
  id: dried-chipotle-chili
  plural: dried chipotle chilies
  spellings: [dried chipotle]
  short: [chipotle, chili, chile]
  aisle: Spices
  forms: [smoked]
  classes: [nightshade]
  families: [chili]
  fodmap: high
  each: 4 g

- name: apple pie spice
  id: apple-pie-spice
  aisle: Spices
  forms: [ground]
  classes: none
  families: [allspice, cinnamon, nutmeg]
  fodmap: low
  cup: 100 g
  buy: Only spices
  buyVital: true

- name: black salt
  id: black-salt
  spellings: [kala namak]
  short: [salt]
  aisle: Spices
  classes: none
  fodmap: low
  cup: 280 g

- name: asafoetida
  id: asafoetida
  spellings: [asafetida, asafoetida powder, asafetida powder]
  aisle: Spices
  forms: [ground]
  classes: none
  families: [asafoetida]
  fodmap: high
  cup: 140 g
  buy: The pure resin. Most powders are cut with wheat or rice flour
  buyVital: true

- name: onion salt
  id: onion-salt
  aisle: Spices
  classes: none
  families: [onion]
  fodmap: high
  cup: 230 g
  buy: Only salt and onion
  buyVital: true

- name: dried chervil
  id: dried-chervil
  short: [herbs]
  aisle: Spices
  classes: none
  families: [chervil]
  fodmap: low
  cup: 30 g

- name: baharat
  id: baharat
  aisle: Spices
  forms: [ground]
  classes: [nightshade]
  families: [allspice, black pepper, cardamom, cinnamon, clove, coriander, cumin, nutmeg]
  hides: [paprika]
  fodmap: high
  cup: 100 g
  buy: Only spices
  buyVital: true

- name: dried rose petals
  id: dried-rose-petals
  spellings: [dried edible rose petals]
  aisle: Spices
  classes: none
  families: [rose]
  fodmap: high
  cup: 15 g
  buy: Sold for eating
  buyVital: true

- name: dried cascabel chili
  id: dried-cascabel-chili
  plural: dried cascabel chilies
  spellings: [cascabel chili]
  short: [chili]
  aisle: Spices
  classes: [nightshade]
  families: [chili]
  fodmap: high
  each: 4 g

- name: ground caraway
  id: ground-caraway
  short: [caraway]
  aisle: Spices
  classes: none
  families: [caraway]
  fodmap: high
  cup: 107 g

- name: black cumin seeds
  id: black-cumin-seeds
  aisle: Spices
  classes: none
  families: [cumin]
  fodmap: low
  cup: 96 g
  buy: Sold as kala jeera or shahi jeera

- name: sansho pepper
  id: sansho-pepper
  aisle: Spices
  forms: [ground]
  classes: none
  families: [sansho]
  fodmap: low
  cup: 100 g
  buy: Only the ground berry

- name: mixed peppercorns
  id: mixed-peppercorns
  plural: mixed peppercorns
  short: [peppercorns]
  aisle: Spices
  classes: [nut]
  families: [black pepper, pink peppercorns]
  fodmap: low
  cup: 130 g
  each: 0.05 g
  buy: The pink ones are kin to cashews

- name: chaat masala
  id: chaat-masala
  spellings: [chat masala]
  aisle: Spices
  forms: [ground]
  classes: [nightshade, mustard, celery]
  hides: [black pepper, celery, chili, coriander, cumin, ginger, mango, mustard]
  fodmap: high
  cup: 110 g
  buy: Only spices and salt, with no sugar, flour or starch
  buyVital: true

- name: berbere
  id: berbere
  aisle: Spices
  forms: [ground]
  classes: [nightshade, mustard, celery]
  hides: [cardamom, celery, chili, cinnamon, coriander, garlic, ginger, mustard, onion, paprika]
  fodmap: high
  cup: 110 g
  buy: Only spices and salt, with no sugar, flour or starch
  buyVital: true

- name: jerk seasoning
  id: jerk-seasoning
  aisle: Spices
  forms: [ground]
  classes: [nightshade, mustard, celery]
  hides: [allspice, black pepper, celery, chili, garlic, mustard, onion, thyme]
  fodmap: high
  cup: 110 g
  buy: Only spices and salt, with no sugar, flour or starch
  buyVital: true

- name: pickling spice
  id: pickling-spice
  aisle: Spices
  forms: [whole]
  classes: [nightshade, mustard, celery]
  hides: [allspice, black pepper, celery, chili, cinnamon, clove, coriander, ginger, mustard]
  fodmap: high
  cup: 110 g
  buy: Only spices and salt, with no sugar, flour or starch
  buyVital: true

- name: dukkah
  id: dukkah
  aisle: Spices
  forms: [ground]
  classes: [nut, sesame, nightshade]
  hides: [almonds, chili, coriander, cumin, hazelnuts, pistachios, sesame]
  fodmap: high
  cup: 110 g
  buy: With no peanuts or chickpeas
  buyVital: true

- name: truffle salt
  id: truffle-salt
  short: [salt]
  aisle: Spices
  classes: none
  families: [mushroom]
  fodmap: high
  cup: 290 g
  buy: Only salt and truffle
  buyVital: true

- name: dried New Mexico chili
  id: dried-new-mexico-chili
  plural: dried New Mexico chilies
  spellings: [dried New Mexican chili]
  sorts: [dried California chilies]
  short: [chili, chile]
  aisle: Spices
  classes: [nightshade]
  families: [chili]
  fodmap: 2 g
  cup: 37 g
  each: 7 g
  buy: Whole pods

- name: dried lemon peel
  id: dried-lemon-peel
  aisle: Spices
  classes: none
  families: [lemon]
  fodmap: low
  cup: 96 g
  buy: Not candied
  buyVital: true
