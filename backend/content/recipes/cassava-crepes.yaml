title: Crêpes with Strawberries
author: arrowroot-kitchen
description: Thin, lacy-edged and supple enough to fold. The batter is unsweetened, so any that are left over can be filled with something savory for lunch.
courses: [breakfast, dessert]
seasons: [spring, summer]
tags: crepes, thin pancakes, French pancakes, English pancakes, Pancake Day, wraps, French, brunch, weekend, kids, vegetarian
prep: 12
cook: 25
wait: 10
serves: 4
sizes: [1, 2, 3, 4, 5, 6, 8]
serving: 3 crêpes
freezable: true
portable: false
sweetener: topping
makes: [crêpes]
ingredients:
  - 4 large eggs
  - 1 cup coconut milk, well stirred
  - 1 cup water
  - 1 cup cassava flour, spooned and leveled
  - ⅛ tsp sea salt
  - 2 tbsp butter, melted, divided -> 2 tbsp avocado oil, divided -> 2 tbsp coconut oil, melted, divided -> 2 tbsp ghee, melted, divided
  - 8 oz strawberries, hulled and sliced
  - 4 tbsp maple syrup
  - 1 lemon, cut into wedges
steps:
  - Blend or whisk the eggs, coconut milk, water, cassava flour, salt and half the butter until smooth. Rest for 10 minutes. It should pour like thin ~cream~, so add a splash of ~water~ if it has thickened.
  - Set a 10-inch nonstick skillet over medium heat, and wipe it with the remaining butter on a paper towel, now and between crêpes.
  - Stir the batter, as it settles. Pour in a small ladleful and tilt the pan at once to coat the base.
  - Cook for about 1 minute, until the top is dry and the edges lift. Turn it over for 30 seconds, then slide it onto a plate and cover with a towel. Make 3 per serving.
  - Fold each in quarters and serve with the strawberries, maple syrup and a squeeze of the lemon.
keeping: Unfilled, they keep 3 days in the fridge, or 2 months in the freezer with parchment between them. Warm them before folding.
