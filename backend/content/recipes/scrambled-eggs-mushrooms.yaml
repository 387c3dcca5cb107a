title: Soft Scrambled Eggs with Mushrooms
author: arrowroot-kitchen
description: Mushrooms cooked hot and fast, spooned over eggs cooked low and slow, all from the same skillet.
courses: [breakfast]
seasons: [any]
tags: egg scramble, brunch, meatless, skillet, one pan, easy, vegetarian, cooked breakfast
prep: 8
cook: 13
serves: 2
sizes: [1, 2, 3, 4]
freezable: false
portable: false
ingredients:
  - 4 large eggs
  - ½ tsp sea salt, divided
  - 2 tbsp ghee, divided -> 2 tbsp olive oil, divided -> 2 tbsp avocado oil, divided -> 2 tbsp duck fat, divided -> 2 tbsp butter, divided
  - 8 oz cremini mushrooms, sliced
  - 2 sprigs fresh thyme, leaves only
  - 1 tbsp chives, snipped
  - black pepper, to taste
steps:
  - Beat the eggs with half the salt until no streaks remain, and set them aside.
  - Heat half the ghee in a 10-inch nonstick or well-seasoned skillet over medium-high heat. Add the mushrooms and leave them for 3 minutes to brown, then stir and cook for 3 minutes more, until the pan is dry.
  - Toss with the thyme and remaining salt and tip into a warm bowl. Wipe the skillet and let it cool off the heat for a minute.
  - Warm the remaining ghee over low heat and pour in the eggs. They should not sizzle. Sweep a spatula slowly through them for about 3 minutes, until they form soft, glossy folds with no liquid left.
  - Slide onto plates right away. Spoon the mushrooms over and finish with the chives and black pepper.
