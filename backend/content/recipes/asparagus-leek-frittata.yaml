title: Asparagus and Leek Frittata
author: arrowroot-kitchen
description: Sweet, soft leeks and just-tender asparagus in eggs flecked with tarragon. It is as good cold from a lunchbox as warm from the pan.
courses: [breakfast, main]
seasons: [spring]
tags: baked omelette, crustless quiche, egg bake, Italian, meatless, veggie, brunch, lunchbox, picnic, Easter, spring, one pan, vegetarian
prep: 15
cook: 20
wait: 2
serves: 4
sizes: [2, 3, 4, 5, 6]
pansForEverySize: true
freezable: false
portable: true
ingredients:
  - 3 tbsp butter -> 2 ½ tbsp olive oil -> 2 ½ tbsp avocado oil -> 2 ½ tbsp ghee
  - 2 small leeks
  - ¾ tsp sea salt, divided
  - 8 oz asparagus, thin spears, trimmed, cut into 1-inch lengths
  - 8 large eggs
  - 1 tbsp fresh tarragon, chopped
  - ¼ tsp black pepper
steps:
  - Start the oven heating to 375°F. Thinly slice the pale parts of the leeks, rinse out any grit and shake them dry.
  - Warm the butter in a well-seasoned 10-inch ovenproof skillet over medium heat until it {foams|shimmers}, tilting to coat the sides. Use an 8-inch skillet for two or three servings, and a 12-inch one for five or six.
  - Add the leeks and half the salt. Cover and cook for 5 minutes, stirring once or twice, until soft but not browned.
  - Meanwhile, beat the eggs with the tarragon, black pepper and remaining salt.
  - Stir the asparagus into the leeks and cook uncovered for 2 minutes, until bright green.
  - Pour in the eggs. For 2 minutes, draw the setting edges toward the middle with a spatula, then shake the pan level.
  - Bake for 8 to 10 minutes, until the center is just set and reads 160°F. Rest for 2 minutes, then loosen the edge and cut into wedges. The handle stays very hot.
keeping: Keeps 3 days in the fridge. Carry it with an ice pack.
serveWith: [green-salad, strawberry-arugula-salad, rosemary-olive-flatbread]
