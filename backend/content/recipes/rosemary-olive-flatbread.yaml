title: Rosemary and Olive Flatbread
author: honeycomb-bakehouse
description: A thin cassava flatbread, crisp underneath and a little chewy, with olives pressed into its dimples. The dough is spread with a spoon and needs no rising.
courses: [side]
seasons: [any]
prep: 15
cook: 22
wait: 10
serves: 6
sizes: [3, 6, 12]
freezable: true
portable: true
ingredients:
  - 1 cup cassava flour
  - 2 tbsp ground flaxseed
  - 1 tsp cream of tartar
  - ½ tsp baking soda
  - ¼ tsp sea salt
  - 2 large eggs
  - ½ cup water
  - 5 tbsp olive oil, divided
  - ½ cup Kalamata olives, pitted and halved
  - 2 sprigs fresh rosemary, leaves only
steps:
  - Put a baking sheet upside down on the middle rack and heat the oven to 425°F.
  - Whisk together the cassava flour, flaxseed, cream of tartar, baking soda and salt.
  - Beat in the eggs, water and half the olive oil, and let it stand for 5 minutes. You want a soft, spreadable paste; if it is stiff, add water by the spoonful.
  - Smear a little of the remaining oil over a sheet of parchment on a board. With the back of a wet spoon, spread the paste into an oval ¼ inch thick. Any thicker and the middle stays gummy.
  - Dimple it with wet fingers and press in the olives. Toss the rosemary in the last of the oil and spoon it over.
  - Slide the parchment onto the hot baking sheet. Bake for 18 to 22 minutes, until golden at the edges and crisp underneath.
  - Cool on a rack, off the paper, for 5 minutes, then cut into strips.
keeping: Keeps 3 days in the fridge, or 2 months in the freezer. Crisp it for 5 to 8 minutes at 400°F.
