title: Shakshuka
author: arrowroot-kitchen
description: Eggs poached in a cumin-scented sauce of tomatoes and bell peppers, cooked down until it is thick enough to eat with a fork.
courses: [breakfast, main]
seasons: [any]
tags: shakshouka, eggs in purgatory, poached eggs, baked eggs, tomato sauce, Middle Eastern, North African, meatless, veggie, brunch, skillet, one pan, vegetarian
prep: 13
cook: 25
serves: 4
sizes: [1, 2, 3, 4, 5, 6]
pansForEverySize: true
serving: 2 eggs with sauce
freezable: false
portable: false
cautions: [raw egg]
ingredients:
  - 3 tbsp olive oil
  - 1 yellow onion, thinly sliced
  - 2 red bell peppers, thinly sliced
  - ¾ tsp sea salt, divided
  - 4 cloves garlic, sliced
  - 2 tsp paprika
  - 1 ½ tsp ground cumin
  - ¼ tsp red pepper flakes
  - 28 oz crushed tomatoes
  - 8 large eggs, pasteurized
  - ½ bunch cilantro, roughly chopped
steps:
  - Choose a skillet with a lid. An 8-inch one holds one serving, a 10-inch one holds two or three and a 12-inch one holds four. For more, use a pair of 10-inch skillets.
  - Heat the olive oil over medium-high heat. Add the onion, bell peppers and most of the salt and cook for 8 minutes, stirring now and then, until soft and browned in spots.
  - Add the garlic, paprika, cumin and red pepper flakes and stir for 1 minute.
  - Pour in the tomatoes and simmer over medium heat for 7 minutes, until a spoon leaves a trail.
  - Turn the heat to medium-low. Make a hollow for each egg and crack it in, then nudge a little sauce over its edges. Sprinkle with the remaining salt.
  - Cover and cook for 5 to 7 minutes, until the eggs are opaque but still soft in the center. For fully cooked ~eggs~, give them about 3 minutes more, to 160°F.
  - Scatter with the cilantro and serve from the pan at once, as the eggs go on cooking in the sauce.
keeping: The sauce alone keeps 4 days in the fridge. Bring it back to a simmer before adding the eggs.
serveWith: [rosemary-olive-flatbread, cassava-tortillas, green-salad]
