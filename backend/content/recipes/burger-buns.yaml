title: Cassava Burger Buns
author: honeycomb-bakehouse
description: Yeast-raised and nut-free, with a thin golden top and a springy crumb that holds together to the last bite. The dough is shaped with wet hands and rises only once.
courses: [side]
seasons: [any]
tags: hamburger buns, bread rolls, dinner rolls, baps, bread, sandwiches, baking, basics, barbecue, cookout, kids, vegetarian
prep: 20
cook: 30
wait: 110
serves: 4
sizes: [2, 4, 6, 8, 12]
pansForEverySize: true
serving: 1 bun
freezable: true
portable: true
sweetener: ferment
makes: [buns]
ingredients:
  - 10 tbsp water, at about 105°F
  - 1 tbsp maple syrup
  - 1 ½ tsp instant yeast
  - 1 cup cassava flour, spooned and leveled
  - ½ cup arrowroot starch
  - 4 tsp psyllium husk powder
  - ½ tsp sea salt
  - 2 large eggs, at room temperature, beaten, divided
  - 2 tbsp olive oil
  - 2 tsp sesame seeds
steps:
  - Stir the water, maple syrup and yeast in a large bowl and leave for 5 minutes, until frothy. Line a baking sheet with parchment, or two for the largest batch.
  - Whisk the cassava flour, arrowroot, psyllium and salt in another bowl.
  - Add the oil and all but a spoonful of the eggs to the large bowl. Tip in the dry mixture and beat hard for 2 minutes. Rest for 10 minutes, while it firms from a batter to a soft, sticky dough. Brands differ, so if a spoonful still slumps, chill it until one stands.
  - With wet hands, shape one ball per serving and smooth away every crack, as the oven will not. Set them well apart on the sheet and press to 3½ inches across.
  - Cover with an upturned roasting pan and leave somewhere warm for 45 to 50 minutes, until puffy and half as big again. Near the end, heat the oven to 375°F.
  - Brush gently with the remaining egg and sprinkle with the sesame seeds. Bake for 28 to 32 minutes, until golden and 205°F in the center.
  - Cool on a rack for 45 minutes. Split any sooner, the crumb will not have set.
keeping: The crumb is softest on the day, and wants toasting on the next. To store them longer, split them and freeze for 3 months.
