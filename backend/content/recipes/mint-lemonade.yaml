title: Mint Lemonade
author: arrowroot-kitchen
description: Sharp, cold and sweetened with stevia, so there is no ~syrup~ to boil and cool. Mint and a pinch of salt cover any aftertaste.
courses: [drink]
seasons: [spring, summer]
tags: limonana, cooler, mocktail, soft drink, low carb, picnic, party, no cook, kids, vegan, vegetarian
prep: 11
cook: 0
serves: 4
sizes: [2, 4, 6, 8]
serving: 1 tall glass
freezable: false
portable: true
sweetener: taste
makes: [lemonade]
ingredients:
  - 4 sprigs fresh mint
  - 1 lemon, thinly sliced
  - ⅛ tsp sea salt
  - ½ cup lemon juice, freshly squeezed
  - 4 cups water, cold
  - ½ tsp liquid stevia, divided
  - 2 cups ice
steps:
  - Put the mint, the sliced lemon and the salt in a pitcher, and press with a wooden spoon until you can smell them.
  - Stir in the lemon juice, water and half the stevia.
  - Taste, and add the remaining stevia a few drops at a time, stopping when it is sweet enough. Brands differ a great deal, and too much is bitter.
  - Pour over the ice in tall glasses.
keeping: Keeps 3 days in the fridge if you take out the leaves and slices. Carry it in a cold flask.
