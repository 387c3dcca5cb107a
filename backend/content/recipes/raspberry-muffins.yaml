title: Raspberry Coconut Flour Muffins
author: honeycomb-bakehouse
description: Golden domes with a soft, lemony crumb and tart pockets of raspberry. The coconut flour will look far too little. Measure it level and add no more, for it soaks up every one of the eggs.
courses: [breakfast, snack]
seasons: [spring, summer]
tags: berry muffins, fruit muffins, little cakes, baking, lunchbox, kids, kid-friendly, brunch, morning tea, make ahead, vegetarian
prep: 20
cook: 25
wait: 30
serves: 12
sizes: [6, 12, 18, 24]
pansForEverySize: true
serving: 1 muffin
freezable: true
portable: true
sweetener: crumb
ingredients:
  - 6 large eggs, at room temperature
  - ½ cup maple syrup
  - 6 tbsp butter, melted -> 5 tbsp coconut oil, melted -> 5 tbsp avocado oil -> 5 tbsp olive oil, mild -> 5 tbsp ghee, melted
  - ¼ cup coconut milk
  - 1 lemon, zest and juice
  - 2 tsp vanilla extract
  - ¾ cup coconut flour
  - ¼ tsp sea salt
  - ½ cup tapioca starch
  - ¾ tsp baking soda
  - 6 oz raspberries, fresh or still frozen
steps:
  - Heat the oven to 350°F and set a parchment liner per serving in a muffin pan, or two pans for more than a dozen. Plain paper liners stick.
  - Whisk the eggs, maple syrup, butter, coconut milk and vanilla with the zest and juice of the lemon.
  - Sift in the coconut flour and salt and whisk until smooth. Let the batter stand for 5 minutes, until it has thickened enough to spoon.
  - Mix the tapioca starch with the baking soda and stir them in briskly. Fold in half the raspberries.
  - Divide the batter among the liners right away and press the remaining raspberries into the tops.
  - Bake for 22 to 26 minutes, until golden and springy and a toothpick comes out clean.
  - Leave in the pan for 5 minutes, then cool on a rack for 20 minutes so the crumb can set.
keeping: Store in the fridge for 4 days, on a paper towel so the tops stay dry, or freeze for 2 months.
