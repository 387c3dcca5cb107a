title: Crispy Fish Sticks
author: small-forks
description: Dinner starts with bashing a bag with a rolling pin, so you will not be short of help. The crushed pork rinds make a golden coat that really crunches, and the cod inside is as mild as can be.
courses: [main]
seasons: [any]
tags: fish fingers, fish nuggets, goujons, fried fish, white fish, breaded, crumbed, seafood, finger food, kids, kid-friendly, children, family, fish and chips, picky eaters, fussy eaters
prep: 22
cook: 15
serves: 4
sizes: [2, 4, 6, 8]
serving: about 4 fish sticks
freezable: true
portable: false
makes: [fish sticks]
ingredients:
  - 3 oz pork rinds, plain
  - 6 tbsp cassava flour, divided
  - 1 lb cod fillets, skinless, thawed if frozen
  - ¼ tsp sea salt
  - 2 large eggs
  - 4 tbsp ghee, divided -> 4 tbsp lard, divided -> 4 tbsp avocado oil, divided -> 4 tbsp beef tallow, divided
  - 1 lemon, cut into wedges, seeds removed
steps:
  - Seal the pork rinds in a bag and let a child bash them to fine crumbs with a rolling pin. Pick out any hard bits, then mix the crumbs on a plate with a third of the cassava flour.
  - Pat the cod dry and cut it into sticks about 3 inches long and ¾ inch thick. Feel along each for bones and pull them out, then sprinkle with the salt.
  - Beat the eggs in a shallow bowl. Roll the cod in the rest of the cassava flour, dip it in the egg and press it into the crumbs.
  - Heat half the ghee in a 12-inch skillet over medium heat until a crumb sizzles. Fry half the sticks for 5 to 6 minutes, turning gently, until golden all over and 145°F inside.
  - Drain them on a rack, wipe out the pan and fry the others in the rest of the ghee.
  - Serve with the lemon. For children under four, break each stick into small flakes, which cools it and lets you check again for bones.
keeping: Good for 2 days in the fridge, or stash them in the freezer for 2 months. Bake from frozen on a rack at 400°F for about 15 minutes, until crunchy and hot right through.
leftBehind:
  cassava flour: 1/4
  egg: 1/3
  ghee: 1/3
serveWith: [sweet-potato-fries, dill-carrots, creamy-coleslaw]
