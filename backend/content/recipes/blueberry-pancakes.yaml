title: Blueberry Pancakes
author: small-forks
description: Fluffy little pancakes, just the size for a small fist. Squashing the blueberries is a fine job for whoever is up first, and it turns them into jammy pockets with nothing whole and round to swallow.
courses: [breakfast]
seasons: [summer]
tags: hotcakes, pikelets, drop scones, American pancakes, fluffy, brunch, weekend, kids, kid-friendly, children, toddlers, family, vegetarian, picky eaters, fussy eaters
prep: 12
cook: 18
wait: 3
serves: 4
sizes: [2, 4, 6, 8]
serving: about 4 small pancakes
freezable: true
portable: true
sweetener: taste
ingredients:
  - ¾ cup cassava flour, spooned and leveled
  - 4 tbsp coconut flour
  - 1 tsp cream of tartar
  - ½ tsp baking soda
  - ¼ tsp sea salt
  - 4 large eggs, at room temperature
  - ¾ cup coconut milk, well stirred
  - 2 tbsp maple syrup
  - 1 tsp vanilla extract
  - 3 tbsp butter, melted, divided -> 2 tbsp coconut oil, melted, divided -> 2 tbsp avocado oil, divided -> 2 tbsp ghee, melted, divided
  - 1 cup blueberries
steps:
  - Hand a child a fork to squash the blueberries lightly. Check that none is missed, since whole ones can choke a small child.
  - Whisk the cassava flour, coconut flour, cream of tartar, baking soda and salt in a large bowl, breaking up any lumps.
  - Add the eggs, coconut milk, maple syrup and vanilla and whisk until smooth, then whisk in half the butter.
  - Rest the batter for 3 minutes while you heat a large griddle, or two skillets, over medium-low. The batter should drop easily from a spoon; if not, loosen it with a splash of water.
  - Brush the pan with some of the remaining butter. Spoon in 3-inch rounds of batter, a little apart, and dot them with blueberries.
  - Cook for about 3 minutes, until the edges look dry and the undersides are golden. Flip and cook for 2 minutes more, until the middles spring back. Repeat with the rest, and serve once the fruit is no longer hot.
keeping: Make extra for school mornings. They are good for 3 days in the fridge, or 2 months in the freezer with parchment between them, and warm up in a toaster oven.
