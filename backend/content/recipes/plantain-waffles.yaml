title: Plantain Waffles
author: arrowroot-kitchen
description: Blender waffles with crisp ridges and a soft middle. Choose plantains that are just turning from green to yellow, as black ones make a limp waffle.
courses: [breakfast]
seasons: [any]
tags: blender waffles, brunch, weekend, family, kids, kid-friendly, vegetarian
prep: 15
cook: 20
serves: 4
sizes: [2, 3, 4, 5, 6, 8]
serving: 1 large waffle
freezable: true
portable: false
sweetener: topping
ingredients:
  - 1 ½ lb green plantains, just starting to yellow, weighed in their skins
  - 4 large eggs, at room temperature
  - 5 tbsp butter, melted -> 4 tbsp avocado oil -> 4 tbsp coconut oil, melted -> 4 tbsp ghee, melted
  - 2 tsp apple cider vinegar
  - 1 tsp vanilla extract
  - ½ tsp ground cinnamon
  - ½ tsp sea salt
  - ¼ cup arrowroot starch
  - ½ tsp baking soda
  - ¼ cup maple syrup, for serving
steps:
  - Heat a waffle iron to medium-high and the oven to 225°F.
  - Cut the ends off the plantains, slit the skins lengthwise and pry them off with your thumb. Slice the flesh thinly.
  - Put the eggs, most of the butter, the vinegar, vanilla, cinnamon and salt in a blender, with the plantains on top. Blend for a full minute, until completely smooth, then pulse in the arrowroot and baking soda.
  - Brush the iron with some of the remaining butter. Pour in enough batter to cover most of the grid, leaving room for it to spread.
  - Cook for 4 to 5 minutes, until the steam has nearly stopped and the waffle is well browned. Set it straight on the oven rack to stay crisp while you cook the rest.
  - Serve hot, with the maple syrup.
keeping: Keeps 3 days in the fridge, or 2 months in the freezer. Reheat from frozen in a toaster.
