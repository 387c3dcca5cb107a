title: Coconut Yogurt
author: slow-hearth
description: Ten minutes at the stove, then a day and a night in which the cultures do the rest. It comes out thick, cool and properly sour.
courses: [breakfast, snack]
seasons: [any]
tags: coconut yoghurt, cultured, fermented, probiotic, basics, make ahead, Instant Pot, vegan, vegetarian
prep: 10
cook: 10
wait: 1480
serves: 6
sizes: [3, 6, 9, 12]
pansForEverySize: true
serving: about 4 oz
freezable: false
portable: false
cautions: [live ferment]
sweetener: ferment
ingredients:
  - 3 cups coconut milk, from freshly opened cans
  - 2 tbsp tapioca starch
  - 2 tsp maple syrup, to feed the cultures
  - 4 probiotic capsules, the kind that pull apart
steps:
  - Wash heatproof jars, their lids and a whisk, scald them with boiling water and let them dry in the air.
  - In a saucepan, whisk the coconut milk into the tapioca starch a little at a time. Add the maple syrup, bring to a simmer and whisk for 2 minutes, until lightly thickened.
  - Cover and cool to 110°F (43°C), about 40 minutes. Use a thermometer, for more heat than that will kill the cultures.
  - Pull the probiotic capsules apart and whisk in their powder. Fill the jars and set the lids on loosely.
  - Hold at about 108°F (42°C) for 18 hours, in a ~yogurt~ maker or a multicooker on that setting. It should then smell clean and sour. For more tang, let it go up to 24 hours in all.
  - Stir, close the jars and chill for 6 hours, in which time it thickens. Stir again if it has settled into layers.
keeping: It will keep 5 days in the fridge. Throw out a batch that has not soured, or that is pink, gray, fuzzy or foul-smelling.
