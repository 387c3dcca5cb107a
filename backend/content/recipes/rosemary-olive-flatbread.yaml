title: Rosemary and Olive Flatbread
author: honeycomb-bakehouse
description: Thin and crackling underneath, a little chewy above, with olives and rosemary oil in every dimple. There is no kneading and no rise. The dough is spread with a spoon and baked on hot metal.
courses: [side]
seasons: [any]
tags: focaccia, bread, pizza bianca, baking, Italian, Mediterranean, picnic, vegetarian
prep: 15
cook: 27
wait: 10
serves: 6
sizes: [3, 6, 12]
pansForEverySize: true
freezable: true
portable: true
ingredients:
  - 1 cup cassava flour
  - 2 tbsp ground flaxseed
  - 1 tsp cream of tartar
  - ½ tsp baking soda
  - ¼ tsp sea salt
  - 2 large eggs
  - 6 tbsp water
  - 5 tbsp olive oil, divided
  - ½ cup Kalamata olives, pitted and halved
  - 2 sprigs fresh rosemary, leaves only
steps:
  - Put a baking sheet upside down on the middle rack and heat the oven to 425°F.
  - Whisk together the cassava flour, flaxseed, cream of tartar, baking soda and salt.
  - Beat in the eggs, water and half the olive oil, and let it stand for 5 minutes. It should spread easily but not pour. Brands vary, so add water by the spoonful if it is stiff.
  - Smear a little of the remaining oil over a sheet of parchment on a board. With the back of a wet spoon, spread the paste into an oval ¼ inch thick; any thicker and the middle stays gummy. For the largest batch, shape two and bake them in turn.
  - Dimple it with wet fingers and press in the olives. Toss the rosemary in the last of the oil and spoon it over.
  - Slide the parchment onto the hot baking sheet. Bake for 18 to 20 minutes, until golden at the edges, then pull out the paper and bake for 5 to 7 minutes more to crisp the underside.
  - Cool on a rack for 5 minutes so the crumb can set, then cut into strips.
keeping: Store wrapped in the fridge for 3 days, or freeze for 2 months. To bring back the crust, give it 5 to 8 minutes at 400°F.
