title: Peach Cobbler
author: honeycomb-bakehouse
description: Bubbling peaches under craggy, crisp-topped mounds, made without ~eggs or nuts~. The fruit gets a head start in the oven, so that its heat cooks the topping from below.
courses: [dessert]
seasons: [summer]
tags: fruit cobbler, baked fruit, like crumble, pudding, baking, American, Southern, cookout, potluck, comfort food, kids, vegetarian
prep: 20
cook: 45
wait: 20
serves: 6
sizes: [3, 6, 12]
pansForEverySize: true
freezable: false
portable: false
sweetener:
  maple syrup: body
  coconut crystals: crumb
ingredients:
  - 2 lb peaches, ripe, pitted and cut into thick wedges
  - 2 tbsp maple syrup
  - 1 tbsp lemon juice
  - 4 tbsp tapioca starch, divided
  - 1 cup cassava flour, spooned and leveled
  - 4 tbsp coconut crystals, divided
  - 1 tsp cream of tartar
  - ½ tsp baking soda
  - ¼ tsp sea salt
  - 4 tbsp butter, cold and diced -> 3 ½ tbsp coconut oil, solid -> 3 ½ tbsp palm shortening, cold -> 3 ½ tbsp ghee, chilled until firm
  - 10 tbsp coconut milk, well stirred
  - 1 tsp vanilla extract
  - ½ tsp ground cinnamon
steps:
  - Heat the oven to 400°F. Take an 8-inch square baking dish, an 8x4-inch loaf pan for the smallest batch or a 9x13-inch dish for the largest.
  - Toss the peaches in it with the maple syrup, lemon juice and a quarter of the tapioca starch. Bake for 15 minutes, until the juices run.
  - Meanwhile, whisk the cassava flour, the remaining tapioca starch, three-quarters of the coconut crystals, the cream of tartar, baking soda and salt. Rub in the butter until it looks like coarse sand.
  - When the fruit comes out, stir the coconut milk and vanilla into the bowl to make a soft dough. Drop it over the peaches in 2 mounds per serving, no more than ¾ inch thick, with gaps for the steam.
  - Sprinkle with the cinnamon and the rest of the coconut crystals. Bake for 28 to 32 minutes, until browned and bubbling. Lift the middle mound to see that it is cooked beneath.
  - Cool for 20 minutes, while the topping sets and the juices thicken.
keeping: Best on the day. Store it in the fridge for 3 days, and reheat it uncovered in a moderate oven.
